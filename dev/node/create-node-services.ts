import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { createMemoryKeyValueStore } from '@/dev/stand-ins/memory-key-value-store';
import { createSimulatedServices } from '@/dev/stand-ins/simulated-services';
import type { StandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import { createStandInTranscriber } from '@/dev/stand-ins/stand-in-transcriber';
import { systemClock } from '@/lib/services/clock';
import type { Services } from '@/lib/services/services';

import { createNodeDriveDirectory } from './node-drive-directory';
import { createNodeFileStore } from './node-file-store';
import { createNodeSqliteDriver } from './node-sqlite-driver';
import { createNodeTextRecognizer } from './node-text-recognizer';

/** The services for scripts and tests. Everything is stored under `rootDirectory`. */
export function createNodeServices(rootDirectory: string, options: StandInOptionsStore): Services {
  const fileDirectory = path.join(rootDirectory, 'files');
  mkdirSync(fileDirectory, { recursive: true });
  const fileStore = createNodeFileStore(fileDirectory);
  return {
    ...createSimulatedServices(options),
    clock: systemClock,
    createUuid: randomUUID,
    driveDirectory: createNodeDriveDirectory(
      { driveRoot: path.join(rootDirectory, 'drive'), fileDirectory },
      options,
    ),
    fileStore,
    keyValueStore: createMemoryKeyValueStore(),
    sqliteDriver: createNodeSqliteDriver(rootDirectory),
    textRecognizer: createNodeTextRecognizer(),
    transcriber: createStandInTranscriber((fileUri) =>
      fileStore.hashFile(path.relative(fileDirectory, fileUri)),
    ),
  };
}
