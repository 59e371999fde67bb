import type { Services } from '@/lib/services/services';

import { createStandInBilling } from './stand-in-billing';
import { createStandInCloudWriter } from './stand-in-cloud-writer';
import { createStandInModel } from './stand-in-model';
import type { StandInOptionsStore } from './stand-in-options';

/** The stand-ins that are the same in Node, a browser and a development build. */
export function createSimulatedServices(
  options: StandInOptionsStore,
): Pick<Services, 'billing' | 'cloudWriter' | 'localModel' | 'networkMonitor'> {
  return {
    billing: createStandInBilling(options),
    cloudWriter: createStandInCloudWriter(options),
    localModel: createStandInModel(options),
    networkMonitor: { isOnline: async () => !options.getState().isOffline },
  };
}
