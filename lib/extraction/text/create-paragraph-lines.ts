import { createLines, type LineDraft } from '@/lib/extraction/page-builder';

// Contracts often give whole numbered clauses a heading style.
const MAX_HEADING_LENGTH = 120;
const PAGE_NUMBER = /^(page )?[-– ]*\d*[-– ]*((of|\/) ?\d*)?$/i;

/** Converts a word processor's paragraph, in which a newline is a manual line break. */
export function createParagraphLines(text: string, hasHeadingStyle: boolean): LineDraft[] {
  const isHeading = hasHeadingStyle && text.length <= MAX_HEADING_LENGTH;
  return isHeading
    ? createLines('heading', text.replaceAll('\n', ' '))
    : createLines('paragraph', text);
}

/** Keeps each line of the headers or footers once, and drops page numbers. */
export function deduplicateMarginLines(lines: LineDraft[]): LineDraft[] {
  const linesByText = new Map(lines.map((line) => [line.text, line]));
  return Array.from(linesByText.values()).filter(({ text }) => !PAGE_NUMBER.test(text));
}
