import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services-context';

const REFRESH_INTERVAL_MS = 60_000;

/** Updates once a minute, for relative times such as "5 minutes ago". */
export function useCurrentDate(): Date {
  const { clock } = useServices();
  const [currentDate, setCurrentDate] = useState(() => clock.getCurrentDate());
  useEffect(
    () => clock.startTimer(() => setCurrentDate(clock.getCurrentDate()), REFRESH_INTERVAL_MS),
    [clock, currentDate],
  );
  return currentDate;
}
