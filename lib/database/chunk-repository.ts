import type { DocumentRevision, DocumentSpan, SourceLocation } from '@/lib/documents/document';
import type { EmbeddedChunk } from '@/lib/indexing/chunk';
import { encodeVector } from '@/lib/lexicon/vector';
import type { Passage } from '@/lib/retrieval/passage';
import type { SqlExecutor, SqlValue } from '@/lib/services/sqlite-driver';

export interface NewChunk extends EmbeddedChunk {
  id: string;
  ordinal: number;
}

/** The position of a chunk, without its text. */
export interface ChunkOutline extends DocumentSpan, SourceLocation {
  ordinal: number;
}

type PassageRow = Omit<Passage, 'hasLowConfidence'> & { hasLowConfidence: number };

const OUTLINE_COLUMNS = `chunk.document_id AS documentId, chunk.sha256, chunk.ordinal,
  chunk.start_offset AS startOffset, chunk.end_offset AS endOffset, chunk.page,
  chunk.start_sec AS startSec, chunk.end_sec AS endSec, chunk.heading`;

/** Writes `newChunks` as staged chunks, in one statement. */
export async function insertChunks(
  executor: SqlExecutor,
  revision: DocumentRevision,
  newChunks: NewChunk[],
): Promise<void> {
  const rows = newChunks.map(({ id, ordinal, chunk, tokens, embedding }) => [
    id,
    revision.documentId,
    revision.sha256,
    ordinal,
    chunk.startOffset,
    chunk.endOffset,
    chunk.page,
    chunk.startSec,
    chunk.endSec,
    Number(chunk.hasLowConfidence),
    chunk.heading,
    encodeVector(embedding),
    tokens.join(' '),
    chunk.tableHeader,
    chunk.text,
  ]);
  await executor.runStatement(
    `INSERT INTO chunks (id, document_id, sha256, ordinal, start_offset, end_offset, page,
       start_sec, end_sec, has_low_confidence, heading, embedding, tokens, table_header, text)
     VALUES ${rows.map((row) => `(${row.map(() => '?').join()})`).join()}`,
    rows.flat(),
  );
}

export function listChunkOutlines(
  executor: SqlExecutor,
  documentId: string,
): Promise<ChunkOutline[]> {
  return executor.selectRows(
    `SELECT ${OUTLINE_COLUMNS} FROM live_chunks AS chunk WHERE document_id = ? ORDER BY ordinal`,
    [documentId],
  );
}

/** Returns the passages in document order. */
export function listPassagesByOrdinal(
  executor: SqlExecutor,
  documentId: string,
  ordinals: readonly number[],
): Promise<Passage[]> {
  return selectPassages(
    executor,
    'chunk.document_id = ? AND chunk.ordinal IN (SELECT value FROM json_each(?))',
    [documentId, JSON.stringify(ordinals)],
  );
}

/** Returns the passages that overlap `span`, in document order. */
export function listPassagesInSpan(executor: SqlExecutor, span: DocumentSpan): Promise<Passage[]> {
  return selectPassages(
    executor,
    'chunk.document_id = ? AND chunk.end_offset > ? AND chunk.start_offset < ? AND chunk.sha256 = ?',
    [span.documentId, span.startOffset, span.endOffset, span.sha256],
  );
}

/** Omits the chunks that are no longer live. */
export function listPassagesByRowId(executor: SqlExecutor, rowIds: number[]): Promise<Passage[]> {
  return selectPassages(executor, 'chunk.row_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(rowIds),
  ]);
}

/** Returns the documents that have live chunks, in import order. */
export async function listSearchableDocumentIds(
  executor: SqlExecutor,
  libraryId: string,
): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `SELECT id FROM documents JOIN indexed_documents ON document_id = id
     WHERE indexed_documents.library_id = ? ORDER BY imported_at, documents.rowid`,
    [libraryId],
  );
  return rows.map((row) => row.id);
}

async function selectPassages(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Passage[]> {
  const rows = await executor.selectRows<PassageRow>(
    `SELECT ${OUTLINE_COLUMNS}, chunk.id AS chunkId, chunk.text, chunk.table_header AS tableHeader,
       chunk.has_low_confidence AS hasLowConfidence, documents.file_name AS fileName, documents.format
     FROM live_chunks AS chunk JOIN documents ON documents.id = chunk.document_id
     WHERE ${condition} ORDER BY chunk.ordinal`,
    parameters,
  );
  return rows.map((row) => ({ ...row, hasLowConfidence: row.hasLowConfidence === 1 }));
}
