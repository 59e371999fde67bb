/** `notConnected`: the user has not chosen a directory yet (Android only). */
export type DriveStatus = 'available' | 'notConnected' | 'unavailable';

export interface DriveEntry {
  name: string;
  isDirectory: boolean;
  /** Changes whenever the content changes. Null when the drive cannot tell without a download. */
  changeToken: string | null;
}

/**
 * Ibid's directory in the user's own platform drive, which does the syncing. Every `drivePath` is
 * relative to that directory and every `filePath` to the FileStore. Writes create parent
 * directories and replace an existing file. File operations reject when the drive fails.
 */
export interface DriveDirectory {
  getStatus(): Promise<DriveStatus>;
  /** Shows the system directory picker where one is needed, and returns the resulting status. */
  connectDrive(): Promise<DriveStatus>;
  /** Returns no entries when `drivePath` does not exist. The root is the empty string. */
  listEntries(drivePath: string): Promise<DriveEntry[]>;
  uploadFile(filePath: string, drivePath: string): Promise<void>;
  downloadFile(drivePath: string, filePath: string): Promise<void>;
  readText(drivePath: string): Promise<string>;
  writeText(drivePath: string, text: string): Promise<void>;
  /** Deletes a file or an empty directory. Succeeds when `drivePath` does not exist. */
  deleteEntry(drivePath: string): Promise<void>;
}
