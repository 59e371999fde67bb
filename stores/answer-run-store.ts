import { create } from 'zustand';

import type { AnswerOptions, AnswerProgress, AskResult } from '@/lib/answering/question-request';

import { discardConsentRequest, waitForConsent } from './consent-store';

interface ActiveRun {
  controller: AbortController;
  progress: AnswerProgress | null;
}

export type AnswerOperation = (options: AnswerOptions) => Promise<AskResult>;

/** The answers in progress, by thread identifier. A run outlives the screen that started it. */
export const useAnswerRunStore = create<Record<string, ActiveRun | undefined>>(() => ({}));

export function useIsAnswering(threadId: string): boolean {
  return useAnswerRunStore((runs) => runs[threadId] !== undefined);
}

/** Publishes the progress and consent request of `operation` until it settles. */
export async function trackAnswerRun(
  threadId: string,
  operation: AnswerOperation,
): Promise<AskResult> {
  if (useAnswerRunStore.getState()[threadId]) return { kind: 'rejected', reason: 'threadBusy' };

  const controller = new AbortController();
  useAnswerRunStore.setState({ [threadId]: { controller, progress: null } });
  try {
    return await operation({
      signal: controller.signal,
      onProgress: (progress) => publishProgress(threadId, progress),
      requestCloudConsent: (request) => waitForConsent(threadId, request),
    });
  } finally {
    discardConsentRequest(threadId);
    useAnswerRunStore.setState({ [threadId]: undefined });
  }
}

export function stopAnswerRun(threadId: string): void {
  useAnswerRunStore.getState()[threadId]?.controller.abort();
}

function publishProgress(threadId: string, progress: AnswerProgress): void {
  const run = useAnswerRunStore.getState()[threadId];
  if (run) useAnswerRunStore.setState({ [threadId]: { ...run, progress } });
}
