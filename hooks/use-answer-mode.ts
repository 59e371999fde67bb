import type { AnswerMode } from '@/lib/threads/message';
import { useChatStore } from '@/stores/chat-store';

import { usePlanUsage } from './use-plan-usage';
import { useSettings } from './use-settings';

export function useDefaultMode(): AnswerMode {
  return useAvailableMode(useSettings().data?.defaultMode ?? 'standard');
}

/** The mode in which the thread's next question runs. */
export function useThreadMode(threadId: string): AnswerMode {
  const defaultMode = useDefaultMode();
  const selectedMode = useChatStore((composers) => composers[threadId]?.mode);
  return useAvailableMode(selectedMode ?? defaultMode);
}

function useAvailableMode(mode: AnswerMode): AnswerMode {
  const isMaximumUsedUp = usePlanUsage().data?.remainingMaximumUses === 0;
  return mode === 'maximum' && isMaximumUsedUp ? 'standard' : mode;
}
