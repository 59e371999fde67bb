import { QueryClient } from '@tanstack/react-query';

import { reloadTopics } from '@/hooks/use-live-query';
import { createBackgroundTask } from '@/lib/async/background-task';
import type { DataTopic } from '@/lib/runtime/app-context';
import { reportBackgroundError } from '@/lib/runtime/report-background-error';
import type { Runtime } from '@/lib/runtime/runtime';

// A batch import writes several times per document. Each reload rereads the whole list.
const MIN_RELOAD_INTERVAL_MS = 150;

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
    await reloadTopics(queryClient, topics);
    await new Promise((resolve) => setTimeout(resolve, MIN_RELOAD_INTERVAL_MS));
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
