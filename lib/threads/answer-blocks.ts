import type { AnswerSentence } from '@/lib/answer-text/text-block';

import type { AnswerBlock } from './message';
import type { StoredBlock } from './stored-answer';

/** Returns `S1` for index 0. */
export function formatLabel(index: number): string {
  return `S${index + 1}`;
}

export function listSentences(blocks: (AnswerBlock | StoredBlock)[]): AnswerSentence[] {
  return blocks.flatMap((block) => ('sentences' in block ? block.sentences : []));
}

/** Returns each label once, in order of first use. */
export function listCitedLabels(blocks: (AnswerBlock | StoredBlock)[]): string[] {
  const labels = blocks.flatMap((block) =>
    block.kind === 'rowCount'
      ? [block.label]
      : listSentences([block]).flatMap(({ citations }) => citations.map(({ label }) => label)),
  );
  return [...new Set(labels)];
}
