import { Mutex } from 'async-mutex';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { subscribeToAbort } from '@/lib/async/abort';
import { runWithTimeout } from '@/lib/async/run-with-timeout';
import type { TimerSource } from '@/lib/services/clock';
import type { PlatformName } from '@/lib/services/interface-services';
import type { GenerationResult, LocalModel, ModelStatus } from '@/lib/services/local-model';
import { getLocalModelModule } from '@/modules/local-model';

import { runGeneration } from './run-generation';

// The smaller of the two platforms' documented limits. It holds until the model reports its own.
const DEFAULT_CONTEXT_SIZE = 4_000;

// The splash screen waits for the first status query.
export const QUERY_TIMEOUT_MS = 5_000;

export function createPhoneLocalModel(platform: PlatformName, clock: TimerSource): LocalModel {
  const nativeModel = getLocalModelModule();
  const requestMutex = new Mutex();
  let lastStatus: ModelStatus | null = null;
  let contextSize = DEFAULT_CONTEXT_SIZE;
  let isDownloading = false;

  /** Returns null when the model's system service is missing, restarting or unresponsive. */
  async function queryModel<Value>(sendQuery: () => Promise<Value>): Promise<Value | null> {
    const result = await runWithTimeout({ clock, timeoutMs: QUERY_TIMEOUT_MS }, () =>
      sendQuery().catch(() => null),
    );
    return result.kind === 'success' ? result.value : null;
  }

  async function readStatus(): Promise<ModelStatus> {
    const status =
      (await queryModel(() => nativeModel.getStatus())) ?? lastStatus ?? 'notSupported';
    return status === 'disabled' && isDownloading ? 'downloading' : status;
  }

  async function downloadModel(): Promise<void> {
    isDownloading = true;
    // After a failure the status reads `disabled` again, which offers the download again.
    await nativeModel.downloadModel().catch(() => undefined);
    isDownloading = false;
  }

  return {
    async getStatus() {
      const status = await readStatus();
      // iOS reports a ready model as unavailable while the app is not in the foreground.
      if (lastStatus === null || AppState.currentState === 'active') lastStatus = status;
      return lastStatus;
    },

    async enableModel() {
      if (platform === 'ios') await openSettings();
      else if (!isDownloading) void downloadModel();
    },

    async getContextSize() {
      const reportedSize = await queryModel(() => nativeModel.getContextSize());
      if (reportedSize !== null && reportedSize > 0) contextSize = reportedSize;
      return contextSize;
    },

    countTokens: (text) => queryModel(() => nativeModel.countTokens(text)),

    generateText: (request) =>
      new Promise<GenerationResult>((resolve, reject) => {
        // A request that is cancelled in the queue must not wait for the requests before it.
        const unsubscribe = subscribeToAbort(request.signal, () =>
          resolve({ kind: 'failure', reason: 'cancelled' }),
        );
        requestMutex
          .runExclusive(() => runGeneration(platform, clock, request))
          .finally(unsubscribe)
          .then(resolve, reject);
      }),
  };
}
