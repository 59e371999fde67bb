export const LIBRARY_TABLES = `
  CREATE TABLE libraries (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    storage_mode TEXT NOT NULL,
    created_at TEXT NOT NULL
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
    imported_at TEXT NOT NULL
  );
  CREATE INDEX documents_by_library ON documents (library_id, sha256);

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
`;
