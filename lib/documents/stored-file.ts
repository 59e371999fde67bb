import type { LibraryDocument } from './document';

/** A validated file in the FileStore. */
export type StoredFile = Pick<
  LibraryDocument,
  'filePath' | 'format' | 'mimeType' | 'byteCount' | 'sha256'
>;
