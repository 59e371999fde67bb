import type { DocumentSpan } from '@/lib/documents/document';
import { getIndexTableName } from '@/lib/indexing/library-index';
import { decodeVector } from '@/lib/lexicon/vector';
import type { SqlExecutor, SqlValue } from '@/lib/services/sqlite-driver';

import type { ScorableText } from './score-texts';
import { buildDocumentCondition, buildPostingCondition, type SearchScope } from './search-scope';

// Scoring more chunks changes neither hit@6 nor any abstention in the evaluation.
const CANDIDATE_COUNT = 60;

export interface Candidate extends ScorableText {
  rowId: number;
  chunkId: string;
}

interface CandidateRow extends Pick<Candidate, 'rowId' | 'chunkId'> {
  tokens: string;
  embedding: Uint8Array;
}

/**
 * Returns the chunks that are worth an exact score: the best matches of `valuesByToken`, and those
 * in `spans`. In a small scope every chunk is one, so it can be found by meaning alone.
 */
export async function findCandidates(
  executor: SqlExecutor,
  scope: SearchScope,
  valuesByToken: Map<string, number>,
  spans: readonly DocumentSpan[],
): Promise<Candidate[]> {
  const rowIds = await listBestMatches(executor, scope, valuesByToken);
  if (rowIds.length < CANDIDATE_COUNT) rowIds.push(...(await listFirstChunks(executor, scope)));
  if (spans.length > 0) rowIds.push(...(await listChunksInSpans(executor, scope, spans)));

  const rows = await executor.selectRows<CandidateRow>(
    `SELECT row_id AS rowId, id AS chunkId, tokens, embedding FROM chunks
     WHERE row_id IN (SELECT value FROM json_each(?)) ORDER BY row_id`,
    [JSON.stringify(rowIds)],
  );
  return rows.map(({ rowId, chunkId, tokens, embedding }) => ({
    rowId,
    chunkId,
    tokens: tokens.split(' '),
    embedding: decodeVector(embedding),
  }));
}

function listBestMatches(
  executor: SqlExecutor,
  scope: SearchScope,
  valuesByToken: Map<string, number>,
): Promise<number[]> {
  const indexTable = getIndexTableName(scope.libraryId);
  const condition = buildPostingCondition(scope);
  const [firstToken = ''] = valuesByToken.keys();
  // json_quote makes each token an FTS5 string, never an operator. bm25() doubles the cost of a
  // token, so only the first one has it, to break ties. It cannot run inside an aggregate unless
  // its rows are materialized, and a lower rank is better.
  return selectRowIds(
    executor,
    `WITH matches AS MATERIALIZED (
       SELECT posting.rowid AS rowId, token.value,
         iif(token.key = ?, bm25(${indexTable}), 0) AS rank
       FROM json_each(?) AS token CROSS JOIN ${indexTable}(json_quote(token.key)) AS posting
       WHERE ${condition.sql})
     SELECT rowId FROM matches GROUP BY rowId ORDER BY sum(value) DESC, min(rank)`,
    [firstToken, JSON.stringify(Object.fromEntries(valuesByToken)), ...condition.parameters],
  );
}

function listFirstChunks(executor: SqlExecutor, scope: SearchScope): Promise<number[]> {
  const { sql, parameters } = buildDocumentCondition(scope);
  return selectRowIds(executor, `SELECT row_id AS rowId FROM live_chunks WHERE ${sql}`, parameters);
}

function listChunksInSpans(
  executor: SqlExecutor,
  scope: SearchScope,
  spans: readonly DocumentSpan[],
): Promise<number[]> {
  const condition = buildDocumentCondition(scope);
  return selectRowIds(
    executor,
    `SELECT DISTINCT row_id AS rowId FROM json_each(?) AS span CROSS JOIN live_chunks
     WHERE document_id = span.value ->> 'documentId' AND sha256 = span.value ->> 'sha256'
       AND end_offset > span.value ->> 'startOffset' AND start_offset < span.value ->> 'endOffset'
       AND ${condition.sql}`,
    [JSON.stringify(spans), ...condition.parameters],
  );
}

async function selectRowIds(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[],
): Promise<number[]> {
  const rows = await executor.selectRows<{ rowId: number }>(
    `${sql} LIMIT ${CANDIDATE_COUNT}`,
    parameters,
  );
  return rows.map((row) => row.rowId);
}
