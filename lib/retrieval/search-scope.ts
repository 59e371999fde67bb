import type { SqlExecutor } from '@/lib/services/sqlite-driver';

/** The live chunks that one search covers. */
export interface SearchScope {
  libraryId: string;
  /** Null for the whole library. */
  documentIds: string[] | null;
  chunkCount: number;
  tokenCount: number;
  firstRowId: number;
  lastRowId: number;
}

export interface SqlCondition {
  sql: string;
  parameters: (string | number)[];
}

type ScopeFilter = Pick<SearchScope, 'libraryId' | 'documentIds'>;

export async function getSearchScope(
  executor: SqlExecutor,
  filter: ScopeFilter,
): Promise<SearchScope> {
  const libraryScope = await selectScope(executor, { ...filter, documentIds: null });
  if (filter.documentIds === null) return libraryScope;
  const scope = await selectScope(executor, filter);
  // A filter costs time for each chunk that it admits, so one that admits them all is dropped.
  return scope.chunkCount === libraryScope.chunkCount ? libraryScope : scope;
}

async function selectScope(executor: SqlExecutor, filter: ScopeFilter): Promise<SearchScope> {
  const condition = buildDocumentCondition(filter);
  const [totals] = await executor.selectRows<Omit<SearchScope, keyof ScopeFilter>>(
    `SELECT total(chunk_count) AS chunkCount, total(token_count) AS tokenCount,
       coalesce(min(first_row_id), 0) AS firstRowId, coalesce(max(last_row_id), 0) AS lastRowId
     FROM indexed_documents WHERE ${condition.sql}`,
    condition.parameters,
  );
  return { ...filter, ...totals };
}

/** Limits `indexed_documents` or `live_chunks` to the scope. */
export function buildDocumentCondition({ libraryId, documentIds }: ScopeFilter): SqlCondition {
  if (documentIds === null) return { sql: 'library_id = ?', parameters: [libraryId] };
  return {
    sql: 'library_id = ? AND document_id IN (SELECT value FROM json_each(?))',
    parameters: [libraryId, JSON.stringify(documentIds)],
  };
}

/** Limits the library's FTS5 table, which the statement must alias as `posting`, to the scope. */
export function buildPostingCondition(scope: SearchScope): SqlCondition {
  if (scope.documentIds === null) return { sql: 'TRUE', parameters: [] };
  const condition = buildDocumentCondition(scope);
  // FTS5 seeks to the range. The unary plus stops SQLite from running one search per listed row.
  return {
    sql: `posting.rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
      AND +posting.rowid IN (SELECT row_id FROM live_chunks WHERE ${condition.sql})`,
    parameters: [scope.firstRowId, scope.lastRowId, ...condition.parameters],
  };
}
