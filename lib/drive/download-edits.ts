import { assertNotAborted } from '@/lib/async/abort';
import { getDocument } from '@/lib/database/document-repository';
import { listUploadedOriginals } from '@/lib/database/drive-original-repository';
import type { StoredFile } from '@/lib/documents/stored-file';
import { discardFiles } from '@/lib/importing/discard-files';
import type { Runtime } from '@/lib/runtime/runtime';

import { checkOriginals } from './check-copies';
import { downloadOriginal } from './download-original';
import type { DriveContext } from './drive-context';
import { findFileEntry, listOriginalEntries } from './drive-listings';
import { locateLibraries } from './locate-libraries';

export interface DownloadedEdit {
  documentId: string;
  /** Null when an import would refuse the edited file's format or size. */
  file: StoredFile | null;
}

/** Copies every edited original into the FileStore. Call it inside `DriveSync.runExclusive`. */
export async function downloadEdits(
  runtime: Runtime,
  libraryId: string,
  signal: AbortSignal,
): Promise<DownloadedEdit[]> {
  const directory = (await locateLibraries(runtime)).get(libraryId);
  if (directory === undefined) throw new Error(`libraryId ${libraryId} is not in the drive`);

  const context = { ...runtime, libraryId, directory, signal };
  await checkOriginals(context);
  return downloadEditedOriginals(context);
}

export function listEditFilePaths(edits: DownloadedEdit[]): string[] {
  return edits.flatMap((edit) => edit.file?.filePath ?? []);
}

async function downloadEditedOriginals(context: DriveContext): Promise<DownloadedEdit[]> {
  const originals = await listUploadedOriginals(context.database, context.libraryId);
  const entries = await listOriginalEntries(context);
  const edits: DownloadedEdit[] = [];
  try {
    for (const { documentId, driveName, driveSha256, localSha256 } of originals) {
      if (driveSha256 === localSha256) continue;
      assertNotAborted(context.signal);
      const document = await getDocument(context.database, documentId);
      const entry = findFileEntry(entries, driveName);
      if (!document || !entry) continue;
      edits.push({ documentId, file: await downloadOriginal(context, entry, document.fileName) });
    }
    return edits;
  } catch (error) {
    await discardFiles(context, listEditFilePaths(edits));
    throw error;
  }
}
