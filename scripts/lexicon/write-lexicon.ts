import { rmSync } from 'node:fs';

import { openNodeConnection } from '@/dev/node/node-sqlite-driver';
import { createDatabase } from '@/lib/database/database';
import type { RelatedStem } from '@/lib/lexicon/lexicon';
import { encodeVector, quantizeVector } from '@/lib/lexicon/vector';

import type { StemVector } from './list-stem-vectors';

const SCHEMA = `
  CREATE TABLE stems (
    stem TEXT PRIMARY KEY,
    rank INTEGER NOT NULL,
    specificity REAL NOT NULL,
    is_name INTEGER NOT NULL,
    vector BLOB NOT NULL,
    related_json TEXT NOT NULL
  ) WITHOUT ROWID`;

export interface LexiconRow extends StemVector {
  specificity: number;
  isName: boolean;
  relatedStems: RelatedStem[];
}

export async function writeLexicon(outputPath: string, rows: LexiconRow[]): Promise<void> {
  rmSync(outputPath, { force: true });
  const database = createDatabase(openNodeConnection(outputPath));
  await database.runTransaction(async (transaction) => {
    await transaction.executeScript(SCHEMA);
    for (const { stem, rank, specificity, isName, vector, relatedStems } of rows) {
      await transaction.runStatement('INSERT INTO stems VALUES (?, ?, ?, ?, ?, ?)', [
        stem,
        rank,
        specificity,
        Number(isName),
        encodeVector(quantizeVector(vector)),
        serializeRelatedStems(relatedStems),
      ]);
    }
  });
  await database.executeScript('VACUUM');
  await database.closeConnection();
}

function serializeRelatedStems(relatedStems: RelatedStem[]): string {
  const entries = relatedStems.map(({ stem, similarity }) => [stem, Number(similarity.toFixed(2))]);
  return JSON.stringify(Object.fromEntries(entries));
}
