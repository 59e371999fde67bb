import type { FileStore } from '@/lib/services/file-store';

// Imports stop this far short of a full disk, so SQLite can still record the failure and delete.
export const RESERVED_BYTE_COUNT = 20_000_000;

// The wording of SQLite and POSIX. Their bindings share no error code.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left/i;

export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  if (freeByteCount < requiredByteCount) {
    throw new Error(`The disk is full: freeByteCount ${freeByteCount} < ${requiredByteCount}`);
  }
}

export function isDiskFullError(error: unknown): boolean {
  if (DISK_FULL_PATTERN.test(String(error))) return true;
  return error instanceof Error && error.cause !== undefined && isDiskFullError(error.cause);
}

export async function isBelowReservedSpace(fileStore: FileStore): Promise<boolean> {
  const freeByteCount = await fileStore.getFreeByteCount().catch(() => Infinity);
  return freeByteCount < RESERVED_BYTE_COUNT;
}

/** iOS localizes its error messages, so the free space decides when the message does not. */
export async function isCausedByFullDisk(fileStore: FileStore, error: unknown): Promise<boolean> {
  return isDiskFullError(error) || (await isBelowReservedSpace(fileStore));
}
