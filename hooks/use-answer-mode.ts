import type { AnswerMode } from '@/lib/threads/message';
import { useThreadModeStore } from '@/stores/thread-mode-store';

import { usePlanUsage } from './use-plan-usage';
import { useSettings } from './use-settings';

export function useDefaultMode(): AnswerMode {
  return useAvailableMode(useSettings().data?.defaultMode ?? 'standard');
}

/** The mode in which the thread's next question runs. */
export function useThreadMode(threadId: string): AnswerMode {
  const defaultMode = useDefaultMode();
  const selectedMode = useThreadModeStore((modes) => modes[threadId]);
  return useAvailableMode(selectedMode ?? defaultMode);
}

function useAvailableMode(mode: AnswerMode): AnswerMode {
  const isMaximumUsedUp = usePlanUsage().data?.remainingMaximumUses === 0;
  return mode === 'maximum' && isMaximumUsedUp ? 'standard' : mode;
}
