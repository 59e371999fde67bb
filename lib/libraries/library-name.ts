import { MAX_LIBRARY_NAME_LENGTH } from './library';

/** Trims `name` and replaces each run of whitespace or control characters by one space. */
export function normalizeLibraryName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Counts code points, so a character outside the Basic Multilingual Plane counts once. */
export function isValidLibraryName(name: string): boolean {
  const characterCount = Array.from(normalizeLibraryName(name)).length;
  return characterCount >= 1 && characterCount <= MAX_LIBRARY_NAME_LENGTH;
}
