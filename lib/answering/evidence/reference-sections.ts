import type { Passage } from '@/lib/retrieval/passage';

const REFERENCE_HEADING =
  /^\W*(?:[\dA-Z]{1,3}\W+)?(?:(?:table of |short )?contents|references|bibliography|works cited|(?:\w+ )?index|acknowledge?ments?|signatures?)\W*$/i;

/** True for the heading of a table of contents, a bibliography, an index or the like. */
export function isReferenceHeading(heading: string): boolean {
  return REFERENCE_HEADING.test(heading);
}

/** The passage that holds a paper's conclusion often runs on into its bibliography. */
export function cutAtReferenceHeading(passage: Passage): Passage {
  const lines = passage.text.split('\n');
  const headingIndex = lines.findIndex(isReferenceHeading);
  if (headingIndex < 1) return passage;
  const text = lines.slice(0, headingIndex).join('\n');
  return { ...passage, text, endOffset: passage.startOffset + text.length };
}
