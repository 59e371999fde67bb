import {
  COMPOUND_FILE_SIGNATURE,
  decodeFileHead,
  isBinary,
  isDelimitedText,
  isHtml,
  matchSignature,
} from './detection/file-signatures';
import {
  acceptFormat,
  FILE_TYPES_BY_EXTENSION,
  isPlainText,
  refuseFormat,
  type FormatDetection,
} from './detection/file-types';
import { isRecording, type FileFormat } from './file-format';

export { HEAD_BYTE_COUNT } from './detection/file-signatures';
export type { RefusedFormat } from './detection/file-types';

type NameDetection = FormatDetection | { kind: 'undecided' };

// iOS hands over a document that is a directory as a ZIP archive, such as "Lease.pages.zip".
const ZIPPED_PACKAGE = /\.(pages|numbers|key|rtfd)\.zip$/;
const EXTENSION = /\.(\d?[a-z][a-z\d]{0,9})$/;
const EXTENSIONLESS_CODE_FILE = /^(dockerfile|makefile)$/;

function getExtension(fileName: string): string {
  const name = fileName.trim().toLowerCase();
  const match =
    ZIPPED_PACKAGE.exec(name) ?? EXTENSION.exec(name) ?? EXTENSIONLESS_CODE_FILE.exec(name);
  return match?.[1] ?? '';
}

function hasFormat(detection: NameDetection, isMatch: (format: FileFormat) => boolean): boolean {
  return detection.kind === 'supported' && isMatch(detection.format);
}

/** Websites often export HTML under a .doc or .xls name. */
function isHtmlExportFormat(format: FileFormat): boolean {
  return format === 'doc' || format === 'spreadsheet';
}

/** Decides before the file is copied. A missing or unknown extension is undecided. */
export function detectFormatByName(fileName: string): NameDetection {
  return FILE_TYPES_BY_EXTENSION.get(getExtension(fileName)) ?? { kind: 'undecided' };
}

/** `headBytes` are the file's first HEAD_BYTE_COUNT bytes. A signature outranks the extension. */
export function detectFormat(fileName: string, headBytes: Uint8Array): FormatDetection {
  const head = decodeFileHead(headBytes);
  const byName = detectFormatByName(fileName);
  if (byName.kind === 'refused') return byName;

  const bySignature = FILE_TYPES_BY_EXTENSION.get(matchSignature(head) ?? '');
  // Audio and video share their containers, so only the extension distinguishes them.
  if (bySignature && !(hasFormat(bySignature, isRecording) && hasFormat(byName, isRecording))) {
    return bySignature;
  }
  if (isHtml(head) && (byName.kind === 'undecided' || hasFormat(byName, isHtmlExportFormat))) {
    return acceptFormat('html', 'text/html');
  }
  if (getExtension(fileName) === 'xls' && isDelimitedText(head)) {
    return acceptFormat('csv', 'text/csv');
  }
  if (byName.kind === 'supported' && !(isPlainText(byName.format) && isBinary(head))) return byName;
  // A compound file's directory can be anywhere, so the extractor identifies its content.
  if (COMPOUND_FILE_SIGNATURE.test(head)) return acceptFormat('doc', 'application/x-ole-storage');
  if (!isBinary(head)) return acceptFormat('text', 'text/plain');

  const formatName = byName.kind === 'undecided' ? getExtension(fileName).toUpperCase() : '';
  return refuseFormat(formatName || null, 'PDF');
}
