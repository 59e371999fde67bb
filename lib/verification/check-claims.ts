import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import { splitWords } from '@/lib/indexing/tokenize';

import { checkAnswerContext, createAnswerContext } from './check-answer-context';
import { checkSentence, isSupported, type CheckScope, type SentenceResult } from './check-sentence';
import type { Claim } from './list-claims';

// Limits the passages that are parsed for a sentence without a label.
const MAX_CANDIDATE_PASSAGE_COUNT = 3;

type CitedText = Pick<Claim, 'text' | 'labels'>;

export type CheckedClaim = Claim & SentenceResult;

function rankPassages(text: string, passages: LabeledPassage[]): LabeledPassage[] {
  const words = splitWords(text);
  return passages
    .map((passage) => {
      const passageWords = new Set(splitWords(`${passage.fileName} ${passage.text}`));
      return { passage, sharedCount: words.filter((word) => passageWords.has(word)).length };
    })
    .sort((first, second) => second.sharedCount - first.sharedCount)
    .map(({ passage }) => passage);
}

function checkClaim({ text, labels }: CitedText, scope: CheckScope): SentenceResult {
  const citedPassages = scope.passages.filter(({ label }) => labels.includes(label));
  if (citedPassages.length > 0 || scope.passages.length === 0)
    return checkSentence(text, citedPassages, scope);

  const results = rankPassages(text, scope.passages)
    .slice(0, MAX_CANDIDATE_PASSAGE_COUNT)
    .map((passage) => checkSentence(text, [passage], scope));
  return results.find(isSupported) ?? results[0];
}

/** Checks each claim against its cited passages, or the closest ones, and then against the question. */
export async function checkClaims<Input extends CitedText>(
  claims: Input[],
  questionText: string,
  scope: CheckScope,
): Promise<(Input & SentenceResult)[]> {
  const timeSlicer = createTimeSlicer();
  const checkedClaims: (Input & SentenceResult)[] = [];
  for (const claim of claims) {
    checkedClaims.push({ ...claim, ...checkClaim(claim, scope) });
    await timeSlicer.yieldIfDue();
  }

  const answerContext = createAnswerContext(checkedClaims, questionText, scope.vocabulary);
  for (const [index, claim] of checkedClaims.entries()) {
    checkedClaims[index] = { ...claim, ...checkAnswerContext(claim, index, answerContext) };
    await timeSlicer.yieldIfDue();
  }
  return checkedClaims;
}
