import type { ExternalRequestSource } from '@/lib/services/interface-services';

import { convertFileList } from './browser-file-picker';

/** A URL fragment such as `#ibid://search?q=rent` acts as a link, and dropped files as a share. */
export const browserExternalRequests: ExternalRequestSource = {
  subscribeToRequests(listener) {
    function consumeFragment(): void {
      const url = location.hash.slice(1);
      if (url === '') return;
      history.replaceState(null, '', location.pathname);
      listener({ kind: 'link', url });
    }

    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      const files = convertFileList(event.dataTransfer?.files);
      if (files.length > 0) listener({ kind: 'sharedFiles', files });
    }

    const controller = new AbortController();
    const { signal } = controller;
    addEventListener('hashchange', consumeFragment, { signal });
    addEventListener('dragover', (event) => event.preventDefault(), { signal });
    addEventListener('drop', handleDrop, { signal });
    consumeFragment();
    return () => controller.abort();
  },
};
