import type { StandInOptions } from '@/dev/stand-ins/stand-in-options';
import { DECLINE_REPLY } from '@/lib/answering/prompts/instructions';
import { extractTopic } from '@/lib/answering/requests/classify-request';
import { isQuestion } from '@/lib/answering/requests/list-question-parts';
import { hasTopic } from '@/lib/answering/requests/request-words';
import { hasRequestedValue, REASON_REQUEST } from '@/lib/answering/requests/requested-value';
import type { Prompt } from '@/lib/services/local-model';

import { answerQuestion, chooseAnswer } from './choose-answer';
import { chooseSummary } from './choose-summary';
import { formatReply } from './format-reply';
import { listCandidates, type Candidate } from './list-candidates';
import { matchCandidates } from './match-candidates';
import { parsePrompt, type ParsedPrompt } from './parse-prompt';

const INVENTED_SENTENCE = 'This applies for up to 973 hours.';
const MAX_SELECTED_PASSAGE_COUNT = 4;
const MAX_COMPARISON_SENTENCE_COUNT = 3;
const MAX_LIST_ITEM_COUNT = 3;

const DEPENDENT_START = /^(?:It|They|He|She|After that|This (?:is|was|means))\b/;

/** Replies to any prompt but the entailment request. */
export function writeReply(rawPrompt: Prompt, options: StandInOptions): string {
  const prompt = parsePrompt(rawPrompt);
  if (prompt.kind === 'split') return splitQuestion(prompt.question).join('\n');

  const question = getPromptTopic(prompt);
  const candidates = listCandidates(prompt.passages);
  if (candidates.length === 0) return DECLINE_REPLY;
  if (prompt.kind === 'selection') return selectLabels(question, candidates);

  const chosen = chooseCandidates({ ...prompt, question }, candidates);
  if (options.shouldInventSentence && chosen.length > 0) {
    chosen.push({ ...chosen[chosen.length - 1], text: INVENTED_SENTENCE, cells: [] });
  }
  return formatReply(chosen, question);
}

/** Returns the question without file names, page numbers and phrases such as "Compare". */
function getPromptTopic(prompt: ParsedPrompt): string {
  const { question, passages, earlierQuestions, subQuestions } = prompt;
  const fileNames = [...new Set(passages.map(({ fileName }) => fileName))];
  const documents = fileNames.map((id) => ({ id, fileName: id, format: 'text' as const }));
  const topics = [question, ...earlierQuestions].map((text) => extractTopic(text, documents));
  return topics.find((topic) => topic !== null) ?? (subQuestions.join(' ') || question);
}

function chooseCandidates(prompt: ParsedPrompt, candidates: Candidate[]): Candidate[] {
  if (prompt.kind === 'summary') return chooseSummary(prompt, candidates);
  const chosen =
    prompt.kind === 'comparison'
      ? chooseComparison(prompt.question, candidates)
      : chooseAnswer(prompt, candidates);
  return [
    ...new Set(chosen.flatMap((candidate) => addContext(candidate, candidates, prompt.question))),
  ];
}

function chooseComparison(topic: string, candidates: Candidate[]): Candidate[] {
  const fileNames = new Set(candidates.map(({ passage }) => passage.fileName));
  return [...fileNames].flatMap((fileName) => {
    const ownCandidates = candidates.filter(({ passage }) => passage.fileName === fileName);
    return splitAspects(topic)
      .flatMap((aspect) => answerQuestion(aspect, ownCandidates).slice(0, 1))
      .slice(0, MAX_COMPARISON_SENTENCE_COUNT);
  });
}

/** Adds the sentence that a pronoun refers to, the items after a colon, or a requested reason. */
function addContext(candidate: Candidate, candidates: Candidate[], question: string): Candidate[] {
  const { passage, heading, text } = candidate;
  const siblings = candidates.filter(
    (other) => other.passage === passage && other.heading === heading,
  );
  const index = siblings.indexOf(candidate);
  const startIndex = DEPENDENT_START.test(text) ? Math.max(0, index - 1) : index;
  if (text.endsWith(':')) {
    const items = siblings.slice(index + 1, index + 1 + MAX_LIST_ITEM_COUNT);
    return items.length > 0 ? [candidate, ...items] : [];
  }
  const needsNextSentence =
    REASON_REQUEST.test(question) &&
    !hasRequestedValue(question, text) &&
    hasRequestedValue(question, siblings[index + 1]?.text ?? '');
  return siblings.slice(startIndex, index + (needsNextSentence ? 2 : 1));
}

function selectLabels(question: string, candidates: Candidate[]): string {
  const labels = matchCandidates(question, candidates).map(
    (match) => match.candidate.passage.label,
  );
  return [...new Set(labels)].slice(0, MAX_SELECTED_PASSAGE_COUNT).join(', ') || DECLINE_REPLY;
}

function splitQuestion(question: string): string[] {
  const subject = question.replace(/^(?:compare|summari[sz]e|explain|list|tell me about) /i, '');
  return splitAspects(subject.replace(/[?.!]+$/, '')).map((aspect) =>
    isQuestion(aspect)
      ? `${aspect[0].toUpperCase()}${aspect.slice(1)}?`
      : `What do the files say about ${aspect}?`,
  );
}

function splitAspects(text: string): string[] {
  return text
    .split(/[,;?]|\band\b/i)
    .map((aspect) => aspect.trim())
    .filter(hasTopic);
}
