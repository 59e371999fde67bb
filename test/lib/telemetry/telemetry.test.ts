import { updateSettings } from '@/lib/settings/settings';
import { clearTelemetry } from '@/lib/telemetry/clear-telemetry';
import { recordRun } from '@/lib/telemetry/record-run';
import { getTelemetrySummary } from '@/lib/telemetry/telemetry-summary';
import type { Route } from '@/lib/threads/message';
import { createTestContext } from '@/test/support/create-test-context';

function createRun(route: Route = 'onDevice', generate = 3_000) {
  return { route, timingsMs: { retrieve: 40, generate, verify: 0 } };
}

async function createRecordingContext() {
  const environment = await createTestContext();
  await updateSettings(environment.context, { telemetryOn: true });
  return environment;
}

test('records nothing while off', async () => {
  const { context } = await createTestContext();

  await recordRun(context, createRun());

  expect(await context.database.selectRows('SELECT * FROM telemetry_runs')).toEqual([]);
});

test('stores only the date, the route and the stage timings', async () => {
  const { context } = await createRecordingContext();

  await recordRun(context, createRun());

  expect(await context.database.selectRows('SELECT * FROM telemetry_runs')).toEqual([
    {
      local_date: '2027-01-15',
      route: 'onDevice',
      retrieve_ms: 40,
      generate_ms: 3_000,
      verify_ms: 0,
    },
  ]);
});

test('counts runs by route', async () => {
  const { context } = await createRecordingContext();

  for (const route of ['onDevice', 'none', 'onDevice'] as const) {
    await recordRun(context, createRun(route));
  }

  expect(await getTelemetrySummary(context)).toMatchObject({
    runCount: 3,
    routeCounts: { onDevice: 2, cloud: 0, none: 1 },
  });
});

test.each([
  { durationsMs: [60_000, 2_000, 3_000], expectedMedianMs: 3_000 },
  { durationsMs: [4_000, 1_000, 60_000, 2_000], expectedMedianMs: 3_000 },
  { durationsMs: [0, 0, 5_000], expectedMedianMs: 5_000 },
  { durationsMs: [0], expectedMedianMs: 0 },
])(
  'reports $expectedMedianMs as the median of the nonzero durations in $durationsMs',
  async ({ durationsMs, expectedMedianMs }) => {
    const { context } = await createRecordingContext();

    for (const durationMs of durationsMs) {
      await recordRun(context, createRun('onDevice', durationMs));
    }

    expect((await getTelemetrySummary(context)).medianDurationsMs.generate).toBe(expectedMedianMs);
  },
);

test('counts runs for each of the last 14 local days', async () => {
  const { context, clock } = await createRecordingContext();

  for (const dayOfMonth of [6, 7, 14, 20, 20]) {
    clock.setCurrentDate(new Date(2027, 2, dayOfMonth, 23, 30));
    await recordRun(context, createRun());
  }

  const { dailyRunCounts } = await getTelemetrySummary(context);
  expect(dailyRunCounts.map((day) => day.runCount)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 2,
  ]);
});

test('has no runs after it is cleared', async () => {
  const { context } = await createRecordingContext();
  await recordRun(context, createRun());

  await clearTelemetry(context);

  expect((await getTelemetrySummary(context)).runCount).toBe(0);
});
