import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CloudWriter } from './cloud-writer';
import type { DriveDirectory } from './drive-directory';
import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { LocalModel } from './local-model';
import type { NetworkMonitor } from './network-monitor';
import type { SqliteDriver } from './sqlite-driver';
import type { TextRecognizer } from './text-recognizer';
import type { Transcriber } from './transcriber';

/** Every platform capability that the product logic uses. The entry point supplies them. */
export interface Services {
  billing: Billing;
  clock: Clock;
  cloudWriter: CloudWriter;
  createUuid: () => string;
  driveDirectory: DriveDirectory;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  localModel: LocalModel;
  networkMonitor: NetworkMonitor;
  sqliteDriver: SqliteDriver;
  textRecognizer: TextRecognizer;
  transcriber: Transcriber;
}
