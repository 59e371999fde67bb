import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { showFailureToast } from '@/hooks/show-failure-toast';
import { NewerDatabaseError } from '@/lib/database/open-database';
import { isDiskFullError } from '@/lib/importing/disk-space';
import {
  refreshRuntime,
  startRuntime,
  stopRuntime,
  suspendRuntime,
  type Runtime,
} from '@/lib/runtime/runtime';
import type { Services } from '@/lib/services/services';
import { reloadTopics } from '@/hooks/use-live-query';
import { useImportProgressStore } from '@/stores/import-progress-store';
import { loadModelStatus, refreshModelStatus } from '@/stores/model-status-store';

import { createQueryClient } from './create-query-client';
import type { RecoveryReason } from './screens/recovery-screen';

export type StartupResult =
  | { kind: 'started'; runtime: Runtime; queryClient: QueryClient; stopApp: () => Promise<void> }
  | { kind: 'failed'; reason: RecoveryReason };

export async function startApp(services: Services): Promise<StartupResult> {
  try {
    const [runtime] = await Promise.all([
      startRuntime(services),
      loadModelStatus(services.localModel),
    ]);
    return connectRuntime(runtime);
  } catch (error) {
    return { kind: 'failed', reason: getRecoveryReason(error) };
  }
}

/** Forwards runtime events to the screens, and foreground changes to the runtime. */
function connectRuntime(runtime: Runtime): StartupResult {
  const queryClient = createQueryClient(runtime);
  runtime.events.on('importProgressed', ({ documentId, progress }) =>
    useImportProgressStore.setState({ [documentId]: progress }),
  );
  runtime.events.on('backgroundTaskFailed', ({ error, isDiskFull }) => {
    if (isDiskFull) showFailureToast('Ibid couldn’t save', error);
  });

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') void suspendRuntime(runtime);
    if (state !== 'active') return;
    void refreshRuntime(runtime);
    // Timers do not run in the background, so local midnight may have passed unnoticed.
    void reloadTopics(queryClient, ['plan']);
    void refreshModelStatus(runtime.services.localModel);
  });

  // The first reading may have been taken before the app became active.
  void refreshModelStatus(runtime.services.localModel);

  async function stopApp(): Promise<void> {
    appStateSubscription.remove();
    await stopRuntime(runtime);
  }

  return { kind: 'started', runtime, queryClient, stopApp };
}

function getRecoveryReason(error: unknown): RecoveryReason {
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  return isDiskFullError(error) ? 'diskFull' : 'unreadableDatabase';
}
