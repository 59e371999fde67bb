import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface CommandOptions {
  directory?: string;
  environment?: Record<string, string>;
}

/** Runs a binary from node_modules and returns its standard output. */
export async function runCommand(
  [binaryName, ...commandArguments]: string[],
  { directory = PROJECT_DIRECTORY, environment }: CommandOptions = {},
): Promise<string> {
  const binaryPath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', binaryName);
  const { stdout } = await promisify(execFile)(binaryPath, commandArguments, {
    cwd: directory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}
