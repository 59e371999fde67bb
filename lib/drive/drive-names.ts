import { splitFileName } from '@/lib/documents/file-names';

// A name has at most 255 bytes, with its copy number and extension. A code point takes up to 4.
const MAX_NON_ASCII_STEM_LENGTH = 56;
const MAX_ASCII_STEM_LENGTH = 230;

/** Returns the closest name that every drive stores unchanged, shows, and reads as one segment. */
export function sanitizeDriveName(name: string): string {
  const portableName = name
    .normalize('NFC')
    .replace(/["*/:<>?\\|\p{Cc}]/gu, '_')
    .replace(/^[.\s]|[.\s]$/g, '_');
  const { stem, extension } = splitFileName(portableName);
  const maxLength = /^[ -~]*$/.test(stem) ? MAX_ASCII_STEM_LENGTH : MAX_NON_ASCII_STEM_LENGTH;
  return (Array.from(stem).slice(0, maxLength).join('') || '_') + extension;
}

/** Rejects a name that could address anything outside its own directory. */
export function isSingleSegment(name: string): boolean {
  return /^[^./\\\p{Cc}][^/\\\p{Cc}]*$/u.test(name);
}

/** Drives treat two names with the same key as one file. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}
