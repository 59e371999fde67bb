import { renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import { useRuntime } from '@/contexts/runtime-context';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { stopRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { ExternalRequest, PlatformName } from '@/lib/services/interface-services';
import { updateSettings } from '@/lib/settings/settings';
import { stopAnswerRun, useAnswerRunStore } from '@/stores/answer-run-store';
import { createFakeInterfaceServices } from '@/test/fakes/fake-interface-services';

import { createTestServices, launchRuntime, type TestSetup } from './create-test-context';
import { createTestLibrary, type TestFiles } from './import-test-files';
import { waitUntilRuntimeIdle } from './library-runtime';
import { registerCleanup } from './test-cleanup';
import { waitUntil } from './wait-until';

export interface AppSetup extends TestSetup {
  /** Starts at the capability gate with no data, instead of at Libraries. */
  isFirstLaunch?: boolean;
  /** Creates a library named Apartment that holds these files. */
  files?: TestFiles;
  /** Stores further data before the app launches. */
  prepareData?: (runtime: Runtime) => Promise<unknown>;
  /** The link or share that launches the app. */
  launchRequest?: ExternalRequest;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the whole app with real navigation and real SQLite, and waits for its first screen. */
export async function renderApp(setup: AppSetup = {}) {
  const environment = createTestServices(setup);
  const services = {
    ...environment.services,
    ...createFakeInterfaceServices(Platform.OS as PlatformName),
  };
  if (!setup.isFirstLaunch) await runEarlierLaunch(await launchRuntime(services), setup);
  if (setup.launchRequest) services.externalRequests.sendRequest(setup.launchRequest);

  const runtimes = new Set<Runtime>();
  function RuntimeProbe() {
    runtimes.add(useRuntime());
    return null;
  }

  const { unmountAsync } = await renderAsync(
    <App services={services}>
      <RuntimeProbe />
    </App>,
  );
  registerCleanup(async () => {
    await unmountAsync();
    await stopAnswerRuns();
    await Promise.all([...runtimes].map(stopRuntime));
  });
  await screen.findAllByRole('button');
  const [runtime] = runtimes;
  return { ...environment, services, runtime };
}

async function stopAnswerRuns() {
  Object.keys(useAnswerRunStore.getState()).forEach(stopAnswerRun);
  await waitUntil(() => !Object.values(useAnswerRunStore.getState()).some(Boolean));
}

async function runEarlierLaunch(runtime: Runtime, { files, prepareData }: AppSetup) {
  await refreshEntitlement(runtime);
  await updateSettings(runtime, {
    acknowledgedModelStatus: await runtime.services.localModel.getStatus(),
  });
  if (files) await createTestLibrary(runtime, files, { name: 'Apartment' });
  await prepareData?.(runtime);
  await waitUntilRuntimeIdle(runtime);
  await stopRuntime(runtime);
}
