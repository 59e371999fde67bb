import { classifyFollowUp } from '@/lib/answering/requests/classify-follow-up';
import { listQuestionParts } from '@/lib/answering/requests/list-question-parts';
import { listSubjectTerms } from '@/lib/answering/requests/request-words';
import { hasRequestedValue, hasValueOfTerm } from '@/lib/answering/requests/requested-value';

import { isResponsive, LONG_QUESTION_TERM_COUNT, MIN_COVERAGE } from './is-responsive';
import type { Candidate } from './list-candidates';
import { coversTerm, matchCandidates, type Match } from './match-candidates';
import type { ParsedPrompt } from './parse-prompt';

// Of the earlier questions, for a follow-up.
const MIN_SUBJECT_COVERAGE = 0.2;
// Above what synonyms alone can reach.
const LITERAL_COVERAGE = 0.85;
const MIN_FALLBACK_SCORE_SHARE = 0.8;
const MAX_SENTENCE_COUNT = 3;
// The share of the best score that a further sentence needs, and another file's value.
const CLOSE_SCORE_SHARE = 0.92;
const OTHER_VALUE_SCORE_SHARE = 0.78;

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
  const matches = matchCandidates(question, candidates);
  const responsiveMatches = matches.filter((match) => isResponsive(question, match));
  // When the sentence that is closest to the question fails, a distant one is no better.
  const isClose = responsiveMatches[0]?.score >= matches[0]?.score * MIN_FALLBACK_SCORE_SHARE;
  return isClose ? takeBestMatches(question, responsiveMatches) : [];
}

/** Takes the best match, a close second from its file, and the best alternative of other files. */
function takeBestMatches(question: string, [best, ...others]: Match[]): Candidate[] {
  if (!best) return [];
  const alternatives = others.filter((match) => isAlternative(question, match, best));
  const additions = alternatives.filter(
    (match) => alternatives.find((other) => getFileName(other) === getFileName(match)) === match,
  );
  const complement = others.filter((match) => isComplement(match, best)).slice(0, 1);
  const matches = [...new Set([best, ...complement, ...additions])];
  return matches.slice(0, MAX_SENTENCE_COUNT).map(({ candidate }) => candidate);
}

function getFileName({ candidate }: Match): string {
  return candidate.passage.fileName;
}

/** True when `match` answers as well as `best`, or gives another file's value for the same thing. */
function isAlternative(question: string, match: Match, best: Match): boolean {
  const terms = listSubjectTerms(question);
  const lacksTerm = terms.some((term) => coversTerm(best, term) && !coversTerm(match, term));
  if (lacksTerm && terms.length < LONG_QUESTION_TERM_COUNT) return false;
  if (getFileName(match) === getFileName(best)) {
    return match.score >= best.score * CLOSE_SCORE_SHARE;
  }
  const { text } = match.candidate;
  const hasValue = hasValueOfTerm(terms, text) || hasRequestedValue(question, text);
  return match.score >= best.score * (hasValue ? OTHER_VALUE_SCORE_SHARE : CLOSE_SCORE_SHARE);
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
  const { question, earlierQuestions, earlierAnswers } = prompt;
  const ownMatches = matchCandidates(question, candidates);
  const matches = matchCandidates(earlierQuestions.join(' '), candidates).flatMap((match) => {
    // A sentence that does not name the subject must have the question's own words.
    const minOwnCoverage = match.coverage >= MIN_COVERAGE ? MIN_COVERAGE : LITERAL_COVERAGE;
    const ownMatch = ownMatches.find(
      ({ candidate, coverage }) => candidate === match.candidate && coverage > minOwnCoverage,
    );
    const { text } = match.candidate;
    // Almost any sentence has a name, so "Who bought it?" needs its own verb.
    const hasNewValue =
      !/^who/i.test(question) &&
      hasRequestedValue(question, text) &&
      !earlierAnswers.join(' ').includes(text);
    if (!(ownMatch || hasNewValue) || match.coverage < MIN_SUBJECT_COVERAGE) return [];
    return {
      ...(ownMatch ?? match),
      score: match.coverage + (ownMatch?.score ?? 0) * Math.sqrt(match.coverage),
    };
  });
  return takeBestMatches(
    question,
    matches.sort((first, second) => second.score - first.score),
  );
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
