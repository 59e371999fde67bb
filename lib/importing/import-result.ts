import type { RefusedFormat } from '@/lib/extraction/detect-format';

/** A file that Ibid cannot accept in any library. */
export type FileRejection = RefusedFormat | { kind: 'tooLarge'; maxByteCount: number };

export type ImportOutcome =
  | FileRejection
  | { kind: 'queued'; documentId: string }
  | { kind: 'duplicate'; existingFileName: string }
  | { kind: 'documentLimit' }
  | { kind: 'diskFull' }
  | { kind: 'unreadable' };

/** `fileName` is the name under which the file was picked or shared. */
export type ImportResult = ImportOutcome & { fileName: string };
