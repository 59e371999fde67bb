import { writeFile } from 'node:fs/promises';

import { createLicenseCatalog } from './licenses/create-license-catalog';
import { runScript } from './support/run-script';

const OUTPUT_PATH = 'assets/licenses/licenses.json';

runScript(async () => {
  const catalog = createLicenseCatalog();
  await writeFile(OUTPUT_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
  console.log(`Wrote ${catalog.works.length} works to ${OUTPUT_PATH}`);
});
