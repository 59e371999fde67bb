import { cpSync } from 'node:fs';
import path from 'node:path';

/** WebAssembly, workers and their data, which the browser loads by URL instead of through Metro. */
const VENDOR_FILES = {
  sqlite: [
    '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
    '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  ],
  tesseract: [
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ],
};

for (const [directoryName, modulePaths] of Object.entries(VENDOR_FILES)) {
  for (const modulePath of modulePaths) {
    cpSync(
      path.join(__dirname, '../../node_modules', modulePath),
      path.join(__dirname, '../public/vendor', directoryName, path.basename(modulePath)),
    );
  }
}
