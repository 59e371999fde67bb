import type { AnswerSentence, TextBlock } from '@/lib/answer-text/text-block';
import type { Evidence, Section } from '@/lib/answering/evidence/evidence';
import { listSentences } from '@/lib/threads/answer-blocks';
import type { AnswerBlock } from '@/lib/threads/message';

interface SectionText {
  section: Section;
  /** Empty when the model wrote nothing from this section. */
  blocks: TextBlock[];
}

/**
 * Files each sentence under the section that its first citation is from. The app sets the headings
 * and the order, so a model cannot credit one document or page with the text of another.
 */
export function groupBySection({ sections }: Evidence, blocks: TextBlock[]): SectionText[] {
  if (sections.length === 1) return [{ section: sections[0], blocks }];

  const sectionIndexByLabel = new Map(
    sections.flatMap(({ passages }, index) => passages.map(({ label }) => [label, index] as const)),
  );
  const sentenceGroups: AnswerSentence[][] = sections.map(() => []);
  let sectionIndex = sections.findIndex(({ passages }) => passages.length > 0);
  for (const sentence of listSentences(blocks)) {
    // A sentence without a citation stays with the one before it.
    sectionIndex = sectionIndexByLabel.get(sentence.citations[0]?.label) ?? sectionIndex;
    sentenceGroups[sectionIndex].push(sentence);
  }
  return sentenceGroups.map((sentences, index) => ({
    section: sections[index],
    blocks: sentences.length > 0 ? [{ kind: 'paragraph', sentences }] : [],
  }));
}

/** Lays out unfinished text, without the sections that it has not reached. */
export function listWrittenSections(evidence: Evidence, textBlocks: TextBlock[]): AnswerBlock[] {
  return groupBySection(evidence, textBlocks).flatMap(({ section, blocks }) =>
    section.heading && blocks.length > 0 ? [section.heading, ...blocks] : blocks,
  );
}
