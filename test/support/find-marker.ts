import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The sorted paths, relative to `directory`, of the files at any depth below it. */
export function listFilesBelow(directory: string) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** The files below `directory`, such as a database and its WAL, whose bytes contain `marker`. */
export function findMarker(directory: string, marker: string) {
  return listFilesBelow(directory).filter((filePath) =>
    readFileSync(path.join(directory, filePath)).includes(marker),
  );
}
