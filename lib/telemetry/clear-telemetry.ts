import { deleteRuns } from '@/lib/database/telemetry-repository';
import type { AppContext } from '@/lib/runtime/app-context';

export async function clearTelemetry(context: AppContext): Promise<void> {
  await deleteRuns(context.database);
  context.events.emit('dataChanged', 'telemetry');
}
