export const LIBRARY_TABLES = `
  CREATE TABLE libraries (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    storage_mode TEXT NOT NULL,
    created_at TEXT NOT NULL,
    -- 1 until every document and thread has been read from the drive.
    is_restoring INTEGER NOT NULL DEFAULT 0,
    -- 1 while the full-text index may still hold the terms of a deleted document.
    is_erasure_pending INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    library_id TEXT NOT NULL REFERENCES libraries (id) ON DELETE CASCADE,
    file_name TEXT NOT NULL,
    file_path TEXT NOT NULL,
    format TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    status TEXT NOT NULL,
    error TEXT,
    page_count INTEGER,
    duration_sec REAL,
    imported_at TEXT NOT NULL,
    -- The INDEX_VERSION of the searchable chunks. NULL while there are none.
    index_version INTEGER
  );
  CREATE INDEX documents_by_library ON documents (library_id, sha256);
  CREATE INDEX documents_by_name ON documents (library_id, file_name COLLATE NOCASE);

  CREATE TABLE revisions (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    sha256 TEXT NOT NULL,
    duration_sec REAL,
    -- 1 once every page is stored.
    is_extracted INTEGER NOT NULL DEFAULT 0,
    -- 1 once the revision has been searchable.
    is_citable INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (document_id, sha256)
  );

  CREATE TABLE pages (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    sha256 TEXT NOT NULL,
    page_index INTEGER NOT NULL,
    page_number INTEGER,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    aspect_ratio REAL,
    text TEXT NOT NULL,
    lines_json TEXT NOT NULL,
    boxes_json TEXT NOT NULL,
    PRIMARY KEY (document_id, sha256, page_index)
  );

  -- The file columns differ from the document's when the job takes in an edit.
  CREATE TABLE index_jobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    document_id TEXT NOT NULL UNIQUE REFERENCES documents (id) ON DELETE CASCADE,
    priority INTEGER NOT NULL,
    -- Attempts that started, stored no further page and never ended.
    attempt_count INTEGER NOT NULL DEFAULT 0,
    file_path TEXT NOT NULL,
    format TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    sha256 TEXT NOT NULL
  );
  CREATE INDEX index_jobs_by_priority ON index_jobs (priority);
`;
