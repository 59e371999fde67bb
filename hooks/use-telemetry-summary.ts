import { getTelemetrySummary, type TelemetrySummary } from '@/lib/telemetry/telemetry-summary';

import { useLiveQuery, type LiveQuery } from './use-live-query';

export function useTelemetrySummary(): LiveQuery<TelemetrySummary> {
  return useLiveQuery({ key: ['telemetry'], topics: ['telemetry'], load: getTelemetrySummary });
}
