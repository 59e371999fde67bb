import { cpSync, rmSync } from 'node:fs';

import { createNodeSqliteDriver } from '@/dev/node/node-sqlite-driver';
import { stopRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { Services } from '@/lib/services/services';
import { launchRuntime } from '@/test/support/create-test-context';
import { expectConsistentStorage } from '@/test/support/expect-consistent-storage';
import { relaunchRuntime, waitUntilRuntimeIdle } from '@/test/support/library-runtime';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';
import { registerCleanup } from '@/test/support/test-cleanup';

import { FaultInjector, type FaultKind } from './fault-injector';

interface FaultSweep<Outcome> {
  faultKind: FaultKind;
  /** The state from which every run starts. */
  environment: { runtime: Runtime; rootDirectory: string };
  runAction: (runtime: Runtime) => Promise<Outcome>;
  /** `outcome` is `rejected` when `runAction` threw. */
  checkAfterRelaunch: (runtime: Runtime, outcome: Outcome | 'rejected') => Promise<void>;
}

/** Runs the action once per operation that it and its background work perform, failing that one. */
export async function sweepFaults<Outcome>(sweep: FaultSweep<Outcome>) {
  const { runtime, rootDirectory } = sweep.environment;
  await stopRuntime(runtime);
  const services = await createSweepServices(runtime.services);
  const restoreSnapshot = takeSnapshot(rootDirectory);

  for (let operationCount = 0; ; operationCount++) {
    restoreSnapshot();
    const injector = new FaultInjector(sweep.faultKind);
    try {
      await runWithFault(sweep, services, injector, operationCount);
    } catch (error) {
      throw new Error(`After a fault at ${injector.firstFailedOperation}`, { cause: error });
    }
    if (injector.firstFailedOperation === null) {
      expect(operationCount).toBeGreaterThan(0);
      return;
    }
  }
}

async function runWithFault<Outcome>(
  sweep: FaultSweep<Outcome>,
  services: Services,
  injector: FaultInjector,
  operationCount: number,
) {
  const faultyRuntime = await launchRuntime(injector.wrapServices(services));
  await waitUntilRuntimeIdle(faultyRuntime);
  injector.failAfter(operationCount);
  const outcome = await sweep.runAction(faultyRuntime).catch(() => 'rejected' as const);
  await waitUntilRuntimeIdle(faultyRuntime);

  const runtime = await relaunchRuntime(faultyRuntime, services);
  await expectConsistentStorage(runtime);
  await sweep.checkAfterRelaunch(runtime, outcome);
  await stopRuntime(runtime);
}

/** A sweep launches hundreds of times, so it opens the lexicon once and skips fsync. */
async function createSweepServices(services: Services): Promise<Services> {
  const lexicon = await createNodeSqliteDriver(createTemporaryDirectory()).openLexiconDatabase();
  registerCleanup(() => lexicon.closeConnection());
  return {
    ...services,
    sqliteDriver: {
      openLexiconDatabase: async () => ({ ...lexicon, closeConnection: async () => {} }),
      async openUserDatabase() {
        const connection = await services.sqliteDriver.openUserDatabase();
        await connection.executeScript('PRAGMA synchronous = OFF');
        return connection;
      },
    },
  };
}

/** Returns a function that puts `directory` back in its current state. */
function takeSnapshot(directory: string) {
  const snapshotDirectory = createTemporaryDirectory();
  const filter = (sourcePath: string) => !sourcePath.endsWith('lexicon.db');
  cpSync(directory, snapshotDirectory, { recursive: true, filter });
  return () => {
    rmSync(directory, { recursive: true });
    cpSync(snapshotDirectory, directory, { recursive: true });
  };
}
