import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { refreshModelStatus, useModelStatus } from '@/stores/model-status-store';

import { useAppNavigation } from './use-app-navigation';
import { useSettings } from './use-settings';

// Neither platform reports the end of a download that the system started.
const DOWNLOAD_POLL_INTERVAL_MS = 5_000;

/** Opens the capability gate when the model status differs from the one that the user last saw. */
export function useModelStatusWatcher(): void {
  const { localModel } = useServices();
  const navigation = useAppNavigation();
  const status = useModelStatus();
  const acknowledgedStatus = useSettings().data?.acknowledgedModelStatus;

  useEffect(() => {
    if (acknowledgedStatus && acknowledgedStatus !== status) navigation.navigate('CapabilityGate');
  }, [acknowledgedStatus, status, navigation]);

  useEffect(() => {
    if (status !== 'downloading') return undefined;
    const intervalId = setInterval(
      () => void refreshModelStatus(localModel),
      DOWNLOAD_POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [status, localModel]);
}
