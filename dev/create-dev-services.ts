import type { AppServices } from '@/contexts/app-services';

import { devOptions, loadDevOptions } from './dev-options';
import { createSimulatedServices } from './stand-ins/simulated-services';

/** A browser gets a stand-in for everything. A development build keeps its real storage and OCR. */
export async function createDevServices(): Promise<AppServices> {
  await loadDevOptions();
  // Each module is imported on demand, because neither can load on the other platform.
  const platformServices =
    process.env.EXPO_OS === 'web'
      ? (await import('./browser/create-browser-services')).createBrowserServices(devOptions)
      : (await import('@/platform/create-phone-services')).createPhoneServices();
  return { ...platformServices, ...createSimulatedServices(devOptions) };
}
