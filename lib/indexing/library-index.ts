import type { SqlExecutor } from '@/lib/services/sqlite-driver';

/** Increment it when chunking, tokens, embeddings or the lexicon change. Libraries then reindex. */
export const INDEX_VERSION = 1;

interface IndexedDocument {
  libraryId: string;
  documentId: string;
}

/** Each library has its own FTS5 table, so a search never reads another library's postings. */
export function getIndexTableName(libraryId: string): string {
  return `chunk_index_${libraryId.replace(/\W/g, '_')}`;
}

export function createLibraryIndex(transaction: SqlExecutor, libraryId: string): Promise<void> {
  const indexTable = getIndexTableName(libraryId);
  // The tokens are already stems, so the FTS5 tokenizer must split at spaces only. A question looks
  // up dozens of tokens in every index segment, so segments are merged as early as FTS5 allows.
  return transaction.executeScript(`
    CREATE VIRTUAL TABLE ${indexTable}
      USING fts5(tokens, content = '', tokenize = "ascii tokenchars '.'");
    INSERT INTO ${indexTable} (${indexTable}, rank) VALUES ('automerge', 2);
  `);
}

export function dropLibraryIndex(transaction: SqlExecutor, libraryId: string): Promise<void> {
  return transaction.executeScript(`DROP TABLE IF EXISTS ${getIndexTableName(libraryId)}`);
}

/** Replaces the document's live chunks by its staged ones. */
export async function publishStagedChunks(
  transaction: SqlExecutor,
  document: IndexedDocument,
): Promise<void> {
  const { libraryId, documentId } = document;
  await deleteLiveChunks(transaction, document);
  await transaction.runStatement(
    `INSERT INTO indexed_documents
       (document_id, library_id, first_row_id, last_row_id, chunk_count, token_count)
     SELECT document_id, ?, min(row_id), max(row_id), count(*),
       sum(1 + length(tokens) - length(replace(tokens, ' ', '')))
     FROM chunks WHERE document_id = ? GROUP BY document_id`,
    [libraryId, documentId],
  );
  await transaction.runStatement(
    `INSERT INTO ${getIndexTableName(libraryId)} (rowid, tokens)
     SELECT row_id, tokens FROM chunks WHERE document_id = ? ORDER BY ordinal`,
    [documentId],
  );
}

export async function discardStagedChunks(
  executor: SqlExecutor,
  documentId: string,
): Promise<void> {
  await executor.runStatement(
    `DELETE FROM chunks WHERE document_id = ?
       AND row_id > coalesce((SELECT last_row_id FROM indexed_documents WHERE document_id = ?), 0)`,
    [documentId, documentId],
  );
}

export async function removeDocumentFromIndex(
  transaction: SqlExecutor,
  document: IndexedDocument,
): Promise<void> {
  await deleteLiveChunks(transaction, document);
  await discardStagedChunks(transaction, document.documentId);
}

async function deleteLiveChunks(
  transaction: SqlExecutor,
  { libraryId, documentId }: IndexedDocument,
): Promise<void> {
  const indexTable = getIndexTableName(libraryId);
  // A contentless table can delete a row only when it is given the tokens that it indexed.
  await transaction.runStatement(
    `INSERT INTO ${indexTable} (${indexTable}, rowid, tokens)
     SELECT 'delete', row_id, tokens FROM live_chunks WHERE document_id = ? ORDER BY ordinal`,
    [documentId],
  );
  await transaction.runStatement(
    `DELETE FROM chunks WHERE row_id IN (SELECT row_id FROM live_chunks WHERE document_id = ?)`,
    [documentId],
  );
  await transaction.runStatement('DELETE FROM indexed_documents WHERE document_id = ?', [
    documentId,
  ]);
}
