import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Hero } from '@/components/ui/hero';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import type { IconName } from '@/constants/icons';

const RECOVERY_TEXT = {
  renderError: {
    icon: 'error-outline',
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Try again to go back to your libraries.',
  },
  newerDatabase: {
    icon: 'system-update',
    title: 'Update Ibid to continue',
    message: 'Your libraries were saved by a newer version of Ibid. Update the app to open them.',
  },
  diskFull: {
    icon: 'sd-storage',
    title: 'This phone is out of storage',
    message: 'Ibid needs a little free space to open your libraries. Free some and try again.',
  },
  unreadableDatabase: {
    icon: 'folder-off',
    title: 'Your libraries didn’t open',
    message: 'Restart the phone and try again. Don’t delete Ibid: that would erase your libraries.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;

export type RecoveryReason = keyof typeof RECOVERY_TEXT;

interface RecoveryScreenProps {
  reason: RecoveryReason;
  onRetry: () => void;
}

export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <Screen>
      <ScreenBody>
        <Hero accent="warning" {...RECOVERY_TEXT[reason]} />
        <Notice icon="lock" message="Your files and threads haven’t been changed." />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}
