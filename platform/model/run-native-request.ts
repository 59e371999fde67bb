import { subscribeToAbort } from '@/lib/async/abort';
import type { Result } from '@/lib/services/result';
import { getLocalModelModule } from '@/modules/local-model';
import { getErrorCode } from '@/platform/get-error-code';

/** The reason of a failure is the native error code. */
export type NativeResult = Result<string, string>;

let requestCount = 0;

/** Calls `startRequest` with a new `requestId`, and cancels that request when `signal` aborts. */
export async function runNativeRequest(
  signal: AbortSignal,
  startRequest: (requestId: string) => Promise<string>,
): Promise<NativeResult> {
  if (signal.aborted) return { kind: 'failure', reason: 'ERR_CANCELLED' };

  requestCount += 1;
  const requestId = String(requestCount);
  const unsubscribe = subscribeToAbort(signal, () => {
    void getLocalModelModule().cancelRequest(requestId);
  });
  try {
    return { kind: 'success', value: await startRequest(requestId) };
  } catch (error) {
    return { kind: 'failure', reason: getErrorCode(error) };
  } finally {
    unsubscribe();
  }
}
