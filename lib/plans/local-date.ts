import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';

import type { Clock } from '@/lib/services/clock';

/** Returns `yyyy-MM-dd` in the phone's time zone. */
export function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Calls `listener` at every local midnight. Returns the unsubscribe function. */
export function subscribeToMidnight(clock: Clock, listener: () => void): () => void {
  let cancelTimer = startMidnightTimer();

  function startMidnightTimer(): () => void {
    const currentDate = clock.getCurrentDate();
    // Calendar arithmetic, because a daylight-saving day has 23 or 25 hours.
    const nextMidnight = startOfDay(addDays(currentDate, 1));
    return clock.startTimer(() => {
      cancelTimer = startMidnightTimer();
      listener();
    }, nextMidnight.getTime() - currentDate.getTime());
  }

  return () => cancelTimer();
}
