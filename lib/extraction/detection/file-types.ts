import { isRecording, type FileFormat } from '@/lib/extraction/file-format';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';

interface SupportedFormat {
  kind: 'supported';
  format: FileFormat;
  mimeType: string;
  maxByteCount: number;
}

export interface RefusedFormat {
  kind: 'refused';
  reason: 'exportToPdfFirst' | 'unsupportedFormat';
  /** "Pages", "RTF" or an upper-case extension. Null when nothing identifies the format. */
  formatName: string | null;
  /** The format to save the file as. */
  suggestedFormatName: string;
}

export type FormatDetection = SupportedFormat | RefusedFormat;

const PLAIN_TEXT_FORMATS: FileFormat[] = ['text', 'markdown', 'csv', 'json', 'code', 'html'];
const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT_PREFIX = 'application/vnd.oasis.opendocument';
const CODE_EXTENSIONS =
  'bash bat c cc cfg cjs clj cmake conf cpp cs css cxx dart diff dockerfile env erl ex exs fs go ' +
  'gradle graphql groovy h hpp hs ini java jl js jsx kt kts less lua m makefile mjs ml mm patch ' +
  'php pl properties proto ps1 py r rb rs scala scss sh sql svelte swift tex tf toml ts tsx vb ' +
  'vue xml yaml yml zig zsh';

export function isPlainText(format: FileFormat): boolean {
  return PLAIN_TEXT_FORMATS.includes(format);
}

function getMaxByteCount(format: FileFormat): number {
  if (isRecording(format)) return INPUT_LIMITS.maxRecordingBytes;
  return isPlainText(format) ? INPUT_LIMITS.maxPlainTextBytes : INPUT_LIMITS.maxDocumentBytes;
}

export function acceptFormat(format: FileFormat, mimeType: string): SupportedFormat {
  return { kind: 'supported', format, mimeType, maxByteCount: getMaxByteCount(format) };
}

export function refuseFormat(
  formatName: string | null,
  suggestedFormatName: string,
  reason: RefusedFormat['reason'] = 'unsupportedFormat',
): RefusedFormat {
  return { kind: 'refused', reason, formatName, suggestedFormatName };
}

/** Keys are space-separated lower-case extensions. */
const FILE_TYPES: Record<string, FormatDetection> = {
  pdf: acceptFormat('pdf', 'application/pdf'),
  'docx docm dotx dotm': acceptFormat('docx', `${OFFICE_PREFIX}.wordprocessingml.document`),
  doc: acceptFormat('doc', 'application/msword'),
  'odt ott': acceptFormat('odt', `${OPEN_DOCUMENT_PREFIX}.text`),
  'xlsx xlsm xltx': acceptFormat('spreadsheet', `${OFFICE_PREFIX}.spreadsheetml.sheet`),
  xls: acceptFormat('spreadsheet', 'application/vnd.ms-excel'),
  'ods ots': acceptFormat('spreadsheet', `${OPEN_DOCUMENT_PREFIX}.spreadsheet`),
  'pptx pptm ppsx potx': acceptFormat('pptx', `${OFFICE_PREFIX}.presentationml.presentation`),
  'odp otp': acceptFormat('odp', `${OPEN_DOCUMENT_PREFIX}.presentation`),
  'html htm xhtml': acceptFormat('html', 'text/html'),
  epub: acceptFormat('epub', 'application/epub+zip'),
  csv: acceptFormat('csv', 'text/csv'),
  'tsv tab': acceptFormat('csv', 'text/tab-separated-values'),
  'md markdown mdown mdx': acceptFormat('markdown', 'text/markdown'),
  'txt text log': acceptFormat('text', 'text/plain'),
  'json jsonl ndjson geojson': acceptFormat('json', 'application/json'),
  [CODE_EXTENSIONS]: acceptFormat('code', 'text/plain'),

  'jpg jpeg': acceptFormat('image', 'image/jpeg'),
  png: acceptFormat('image', 'image/png'),
  'heic heif': acceptFormat('image', 'image/heic'),
  'tiff tif': acceptFormat('image', 'image/tiff'),
  webp: acceptFormat('image', 'image/webp'),
  gif: acceptFormat('image', 'image/gif'),
  bmp: acceptFormat('image', 'image/bmp'),

  mp3: acceptFormat('audio', 'audio/mpeg'),
  'm4a m4b': acceptFormat('audio', 'audio/mp4'),
  aac: acceptFormat('audio', 'audio/aac'),
  wav: acceptFormat('audio', 'audio/wav'),
  flac: acceptFormat('audio', 'audio/flac'),
  'ogg oga opus': acceptFormat('audio', 'audio/ogg'),
  'aiff aif': acceptFormat('audio', 'audio/aiff'),
  caf: acceptFormat('audio', 'audio/x-caf'),
  amr: acceptFormat('audio', 'audio/amr'),
  'mp4 m4v': acceptFormat('video', 'video/mp4'),
  mov: acceptFormat('video', 'video/quicktime'),
  '3gp': acceptFormat('video', 'video/3gpp'),
  webm: acceptFormat('video', 'video/webm'),
  mkv: acceptFormat('video', 'video/x-matroska'),

  pages: refuseFormat('Pages', 'PDF', 'exportToPdfFirst'),
  numbers: refuseFormat('Numbers', 'PDF', 'exportToPdfFirst'),
  'key keynote': refuseFormat('Keynote', 'PDF', 'exportToPdfFirst'),
  iwa: refuseFormat('Pages, Numbers or Keynote', 'PDF', 'exportToPdfFirst'),
  'ppt pps': refuseFormat('PPT', 'PPTX'),
  xlsb: refuseFormat('XLSB', 'XLSX'),
  'rtf rtfd': refuseFormat('RTF', 'DOCX'),
  'mhtml mht': refuseFormat('MHTML', 'PDF'),
  wma: refuseFormat('WMA', 'MP3'),
  wmv: refuseFormat('WMV', 'MP4'),
  avi: refuseFormat('AVI', 'MP4'),
};

export const FILE_TYPES_BY_EXTENSION: ReadonlyMap<string, FormatDetection> = new Map(
  Object.entries(FILE_TYPES).flatMap(([extensions, fileType]) =>
    extensions.split(' ').map((extension) => [extension, fileType] as const),
  ),
);
