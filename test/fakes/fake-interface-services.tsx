import { View } from 'react-native';

import type { IncomingFile } from '@/lib/services/file-store';
import type {
  ExternalRequest,
  PdfPageViewProps,
  PlatformName,
} from '@/lib/services/interface-services';

/** Like the phone's source, it holds a request until the app subscribes. */
class FakeExternalRequests {
  private listener: ((request: ExternalRequest) => void) | null = null;
  private readonly pendingRequests: ExternalRequest[] = [];

  subscribeToRequests(listener: (request: ExternalRequest) => void) {
    this.listener = listener;
    this.pendingRequests.splice(0).forEach(listener);
    return () => void (this.listener = null);
  }

  sendRequest(request: ExternalRequest) {
    if (this.listener) this.listener(request);
    else this.pendingRequests.push(request);
  }
}

class FakeWakeLock {
  lockCount = 0;

  acquireLock() {
    this.lockCount++;
    return () => void this.lockCount--;
  }
}

export function createFakeInterfaceServices(platform: PlatformName) {
  return {
    appInfo: { platform, version: '1.0.0' },
    externalRequests: new FakeExternalRequests(),
    filePicker: { pickFiles: jest.fn(async (): Promise<IncomingFile[]> => []) },
    openAppSettings: jest.fn(async () => {}),
    PdfPageView: ({ pageNumber }: PdfPageViewProps) => <View testID={`pdf-page-${pageNumber}`} />,
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareStoredFile: jest.fn().mockResolvedValue(undefined),
      shareMarkdownFile: jest.fn().mockResolvedValue(undefined),
    },
    wakeLock: new FakeWakeLock(),
  };
}
