import fs from 'node:fs';
import path from 'node:path';

import { createCodedError } from './mock-emitter';
import { SANDBOX_DIRECTORY } from './mock-file-system';

/** react-native-cloud-storage on iCloud, over the sandbox's `iCloud` directory. */
export class MockIcloudStorage {
  isSignedIn = true;

  exists = async (drivePath: string) => fs.existsSync(this.resolvePath(drivePath));
  stat = async (drivePath: string) => fs.statSync(this.resolvePath(drivePath));
  readdir = async (drivePath: string) => fs.readdirSync(this.resolvePath(drivePath));
  readFile = async (drivePath: string) => fs.readFileSync(this.resolvePath(drivePath), 'utf8');
  triggerSync = jest.fn(async (drivePath: string) => fs.accessSync(this.resolvePath(drivePath)));

  async mkdir(drivePath: string) {
    fs.mkdirSync(this.resolvePath(drivePath), { recursive: true });
  }

  async unlink(drivePath: string) {
    fs.rmSync(this.resolvePath(drivePath), { recursive: true });
  }

  async writeFile(drivePath: string, text: string) {
    fs.writeFileSync(this.resolvePath(drivePath), text);
  }

  async uploadFile(drivePath: string, localPath: string) {
    fs.cpSync(localPath, this.resolvePath(drivePath));
  }

  async downloadFile(drivePath: string, localPath: string) {
    fs.copyFileSync(this.resolvePath(drivePath), localPath, fs.constants.COPYFILE_EXCL);
  }

  private resolvePath(drivePath: string) {
    if (!this.isSignedIn) throw createCodedError('ERR_DIRECTORY_NOT_FOUND');
    return path.join(SANDBOX_DIRECTORY, 'iCloud', drivePath.normalize('NFD'));
  }
}
