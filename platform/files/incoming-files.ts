import type { IncomingFile } from '@/lib/services/file-store';

/** How a platform hands over picked and shared files: iOS as copies, Android as content URIs. */
export interface IncomingFiles {
  copyToPath(file: IncomingFile, destinationPath: string): Promise<void>;
  /** Deletes the copy that the system made of `file`, if it made one. */
  releaseFile(file: IncomingFile): Promise<void>;
  /** Deletes the copies that the system made for an earlier launch. */
  deleteAbandonedCopies(): Promise<void>;
  /** Also delivers the files that launched the app, once. Returns the unsubscribe function. */
  subscribeToSharedFiles(listener: (files: IncomingFile[]) => void): () => void;
}
