import { isDiskFullError } from '@/lib/importing/disk-space';

import type { AppContext } from './app-context';

export function reportBackgroundError(context: AppContext, error: unknown): void {
  context.events.emit('backgroundTaskFailed', { error, isDiskFull: isDiskFullError(error) });
}
