import { create } from 'zustand';

import type { AnswerMode } from '@/lib/threads/message';

/** The selected mode, by thread identifier. A thread without an entry uses the default mode. */
export const useThreadModeStore = create<Record<string, AnswerMode | undefined>>(() => ({}));

export function selectThreadMode(threadId: string, mode: AnswerMode): void {
  useThreadModeStore.setState({ [threadId]: mode });
}
