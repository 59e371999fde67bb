import type { Database } from '@/lib/database/database';
import { getRemainingMaximumUses } from '@/lib/plans/maximum-usage';
import type { AppContext } from '@/lib/runtime/app-context';

const reservationCounts = new WeakMap<Database, number>();

/**
 * A use is spent only after an answer is written, so each running answer holds one in reserve.
 * Returns the function that releases it, or null when no use is left for this run.
 */
export async function reserveMaximumUse(context: AppContext): Promise<(() => void) | null> {
  // Counted before the asynchronous read, so that runs in two threads see each other.
  const reservationCount = addReservations(context.database, 1);
  let isGranted = false;
  try {
    const remainingCount = await getRemainingMaximumUses(context);
    isGranted = remainingCount === null || reservationCount <= remainingCount;
    return isGranted ? () => void addReservations(context.database, -1) : null;
  } finally {
    if (!isGranted) addReservations(context.database, -1);
  }
}

function addReservations(database: Database, difference: number): number {
  const reservationCount = (reservationCounts.get(database) ?? 0) + difference;
  reservationCounts.set(database, reservationCount);
  return reservationCount;
}
