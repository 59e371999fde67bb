import { listObsoleteCopies, listPendingSources } from '@/lib/database/drive-copy-repository';
import {
  listObsoleteOriginals,
  listPendingOriginals,
} from '@/lib/database/drive-original-repository';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';

export async function hasPendingUploads(
  executor: SqlExecutor,
  libraryId: string,
): Promise<boolean> {
  return (
    (await listPendingOriginals(executor, libraryId)).length > 0 ||
    (await listPendingSources(executor, libraryId)).length > 0
  );
}

export async function hasObsoleteCopies(
  executor: SqlExecutor,
  libraryId: string,
): Promise<boolean> {
  return (
    (await listObsoleteOriginals(executor, libraryId)).length > 0 ||
    (await listObsoleteCopies(executor, libraryId)).length > 0
  );
}
