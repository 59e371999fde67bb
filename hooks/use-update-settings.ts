import { useRuntime } from '@/contexts/runtime-context';
import { updateSettings, type Settings } from '@/lib/settings/settings';

import { showFailureToast } from './show-failure-toast';

/** Unlike `useAction`, it queues a change that is made while an earlier one is being saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const runtime = useRuntime();
  return (changes) =>
    updateSettings(runtime, changes).catch((error: unknown) =>
      showFailureToast('That setting wasn’t saved', error),
    );
}
