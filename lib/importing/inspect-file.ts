import type { StoredFile } from '@/lib/documents/stored-file';
import { detectFormat, HEAD_BYTE_COUNT } from '@/lib/extraction/detect-format';
import type { FileStore } from '@/lib/services/file-store';

import type { FileRejection } from './import-result';

/** Checks the format and size of a file in the store by its content, then hashes it. */
export async function inspectFile(
  fileStore: FileStore,
  { filePath, fileName }: { filePath: string; fileName: string },
): Promise<{ kind: 'accepted'; file: StoredFile } | FileRejection> {
  const headBytes = await fileStore.readBytes(filePath, { startByte: 0, endByte: HEAD_BYTE_COUNT });
  const detection = detectFormat(fileName, headBytes);
  if (detection.kind === 'refused') return detection;

  const { format, mimeType, maxByteCount } = detection;
  const byteCount = await fileStore.getByteCount(filePath);
  if (byteCount > maxByteCount) return { kind: 'tooLarge', maxByteCount };

  const sha256 = await fileStore.hashFile(filePath);
  return { kind: 'accepted', file: { filePath, format, mimeType, byteCount, sha256 } };
}
