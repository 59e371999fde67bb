import { listDerivedTokens } from '@/lib/indexing/derived-tokens';
import { embedStems, weighStems } from '@/lib/indexing/embed-stems';
import { tokenizeText } from '@/lib/indexing/tokenize';
import type { AppContext } from '@/lib/runtime/app-context';
import { splitSentences } from '@/lib/text/split-sentences';
import { shiftSpan, sliceSpan, type TextSpan } from '@/lib/text/text-span';

import type { Passage } from './passage';
import { buildQuery } from './query';
import { scoreTexts } from './score-texts';

export interface RankedSentence<Source extends Passage = Passage> {
  passage: Source;
  /** In document offsets. */
  span: TextSpan;
  score: number;
}

export async function rankSentences<Source extends Passage>(
  { lexicon }: AppContext,
  question: string,
  passages: readonly Source[],
): Promise<RankedSentence<Source>[]> {
  const query = await buildQuery(lexicon, question);
  const sentences = passages.flatMap((passage) =>
    splitSentences(passage.text).map((span) => {
      const text = sliceSpan(passage.text, span);
      return {
        passage,
        span: shiftSpan(span, passage.startOffset),
        tokens: [...tokenizeText(text), ...listDerivedTokens(text)],
      };
    }),
  );
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  const entries = await lexicon.getEntries(new Set(tokens));
  const texts = sentences.map((sentence) => ({
    ...sentence,
    embedding: embedStems(weighStems(sentence.tokens), entries),
  }));
  const scores = scoreTexts(query, texts, {
    chunkCount: texts.length,
    tokenCount: tokens.length,
    chunkCountsByToken: new Map(),
  });
  return sentences
    .map(({ passage, span }, index) => ({ passage, span, score: scores[index].score }))
    .sort((first, second) => second.score - first.score);
}
