import type { Clock } from '@/lib/services/clock';

export const ACTIVE_TICK_MS = 5_000;

/**
 * Timers that count only the time in which the app runs. A delay is a chain of short ticks, so a
 * suspension of any length uses up one tick and not the whole delay.
 */
export function createActiveTimeClock(clock: Clock): Pick<Clock, 'startTimer'> {
  return {
    startTimer(callback, delayMs) {
      let cancelTick: () => void;
      function scheduleTick(remainingMs: number): void {
        cancelTick =
          remainingMs > ACTIVE_TICK_MS
            ? clock.startTimer(() => scheduleTick(remainingMs - ACTIVE_TICK_MS), ACTIVE_TICK_MS)
            : clock.startTimer(callback, remainingMs);
      }
      scheduleTick(delayMs);
      return () => cancelTick();
    },
  };
}
