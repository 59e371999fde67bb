import { create } from 'zustand';

import type { AnswerMode } from '@/lib/threads/message';

/** What the user has entered in a thread but not sent. It survives leaving the screen. */
export interface ComposerState {
  draft?: string;
  mode?: AnswerMode;
}

export const useChatStore = create<Record<string, ComposerState | undefined>>(() => ({}));

export function updateComposer(threadId: string, changes: ComposerState): void {
  useChatStore.setState((composers) => ({ [threadId]: { ...composers[threadId], ...changes } }));
}
