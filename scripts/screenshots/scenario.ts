import type { AppDriver } from '@/scripts/support/app-driver';

/** Starts from a fresh install and calls `captureScreen` at each state that it reaches. */
export type Scenario = (
  app: AppDriver,
  captureScreen: (name: string) => Promise<void>,
) => Promise<void>;
