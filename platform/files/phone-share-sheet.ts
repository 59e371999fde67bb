import { copyFile } from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sanitizeDriveName } from '@/lib/drive/drive-names';
import type { TimerSource } from '@/lib/services/clock';
import type { PlatformName, ShareSheet } from '@/lib/services/interface-services';

import { createTemporaryDirectory, deletePath } from './file-system';
import { convertPathToUri, resolveStorePath } from './paths';

// On Android the receiving app can read the file after the sheet has closed, as an upload does.
export const ANDROID_RETENTION_MS = 5 * 60_000;

export function createPhoneShareSheet(platform: PlatformName, clock: TimerSource): ShareSheet {
  /** The sheet shows the file's own name, so it is given a temporary file named `fileName`. */
  async function shareTemporaryFile(
    { fileName, mimeType }: { fileName: string; mimeType: string },
    writeContent: (path: string) => Promise<void>,
  ): Promise<void> {
    const directory = await createTemporaryDirectory();
    const path = `${directory}/${sanitizeDriveName(fileName)}`;
    try {
      await writeContent(path);
      await shareAsync(convertPathToUri(path), { mimeType });
    } finally {
      if (platform === 'ios') await deletePath(directory);
      else clock.startTimer(() => void deletePath(directory), ANDROID_RETENTION_MS);
    }
  }

  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareStoredFile: (file) =>
      shareTemporaryFile(file, (path) => copyFile(resolveStorePath(file.filePath), path)),
    shareMarkdownFile: ({ fileName, text }) =>
      shareTemporaryFile({ fileName, mimeType: 'text/markdown' }, async (path) =>
        new File(convertPathToUri(path)).write(text),
      ),
  };
}
