import { useRuntime } from '@/contexts/runtime-context';
import { rebuildIndex } from '@/lib/importing/rebuild-index';

import { showToast } from './show-toast';
import { useAction, type Action } from './use-action';
import { useLibraryFailureReporter } from './use-library-failure-reporter';

export function useRebuildIndex(libraryId: string): Action<[]> {
  const runtime = useRuntime();
  const reportFailure = useLibraryFailureReporter();
  return useAction(async () => {
    const result = await rebuildIndex(runtime, libraryId);
    if (result.kind === 'failure') reportFailure(result.reason);
    else
      showToast({
        icon: 'sync',
        title: 'Refreshing the index',
        message: 'You can keep asking meanwhile.',
      });
  }, 'The index wasn’t rebuilt');
}
