import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeServices } from '@/dev/node/create-node-services';
import { createStandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { startRuntime, stopRuntime, type Runtime } from '@/lib/runtime/runtime';

/** Runs `operation` against a fresh install on the Lifetime plan, then deletes its data. */
export async function runWithTemporaryRuntime<Value>(
  operation: (runtime: Runtime) => Promise<Value>,
): Promise<Value> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'ibid-'));
  const options = createStandInOptionsStore({ storePlan: 'lifetime' });
  const runtime = await startRuntime(createNodeServices(rootDirectory, options));
  try {
    await refreshEntitlement(runtime);
    return await operation(runtime);
  } finally {
    await stopRuntime(runtime);
    await rm(rootDirectory, { recursive: true, force: true });
  }
}
