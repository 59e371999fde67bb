import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { runInTemporaryDirectory } from '@/scripts/support/run-in-temporary-directory';

import { INPUT_GLOBAL_NAME, RESULT_MARKER, serializeAsAscii } from './hermes-protocol';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
// Metro's cache key omits HERMES_PROFILE, so this profile needs a cache apart from the app's.
const CACHE_DIRECTORY = path.join(MODULES_DIRECTORY, '.cache/metro-hermes-vm');
const VM_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const runProcess = promisify(execFile);

interface HermesRun {
  /** A module that calls `runHermesEntry`. Absolute, or relative to the project directory. */
  entryPath: string;
  /** Any value that JSON can represent. */
  input: unknown;
}

function getVmPath(): string {
  const vmPath = VM_PATHS[process.platform];
  if (!vmPath) throw new Error(`hermes-engine-cli has no VM for platform ${process.platform}`);
  return path.join(MODULES_DIRECTORY, 'hermes-engine-cli', vmPath);
}

/** Uses Metro, so that packages resolve to the same files as in the app. */
async function bundleEntry(entryPath: string, bundlePath: string): Promise<string> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const commandArguments = [
    [path.join(MODULES_DIRECTORY, 'expo/bin/cli'), 'export:embed'],
    ['--platform', 'ios', '--dev', 'false', '--minify', 'false'],
    ['--entry-file', path.resolve(PROJECT_DIRECTORY, entryPath), '--bundle-output', bundlePath],
  ].flat();
  await runProcess(process.execPath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      HERMES_PROFILE: 'hermes-v0',
      TMPDIR: CACHE_DIRECTORY,
    },
  });
  return readFile(bundlePath, 'utf8');
}

function createPrelude(input: unknown): string {
  return [
    'globalThis.nativeLoggingHook = function (message) { print(message); };',
    `globalThis.${INPUT_GLOBAL_NAME} = ${JSON.stringify(serializeAsAscii(input))};`,
  ].join(' ');
}

/** Bundles `entryPath`, runs it on the standalone Hermes VM and returns the entry's result. */
export function runOnHermes<Output>({ entryPath, input }: HermesRun): Promise<Output> {
  return runInTemporaryDirectory(async (outputDirectory) => {
    const bundlePath = path.join(outputDirectory, 'bundle.js');
    const bundle = await bundleEntry(entryPath, bundlePath);
    await writeFile(bundlePath, `${createPrelude(input)}\n${bundle}`);
    const { stdout } = await runProcess(getVmPath(), ['-w', '-O', bundlePath], {
      maxBuffer: Infinity,
    });
    const resultLine = stdout.split('\n').find((line) => line.startsWith(RESULT_MARKER));
    if (!resultLine) throw new Error(`entryPath ${entryPath} printed no result:\n${stdout}`);
    return JSON.parse(resultLine.slice(RESULT_MARKER.length));
  });
}
