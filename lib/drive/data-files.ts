import { z } from 'zod';

import type { ExtractedPage } from '@/lib/documents/page';
import { isValidLibraryName } from '@/lib/libraries/library-name';
import type { DriveDirectory } from '@/lib/services/drive-directory';

import type { LocatedContext } from './drive-context';
import { getDataPath, getRecordPath } from './drive-layout';
import { listCopiesInDrive } from './drive-listings';
import { isSingleSegment } from './drive-names';

const DRIVE_FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.literal(DRIVE_FORMAT_VERSION) });

const manifestSchema = z.object({
  name: z.string().refine(isValidLibraryName),
  /** The directory that the manifest was written to. A duplicate of it has another name. */
  directory: z.string(),
  createdAt: z.iso.datetime(),
  savedAt: z.iso.datetime(),
});
type LibraryManifest = z.infer<typeof manifestSchema>;

/** The format, size and hash are not recorded: a restore reads them from the file itself. */
const recordSchema = z.object({
  fileName: z.string().min(1),
  driveName: z.string().refine(isSingleSegment),
  importedAt: z.iso.datetime(),
});
export type DocumentRecord = z.infer<typeof recordSchema>;

const spanShape = { startOffset: z.int().nonnegative(), endOffset: z.int().nonnegative() };

const pageSchema: z.ZodType<ExtractedPage> = z.object({
  pageNumber: z.int().positive().nullable(),
  text: z.string(),
  lines: z.array(
    z.object({
      ...spanShape,
      kind: z.enum(['heading', 'paragraph', 'tableHeader', 'tableRow', 'code', 'runningHeader']),
      startSec: z.number().optional(),
      endSec: z.number().optional(),
      confidence: z.number().optional(),
    }),
  ),
  boxes: z.array(
    z.object({ ...spanShape, x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
  ),
  aspectRatio: z.number().positive().nullable(),
});

const pagePartSchema = z.object({
  /** Of the whole revision. */
  pageCount: z.int().positive(),
  durationSec: z.number().nullable(),
  pages: z.array(pageSchema).min(1),
});
type PagePart = z.infer<typeof pagePartSchema>;

export function writeDataFile(
  drive: DriveDirectory,
  drivePath: string,
  content: LibraryManifest | DocumentRecord | PagePart,
): Promise<void> {
  const text = JSON.stringify({ formatVersion: DRIVE_FORMAT_VERSION, ...content });
  return drive.writeText(drivePath, text);
}

export async function readLatestManifest(context: LocatedContext): Promise<LibraryManifest | null> {
  let latestManifest: LibraryManifest | null = null;
  for (const { dataPath } of await listCopiesInDrive(context, 'manifest')) {
    const manifest = await readDataFile(context, getDataPath(context, dataPath), manifestSchema);
    if (manifest && manifest.savedAt >= (latestManifest?.savedAt ?? '')) latestManifest = manifest;
  }
  return latestManifest;
}

export function readRecord(
  context: LocatedContext,
  documentId: string,
): Promise<DocumentRecord | null> {
  return readDataFile(context, getRecordPath(context, documentId), recordSchema);
}

export function readPagePart(context: LocatedContext, dataPath: string): Promise<PagePart | null> {
  return readDataFile(context, getDataPath(context, dataPath), pagePartSchema);
}

/** Returns null for a damaged file or another format version. Rejects when the drive fails. */
async function readDataFile<Content>(
  context: LocatedContext,
  drivePath: string,
  schema: z.ZodType<Content>,
): Promise<Content | null> {
  const text = await context.services.driveDirectory.readText(drivePath);
  try {
    const json: unknown = JSON.parse(text);
    versionSchema.parse(json);
    return schema.parse(json);
  } catch {
    return null;
  }
}
