import type { Vocabulary } from './alignment/vocabulary';
import type { SentenceResult } from './check-sentence';
import { deduplicateFindings } from './checks/create-finding';
import { checkOpeningAnswer } from './checks/opening-answer-checks';
import { checkQuestionSubject, checkShortAnswer } from './checks/question-checks';
import { checkDroppedScope } from './checks/scope-checks';
import { checkPronounReferent, type SupportedSentence } from './checks/subject-checks';
import { isEnglishText } from './is-english';
import { parsePassage } from './parsing/parse-passage';
import { parseSentence } from './parsing/parse-sentence';
import { type ParsedSentence, type Term } from './parsing/statement';
import { createKeySet } from './parsing/word-relations';
import { splitOpeningAnswer } from './split-opening-answer';

// Generic in a claim, but in a question they select a table column.
const COLUMN_KEYS = createKeySet('minimum typical maximum');

type CheckedText = SentenceResult & { text: string };

/** What the sentences of one answer are read together with. */
export interface AnswerContext {
  question: ParsedSentence;
  sentences: SupportedSentence[];
  /** The terms of `question` that no sentence repeats. */
  omittedTerms: Term[];
  /** The keys of `question` and `sentences`, with those of related words. */
  contextKeys: Set<string>;
  vocabulary: Vocabulary;
}

export function createAnswerContext(
  claims: CheckedText[],
  questionText: string,
  vocabulary: Vocabulary,
): AnswerContext {
  const question = parseSentence(questionText);
  const sentences = claims.map(({ text, evidence }) => ({
    sentence: parseSentence(splitOpeningAnswer(text).remainingText),
    evidence,
  }));
  const omittedTerms = question.terms
    .filter(({ isGeneric, key }) => !isGeneric || COLUMN_KEYS.has(key))
    .filter(({ key }) => !sentences.some(({ sentence }) => sentence.keys.has(key)));
  const contextKeys = new Set(
    [question, ...sentences.map(({ sentence }) => sentence)]
      .flatMap(({ terms }) => terms)
      .flatMap((term) => [term.key, ...vocabulary.listRelatedKeys(term)]),
  );
  return { question, sentences, omittedTerms, contextKeys, vocabulary };
}

/** Checks the claim at `index` against the question and the sentence before it. */
export function checkAnswerContext(
  claim: CheckedText,
  index: number,
  { question, sentences, omittedTerms, contextKeys, vocabulary }: AnswerContext,
): Pick<SentenceResult, 'isCheckable' | 'findings'> {
  const { answer } = splitOpeningAnswer(claim.text);
  const { sentence, evidence } = sentences[index];
  // An exact copy in another language is supported, but a Yes or No before it cannot be checked.
  if (!claim.isCheckable || (answer && !isEnglishText(sentence.text)))
    return { isCheckable: false, findings: claim.findings };

  const statements = [...new Set(evidence.map(({ passage }) => passage))].flatMap(parsePassage);
  const answerEvidence = sentences.flatMap((other) => other.evidence);
  const findings = [
    checkQuestionSubject(question, sentence, evidence, answerEvidence, vocabulary) ??
      checkShortAnswer(question, omittedTerms, sentence, statements, vocabulary),
    answer && checkOpeningAnswer(question, sentence, answer, statements, vocabulary),
    index > 0 ? checkPronounReferent(sentences[index], sentences[index - 1]) : null,
    checkDroppedScope(sentences[index], contextKeys, vocabulary),
  ].filter((finding) => finding !== null);
  return { isCheckable: true, findings: deduplicateFindings([...claim.findings, ...findings]) };
}
