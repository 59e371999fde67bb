/**
 * The ledger of what Ibid has put in the drive. Its rows have no foreign keys: they outlive a
 * deleted owner until the drive is reachable, and then hold only identifiers and hashes.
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

  CREATE VIEW edited_documents AS
    SELECT documents.id, documents.library_id, file_name
    FROM drive_originals
      JOIN documents ON documents.id = document_id
      JOIN libraries ON libraries.id = documents.library_id
    WHERE drive_sha256 != local_sha256 AND storage_mode = 'cloudDrive';
`;
