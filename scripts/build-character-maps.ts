import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runScript } from './support/run-script';

const SOURCE_DIRECTORY = 'node_modules/pdfjs-dist/cmaps';
const OUTPUT_PATH = 'assets/character-maps/character-maps.json';

runScript(async () => {
  const entries = readdirSync(SOURCE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.bcmap'))
    // ISO 32000 predefines no UTF-8 or UTF-32 map, and they are almost half of the total size.
    .filter((fileName) => !/UTF(?:8|32)/.test(fileName))
    .map((fileName) => [fileName, readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'base64')]);
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
});
