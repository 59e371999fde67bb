import { countOccurrences } from '@/lib/indexing/count-occurrences';
import { listIndexTokens } from '@/lib/indexing/derived-tokens';
import { embedStems, weighStems } from '@/lib/indexing/embed-stems';
import type { AppContext } from '@/lib/runtime/app-context';
import { splitSentences } from '@/lib/text/split-sentences';
import { shiftSpan, sliceSpan, type TextSpan } from '@/lib/text/text-span';

import { addSpellingVariants } from './add-spelling-variants';
import type { Passage } from './passage';
import { buildQuery } from './query';
import { scoreTexts } from './score-texts';
import type { CorpusStatistics } from './term-values';

// A sentence often leaves its subject to the text around it, which the passage's rank reflects.
const PASSAGE_RANK_EXPONENT = -0.2;

export interface RankedSentence<Source extends Passage = Passage> {
  passage: Source;
  /** In document offsets. */
  span: TextSpan;
  /** On the same scale as a passage's score. */
  score: number;
}

interface Sentence<Source> {
  passage: Source;
  span: TextSpan;
  tokens: string[];
}

/**
 * Returns the sentences and table rows of `passages`, best match of `question` first. `passages`
 * must be ordered best first. A sentence that two passages share is listed once.
 */
export async function rankSentences<Source extends Passage>(
  { lexicon }: Pick<AppContext, 'lexicon'>,
  question: string,
  passages: readonly Source[],
): Promise<RankedSentence<Source>[]> {
  const query = await buildQuery(lexicon, question);
  const sentences = listSentences(passages);
  const statistics = computeStatistics(sentences);
  const vocabulary = [...statistics.textFrequencies.keys()];
  await addSpellingVariants(query, async (prefix) =>
    vocabulary.filter((token) => token.startsWith(prefix)),
  );

  const entries = await lexicon.getEntries(vocabulary);
  const texts = sentences.map(({ tokens }) => ({
    tokens,
    embedding: embedStems(weighStems(tokens), entries),
  }));
  const scores = scoreTexts(query, statistics, texts);
  return sentences
    .map(({ passage, span }, index) => {
      const rankFactor = (passages.indexOf(passage) + 1) ** PASSAGE_RANK_EXPONENT;
      return { passage, span, score: rankFactor * scores[index].score };
    })
    .sort((first, second) => second.score - first.score);
}

function listSentences<Source extends Passage>(passages: readonly Source[]): Sentence<Source>[] {
  const sentences = new Map<string, Sentence<Source>>();
  for (const passage of passages) {
    for (const relativeSpan of splitSentences(passage.text)) {
      const span = shiftSpan(relativeSpan, passage.startOffset);
      const key = `${passage.documentId} ${span.startOffset}`;
      if (sentences.has(key)) continue;
      const tokens = listIndexTokens(sliceSpan(passage.text, relativeSpan));
      sentences.set(key, { passage, span, tokens });
    }
  }
  return [...sentences.values()];
}

function computeStatistics(sentences: { tokens: string[] }[]): CorpusStatistics {
  return {
    textCount: sentences.length,
    tokenCount: sentences.reduce((sum, { tokens }) => sum + tokens.length, 0),
    textFrequencies: countOccurrences(sentences.flatMap(({ tokens }) => [...new Set(tokens)])),
  };
}
