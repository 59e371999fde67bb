import type { ExtractionFailureReason } from '@/lib/extraction/extraction-error';
import type { FileFormat } from '@/lib/extraction/file-format';
import type { TextSpan } from '@/lib/text/text-span';

export type DocumentStatus =
  'queued' | 'extracting' | 'transcribing' | 'indexing' | 'ready' | 'failed';

/** `editRefused`: the edited drive copy is too large, or no longer in a supported format. */
export type ImportFailureReason =
  | ExtractionFailureReason
  | 'noText'
  | 'diskFull'
  | 'timeout'
  | 'repeatedCrash'
  | 'editRefused'
  | 'unknown';

export interface LibraryDocument {
  id: string;
  libraryId: string;
  /** Unique in its library. A second `a.pdf` becomes `a (2).pdf`. */
  fileName: string;
  /** Relative to the FileStore root. Keeps the extension, which media players need. */
  filePath: string;
  format: FileFormat;
  mimeType: string;
  byteCount: number;
  sha256: string;
  status: DocumentStatus;
  /** Also set on a ready document whose last rebuild failed. Its earlier index still serves. */
  error: ImportFailureReason | null;
  pageCount: number | null;
  durationSec: number | null;
  /** ISO 8601. */
  importedAt: string;
}

/** One version of a document's content. `sha256` changes when its drive copy is edited. */
export interface DocumentRevision {
  documentId: string;
  sha256: string;
}

/** A range of a revision's text. It stays valid across index rebuilds. */
export interface DocumentSpan extends DocumentRevision, TextSpan {}

/** The position of a span in the terms that a reader uses. */
export interface SourceLocation {
  page: number | null;
  startSec: number | null;
  endSec: number | null;
  /** The nearest preceding heading or sheet name. */
  heading: string | null;
}
