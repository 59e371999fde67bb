import { listFilePaths } from '@/lib/database/document-repository';
import type { AppContext } from '@/lib/runtime/app-context';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';

/** Never rejects: a file that cannot be deleted now is an orphan, which the next launch deletes. */
export async function discardFiles(context: AppContext, filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    await context.services.fileStore
      .deleteFile(filePath)
      .catch((error) => reportBackgroundError(context, error));
  }
}

/** Must not overlap with an import, which copies its file before it inserts the document. */
export async function discardOrphanFiles(context: AppContext): Promise<void> {
  const referencedPaths = new Set(await listFilePaths(context.database));
  const storedPaths = await context.services.fileStore.listFiles();
  const orphanPaths = storedPaths.filter((filePath) => !referencedPaths.has(filePath));
  await discardFiles(context, orphanPaths);
}
