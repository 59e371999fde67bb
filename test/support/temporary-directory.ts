import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './test-cleanup';

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'ibid-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
