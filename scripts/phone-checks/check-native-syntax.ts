import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './run-command';
import { listFilesBySuffix } from './source-files';

// The default diagnostic style omits errors at the end of a file.
const SWIFT_PARSE_ARGUMENTS = ['-frontend', '-parse', '-diagnostic-style=llvm'];

/** Parses the Swift and lints the Kotlin. Neither tool resolves imports, types or API names. */
export async function checkNativeSyntax(): Promise<void> {
  const swiftPaths = ['modules', 'app-intents'].flatMap((directory) =>
    listFilesBySuffix(path.join(PROJECT_DIRECTORY, directory), '.swift'),
  );
  runChecker('swift-frontend', [...SWIFT_PARSE_ARGUMENTS, ...swiftPaths]);
  runChecker('ktlint', ['modules/*/android/src/**/*.kt']);
}

function runChecker(command: string, commandArguments: string[]): void {
  const result = spawnSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
  if (result.error) {
    assert.ok(!process.env.CI, `${command} is required in CI: ${result.error.message}`);
    console.log(`  Skipped ${command}, which is not on PATH. CI runs it.`);
    return;
  }
  assert.equal(result.status, 0, `${command} failed:\n${result.stdout}${result.stderr}`);
}
