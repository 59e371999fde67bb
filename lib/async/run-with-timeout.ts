import type { Clock } from '@/lib/services/clock';
import type { Result } from '@/lib/services/result';

import { subscribeToAbort } from './abort';

interface TimeoutOptions {
  clock: Pick<Clock, 'startTimer'>;
  timeoutMs: number;
  signal?: AbortSignal;
}

type InterruptionReason = 'timeout' | 'cancelled';

/**
 * Settles as soon as `operation` finishes, `timeoutMs` elapses or `signal` aborts. In the last two
 * cases the signal passed to `operation` is aborted and its late result is ignored.
 */
export function runWithTimeout<Value>(
  { clock, timeoutMs, signal }: TimeoutOptions,
  operation: (signal: AbortSignal) => Promise<Value>,
): Promise<Result<Value, InterruptionReason>> {
  if (signal?.aborted) return Promise.resolve({ kind: 'failure', reason: 'cancelled' });

  const controller = new AbortController();
  const cleanups: (() => void)[] = [];
  return new Promise<Result<Value, InterruptionReason>>((resolve, reject) => {
    function interruptOperation(reason: InterruptionReason): void {
      resolve({ kind: 'failure', reason });
      controller.abort();
    }
    cleanups.push(
      clock.startTimer(() => interruptOperation('timeout'), timeoutMs),
      subscribeToAbort(signal, () => interruptOperation('cancelled')),
    );
    operation(controller.signal).then((value) => resolve({ kind: 'success', value }), reject);
  }).finally(() => cleanups.forEach((cleanup) => cleanup()));
}
