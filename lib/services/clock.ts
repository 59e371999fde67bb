export interface Clock {
  getCurrentDate(): Date;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the wall clock. */
  getMonotonicMs(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export type TimerSource = Pick<Clock, 'startTimer'>;

export const systemClock: Clock = {
  getCurrentDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
