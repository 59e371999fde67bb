import type { AnswerSentence, TextBlock } from '@/lib/answer-text/text-block';

import { parseSentence } from './parsing/parse-sentence';

const UNMARKED_INTRODUCTION_PATTERN = /\b(?:the following(?: \w+)?|as follows)\.$|[a-z]$/;
const MAX_FRAGMENT_WORD_COUNT = 2;

/** A block that the app adds to an answer, such as a quote or a document's name. */
export interface OtherBlock {
  kind: string;
}

export type SentenceBlock = Exclude<TextBlock, { kind: 'heading' }>;

/** What one answer sentence asserts. */
export interface Claim {
  sentence: AnswerSentence;
  /** The sentence, after the introduction of its list if that is part of its meaning. */
  text: string;
  labels: string[];
  /** The sentence that introduces the list. It shares the checks of its items. */
  introduction: AnswerSentence | null;
}

export function isSentenceBlock(block: OtherBlock): block is SentenceBlock {
  return block.kind === 'paragraph' || block.kind === 'listItem';
}

/** False for "Here are the key points:", which asserts nothing. */
function hasContent(text: string): boolean {
  const { terms, clauses } = parseSentence(text);
  return (
    terms.some((term) => !term.isGeneric) ||
    clauses.some((clause) => clause.isNegated || clause.modality)
  );
}

function isIntroduction({ text }: AnswerSentence, { kind }: SentenceBlock): boolean {
  return text.endsWith(':') || (kind === 'paragraph' && UNMARKED_INTRODUCTION_PATTERN.test(text));
}

function isFragment({ text }: AnswerSentence): boolean {
  return text.split(' ').length <= MAX_FRAGMENT_WORD_COUNT;
}

function createClaim(sentence: AnswerSentence, introduction: AnswerSentence | null): Claim {
  const citations =
    sentence.citations.length > 0 ? sentence.citations : (introduction?.citations ?? []);
  const isContinuation =
    introduction !== null && (hasContent(introduction.text) || /^yes\b/i.test(introduction.text));
  return {
    sentence,
    text: isContinuation
      ? `${introduction.text.replace(/[.:]?$/, ':')} ${sentence.text}`
      : sentence.text,
    labels: citations.map(({ label }) => label),
    introduction,
  };
}

/** Returns the claims of the model-written blocks. "Tenant may not:" and "• smoke" are one claim. */
export function listClaims(blocks: OtherBlock[]): Claim[] {
  let introduction: AnswerSentence | null = null;
  return blocks.flatMap((block, blockIndex) => {
    if (block.kind !== 'listItem') introduction = null;
    if (!isSentenceBlock(block)) return [];

    return block.sentences.flatMap((sentence, index) => {
      const precedesList =
        index === block.sentences.length - 1 && blocks[blockIndex + 1]?.kind === 'listItem';
      if (!precedesList || !isIntroduction(sentence, block))
        return createClaim(sentence, index === 0 || isFragment(sentence) ? introduction : null);
      introduction = sentence;
      return [];
    });
  });
}
