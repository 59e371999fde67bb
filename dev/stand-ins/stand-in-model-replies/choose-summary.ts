import { rankKeySentences } from '@/lib/answering/evidence/key-sentences';
import { interleaveLists, splitEvenly } from '@/lib/answering/evidence/order-items';

import type { Candidate } from './list-candidates';
import type { ParsedPrompt } from './parse-prompt';

/** Takes key sentences from evenly spread parts of the passages, and returns them in order. */
export function chooseSummary(
  { passages, sentenceLimit }: ParsedPrompt,
  candidates: Candidate[],
): Candidate[] {
  const ranked = rankKeySentences(passages).flatMap(({ passage, span }) =>
    candidates.filter(
      (candidate) => candidate.passage === passage && candidate.endOffset === span.endOffset,
    ),
  );
  const fileNames = [...new Set(passages.map(({ fileName }) => fileName))];
  const parts =
    fileNames.length > 1
      ? fileNames.map((fileName) => passages.filter((passage) => passage.fileName === fileName))
      : splitEvenly(passages, sentenceLimit);
  const rankings = parts.map((part) => ranked.filter(({ passage }) => part.includes(passage)));
  const chosen = interleaveLists(rankings).slice(0, Math.max(sentenceLimit, parts.length));
  return candidates.filter((candidate) => chosen.includes(candidate));
}
