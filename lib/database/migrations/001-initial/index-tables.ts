/**
 * A document's chunks up to its `last_row_id` are live. AUTOINCREMENT gives later ones a higher
 * `row_id`, so they are staged, and publishing them rewrites no chunk row. Each library also has a
 * full-text table, which `lib/indexing/library-index.ts` creates.
 */
export const INDEX_TABLES = `
  CREATE TABLE chunks (
    row_id INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    sha256 TEXT NOT NULL,
    ordinal INTEGER NOT NULL,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    page INTEGER,
    start_sec REAL,
    end_sec REAL,
    has_low_confidence INTEGER NOT NULL,
    heading TEXT,
    embedding BLOB NOT NULL,
    tokens TEXT NOT NULL,
    table_header TEXT,
    text TEXT NOT NULL
  );
  CREATE INDEX chunks_by_document ON chunks (document_id, ordinal, start_offset, end_offset);

  CREATE TABLE indexed_documents (
    document_id TEXT PRIMARY KEY REFERENCES documents (id) ON DELETE CASCADE,
    library_id TEXT NOT NULL REFERENCES libraries (id) ON DELETE CASCADE,
    first_row_id INTEGER NOT NULL,
    last_row_id INTEGER NOT NULL,
    chunk_count INTEGER NOT NULL,
    token_count INTEGER NOT NULL
  );
  CREATE INDEX indexed_documents_by_library ON indexed_documents (library_id);

  CREATE VIEW live_chunks AS
    SELECT chunks.*, library_id FROM chunks JOIN indexed_documents USING (document_id)
    WHERE row_id <= last_row_id;
`;
