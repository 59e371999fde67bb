import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import { splitWords } from '@/lib/indexing/tokenize';

import {
  checkSentence,
  isSupported,
  OPENING_ANSWER_PATTERN,
  type CheckScope,
  type SentenceResult,
} from './check-sentence';
import { checkOpeningAnswer, checkQuestionSubject } from './checks/question-checks';
import type { Claim } from './list-claims';
import { parseSentence } from './parsing/parse-sentence';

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

  const question = parseSentence(questionText);
  const answerEvidence = checkedClaims.flatMap((claim) => claim.evidence);
  return checkedClaims.map((claim) => {
    if (!claim.isCheckable) return claim;
    const openingAnswer = OPENING_ANSWER_PATTERN.exec(claim.text)?.[1];
    const sentence = parseSentence(claim.text.replace(OPENING_ANSWER_PATTERN, ''));
    const questionFindings = [
      checkQuestionSubject(question, sentence, claim.evidence, answerEvidence, scope.vocabulary),
      openingAnswer
        ? checkOpeningAnswer(question, sentence, openingAnswer, scope.vocabulary)
        : null,
    ].filter((finding) => finding !== null);
    return { ...claim, findings: [...claim.findings, ...questionFindings] };
  });
}
