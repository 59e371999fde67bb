import type { PlatformName } from '@/lib/services/interface-services';

/** What each platform calls its own model and drive. */
export const PLATFORM_NAMES: Record<PlatformName, { model: string; drive: string }> = {
  ios: { model: 'Apple Intelligence', drive: 'iCloud Drive' },
  android: { model: 'Gemini Nano', drive: 'your drive folder' },
};
