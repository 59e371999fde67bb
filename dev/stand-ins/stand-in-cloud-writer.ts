import { subscribeToAbort } from '@/lib/async/abort';
import type { CloudWriter } from '@/lib/services/cloud-writer';

import { writeReply } from './stand-in-model-replies/write-reply';
import type { StandInOptionsStore } from './stand-in-options';

/** Sends nothing. It replies as the stand-in model does, refuses, or waits until it is aborted. */
export function createStandInCloudWriter(options: StandInOptionsStore): CloudWriter {
  return {
    getAvailability: async () =>
      options.getState().cloudBehavior === 'unsupported' ? 'unsupported' : 'available',

    async writeAnswer(prompt, signal) {
      const state = options.getState();
      if (state.isOffline) return { kind: 'failure', reason: 'unreachable' };
      if (state.cloudBehavior === 'delay') {
        await new Promise<void>((resolve) => subscribeToAbort(signal, resolve));
        return { kind: 'failure', reason: 'cancelled' };
      }
      if (state.cloudBehavior !== 'answer') return { kind: 'failure', reason: 'refused' };
      return { kind: 'success', value: writeReply(prompt, state) };
    },
  };
}
