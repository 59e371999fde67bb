import type { StorageMode } from '@/lib/libraries/library';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { stopRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { Plan } from '@/lib/services/billing';
import type { Services } from '@/lib/services/services';

import { createTestRuntime, launchRuntime } from './create-test-context';
import { createTestLibrary, type TestFiles } from './import-test-files';

interface LibrarySetup {
  files?: TestFiles;
  plan?: Plan;
  services?: Partial<Services>;
  storageMode?: StorageMode;
}

/** An idle runtime, on Lifetime unless `plan` says otherwise, with a library named Apartment. */
export async function createLibraryRuntime(setup: LibrarySetup = {}) {
  const { files, plan = 'lifetime', services, storageMode } = setup;
  const environment = await createTestRuntime({ services, options: { storePlan: plan } });
  const { runtime } = environment;
  await refreshEntitlement(runtime);
  const contents = await createTestLibrary(runtime, files, { name: 'Apartment', storageMode });
  await waitUntilRuntimeIdle(runtime);
  return { ...environment, ...contents };
}

/** A restore queues imports, and a finished import starts a drive sync. */
export async function waitUntilRuntimeIdle(runtime: Runtime) {
  await runtime.driveSync.waitUntilIdle();
  await runtime.importQueue.waitUntilIdle();
  await runtime.driveSync.waitUntilIdle();
  await runtime.erasureTask.waitUntilIdle();
}

/** Returns the new runtime once it is idle. */
export async function relaunchRuntime(runtime: Runtime, services = runtime.services) {
  await stopRuntime(runtime);
  const relaunchedRuntime = await launchRuntime(services);
  await waitUntilRuntimeIdle(relaunchedRuntime);
  return relaunchedRuntime;
}

export function createNumberedFiles(fileCount: number): TestFiles {
  const numbers = Array.from({ length: fileCount }, (_, index) => index + 1);
  return Object.fromEntries(numbers.map((number) => [`note-${number}.txt`, `Note ${number}.`]));
}

/** Closes the database first, so the runtime records nothing of its own shutdown. */
export async function crashRuntime(runtime: Runtime) {
  await runtime.database.closeConnection();
  await stopRuntime(runtime);
}
