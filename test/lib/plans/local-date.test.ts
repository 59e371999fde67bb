import { subscribeToMidnight } from '@/lib/plans/local-date';
import { FakeClock } from '@/test/fakes/fake-clock';

const HOUR_MS = 3_600_000;

test('calls the listener at each local midnight across a daylight-saving change', () => {
  const clock = new FakeClock();
  clock.setCurrentDate(new Date(2027, 2, 13, 12));
  const callDates: Date[] = [];
  subscribeToMidnight(clock, () => callDates.push(clock.getCurrentDate()));

  for (let hour = 0; hour < 48; hour++) clock.advanceTime(HOUR_MS);

  expect(callDates).toEqual([new Date(2027, 2, 14), new Date(2027, 2, 15)]);
});

test('stops calling the listener after unsubscribing', () => {
  const clock = new FakeClock();
  const listener = jest.fn();
  const unsubscribe = subscribeToMidnight(clock, listener);
  clock.advanceTime(24 * HOUR_MS);

  unsubscribe();
  clock.advanceTime(24 * HOUR_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});
