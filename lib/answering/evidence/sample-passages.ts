import { listPassagesByOrdinal, type ChunkOutline } from '@/lib/database/chunk-repository';
import type { Passage } from '@/lib/retrieval/passage';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { isProse } from './key-sentences';
import { splitEvenly } from './order-items';

// Doubling steps get past a table of contents or an index without reading all of it.
const CANDIDATE_INDEXES = [0, 1, 2, 4, 8, 16, 32, 64];

const APPARATUS_HEADING =
  /^\W*(?:[\dA-Z]{1,3}\W+)?(?:(?:table of |short )?contents|references|bibliography|works cited|(?:\w+ )?index|acknowledge?ments?|signatures?)\W*$/i;

/**
 * Returns up to `count` evenly spread passages of one document, in order. Each is the first prose
 * of its part of `outlines`; the last part is searched from its end, where conclusions are.
 */
export async function samplePassages(
  executor: SqlExecutor,
  outlines: ChunkOutline[],
  count: number,
): Promise<Passage[]> {
  const parts = splitEvenly(outlines.length > count ? removeApparatus(outlines) : outlines, count);
  if (parts.length === 0) return [];
  if (parts.length > 1) parts[parts.length - 1].reverse();

  const candidateOrdinals = parts.map((part) =>
    CANDIDATE_INDEXES.flatMap((index) => part[index]?.ordinal ?? []),
  );
  const { documentId } = outlines[0];
  const passages = await listPassagesByOrdinal(executor, documentId, candidateOrdinals.flat());
  const passagesByOrdinal = new Map(passages.map((passage) => [passage.ordinal, passage]));
  return candidateOrdinals.flatMap((ordinals) => {
    const candidates = ordinals.flatMap((ordinal) => passagesByOrdinal.get(ordinal) ?? []);
    return candidates.find(({ text }) => isProse(text)) ?? candidates.slice(0, 1);
  });
}

export function isApparatusHeading(heading: string): boolean {
  return APPARATUS_HEADING.test(heading);
}

/** Drops contents, references and indexes, unless nothing else is left. */
function removeApparatus(outlines: ChunkOutline[]): ChunkOutline[] {
  const content = outlines.filter(({ heading }) => !isApparatusHeading(heading ?? ''));
  return content.length > 0 ? content : outlines;
}
