import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** The app's sandbox. Its path is fixed per test file, because the adapters read it at import. */
export const SANDBOX_DIRECTORY = fs.mkdtempSync(path.join(tmpdir(), 'ibid-sandbox-'));

export const backupExcludedPaths = new Set<string>();

afterEach(() => {
  fs.rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true });
  backupExcludedPaths.clear();
});

/** Returns the absolute path. */
export function writeSandboxFile(relativePath: string, content: string) {
  const filePath = path.join(SANDBOX_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

/** Returns the names of the files under `relativeDirectory`, at any depth. */
export function listSandboxFiles(relativeDirectory: string) {
  const directory = path.join(SANDBOX_DIRECTORY, relativeDirectory);
  if (!fs.existsSync(directory)) return [];
  const entries = fs.readdirSync(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/** Takes the stricter platform's behavior: no overwriting, and a missing path rejects. */
export const reactNativeFs = {
  DocumentDirectoryPath: `${SANDBOX_DIRECTORY}/Documents`,
  CachesDirectoryPath: `${SANDBOX_DIRECTORY}/Caches`,
  TemporaryDirectoryPath: `${SANDBOX_DIRECTORY}/tmp/`,
  exists: async (entryPath: string) => fs.existsSync(entryPath),
  stat: async (entryPath: string) => fs.statSync(entryPath),
  unlink: async (entryPath: string) => fs.rmSync(entryPath, { recursive: true }),
  copyFile: async (sourcePath: string, destinationPath: string) =>
    fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
  moveFile: async (sourcePath: string, destinationPath: string) =>
    fs.renameSync(sourcePath, destinationPath),
  hash: async (filePath: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
  async mkdir(directory: string, options: { NSURLIsExcludedFromBackupKey?: boolean } = {}) {
    fs.mkdirSync(directory, { recursive: true });
    if (options.NSURLIsExcludedFromBackupKey) backupExcludedPaths.add(directory);
  },
  readDir: async (directory: string) =>
    fs.readdirSync(directory).map((name) => {
      const entryPath = path.join(directory, name);
      const stats = fs.statSync(entryPath);
      const isDirectory = () => stats.isDirectory();
      return { name: name.normalize('NFC'), path: entryPath, size: stats.size, isDirectory };
    }),
};

/** expo-file-system's File. */
export class MockFile {
  private readonly filePath: string;

  constructor(uri: string) {
    this.filePath = fileURLToPath(uri);
  }

  get size() {
    return fs.statSync(this.filePath).size;
  }

  bytes = async () => new Uint8Array(fs.readFileSync(this.filePath));
  text = async () => fs.readFileSync(this.filePath, 'utf8');
  write = (text: string) => fs.writeFileSync(this.filePath, text);

  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.filePath));
    const handle = {
      offset: 0,
      readBytes: (byteCount: number) => bytes.slice(handle.offset, handle.offset + byteCount),
      close: () => {},
    };
    return handle;
  }
}
