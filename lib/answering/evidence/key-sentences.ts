import { isNumber, tokenizeText } from '@/lib/indexing/tokenize';
import { splitSentences } from '@/lib/text/split-sentences';
import { sliceSpan, type TextSpan } from '@/lib/text/text-span';

interface KeySentence<Source> {
  passage: Source;
  /** Relative to the passage's text. */
  span: TextSpan;
  score: number;
}

const MIN_STATEMENT_TERM_COUNT = 4;
// Above this, a sentence is a reference or an entry of a change log.
const MAX_DIGIT_SHARE = 0.18;
// Longer sentences, such as whole legal clauses, are hard to read on a phone.
const MAX_READABLE_LENGTH = 260;
// Above this, a sentence is a list of names.
const MAX_CAPITALIZED_SHARE = 0.7;
const FRAGMENT_WEIGHT = 0.2;
// Where there is no prose, a title says what a part is about, and one row of its table does not.
const TITLE_WEIGHT = 0.5;
const DEPENDENT_WEIGHT = 0.6;
const THESIS_WEIGHT = 1.5;
// The first sentence of a passage tends to state its subject.
const OPENING_WEIGHT = 1.2;

/** Paragraph numbers and revision dates before a sentence: "(2) (01-17-2013) ". */
const NUMBERING = /^(?:\(?\d[\d./-]*\) )+(?=[A-Z][a-z])/;
const STATEMENT_END = /[.!。！]["'”’)]?$/;
// Dot leaders, table cells, blanks of a form, code, links and bibliography entries.
const NON_PROSE = /\.\s?\.\s?\.\s?\.| \| |___|[{}=\\©]|https?:|\b(?:vol|pp)\. \d/;
const DEPENDENT_START =
  /^(?:[a-z]|(?:It|They|He|She|These|Those|Such|But|And|However|Also|Then|Thus|See|Note|For example|Otherwise|After that)\b)/;
const THESIS_CUES =
  /\b(?:in (?:conclusion|summary|short)|overall|conclu(?:de|sion)|we (?:propose|present|show|found|find|recommend))/i;
const PURPOSE_CUES =
  /\b(?:the purpose of this|purpose:|this (?:\w+ ){1,2}(?:describes|explains|provides|covers))/i;

/** True for a complete sentence of running text, unlike a heading, a row or a contents entry. */
function isStatement(sentence: string, terms: string[]): boolean {
  return isDescriptive(sentence, terms) && STATEMENT_END.test(sentence) && !isListOfNames(sentence);
}

/** True for a sentence or title that consists of several words rather than codes and numbers. */
export function isDescriptive(text: string, terms = listWordTerms(text)): boolean {
  return (
    terms.length >= MIN_STATEMENT_TERM_COUNT &&
    !NON_PROSE.test(text) &&
    text.replace(/\D+/g, '').length <= text.length * MAX_DIGIT_SHARE
  );
}

export function statesPurpose(text: string): boolean {
  return PURPOSE_CUES.test(text);
}

function isListOfNames(sentence: string): boolean {
  const words = sentence.match(/[A-Za-z]{2,}/g) ?? [];
  const capitalizedWords = words.filter((word) => /^[A-Z]/.test(word));
  return (
    words.length >= MIN_STATEMENT_TERM_COUNT &&
    capitalizedWords.length > words.length * MAX_CAPITALIZED_SHARE
  );
}

/** True when statements make up at least half of `text`. */
export function isProse(text: string): boolean {
  const statements = splitSentences(text)
    .map((span) => sliceSpan(text, span))
    .filter((sentence) => isStatement(sentence, listWordTerms(sentence)));
  return statements.join('').length >= text.length / 2;
}

/** Ranks sentences by how well they stand alone and share the passages' vocabulary, best first. */
export function rankKeySentences<Source extends { text: string }>(
  passages: Source[],
): KeySentence<Source>[] {
  const sentences = passages.flatMap((passage) =>
    splitSentences(passage.text).map((fullSpan, index) => {
      const span = skipNumbering(passage.text, fullSpan);
      const text = sliceSpan(passage.text, span);
      return { passage, span, index, text, terms: listWordTerms(text) };
    }),
  );
  const termCounts = new Map<string, number>();
  const distinctSentences = new Map(sentences.map(({ terms }) => [terms.join(), terms]));
  for (const term of [...distinctSentences.values()].flat()) {
    termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
  }
  return sentences
    .map(({ passage, span, index, text, terms }) => {
      const weights = terms.map((term) => Math.log(1 + (termCounts.get(term) ?? 0)));
      // The added constant favors a full sentence over a few frequent words.
      const centrality =
        weights.reduce((sum, weight) => sum + weight, 0) /
        (terms.length + MIN_STATEMENT_TERM_COUNT);
      const positionWeight = index === 0 ? OPENING_WEIGHT : 1;
      return { passage, span, score: centrality * positionWeight * weighForm(text, terms) };
    })
    .sort((first, second) => second.score - first.score);
}

function skipNumbering(text: string, span: TextSpan): TextSpan {
  const numbering = NUMBERING.exec(sliceSpan(text, span))?.[0] ?? '';
  return { ...span, startOffset: span.startOffset + numbering.length };
}

function weighForm(sentence: string, terms: string[]): number {
  const fragmentWeight = isDescriptive(sentence, terms) ? TITLE_WEIGHT : FRAGMENT_WEIGHT;
  return (
    (isStatement(sentence, terms) ? 1 : fragmentWeight) *
    (DEPENDENT_START.test(sentence) ? DEPENDENT_WEIGHT : 1) *
    (THESIS_CUES.test(sentence) || statesPurpose(sentence) ? THESIS_WEIGHT : 1) *
    Math.min(1, MAX_READABLE_LENGTH / sentence.length)
  );
}

function listWordTerms(sentence: string): string[] {
  return [...new Set(tokenizeText(sentence))].filter((term) => !isNumber(term));
}
