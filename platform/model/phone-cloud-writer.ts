import type { CloudFailureReason, CloudWriter } from '@/lib/services/cloud-writer';
import type { PlatformName } from '@/lib/services/interface-services';
import { getLocalModelModule } from '@/modules/local-model';

import { runNativeRequest } from './run-native-request';

const FAILURE_REASONS: Partial<Record<string, CloudFailureReason>> = {
  ERR_QUOTA_REACHED: 'quotaReached',
  ERR_REFUSED: 'refused',
  ERR_OVERFLOW: 'refused',
  ERR_UNSUPPORTED_LANGUAGE: 'refused',
};

const privateCloudComputeWriter: CloudWriter = {
  getAvailability: () => getLocalModelModule().getCloudAvailability(),
  async writeAnswer({ instructions, input }, signal) {
    const result = await runNativeRequest(signal, (requestId) =>
      getLocalModelModule().generateCloudText(requestId, instructions, input),
    );
    if (signal.aborted) return { kind: 'failure', reason: 'cancelled' };
    if (result.kind === 'success') return result;
    return { kind: 'failure', reason: FAILURE_REASONS[result.reason] ?? 'unreachable' };
  },
};

/** Android offers apps no private cloud model. */
const unsupportedCloudWriter: CloudWriter = {
  getAvailability: async () => 'unsupported',
  writeAnswer: async () => ({ kind: 'failure', reason: 'unreachable' }),
};

export function getPhoneCloudWriter(platform: PlatformName): CloudWriter {
  return platform === 'ios' ? privateCloudComputeWriter : unsupportedCloudWriter;
}
