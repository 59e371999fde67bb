import type { SqlExecutor, SqliteDriver } from '@/lib/services/sqlite-driver';

import { createCachedLookup } from './cached-lookup';
import { decodeVector, type QuantizedVector } from './vector';

export const LEXICON_WORD_COUNT = 50_000;
export const WORD_VECTOR_LENGTH = 100;

export interface StemEntry {
  /** The frequency rank in English of the stem's most common word, from 1. */
  stemRank: number;
  /** How strongly the stem indicates a topic: 0.6 for "suggest", 1 for "dog", 1.2 for "deposit". */
  specificity: number;
  /** True for a well-known place or person. */
  isName: boolean;
  /** Null for a stem that the lexicon lacks. */
  vector: QuantizedVector | null;
}

export interface RelatedStem {
  stem: string;
  /** A cosine, from 0.55 to 1. */
  similarity: number;
}

/** English word data by stem. Each look-up returns a value for every requested stem. */
export interface Lexicon {
  getEntries(stems: Iterable<string>): Promise<Map<string, StemEntry>>;
  /** Up to 12 stems of similar meaning for each stem, most similar first. */
  getRelatedStems(stems: Iterable<string>): Promise<Map<string, RelatedStem[]>>;
  closeConnection(): Promise<void>;
}

interface StemRow extends Pick<StemEntry, 'stemRank' | 'specificity'> {
  stem: string;
  isName: number;
  vector: Uint8Array;
}

export const UNKNOWN_STEM_ENTRY: StemEntry = {
  stemRank: LEXICON_WORD_COUNT + 1,
  specificity: 1,
  isName: false,
  vector: null,
};

export async function openLexicon(
  driver: Pick<SqliteDriver, 'openLexiconDatabase'>,
): Promise<Lexicon> {
  const connection = await driver.openLexiconDatabase();
  return {
    getEntries: createCachedLookup((stems) => selectEntries(connection, stems), UNKNOWN_STEM_ENTRY),
    getRelatedStems: createCachedLookup((stems) => selectRelatedStems(connection, stems), []),
    closeConnection: () => connection.closeConnection(),
  };
}

async function selectEntries(
  executor: SqlExecutor,
  stems: string[],
): Promise<Map<string, StemEntry>> {
  const rows = await executor.selectRows<StemRow>(
    `SELECT stem, rank AS stemRank, specificity, is_name AS isName, vector FROM stems
     WHERE stem IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(stems)],
  );
  return new Map(
    rows.map(({ stem, stemRank, specificity, isName, vector }) => [
      stem,
      { stemRank, specificity, isName: isName === 1, vector: decodeVector(vector) },
    ]),
  );
}

async function selectRelatedStems(
  executor: SqlExecutor,
  stems: string[],
): Promise<Map<string, RelatedStem[]>> {
  const rows = await executor.selectRows<{ stem: string; relatedJson: string }>(
    `SELECT stem, related_json AS relatedJson FROM stems
     WHERE stem IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(stems)],
  );
  return new Map(rows.map(({ stem, relatedJson }) => [stem, parseRelatedStems(relatedJson)]));
}

function parseRelatedStems(relatedJson: string): RelatedStem[] {
  const similarities: Record<string, number> = JSON.parse(relatedJson);
  return Object.entries(similarities).map(([stem, similarity]) => ({ stem, similarity }));
}
