import type { Plan } from '@/lib/services/billing';
import type { DriveStatus } from '@/lib/services/drive-directory';
import type { ModelStatus } from '@/lib/services/local-model';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The state of the simulated phone. The dev panel, scripts and tests set it; stand-ins read it. */
export interface StandInOptions {
  modelStatus: ModelStatus;
  contextSize: number;
  /** The delay between streamed words. */
  wordDelayMs: number;
  /** The entailment request fails with reason `timeout`. */
  shouldTimeOutVerification: boolean;
  /** The model appends a sentence that its passages do not support. */
  shouldInventSentence: boolean;
  isOffline: boolean;
  cloudBehavior: 'answer' | 'delay' | 'refuse' | 'unsupported';
  /** The plan that the store account owns. */
  storePlan: Plan;
  purchaseOutcome: 'purchased' | 'cancelled' | 'pending' | 'failed';
  driveStatus: DriveStatus;
}

export type StandInOptionsStore = StoreApi<StandInOptions>;

export const DEFAULT_STAND_IN_OPTIONS: StandInOptions = {
  modelStatus: 'ready',
  contextSize: 4096,
  wordDelayMs: 0,
  shouldTimeOutVerification: false,
  shouldInventSentence: false,
  isOffline: false,
  cloudBehavior: 'answer',
  storePlan: 'free',
  purchaseOutcome: 'purchased',
  driveStatus: 'available',
};

export function createStandInOptionsStore(
  overrides: Partial<StandInOptions> = {},
): StandInOptionsStore {
  return createStore(() => ({ ...DEFAULT_STAND_IN_OPTIONS, ...overrides }));
}
