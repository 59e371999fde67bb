import { createNodeServices } from '@/dev/node/create-node-services';
import { createStandInOptionsStore, type StandInOptions } from '@/dev/stand-ins/stand-in-options';
import { closeAppContext, openAppContext } from '@/lib/runtime/open-app-context';
import { startRuntime, stopRuntime } from '@/lib/runtime/runtime';
import type { Services } from '@/lib/services/services';
import { FakeClock } from '@/test/fakes/fake-clock';

import { createTemporaryDirectory } from './temporary-directory';
import { registerCleanup } from './test-cleanup';

export interface TestSetup {
  services?: Partial<Services>;
  options?: Partial<StandInOptions>;
}

/** Real SQLite and files in a temporary directory, a FakeClock, and stand-ins for the rest. */
export function createTestServices(setup: TestSetup = {}) {
  const rootDirectory = createTemporaryDirectory();
  const options = createStandInOptionsStore(setup.options);
  const clock = new FakeClock();
  const services = { ...createNodeServices(rootDirectory, options), clock, ...setup.services };
  return { services, options, clock, rootDirectory };
}

/** Open databases, with no background work. */
export async function createTestContext(setup?: TestSetup) {
  const environment = createTestServices(setup);
  const context = await openAppContext(environment.services);
  registerCleanup(() => closeAppContext(context));
  return { ...environment, context };
}

/** Starts the app's logic as a launch does. Call it again with the same `services` to relaunch. */
export async function launchRuntime(services: Services) {
  const runtime = await startRuntime(services);
  registerCleanup(() => stopRuntime(runtime));
  return runtime;
}

export async function createTestRuntime(setup?: TestSetup) {
  const environment = createTestServices(setup);
  return { ...environment, runtime: await launchRuntime(environment.services) };
}
