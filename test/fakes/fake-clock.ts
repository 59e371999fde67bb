import type { Clock } from '@/lib/services/clock';

/** Time moves only through `advanceTime` and `setCurrentDate`. */
export class FakeClock implements Clock {
  private currentDate = new Date(2027, 0, 15, 12);
  private monotonicMs = 0;
  private readonly timers = new Set<{ callback: () => void; dueMs: number }>();

  getCurrentDate() {
    return this.currentDate;
  }

  setCurrentDate(date: Date) {
    this.currentDate = date;
  }

  getMonotonicMs() {
    return this.monotonicMs;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { callback, dueMs: this.monotonicMs + delayMs };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  advanceTime(durationMs: number) {
    this.monotonicMs += durationMs;
    this.currentDate = new Date(this.currentDate.getTime() + durationMs);
    for (const timer of [...this.timers]) {
      if (timer.dueMs <= this.monotonicMs && this.timers.delete(timer)) timer.callback();
    }
  }
}
