import { splitSentences } from '@/lib/text/split-sentences';
import { sliceSpan } from '@/lib/text/text-span';

import { classifyFollowUp } from './classify-follow-up';

const MAX_PART_COUNT = 3;

const QUESTION_WORD = String.raw`(?:wh(?:at|en|ere|ich|o|y)|how|can|could|do|does|did|is|are|may|must|should|will)\b`;
const QUESTION = new RegExp(`^${QUESTION_WORD}|[?？]$`, 'i');
const QUESTION_BOUNDARY = new RegExp(
  `(?:,|,? (?:and|but|so|also)|(?<=\\?)) (?=${QUESTION_WORD})`,
  'i',
);

export function isQuestion(text: string): boolean {
  return QUESTION.test(text);
}

/**
 * Returns the self-contained questions of a message that holds several, or that tells a story
 * before it asks. A message that is one question has no parts.
 */
export function listQuestionParts(message: string): string[] {
  const clauses = splitSentences(message).flatMap((span) =>
    sliceSpan(message, span).split(QUESTION_BOUNDARY),
  );
  if (clauses.length < 2) return [];
  return clauses
    .filter((clause) => isQuestion(clause) && classifyFollowUp(clause) === 'standalone')
    .slice(0, MAX_PART_COUNT);
}
