import type { ExternalRequestSource } from '@/lib/services/interface-services';

import type { IncomingFiles } from './files/incoming-files';
import { subscribeToUrls } from './subscribe-to-urls';

// expo-dev-client launches a development build through the app's own scheme.
const APP_LINK_PATTERN = /^ibid:(?!\/\/expo-development-client)/i;

export function createPhoneExternalRequests(incomingFiles: IncomingFiles): ExternalRequestSource {
  return {
    subscribeToRequests(listener) {
      const unsubscribeFromLinks = subscribeToUrls(APP_LINK_PATTERN, (url) =>
        listener({ kind: 'link', url }),
      );
      const unsubscribeFromFiles = incomingFiles.subscribeToSharedFiles((files) =>
        listener({ kind: 'sharedFiles', files }),
      );
      return () => {
        unsubscribeFromLinks();
        unsubscribeFromFiles();
      };
    },
  };
}
