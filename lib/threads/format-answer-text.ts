import { formatPlainText } from '@/lib/answer-text/format-plain-text';
import type { AnswerSentence } from '@/lib/answer-text/text-block';
import { formatCount } from '@/lib/formatting/format-quantity';

import { formatTimestamp } from './format-location';
import type { AnswerBlock, AnswerMessage } from './message';

export const DELETED_SOURCE_TEXT = 'source deleted';

const ABSTENTION_TEXT = "Your files don't cover this";
const NO_QUESTION_TEXT = 'Ask about your files';
const RANGE_NAMES = { page: 'Page', slide: 'Slide', part: 'Part' };

type RangeHeading = Extract<AnswerBlock, { kind: 'rangeHeading' }>;

/** The answer as plain text with `[S1]` labels, one block per line. */
export function formatAnswerText(answer: Pick<AnswerMessage, 'abstention' | 'blocks'>): string {
  if (answer.abstention?.reason === 'noQuestion') return NO_QUESTION_TEXT;
  return answer.abstention ? ABSTENTION_TEXT : answer.blocks.map(formatBlock).join('\n');
}

export function formatBlock(block: AnswerBlock): string {
  switch (block.kind) {
    case 'paragraph':
    case 'listItem':
    case 'heading':
      return formatPlainText([block]);
    case 'quote':
      return formatPlainText([
        { kind: 'paragraph', sentences: block.sentences.map(addQuoteMarks) },
      ]);
    case 'rangeHeading':
      return formatRangeHeading(block);
    case 'documentHeading':
      return block.document?.fileName ?? `(${DELETED_SOURCE_TEXT})`;
    case 'noEvidence':
      return 'No passage on this was found.';
    case 'rowCount':
      return `${formatRowCount(block.rowCount)} [${block.label}]`;
  }
}

/** Returns "Page 3", "Pages 3 to 9", "Part 2" or "00:00 to 12:40". */
function formatRangeHeading({ unit, start, end }: RangeHeading): string {
  if (unit === 'second') return `${formatTimestamp(start)} to ${formatTimestamp(end)}`;
  const name = RANGE_NAMES[unit];
  return start === end ? `${name} ${start}` : `${name}s ${start} to ${end}`;
}

export function formatRowCount(rowCount: number): string {
  return `This table has ${formatCount(rowCount, 'row')}, not counting its header.`;
}

function addQuoteMarks(sentence: AnswerSentence): AnswerSentence {
  const text = sentence.text === '' ? `(${DELETED_SOURCE_TEXT})` : `“${sentence.text}”`;
  return { ...sentence, text };
}
