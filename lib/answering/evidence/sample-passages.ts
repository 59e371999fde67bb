import { listPassagesByOrdinal, type ChunkOutline } from '@/lib/database/chunk-repository';
import type { Passage } from '@/lib/retrieval/passage';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';

import { isDescriptive, isProse, statesPurpose } from './key-sentences';
import { splitEvenly } from './order-items';

// Doubling steps get past a table of contents or an index without reading all of it.
const CANDIDATE_INDEXES = [0, 1, 2, 4, 8, 16, 32, 64];
// These are all read, because a statement of purpose can follow a cover and a table of contents.
const FRONT_MATTER_PASSAGE_COUNT = 32;

/**
 * Returns up to `count` evenly spread passages of one document, in order. Each stands for
 * its part of `outlines`. With `shouldReachEnd`, the last is the final prose: a conclusion.
 */
export async function samplePassages(
  executor: SqlExecutor,
  outlines: ChunkOutline[],
  { count, shouldReachEnd }: { count: number; shouldReachEnd: boolean },
): Promise<Passage[]> {
  const parts = splitEvenly(outlines, count);
  if (parts.length === 0) return [];
  if (shouldReachEnd && parts.length > 1) parts[parts.length - 1].reverse();

  const candidateLists = parts.map((part) =>
    part.filter(
      ({ ordinal }, index) =>
        ordinal < FRONT_MATTER_PASSAGE_COUNT || CANDIDATE_INDEXES.includes(index),
    ),
  );
  const ordinals = candidateLists.flat().map(({ ordinal }) => ordinal);
  const passages = await listPassagesByOrdinal(executor, outlines[0].documentId, ordinals);
  const passagesByOrdinal = new Map(passages.map((passage) => [passage.ordinal, passage]));
  return candidateLists.flatMap((candidateOutlines) => {
    const candidates = candidateOutlines.flatMap((outline) => {
      const passage = passagesByOrdinal.get(outline.ordinal);
      return passage ? clipPassage(passage, outline) : [];
    });
    return selectSample(candidates) ?? [];
  });
}

/** Prefers a statement of purpose, then prose, then the start of a titled table. */
function selectSample(candidates: Passage[]): Passage | undefined {
  return (
    candidates.find(
      ({ ordinal, text }) => ordinal < FRONT_MATTER_PASSAGE_COUNT && statesPurpose(text),
    ) ??
    candidates.find(({ text }) => isProse(text)) ??
    candidates.find(
      ({ text, heading }) => heading && text.includes(heading) && isDescriptive(heading),
    ) ??
    candidates[0]
  );
}

/** An outline is shorter than its passage where a requested section starts or ends inside it. */
function clipPassage(passage: Passage, outline: ChunkOutline): Passage {
  const text = sliceSpan(passage.text, shiftSpan(outline, -passage.startOffset));
  const startsLater = outline.startOffset > passage.startOffset;
  return { ...passage, ...outline, text, ...(startsLater && { heading: null, tableHeader: null }) };
}
