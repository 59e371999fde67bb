import type { IncomingFile } from '@/lib/services/file-store';
import { getContentResolverModule } from '@/modules/content-resolver';
import { getShareIntentModule } from '@/modules/share-intent';

import type { IncomingFiles } from './incoming-files';
import { convertPathToUri } from './paths';

// Android decodes an authority and strips its user ID, so only this plain form can be compared.
const CONTENT_URI_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)\//;

const FALLBACK_FILE_NAME = 'Shared file';

export const androidIncomingFiles: IncomingFiles = {
  copyToPath: (file, destinationPath) =>
    getContentResolverModule().copyContent(file.uri, convertPathToUri(destinationPath)),

  // A content URI refers to the original, so there is no copy to delete.
  releaseFile: async () => {},
  deleteAbandonedCopies: async () => {},

  subscribeToSharedFiles(listener) {
    const shareIntent = getShareIntentModule();
    async function deliverSharedFiles(): Promise<void> {
      const uris = shareIntent.takeSharedUris().filter(isFromAnotherApp);
      if (uris.length > 0) listener(await Promise.all(uris.map(describeFile)));
    }

    const subscription = shareIntent.addListener('onNewIntent', deliverSharedFiles);
    void deliverSharedFiles();
    return () => subscription.remove();
  },
};

/** A `file:` URI, or one of the app's own providers, would let the sender name a private file. */
function isFromAnotherApp(uri: string): boolean {
  const authority = CONTENT_URI_PATTERN.exec(uri)?.[1];
  return (
    authority !== undefined && !getShareIntentModule().listOwnAuthorities().includes(authority)
  );
}

async function describeFile(uri: string): Promise<IncomingFile> {
  // A provider that refuses the query can still serve the bytes. If not, the import reports it.
  const description = await getContentResolverModule()
    .describeContent(uri)
    .catch(() => null);
  return {
    uri,
    fileName: description?.name || FALLBACK_FILE_NAME,
    byteCount: description?.byteCount ?? null,
  };
}
