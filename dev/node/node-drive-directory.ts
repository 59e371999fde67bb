import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import { createStandInDriveStatus } from '@/dev/stand-ins/stand-in-drive-status';
import type { StandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import type { DriveDirectory, DriveEntry } from '@/lib/services/drive-directory';

/** A local directory stands in for the drive. */
export function createNodeDriveDirectory(
  { driveRoot, fileDirectory }: { driveRoot: string; fileDirectory: string },
  options: StandInOptionsStore,
): DriveDirectory {
  const { assertAvailable, ...statusMethods } = createStandInDriveStatus(options);
  function resolvePath(drivePath: string): string {
    assertAvailable();
    return path.join(driveRoot, drivePath);
  }

  return {
    ...statusMethods,
    async listEntries(drivePath) {
      const directory = resolvePath(drivePath);
      const names = existsSync(directory) ? await fs.readdir(directory) : [];
      return Promise.all(names.map((name) => readEntry(directory, name)));
    },
    uploadFile: async (filePath, drivePath) =>
      copyFile(path.join(fileDirectory, filePath), resolvePath(drivePath)),
    downloadFile: async (drivePath, filePath) =>
      copyFile(resolvePath(drivePath), path.join(fileDirectory, filePath)),
    readText: async (drivePath) => fs.readFile(resolvePath(drivePath), 'utf8'),
    async writeText(drivePath, text) {
      await fs.mkdir(path.dirname(resolvePath(drivePath)), { recursive: true });
      await fs.writeFile(resolvePath(drivePath), text);
    },
    async deleteEntry(drivePath) {
      const entryPath = resolvePath(drivePath);
      if (!existsSync(entryPath)) return;
      const stats = await fs.stat(entryPath);
      await (stats.isDirectory() ? fs.rmdir(entryPath) : fs.unlink(entryPath));
    },
  };
}

async function readEntry(directory: string, name: string): Promise<DriveEntry> {
  const stats = await fs.stat(path.join(directory, name), { bigint: true });
  return { name, isDirectory: stats.isDirectory(), changeToken: `${stats.mtimeNs}:${stats.size}` };
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  await fs.mkdir(path.dirname(targetPath), { recursive: true });
  await fs.copyFile(sourcePath, targetPath);
}
