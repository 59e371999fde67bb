import { PLATFORM_NAMES } from '@/constants/platform-names';
import { useServices } from '@/contexts/services-context';

export function useDriveName(): string {
  return PLATFORM_NAMES[useServices().appInfo.platform].drive;
}
