import type { ImportFailureReason } from '@/lib/documents/document';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { FileStore } from '@/lib/services/file-store';

import { isCausedByFullDisk } from './disk-space';

/** Ends an index job with a reason that the Documents tab can explain. */
export class ImportError extends Error {
  readonly reason: ImportFailureReason;

  constructor(reason: ImportFailureReason) {
    super(`Import failed with reason ${reason}`);
    this.name = 'ImportError';
    this.reason = reason;
  }
}

export async function getFailureReason(
  fileStore: FileStore,
  error: unknown,
): Promise<ImportFailureReason> {
  if (await isCausedByFullDisk(fileStore, error)) return 'diskFull';
  const hasReason = error instanceof ImportError || error instanceof ExtractionError;
  return hasReason ? error.reason : 'unknown';
}
