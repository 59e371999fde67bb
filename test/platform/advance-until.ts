import { POLL_INTERVAL_MS } from '@/platform/poll-value';
import type { FakeClock } from '@/test/fakes/fake-clock';
import { waitUntil } from '@/test/support/wait-until';

/** Advances `clock` by one poll interval per event loop turn until `condition` holds. */
export function advanceUntil(clock: FakeClock, condition: () => unknown) {
  return waitUntil(() => {
    clock.advanceTime(POLL_INTERVAL_MS);
    return condition();
  });
}

export async function advanceUntilSettled<Value>(clock: FakeClock, promise: Promise<Value>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(clock, () => isSettled);
  return promise;
}
