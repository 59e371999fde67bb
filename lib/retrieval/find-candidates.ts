import type { DocumentSpan } from '@/lib/documents/document';
import { getIndexTableName } from '@/lib/indexing/library-index';
import { decodeVector, type QuantizedVector } from '@/lib/lexicon/vector';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

import { buildDocumentCondition, buildPostingCondition, type SearchScope } from './search-scope';

const MAX_CANDIDATE_COUNT = 100;

export interface Candidate {
  rowId: number;
  chunkId: string;
  tokens: string[];
  embedding: QuantizedVector;
}

export async function countChunksByToken(
  executor: SqlExecutor,
  scope: SearchScope,
  tokens: string[],
): Promise<Map<string, number>> {
  const condition = buildPostingCondition(scope);
  const rows = await executor.selectRows<{ token: string; chunkCount: number }>(
    `SELECT token.value AS token,
       (SELECT count(*) FROM ${getIndexTableName(scope.libraryId)}('"' || token.value || '"') AS posting
        WHERE ${condition.sql}) AS chunkCount
     FROM json_each(?) AS token`,
    [...condition.parameters, JSON.stringify(tokens)],
  );
  return new Map(rows.map((row) => [row.token, row.chunkCount]));
}

export async function findCandidates(
  executor: SqlExecutor,
  scope: SearchScope,
  tokenWeights: Map<string, number>,
  spans: DocumentSpan[],
): Promise<Candidate[]> {
  const posting = buildPostingCondition(scope);
  const documents = buildDocumentCondition(scope);
  const ids = await executor.selectRows<{ rowId: number }>(
    `WITH matches AS MATERIALIZED (
       SELECT posting.rowid AS rowId, -posting.rank * token.value AS score
       FROM json_each(?) AS token CROSS JOIN ${getIndexTableName(scope.libraryId)}('"' || token.key || '"') AS posting
       WHERE ${posting.sql})
     SELECT rowId FROM matches GROUP BY rowId ORDER BY sum(score) DESC LIMIT ${MAX_CANDIDATE_COUNT}`,
    [JSON.stringify(Object.fromEntries(tokenWeights)), ...posting.parameters],
  );
  if (ids.length < MAX_CANDIDATE_COUNT) {
    ids.push(
      ...(await executor.selectRows<{ rowId: number }>(
        `SELECT row_id AS rowId FROM live_chunks WHERE ${documents.sql} LIMIT ${MAX_CANDIDATE_COUNT}`,
        documents.parameters,
      )),
    );
  }
  const rows = await executor.selectRows<{
    rowId: number;
    chunkId: string;
    tokens: string;
    embedding: Uint8Array;
  }>(
    `SELECT row_id AS rowId, id AS chunkId, tokens, embedding FROM chunks WHERE row_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids.map((row) => row.rowId))],
  );
  return rows.map((row) => ({
    ...row,
    tokens: row.tokens.split(' '),
    embedding: decodeVector(row.embedding),
  }));
}
