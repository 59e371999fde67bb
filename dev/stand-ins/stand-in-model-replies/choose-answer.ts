import { classifyFollowUp } from '@/lib/answering/requests/classify-follow-up';
import { listSubjectTerms } from '@/lib/answering/requests/request-words';

import type { Candidate } from './list-candidates';
import { coversTerm, hasRequestedValue, matchCandidates, type Match } from './match-candidates';
import type { ParsedPrompt } from './parse-prompt';

const MIN_COVERAGE = 0.25;
const MAX_SENTENCE_COUNT = 3;
// The share of the best score that a further sentence needs, from the same file or from another.
const SAME_FILE_SCORE_SHARE = 0.92;
const OTHER_FILE_SCORE_SHARE = 0.8;

/** "What is the pet deposit?": a question that ends in one short noun phrase. */
const FINAL_NOUN_PHRASE =
  /^(?:what|how much|is there)\S*(?: is| are)? (?:the|an?|my|our) (\w+ \w+)\W*$/i;
const SIMPLER_REQUEST = /simpl|short|plain|again|rephrase|repeat|mean|sure|five|5/i;

/** Returns no candidates when the passages do not answer the question. */
export function chooseAnswer(prompt: ParsedPrompt, candidates: Candidate[]): Candidate[] {
  const kind =
    prompt.earlierQuestions.length > 0 ? classifyFollowUp(prompt.question) : 'standalone';
  if (kind === 'continuation') return continueAnswer(prompt, candidates);
  if (kind === 'reference') return answerReference(prompt, candidates);
  const partAnswers = prompt.subQuestions.flatMap((subQuestion) =>
    answerQuestion(subQuestion, candidates).slice(0, 1),
  );
  return [...new Set([...partAnswers, ...answerQuestion(prompt.question, candidates)])];
}

export function answerQuestion(question: string, candidates: Candidate[]): Candidate[] {
  // Both words of such a phrase are required: the security deposit is not the pet deposit.
  const requiredTerms = listSubjectTerms(FINAL_NOUN_PHRASE.exec(question)?.[1] ?? '');
  const matches = matchCandidates(question, candidates).filter(
    (match) =>
      match.coverage >= MIN_COVERAGE && requiredTerms.every((term) => coversTerm(match, term)),
  );
  return matches
    .filter((match) => isCloseToBest(match, matches[0]))
    .slice(0, MAX_SENTENCE_COUNT)
    .map(({ candidate }) => candidate);
}

function isCloseToBest({ candidate, score }: Match, best: Match): boolean {
  const isSameFile = candidate.passage.fileName === best.candidate.passage.fileName;
  return score >= best.score * (isSameFile ? SAME_FILE_SCORE_SHARE : OTHER_FILE_SCORE_SHARE);
}

/** "When does it start?": the sentence on the earlier subject that has what is now asked for. */
function answerReference(prompt: ParsedPrompt, candidates: Candidate[]): Candidate[] {
  const { question, earlierQuestions } = prompt;
  const ownMatches = matchCandidates(question, candidates).filter(
    ({ coverage }) => coverage > MIN_COVERAGE,
  );
  const subject = listSubjectTerms(earlierQuestions[0]).join(' ');
  return matchCandidates(`${question.replace(/\?$/, '')} ${subject} it`, candidates)
    .map(({ candidate }) => candidate)
    .filter(
      (candidate) =>
        hasRequestedValue(question, candidate.text) ||
        ownMatches.some((match) => match.candidate === candidate),
    )
    .slice(0, 1);
}

/** "Why?" and "Tell me more" get the text around the earlier answer; "More simply" gets its core. */
function continueAnswer(prompt: ParsedPrompt, candidates: Candidate[]): Candidate[] {
  const { question, earlierQuestions, earlierAnswers } = prompt;
  const anchor =
    candidates.find(({ text }) => earlierAnswers.at(-1)?.includes(text)) ??
    matchCandidates(earlierQuestions.join(' '), candidates)[0]?.candidate ??
    candidates[0];
  if (SIMPLER_REQUEST.test(question)) return [anchor];

  const nearby = candidates.filter(
    ({ passage, heading }) => passage === anchor.passage && heading === anchor.heading,
  );
  const anchorIndex = nearby.indexOf(anchor);
  const nearestFirst = [...nearby.slice(anchorIndex), ...nearby.slice(0, anchorIndex).reverse()];
  const requested = nearestFirst.find(({ text }) => hasRequestedValue(question, text));
  if (requested) return [requested];
  const unsaid = nearestFirst.filter(({ text }) => !earlierAnswers.join(' ').includes(text));
  return unsaid.length > 0
    ? nearby.filter((entry) => unsaid.slice(0, 2).includes(entry))
    : [anchor];
}
