import {
  copyFile,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { getLinkingURL } from 'expo-linking';

import type { IncomingFile } from '@/lib/services/file-store';
import { subscribeToUrls } from '@/platform/subscribe-to-urls';

import { createPrivateDirectory, deletePath, listDirectory } from './file-system';
import type { IncomingFiles } from './incoming-files';
import { convertPathToUri, convertUriToPath, splitPath } from './paths';

/** iOS copies a shared file into this directory, and then opens the copy's URL. */
const INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;

/** The picker copies a file into `tmp/<bundle identifier>-Inbox`. */
const PICKER_DIRECTORY_SUFFIX = '-Inbox';

const FILE_URL_PATTERN = /^file:/i;

export function createIosIncomingFiles(): IncomingFiles {
  const receivedUrls: string[] = [];

  return {
    copyToPath: (file, destinationPath) => copyFile(convertUriToPath(file.uri), destinationPath),

    async releaseFile(file) {
      const path = convertUriToPath(file.uri);
      if (isInside(path, INBOX_DIRECTORY) || isInside(path, TemporaryDirectoryPath)) {
        await deletePath(path);
      }
    },

    async deleteAbandonedCopies() {
      for (const entry of await listDirectory(TemporaryDirectoryPath)) {
        if (entry.name.endsWith(PICKER_DIRECTORY_SUFFIX)) await deletePath(entry.path);
      }
      for (const entry of await listDirectory(INBOX_DIRECTORY)) {
        // The URL that launched the app is still pending if no listener has subscribed yet.
        const currentNames = [...receivedUrls, getLinkingURL() ?? ''].map(parseFileName);
        if (!currentNames.includes(entry.name)) await deletePath(entry.path);
      }
    },

    subscribeToSharedFiles: (listener) =>
      subscribeToUrls(FILE_URL_PATTERN, async (url) => {
        receivedUrls.push(url);
        const file = await findInboxFile(parseFileName(url));
        if (file) listener([file]);
        // The file stays in the Inbox until the user picks a library. The system owns that
        // directory, so its parent carries the backup exclusion.
        await createPrivateDirectory(DocumentDirectoryPath);
      }),
  };
}

/** A URL only selects an Inbox entry by name. Its path could point at one of the app's own files. */
async function findInboxFile(fileName: string | null): Promise<IncomingFile | null> {
  const entry = (await listDirectory(INBOX_DIRECTORY)).find(({ name }) => name === fileName);
  if (!entry) return null;
  return { uri: convertPathToUri(entry.path), fileName: entry.name, byteCount: entry.size };
}

/** Returns the name in the composed form that `readDir` reports, or null for a malformed URL. */
function parseFileName(url: string): string | null {
  try {
    return decodeURIComponent(splitPath(url.replace(/\/$/, '')).name).normalize('NFC');
  } catch {
    return null;
  }
}

function isInside(path: string, directory: string): boolean {
  if (path.split('/').includes('..')) return false;
  return normalizePath(path).startsWith(`${normalizePath(directory)}/`);
}

/** `/var` is a symbolic link to `/private/var`, and system APIs return either form. */
function normalizePath(path: string): string {
  return path.replace(/^\/private\//, '/').replace(/\/$/, '');
}
