import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runScript, UsageError } from './support/run-script';

const USAGE = 'Usage: npx tsx scripts/build-character-maps.ts PDFJS_DIST_CMAPS_DIRECTORY';
const OUTPUT_DIRECTORY = 'assets/character-maps';

runScript(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new UsageError(USAGE);

  const [sourceDirectory] = positionals;
  const entries = readdirSync(sourceDirectory)
    .filter((fileName) => fileName.endsWith('.bcmap'))
    // ISO 32000 predefines no UTF-8 or UTF-32 map, and they are half of the total size.
    .filter((fileName) => !/UTF(?:8|32)/.test(fileName))
    .map((fileName) => [fileName, readFileSync(path.join(sourceDirectory, fileName), 'base64')]);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'character-maps.json'),
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
  console.log(`Wrote ${entries.length} maps to ${OUTPUT_DIRECTORY}`);
});
