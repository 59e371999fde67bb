import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import type { TimerSource } from '@/lib/services/clock';
import type { DriveDirectory, DriveEntry, DriveStatus } from '@/lib/services/drive-directory';
import { prepareStorePath } from '@/platform/files/file-system';
import { resolveStorePath, splitPath } from '@/platform/files/paths';
import { pollValue } from '@/platform/poll-value';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

/** iCloud can represent a file that is not downloaded by a placeholder named `.NAME.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

// The library requires a MIME type, which iCloud ignores.
const UPLOAD_OPTIONS = { mimeType: 'application/octet-stream' };

/** The `Documents` directory of the app's iCloud container, which the Files app shows as Ibid. */
export function createIcloudDriveDirectory(clock: TimerSource): DriveDirectory {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.Documents,
  });

  async function getStatus(): Promise<DriveStatus> {
    try {
      // Rejects when the user is signed out of iCloud, or has turned iCloud Drive off for the app.
      await storage.mkdir('');
      return 'available';
    } catch {
      return 'unavailable';
    }
  }

  async function describeEntry(directory: string, storedName: string): Promise<DriveEntry> {
    // Foundation stores names in decomposed form.
    const name = storedName.normalize('NFC');
    const placeholderMatch = PLACEHOLDER_PATTERN.exec(name);
    if (placeholderMatch) {
      return { name: placeholderMatch[1], isDirectory: false, changeToken: null };
    }

    const stats = await storage.stat(`${directory}/${storedName}`);
    return {
      name,
      isDirectory: stats.isDirectory(),
      changeToken: `${stats.size}:${stats.mtimeMs}`,
    };
  }

  async function downloadFromCloud(drivePath: string): Promise<void> {
    if (await storage.exists(drivePath)) return;

    // Rejects when there is no placeholder either.
    await storage.triggerSync(getPlaceholderPath(drivePath));
    const isDownloaded = await pollValue({
      clock,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      readValue: () => storage.exists(drivePath),
      isDone: Boolean,
    });
    if (!isDownloaded) throw new Error(`The iCloud download exceeded ${DOWNLOAD_TIMEOUT_MS} ms`);
  }

  return {
    getStatus,
    connectDrive: getStatus,
    async listEntries(drivePath) {
      const names = (await storage.exists(drivePath)) ? await storage.readdir(drivePath) : [];
      return Promise.all(names.map((name) => describeEntry(drivePath, name)));
    },
    uploadFile: async (filePath, drivePath) =>
      storage.uploadFile(drivePath, resolveStorePath(filePath), UPLOAD_OPTIONS),
    async downloadFile(drivePath, filePath) {
      await downloadFromCloud(drivePath);
      await storage.downloadFile(drivePath, await prepareStorePath(filePath));
    },
    async readText(drivePath) {
      await downloadFromCloud(drivePath);
      return storage.readFile(drivePath);
    },
    async writeText(drivePath, text) {
      await storage.mkdir(splitPath(drivePath).directory);
      await storage.writeFile(drivePath, text);
    },
    async deleteEntry(drivePath) {
      for (const path of [drivePath, getPlaceholderPath(drivePath)]) {
        if (!(await storage.exists(path))) continue;
        // unlink is recursive, and a directory can hold files that the user put there.
        const isDirectory = (await storage.stat(path)).isDirectory();
        const entryCount = isDirectory ? (await storage.readdir(path)).length : 0;
        if (entryCount > 0) throw new Error(`drivePath is a directory with ${entryCount} entries`);
        await storage.unlink(path);
      }
    },
  };
}

function getPlaceholderPath(drivePath: string): string {
  const { directory, name } = splitPath(drivePath);
  return `${directory}/.${name}.icloud`;
}
