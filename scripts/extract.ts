import { parseArgs } from 'node:util';

import { extractFile } from './evaluation/extraction/extract-file';
import { runScript, UsageError } from './support/run-script';
import { runWithTemporaryRuntime } from './support/run-with-temporary-runtime';

runScript(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new UsageError('Usage: npm run -s extract -- FILE');

  const [sourcePath] = positionals;
  const { outcome, reason, pages } = await runWithTemporaryRuntime((runtime) =>
    extractFile(runtime, sourcePath),
  );
  if (outcome !== 'ready') throw new UsageError(`${sourcePath}: ${outcome} with reason ${reason}`);
  for (const page of pages) console.log(page.text);
});
