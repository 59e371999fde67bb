import type { TimerSource } from '@/lib/services/clock';

export const POLL_INTERVAL_MS = 500;

interface PollOptions<Value> {
  clock: TimerSource;
  timeoutMs: number;
  readValue: () => Promise<Value>;
  isDone: (value: Value) => boolean;
}

/** Repeats `readValue` until `isDone` or until `timeoutMs` of waiting. Returns the last value. */
export async function pollValue<Value>(options: PollOptions<Value>): Promise<Value> {
  const { clock, timeoutMs, readValue, isDone } = options;
  let value = await readValue();
  for (let waitedMs = 0; !isDone(value) && waitedMs < timeoutMs; waitedMs += POLL_INTERVAL_MS) {
    await new Promise<void>((resolve) => clock.startTimer(resolve, POLL_INTERVAL_MS));
    value = await readValue();
  }
  return value;
}
