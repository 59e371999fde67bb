import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/lib/services/interface-services';

export function createPhoneWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      const tag = `ibid-${lockCount}`;
      // Both calls reject while Android has no activity, and then there is no screen to keep on.
      const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
      };
    },
  };
}
