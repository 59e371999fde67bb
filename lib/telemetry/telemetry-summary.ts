import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subDays } from 'date-fns/subDays';

import { countRunsBy, getMedianDurationMs } from '@/lib/database/telemetry-repository';
import { formatLocalDate } from '@/lib/plans/local-date';
import type { AppContext } from '@/lib/runtime/app-context';
import type { Route, StageTimings } from '@/lib/threads/message';

const CHART_DAY_COUNT = 14;

export interface DailyRunCount {
  date: Date;
  runCount: number;
}

export interface TelemetrySummary {
  runCount: number;
  routeCounts: Record<Route, number>;
  /** 0 for a stage that no run has reached. */
  medianDurationsMs: StageTimings & { total: number };
  /** Oldest first, ending today. */
  dailyRunCounts: DailyRunCount[];
}

export async function getTelemetrySummary(context: AppContext): Promise<TelemetrySummary> {
  const { database } = context;
  const countsByRoute = await countRunsBy(database, 'route');
  const onDevice = countsByRoute.get('onDevice') ?? 0;
  const cloud = countsByRoute.get('cloud') ?? 0;
  const none = countsByRoute.get('none') ?? 0;
  return {
    runCount: onDevice + cloud + none,
    routeCounts: { onDevice, cloud, none },
    medianDurationsMs: {
      retrieve: await getMedianDurationMs(database, 'retrieve'),
      generate: await getMedianDurationMs(database, 'generate'),
      verify: await getMedianDurationMs(database, 'verify'),
      total: await getMedianDurationMs(database, 'total'),
    },
    dailyRunCounts: await listDailyRunCounts(context),
  };
}

async function listDailyRunCounts({ database, services }: AppContext): Promise<DailyRunCount[]> {
  const countsByDate = await countRunsBy(database, 'local_date');
  const today = services.clock.getCurrentDate();
  const dates = eachDayOfInterval({ start: subDays(today, CHART_DAY_COUNT - 1), end: today });
  return dates.map((date) => ({ date, runCount: countsByDate.get(formatLocalDate(date)) ?? 0 }));
}
