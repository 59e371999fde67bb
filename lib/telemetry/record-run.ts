import { insertRun, type TelemetryRun } from '@/lib/database/telemetry-repository';
import { formatLocalDate } from '@/lib/plans/local-date';
import type { AppContext } from '@/lib/runtime/app-context';
import { getSettings } from '@/lib/settings/settings';

/** Records nothing while telemetry is off. */
export async function recordRun(
  context: AppContext,
  run: Pick<TelemetryRun, 'route' | 'timingsMs'>,
): Promise<void> {
  const { telemetryOn } = await getSettings(context);
  if (!telemetryOn) return;

  const localDate = formatLocalDate(context.services.clock.getCurrentDate());
  await insertRun(context.database, { ...run, localDate });
  context.events.emit('dataChanged', 'telemetry');
}
