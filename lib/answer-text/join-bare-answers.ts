import { shiftSpan } from '@/lib/text/text-span';

import type { AnswerSentence, SentenceCitation, TextBlock } from './text-block';

const BARE_ANSWER_PATTERN =
  /^(?:yes|no|ja|nein|nee|oui|non|s[íì]|sim|não|是的?|不是?|はい|いいえ)[.!。！]?$/i;

export function mergeCitations(
  first: SentenceCitation[],
  second: SentenceCitation[],
): SentenceCitation[] {
  return [...new Map([...first, ...second].map((citation) => [citation.label, citation])).values()];
}

function joinSentences(bareAnswer: AnswerSentence, sentence: AnswerSentence): AnswerSentence {
  const prefix = /[.!。！]$/.test(bareAnswer.text) ? `${bareAnswer.text} ` : `${bareAnswer.text}. `;
  return {
    ...sentence,
    text: prefix + sentence.text,
    emphasisSpans: [
      ...bareAnswer.emphasisSpans,
      ...sentence.emphasisSpans.map((span) => shiftSpan(span, prefix.length)),
    ],
    citations: mergeCitations(bareAnswer.citations, sentence.citations),
  };
}

/** Moves each bare "Yes." or "No." into the next sentence, with which it is cited and checked. */
export function joinBareAnswers(blocks: TextBlock[]): TextBlock[] {
  const lastSentence = blocks
    .flatMap((block) => (block.kind === 'heading' ? [] : block.sentences))
    .pop();
  let bareAnswer: AnswerSentence | null = null;

  function takeSentence(sentence: AnswerSentence): AnswerSentence[] {
    const joinedSentence = bareAnswer ? joinSentences(bareAnswer, sentence) : sentence;
    const isBare = sentence !== lastSentence && BARE_ANSWER_PATTERN.test(sentence.text);
    bareAnswer = isBare ? joinedSentence : null;
    return isBare ? [] : [joinedSentence];
  }

  return blocks.flatMap<TextBlock>((block) => {
    if (block.kind === 'heading') return block;
    const sentences = block.sentences.flatMap(takeSentence);
    return sentences.length > 0 ? { ...block, sentences } : [];
  });
}
