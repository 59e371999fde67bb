import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import type { Route, StageTimings } from '@/lib/threads/message';

import { selectFirstRow } from './database';

export interface TelemetryRun {
  /** `yyyy-MM-dd` in the phone's time zone. */
  localDate: string;
  route: Route;
  timingsMs: StageTimings;
}

const DURATION_EXPRESSIONS = {
  retrieve: 'retrieve_ms',
  generate: 'generate_ms',
  verify: 'verify_ms',
  total: 'retrieve_ms + generate_ms + verify_ms',
};

export async function insertRun(executor: SqlExecutor, run: TelemetryRun): Promise<void> {
  const { retrieve, generate, verify } = run.timingsMs;
  await executor.runStatement(
    `INSERT INTO telemetry_runs (local_date, route, retrieve_ms, generate_ms, verify_ms)
     VALUES (?, ?, ?, ?, ?)`,
    [run.localDate, run.route, retrieve, generate, verify],
  );
}

export async function deleteRuns(executor: SqlExecutor): Promise<void> {
  await executor.runStatement('DELETE FROM telemetry_runs');
}

/** Returns the number of runs for each distinct value of `column`. */
export async function countRunsBy(
  executor: SqlExecutor,
  column: 'route' | 'local_date',
): Promise<Map<string, number>> {
  const rows = await executor.selectRows<{ value: string; runCount: number }>(
    `SELECT ${column} AS value, COUNT(*) AS runCount FROM telemetry_runs GROUP BY ${column}`,
  );
  return new Map(rows.map((row) => [row.value, row.runCount]));
}

/** Runs that skipped `stage` (0 ms) are excluded. Returns 0 when every run skipped it. */
export async function getMedianDurationMs(
  executor: SqlExecutor,
  stage: keyof typeof DURATION_EXPRESSIONS,
): Promise<number> {
  const duration = DURATION_EXPRESSIONS[stage];
  const row = await selectFirstRow<{ medianMs: number | null }>(
    executor,
    `SELECT AVG(duration_ms) AS medianMs FROM (
       SELECT ${duration} AS duration_ms, ROW_NUMBER() OVER (ORDER BY ${duration}) AS row_number,
         COUNT(*) OVER () AS row_count
       FROM telemetry_runs WHERE ${duration} > 0
     ) WHERE row_number IN ((row_count + 1) / 2, (row_count + 2) / 2)`,
  );
  return row?.medianMs ?? 0;
}
