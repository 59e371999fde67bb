import { useRef, useState } from 'react';

import { showFailureToast } from './show-failure-toast';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. Ignored while an earlier call is pending, so a double tap runs once. */
  run: (...parameters: Arguments) => Promise<void>;
  isPending: boolean;
}

/** Wraps a user-triggered operation. A rejection becomes a toast titled `failureTitle`. */
export function useAction<Arguments extends unknown[]>(
  operation: (...parameters: Arguments) => Promise<unknown>,
  failureTitle: string,
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runOperation(...parameters: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    await operation(...parameters).catch((error: unknown) => showFailureToast(failureTitle, error));
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: runOperation, isPending };
}
