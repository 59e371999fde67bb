import { getSettings, type Settings } from '@/lib/settings/settings';

import { useLiveQuery, type LiveQuery } from './use-live-query';

export function useSettings(): LiveQuery<Settings> {
  return useLiveQuery({ key: ['settings'], topics: ['settings'], load: getSettings });
}
