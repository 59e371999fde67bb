import type { LimitReason } from '@/lib/plans/plan-limits';

import { DISK_FULL_MESSAGE } from './show-failure-toast';
import { showToast } from './show-toast';
import { useAppNavigation } from './use-app-navigation';
import { useDriveName } from './use-drive-name';

type LibraryFailureReason = LimitReason | 'driveUnavailable' | 'diskFull' | 'notFound';

/** Returns a function that explains a failed library operation, or opens Plans for a limit. */
export function useLibraryFailureReporter(): (reason: LibraryFailureReason) => void {
  const navigation = useAppNavigation();
  const driveName = useDriveName();

  return (reason) => {
    switch (reason) {
      case 'driveUnavailable':
        return showToast({
          icon: 'cloud-off',
          title: 'Your drive isn’t available',
          message: `Ibid can’t reach ${driveName}, so nothing was changed. Check it and try again.`,
        });
      case 'notFound':
        return showToast({ icon: 'cloud-off', title: 'That library is no longer in your drive' });
      case 'diskFull':
        return showToast({
          icon: 'sd-storage',
          title: 'Not enough storage',
          message: DISK_FULL_MESSAGE,
        });
      default:
        return navigation.navigate('Plans', { reason });
    }
  };
}
