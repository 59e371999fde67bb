import type { ImportQueue } from '@/lib/importing/import-queue';
import type { AppContext } from '@/lib/runtime/app-context';

export interface DriveLocation {
  libraryId: string;
  /** The directory of the originals, in the drive's root. The user may rename it. */
  directory: string;
}

export interface LocatedContext extends AppContext, DriveLocation {}

/** The first parameter of the long operations on one library's directory. */
export interface DriveContext extends LocatedContext {
  importQueue: ImportQueue;
  signal: AbortSignal;
}
