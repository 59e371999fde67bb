import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/lib/services/network-monitor';

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // By default NetInfo requests a Google URL every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Without that probe, isInternetReachable is always false on iOS.
  return { isOnline: async () => (await NetInfo.refresh()).isConnected === true };
}
