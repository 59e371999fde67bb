import { create } from 'zustand';

import type {
  AnswerOptions,
  AnswerProgress,
  AskResult,
  CloudConsentRequest,
  ConsentChoice,
} from '@/lib/answering/question-request';

export interface PendingConsent {
  threadId: string;
  request: CloudConsentRequest;
  /** Only the first call has an effect. */
  resolveConsent: (choice: ConsentChoice) => void;
}

interface AnswerRun {
  controller: AbortController;
  progress: AnswerProgress | null;
  consent: PendingConsent | null;
}

export type AnswerOperation = (options: AnswerOptions) => Promise<AskResult>;

/** The answers in progress, by thread identifier. A run outlives the screen that started it. */
export const useAnswerRunStore = create<Record<string, AnswerRun | undefined>>(() => ({}));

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
  useAnswerRunStore.setState({ [threadId]: { controller, progress: null, consent: null } });
  try {
    return await operation({
      signal: controller.signal,
      onProgress: (progress) => updateRun(threadId, { progress }),
      requestCloudConsent: (request) => waitForConsent(threadId, request),
    });
  } finally {
    useAnswerRunStore.setState({ [threadId]: undefined });
  }
}

export function stopAnswerRun(threadId: string): void {
  useAnswerRunStore.getState()[threadId]?.controller.abort();
}

async function waitForConsent(
  threadId: string,
  request: CloudConsentRequest,
): Promise<ConsentChoice> {
  const choice = await new Promise<ConsentChoice>((resolveConsent) =>
    updateRun(threadId, { consent: { threadId, request, resolveConsent } }),
  );
  updateRun(threadId, { consent: null });
  return choice;
}

function updateRun(threadId: string, changes: Partial<AnswerRun>): void {
  const run = useAnswerRunStore.getState()[threadId];
  if (run) useAnswerRunStore.setState({ [threadId]: { ...run, ...changes } });
}
