import { listCloudRequests, type CloudRequest } from '@/lib/database/cloud-request-repository';
import type { Library } from '@/lib/libraries/library';
import { listLibraries } from '@/lib/libraries/library-operations';
import type { AppContext } from '@/lib/runtime/app-context';

import { useLiveQuery, type LiveQuery } from './use-live-query';

/** Everything that Ibid has sent off the phone. */
export interface OutboundData {
  cloudRequests: CloudRequest[];
  driveLibraries: Library[];
}

export function useOutboundData(): LiveQuery<OutboundData> {
  return useLiveQuery({
    key: ['outboundData'],
    topics: ['cloudRequests', 'libraries', 'documents', 'threads'],
    load: loadOutboundData,
  });
}

async function loadOutboundData(context: AppContext): Promise<OutboundData> {
  const libraries = await listLibraries(context);
  return {
    cloudRequests: await listCloudRequests(context.database),
    driveLibraries: libraries.filter((library) => library.storageMode === 'cloudDrive'),
  };
}
