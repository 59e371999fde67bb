/** Bytes that format detection reads. An Office archive names its first parts within them. */
export const HEAD_BYTE_COUNT = 8_192;

// Text has no control characters other than whitespace, escape sequences and the NULs of UTF-16.
// In compressed or random data about 9% of the bytes match.
const BINARY_CHARACTERS = /[\x01-\x07\x0e-\x19\x1c-\x1f]|\0{4}/g;
const MAX_BINARY_CHARACTER_SHARE = 0.02;
const UTF_16_BYTE_ORDER_MARK = /^(\xff\xfe|\xfe\xff)/;

const ZIP_SIGNATURE = /^PK\x03\x04/;
/** The container of DOC, XLS and PPT, and of every password-protected Office file. */
export const COMPOUND_FILE_SIGNATURE = /^\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1/;
/** Excel 2003 XML, which websites export under an .xls name. */
export const XML_WORKBOOK_SIGNATURE = /^(\xef\xbb\xbf)?\s*<\?xml[^]{0,500}<(\w+:)?Workbook\s/;

type SignatureTable = [extension: string, pattern: RegExp][];

const FILE_SIGNATURES: SignatureTable = [
  ['pdf', /^\s*%PDF-\d/],
  ['rtf', /^\{\\rtf/],
  ['png', /^\x89PNG/],
  ['jpg', /^\xff\xd8\xff/],
  ['gif', /^GIF8[79]a/],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['bmp', /^BM[^]{4}\0{4}/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['wav', /^RIFF[^]{4}WAVE/],
  ['aiff', /^FORM[^]{4}AIF[FC]/],
  ['flac', /^fLaC/],
  ['ogg', /^OggS\0/],
  ['caf', /^caff\0/],
  ['amr', /^#!AMR/],
  ['mp3', /^(ID3[\x02-\x04]|\xff[\xf2\xf3\xfa\xfb])/],
  ['heic', /^\0[^]{3}ftyp(hei[cx]|mif1)/],
  ['m4a', /^\0[^]{3}ftypM4[AB]/],
  ['mov', /^\0[^]{3}ftypqt/],
  ['mp4', /^\0[^]{3}ftyp/],
  ['webm', /^\x1a\x45\xdf\xa3/],
];

const ZIP_ENTRY_SIGNATURES: SignatureTable = [
  ['epub', /application\/epub\+zip|META-INF\/container\.xml/],
  ['odt', /opendocument\.text/],
  ['ods', /opendocument\.spreadsheet/],
  ['odp', /opendocument\.presentation/],
  ['docx', /PK\x03\x04[^]{26}word\//],
  ['pptx', /PK\x03\x04[^]{26}ppt\//],
  ['xlsx', /PK\x03\x04[^]{26}xl\//],
  ['iwa', /Index\/\w+\.iwa|Index\.zip|QuickLook\/|[bB]uildVersionHistory\.plist/],
];

/** Returns one character per byte, so that regular expressions can match signatures. */
export function decodeFileHead(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, HEAD_BYTE_COUNT));
}

/** Returns the usual extension of the format whose signature is in `head`, or null. */
export function matchSignature(head: string): string | null {
  const signatures = ZIP_SIGNATURE.test(head) ? ZIP_ENTRY_SIGNATURES : FILE_SIGNATURES;
  return signatures.find(([, pattern]) => pattern.test(head))?.[0] ?? null;
}

export function isBinary(head: string): boolean {
  if (UTF_16_BYTE_ORDER_MARK.test(head)) return false;
  const binaryCharacterCount = head.match(BINARY_CHARACTERS)?.length ?? 0;
  return binaryCharacterCount > head.length * MAX_BINARY_CHARACTER_SHARE;
}

export function isHtml(head: string): boolean {
  return /^(\xef\xbb\xbf)?\s*<(!doctype html|html|table)[\s>]/i.test(head);
}

export function isDelimitedText(head: string): boolean {
  return /^[^<]*[\t,;]/.test(head) && !isBinary(head) && !COMPOUND_FILE_SIGNATURE.test(head);
}
