/** A file that the system picker or another app handed over. It is outside the store. */
export interface IncomingFile {
  uri: string;
  fileName: string;
  /** Null when the provider does not report a size before the file is copied. */
  byteCount: number | null;
}

export interface ByteRange {
  startByte: number;
  /** Exclusive. Clamped to the file size. */
  endByte: number;
}

/**
 * The app's private, backup-excluded files. Every `filePath` is relative to the store's root,
 * because the absolute location changes between iOS updates. Writes create parent directories
 * and replace an existing file.
 */
export interface FileStore {
  copyIncomingFile(file: IncomingFile, filePath: string): Promise<void>;
  /** Deletes the system's temporary copy of `file`, if it made one. Never deletes an original. */
  releaseIncomingFile(file: IncomingFile): Promise<void>;
  /**
   * Deletes picker copies, copies handed to the share sheet and every other temporary file. An
   * operation that is using one fails.
   */
  deleteTemporaryFiles(): Promise<void>;
  readBytes(filePath: string, range?: ByteRange): Promise<Uint8Array>;
  getByteCount(filePath: string): Promise<number>;
  /** Returns the SHA-256 digest as lower-case hexadecimal. */
  hashFile(filePath: string): Promise<string>;
  /** Returns the `filePath` of every file in the store. */
  listFiles(): Promise<string[]>;
  /** Succeeds when `filePath` does not exist. */
  deleteFile(filePath: string): Promise<void>;
  /** Returns the number of bytes that this app can still write. */
  getFreeByteCount(): Promise<number>;
  /** Returns an absolute URI for viewers and recognizers. Valid for this launch only. */
  getFileUri(filePath: string): Promise<string>;
}
