import { classifyFollowUp } from '@/lib/answering/requests/classify-follow-up';
import { listQuestionParts } from '@/lib/answering/requests/list-question-parts';
import { listSubjectTerms } from '@/lib/answering/requests/request-words';

import { hasRequestedValue } from './has-requested-value';
import type { Candidate } from './list-candidates';
import { coversTerm, matchCandidates, type Match } from './match-candidates';
import type { ParsedPrompt } from './parse-prompt';

const MIN_COVERAGE = 0.3;
// Of the earlier questions, for a follow-up.
const MIN_SUBJECT_COVERAGE = 0.2;
const MAX_SENTENCE_COUNT = 3;
// The share of the best score that a further sentence needs, from the same file or from another.
const SAME_FILE_SCORE_SHARE = 0.92;
const OTHER_FILE_SCORE_SHARE = 0.82;

/** "What is the pet deposit?" or "the quiet hours": a subject that is one short noun phrase. */
const SHORT_NOUN_PHRASE =
  /^\W*(?:(?:what|how much|is there)\S*(?: is| are)? )?(?:the|an?|my|our) (\w+ (?:of (?:the |an? )?)?\w+)\W*$/i;
const PRICE_QUESTION = /^how much (?:is|are|was|were)\b/i;
const AMOUNT =
  /[$€£¥%]|\d[.,]\d|\d{3}|\| \(?\d+\)?(?: \||$)|\b(?:free|dollars|euros|percent|[mb]illion)\b/;
const SIMPLER_REQUEST = /simpl|short|plain|again|rephrase|repeat|mean|sure|five|5/i;

/** Returns no candidates when the passages do not answer the question. */
export function chooseAnswer(prompt: ParsedPrompt, candidates: Candidate[]): Candidate[] {
  const kind =
    prompt.earlierQuestions.length > 0 ? classifyFollowUp(prompt.question) : 'standalone';
  if (kind === 'continuation') return continueAnswer(prompt, candidates);
  if (kind === 'reference') return answerReference(prompt, candidates);
  const parts = [...listQuestionParts(prompt.question), ...prompt.subQuestions];
  const partAnswers = parts.flatMap((part) => answerQuestion(part, candidates).slice(0, 1));
  return [...new Set([...partAnswers, ...answerQuestion(prompt.question, candidates)])];
}

export function answerQuestion(question: string, candidates: Candidate[]): Candidate[] {
  // Both words of such a phrase are required: the security deposit is not the pet deposit.
  const requiredTerms = listSubjectTerms(SHORT_NOUN_PHRASE.exec(question)?.[1] ?? '');
  const matches = matchCandidates(question, candidates).filter(
    (match) =>
      match.coverage >= MIN_COVERAGE && requiredTerms.every((term) => coversTerm(match, term)),
  );
  if (!PRICE_QUESTION.test(question)) return takeBestMatches(matches);
  return takeBestMatches(matches.filter(({ candidate }) => AMOUNT.test(candidate.text)));
}

/** Takes the best match, a close second from its file, and the best close match of other files. */
function takeBestMatches([best, ...others]: Match[]): Candidate[] {
  if (!best) return [];
  const getFileName = ({ candidate }: Match): string => candidate.passage.fileName;
  const additions = others.filter((match, index) => {
    const isSameFile = getFileName(match) === getFileName(best);
    const isFirstOfFile =
      others.findIndex((other) => getFileName(other) === getFileName(match)) === index;
    const minShare = isSameFile ? SAME_FILE_SCORE_SHARE : OTHER_FILE_SCORE_SHARE;
    return isFirstOfFile && match.score >= best.score * minShare;
  });
  const complement = others.filter((match) => isComplement(match, best)).slice(0, 1);
  const matches = [...new Set([best, ...complement, ...additions])];
  return matches.slice(0, MAX_SENTENCE_COUNT).map(({ candidate }) => candidate);
}

/** True when `match` is the next sentence, and has a word of the question that `best` lacks. */
function isComplement({ candidate, termStrengths }: Match, best: Match): boolean {
  const isNext = candidate.passage.text.includes(`${best.candidate.text} ${candidate.text}`);
  return (
    isNext &&
    [...termStrengths].some(([term, strength]) => strength === 1 && !coversTerm(best, term))
  );
}

/** "When does it start?": a sentence on the earlier subject that has what is now asked for. */
function answerReference(prompt: ParsedPrompt, candidates: Candidate[]): Candidate[] {
  const { question, earlierQuestions } = prompt;
  const ownMatches = matchCandidates(question, candidates).filter(
    ({ coverage }) => coverage > MIN_COVERAGE,
  );
  const matches = matchCandidates(earlierQuestions.join(' '), candidates).flatMap((match) => {
    const ownMatch = ownMatches.find(({ candidate }) => candidate === match.candidate);
    const isResponsive = ownMatch || hasRequestedValue(question, match.candidate.text);
    if (!isResponsive || match.coverage < MIN_SUBJECT_COVERAGE) return [];
    return {
      ...(ownMatch ?? match),
      score: match.coverage + (ownMatch?.score ?? 0) * Math.sqrt(match.coverage),
    };
  });
  return takeBestMatches(matches.sort((first, second) => second.score - first.score));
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
