/**
 * The ledger of what Ibid has put in the drive. Its rows have no foreign keys: they outlive a
 * deleted source until the drive is reachable, and then hold only identifiers and hashes.
 */
export const DRIVE_TABLES = `
  CREATE TABLE drive_originals (
    document_id TEXT PRIMARY KEY,
    library_id TEXT NOT NULL,
    -- NULL once the document is deleted. Its record in the drive still holds the name.
    drive_name TEXT,
    -- The content of the file on this phone.
    local_sha256 TEXT NOT NULL,
    -- The content last seen in the drive. NULL until the upload is known to be complete.
    drive_sha256 TEXT,
    -- The DriveEntry.changeToken at which drive_sha256 was computed.
    change_token TEXT
  );
  CREATE INDEX drive_originals_by_library ON drive_originals (library_id);

  CREATE TRIGGER clear_drive_name AFTER DELETE ON documents BEGIN
    UPDATE drive_originals SET drive_name = NULL WHERE document_id = OLD.id;
  END;

  CREATE TRIGGER track_local_sha256 AFTER UPDATE OF sha256 ON documents BEGIN
    UPDATE drive_originals SET local_sha256 = NEW.sha256 WHERE document_id = NEW.id;
  END;

  CREATE TABLE drive_copies (
    -- Relative to the library's data directory.
    data_path TEXT PRIMARY KEY,
    library_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    source_id TEXT NOT NULL,
    -- writing, current or outdated.
    state TEXT NOT NULL
  );
  CREATE INDEX drive_copies_by_source ON drive_copies (source_id);

  -- A trigger commits together with its write, so no crash can hide a change from the drive sync.
  CREATE TRIGGER outdate_renamed_library AFTER UPDATE OF name ON libraries BEGIN
    UPDATE drive_copies SET state = 'outdated' WHERE source_id = NEW.id;
  END;
  CREATE TRIGGER outdate_updated_thread AFTER UPDATE ON threads BEGIN
    UPDATE drive_copies SET state = 'outdated' WHERE source_id = NEW.id;
  END;
  CREATE TRIGGER outdate_thread_of_new_message AFTER INSERT ON messages BEGIN
    UPDATE drive_copies SET state = 'outdated' WHERE source_id = NEW.thread_id;
  END;
  CREATE TRIGGER outdate_thread_of_updated_message AFTER UPDATE ON messages BEGIN
    UPDATE drive_copies SET state = 'outdated' WHERE source_id = NEW.thread_id;
  END;

  -- Deleting a library that is still being restored cancels the restore and spares the drive.
  CREATE TRIGGER cancel_restore AFTER DELETE ON libraries WHEN OLD.is_restoring BEGIN
    DELETE FROM drive_originals WHERE library_id = OLD.id;
    DELETE FROM drive_copies WHERE library_id = OLD.id;
  END;

  CREATE VIEW drive_libraries AS SELECT id FROM libraries WHERE storage_mode = 'cloudDrive';

  CREATE VIEW drive_documents AS SELECT * FROM documents WHERE library_id IN drive_libraries;

  CREATE VIEW edited_documents AS
    SELECT drive_documents.* FROM drive_documents JOIN drive_originals ON document_id = id
    WHERE drive_sha256 != sha256 AND index_version IS NOT NULL;

  -- Everything, other than the originals, of which the drive should hold a copy.
  CREATE VIEW drive_sources (library_id, kind, source_id) AS
    SELECT id, 'manifest', id FROM drive_libraries
    UNION ALL
    SELECT library_id, 'pages', id || '.' || revisions.sha256
    FROM drive_documents JOIN revisions ON document_id = id WHERE is_citable
    UNION ALL
    SELECT library_id, 'thread', id FROM threads WHERE library_id IN drive_libraries;
`;
