import { createNodeServices } from '@/dev/node/create-node-services';
import { createStandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { startRuntime, stopRuntime, type Runtime } from '@/lib/runtime/runtime';

import { runInTemporaryDirectory } from './run-in-temporary-directory';

/** Runs `operation` against a fresh install on the Lifetime plan, then deletes its data. */
export function runWithTemporaryRuntime<Value>(
  operation: (runtime: Runtime) => Promise<Value>,
): Promise<Value> {
  return runInTemporaryDirectory(async (rootDirectory) => {
    const options = createStandInOptionsStore({ storePlan: 'lifetime' });
    const runtime = await startRuntime(createNodeServices(rootDirectory, options));
    try {
      await refreshEntitlement(runtime);
      return await operation(runtime);
    } finally {
      await stopRuntime(runtime);
    }
  });
}
