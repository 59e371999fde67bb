import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `operation` with an empty directory, and then deletes the directory. */
export async function runInTemporaryDirectory<Value>(
  operation: (directory: string) => Promise<Value>,
): Promise<Value> {
  const directory = await mkdtemp(path.join(tmpdir(), 'ibid-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
