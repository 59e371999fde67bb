// A row with these columns is deleted with its document, because `heading` is document text.
const SOURCE_COLUMNS = `
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    sha256 TEXT NOT NULL,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    page INTEGER,
    start_sec REAL,
    end_sec REAL,
    heading TEXT`;

export const THREAD_TABLES = `
  CREATE TABLE threads (
    id TEXT PRIMARY KEY,
    library_id TEXT NOT NULL REFERENCES libraries (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    cloud_always INTEGER NOT NULL,
    has_document_selection INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX threads_by_library ON threads (library_id, updated_at);

  CREATE TABLE thread_documents (
    thread_id TEXT NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    PRIMARY KEY (thread_id, document_id)
  );
  CREATE INDEX thread_documents_by_document ON thread_documents (document_id);

  -- A question and its answer share created_at; sequence_number orders them.
  CREATE TABLE messages (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    thread_id TEXT NOT NULL REFERENCES threads (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    route TEXT NOT NULL,
    verification TEXT NOT NULL,
    abstained INTEGER NOT NULL,
    content_json TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX messages_by_thread ON messages (thread_id, created_at);
  CREATE INDEX pending_messages ON messages (status) WHERE status = 'pending';

  -- chunk_id has no foreign key: a rebuild replaces chunks, and citations must outlive it.
  CREATE TABLE citations (
    id TEXT PRIMARY KEY,
    message_id TEXT NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    chunk_id TEXT NOT NULL,
    score REAL NOT NULL,${SOURCE_COLUMNS}
  );
  CREATE INDEX citations_by_message ON citations (message_id);
  CREATE INDEX citations_by_document ON citations (document_id);

  CREATE TABLE run_details (
    message_id TEXT PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
    retrieval_quality TEXT NOT NULL,
    is_ranked_by_score INTEGER NOT NULL,
    warnings_json TEXT NOT NULL,
    timings_ms_json TEXT NOT NULL,
    sent_chars INTEGER,
    model_call_count INTEGER NOT NULL,
    passage_scores_json TEXT NOT NULL
  );

  CREATE TABLE run_sources (
    message_id TEXT NOT NULL REFERENCES run_details (message_id) ON DELETE CASCADE,
    passage_index INTEGER NOT NULL,${SOURCE_COLUMNS},
    PRIMARY KEY (message_id, passage_index)
  );
  CREATE INDEX run_sources_by_document ON run_sources (document_id);

  CREATE TABLE cloud_requests (
    id TEXT PRIMARY KEY,
    thread_id TEXT REFERENCES threads (id) ON DELETE SET NULL,
    sent_at TEXT NOT NULL,
    passage_count INTEGER NOT NULL,
    character_count INTEGER NOT NULL
  );

  CREATE TABLE cloud_request_documents (
    request_id TEXT NOT NULL REFERENCES cloud_requests (id) ON DELETE CASCADE,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    PRIMARY KEY (request_id, document_id)
  );
`;
