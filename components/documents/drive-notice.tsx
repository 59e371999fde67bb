import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDriveName } from '@/hooks/use-drive-name';
import { useLiveQuery } from '@/hooks/use-live-query';
import { reconnectDrive } from '@/lib/drive/connect-drive';
import { getDriveState } from '@/lib/drive/get-drive-state';

/** Says why a cloud drive library's copy is behind. Renders nothing when it is up to date. */
export function DriveNotice({ libraryId }: { libraryId: string }): ReactElement | null {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const driveName = useDriveName();
  const reconnectAction = useAction(() => reconnectDrive(runtime), 'The drive wasn’t connected');
  const driveState = useLiveQuery({
    key: ['driveState', libraryId],
    topics: ['drive', 'libraries', 'plan'],
    load: (runtime) => getDriveState(runtime, libraryId),
  }).data;

  const warningProps = {
    tone: 'warning',
    icon: 'cloud-off',
    onPress: reconnectAction.run,
  } as const;
  switch (driveState?.status) {
    case 'copying':
      return <Notice tone="cloud" icon="cloud-upload" message={`Copying to ${driveName}…`} />;
    case 'restoring':
      return <Notice tone="cloud" icon="cloud-download" message={`Restoring from ${driveName}…`} />;
    case 'notConnected':
      return (
        <Notice
          {...warningProps}
          message="Choose a folder in your drive to keep copying this library."
        />
      );
    case 'unavailable':
      return (
        <Notice
          {...warningProps}
          message={`Ibid can’t reach ${driveName}. Everything is safe on this phone and will be copied when it’s back.`}
        />
      );
    case 'failed':
      return (
        <Notice
          {...warningProps}
          message={`The last copy to ${driveName} didn’t finish. Check that it has space, then tap to try again.`}
        />
      );
    case 'planRequired':
      return (
        <Notice
          {...warningProps}
          message="Copying to your drive is paused on the Free plan. Everything is safe on this phone."
          onPress={() => navigation.navigate('Plans', { reason: 'cloudDriveLimit' })}
        />
      );
    default:
      return null;
  }
}
