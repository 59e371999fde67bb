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
    vector BLOB NOT NULL,
    related_json TEXT NOT NULL
  ) WITHOUT ROWID`;

export async function writeLexicon(
  outputPath: string,
  stemVectors: StemVector[],
  relatedStems: Map<string, RelatedStem[]>,
): Promise<void> {
  rmSync(outputPath, { force: true });
  const database = createDatabase(openNodeConnection(outputPath));
  await database.runTransaction(async (transaction) => {
    await transaction.executeScript(SCHEMA);
    for (const { stem, rank, vector } of stemVectors) {
      await transaction.runStatement('INSERT INTO stems VALUES (?, ?, ?, ?)', [
        stem,
        rank,
        encodeVector(quantizeVector(vector)),
        serializeRelatedStems(relatedStems.get(stem) ?? []),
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
