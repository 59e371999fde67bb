import { QueryClient } from '@tanstack/react-query';

import { reloadTopics } from '@/hooks/use-live-query';
import { createBackgroundTask } from '@/lib/async/background-task';
import type { DataTopic } from '@/lib/runtime/app-context';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';
import type { Runtime } from '@/lib/runtime/runtime';

// A batch import writes several times per document, and each reload rereads and redraws the list.
// Pausing in proportion to that cost leaves most of the JavaScript thread to the import.
const PAUSE_TO_COST_RATIO = 6;
const MAX_PAUSE_MS = 1_500;

/** Creates the cache behind `useLiveQuery`. It reloads on `dataChanged`, merging bursts of events. */
export function createQueryClient(runtime: Runtime): QueryClient {
  // Every query reads local storage, so it runs offline and never expires by age.
  // With gcTime 0, no document text stays cached after its screen closes.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });

  const changedTopics = new Set<DataTopic>();
  async function reloadChangedTopics(): Promise<void> {
    const topics = [...changedTopics];
    changedTopics.clear();
    const startMs = Date.now();
    await reloadTopics(queryClient, topics);
    // Subscribers render in a timer task, which is part of the cost.
    await waitForTimer(0);
    await waitForTimer(Math.min(MAX_PAUSE_MS, PAUSE_TO_COST_RATIO * (Date.now() - startMs)));
  }

  const reloadTask = createBackgroundTask(reloadChangedTopics, (error) =>
    reportBackgroundError(runtime, error),
  );
  runtime.events.on('dataChanged', (topic) => {
    changedTopics.add(topic);
    reloadTask.requestRun();
  });
  return queryClient;
}

function waitForTimer(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
