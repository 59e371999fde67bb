import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function listFilesBySuffix(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Removes the whitespace between XML tags, so that a fragment matches at any indentation. */
export function readCompactText(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(/>\s+</g, '><');
}

export function assertFileContains(filePath: string, fragments: string[]): void {
  const text = readCompactText(filePath);
  for (const fragment of fragments) {
    assert.ok(text.includes(fragment), `${filePath} does not contain ${fragment}`);
  }
}

/** Returns the distinct values of the first capture group, sorted. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}
