export const MAX_LIBRARY_NAME_LENGTH = 60;

export type StorageMode = 'local' | 'cloudDrive';

export type IndexState = 'empty' | 'building' | 'ready' | 'stale' | 'error';

export interface Library {
  id: string;
  name: string;
  storageMode: StorageMode;
  indexState: IndexState;
  /** ISO 8601. */
  createdAt: string;
  documentCount: number;
  /** Documents that search can see. */
  readyDocumentCount: number;
  /** Documents waiting for, or in the middle of, an import or a rebuild. */
  pendingDocumentCount: number;
}
