import { create } from 'zustand';

import type { CloudConsentRequest, ConsentChoice } from '@/lib/answering/question-request';

export interface PendingConsent {
  threadId: string;
  request: CloudConsentRequest;
  /** Only the first call has an effect. */
  resolveConsent: (choice: ConsentChoice) => void;
}

/** Cloud consent requests that await the user's choice, oldest first. */
export const useConsentStore = create<{ queue: PendingConsent[] }>(() => ({ queue: [] }));

export async function waitForConsent(
  threadId: string,
  request: CloudConsentRequest,
): Promise<ConsentChoice> {
  const choice = await new Promise<ConsentChoice>((resolveConsent) =>
    useConsentStore.setState(({ queue }) => ({
      queue: [...queue, { threadId, request, resolveConsent }],
    })),
  );
  discardConsentRequest(threadId);
  return choice;
}

export function discardConsentRequest(threadId: string): void {
  useConsentStore.setState(({ queue }) => ({
    queue: queue.filter((consent) => consent.threadId !== threadId),
  }));
}
