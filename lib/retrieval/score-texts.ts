import { computeCosine } from '@/lib/indexing/embed-stems';
import type { QuantizedVector } from '@/lib/lexicon/vector';

import type { PassageScores } from './passage';
import type { Query } from './query';

export interface CorpusStatistics {
  chunkCount: number;
  tokenCount: number;
  chunkCountsByToken: Map<string, number>;
}

export function scoreTexts(
  query: Query,
  texts: { tokens: string[]; embedding: QuantizedVector }[],
  statistics: CorpusStatistics,
): PassageScores[] {
  const { chunkCount, tokenCount, chunkCountsByToken } = statistics;
  const computeIdf = (token: string, stemRank: number): number =>
    Math.log(
      (chunkCount + 50) /
        Math.max(1, (chunkCountsByToken.get(token) ?? 0) + 1500 / (30 + stemRank)),
    );
  const bm25Scores = texts.map(({ tokens }) => {
    const counts = new Map<string, number>();
    for (const token of tokens) counts.set(token, (counts.get(token) ?? 0) + 1);
    const lengthFactor = 1.2 * (0.25 + (0.75 * tokens.length * chunkCount) / tokenCount);
    let sum = 0;
    for (const term of query.terms) {
      let best = 0;
      for (const [token, weight] of term.alternatives) {
        const count = counts.get(token);
        if (count)
          best = Math.max(
            best,
            (weight *
              Math.min(computeIdf(term.stem, term.stemRank), computeIdf(token, term.stemRank)) *
              count *
              2.2) /
              (count + lengthFactor),
          );
      }
      sum += term.weight * best;
    }
    return sum;
  });
  const maxBm25 = Math.max(0, ...bm25Scores);
  const reference =
    0.5 *
    Math.min(chunkCount, 500) ** 0.15 *
    query.terms.reduce((sum, term) => sum + term.weight * computeIdf(term.stem, term.stemRank), 0);
  return texts.map((text, index) => {
    const keywordScore =
      maxBm25 === 0 ? 0 : (bm25Scores[index] / maxBm25) * Math.min(1, maxBm25 / reference) ** 1.5;
    const semanticScore = computeCosine(query.embedding, text.embedding);
    return { score: 0.5 * keywordScore + 0.5 * semanticScore, keywordScore, semanticScore };
  });
}
