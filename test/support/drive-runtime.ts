import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createNodeDriveDirectory } from '@/dev/node/node-drive-directory';
import { DATA_DIRECTORY_NAME } from '@/lib/drive/drive-layout';
import { restoreLibrary } from '@/lib/drive/restore-library';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { refreshRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { Plan } from '@/lib/services/billing';
import type { Services } from '@/lib/services/services';

import { askTestQuestion } from './ask-test-question';
import { createTestServices, launchRuntime } from './create-test-context';
import type { TestFiles } from './import-test-files';
import { createLibraryRuntime, waitUntilRuntimeIdle } from './library-runtime';

export const LEASE_TEXT = 'The monthly rent is $1,800.';
export const EDITED_LEASE_TEXT = 'From May, the monthly rent is $1,950.';
export const RENT_QUESTION = 'What is the monthly rent?';

/** A phone with a cloud drive library whose copies are complete, and access to its directory. */
export async function createDriveRuntime(
  files: TestFiles = { 'lease.txt': LEASE_TEXT },
  services?: Partial<Services>,
) {
  const environment = await createLibraryRuntime({ files, services, storageMode: 'cloudDrive' });
  const driveRoot = path.join(environment.rootDirectory, 'drive');
  const libraryDirectory = path.join(driveRoot, environment.library.name);
  const resolveOriginal = (name: string) => path.join(libraryDirectory, name);
  return {
    ...environment,
    driveRoot,
    libraryDirectory,
    listOriginals: () =>
      readdirSync(libraryDirectory).filter((name) => name !== DATA_DIRECTORY_NAME),
    readOriginal: (name: string) => readFileSync(resolveOriginal(name), 'utf8'),
    writeOriginal: (name: string, content: string | Uint8Array) =>
      writeFileSync(resolveOriginal(name), content),
    /** The absolute paths of the entries in a subdirectory of the library's data directory. */
    listDataPaths(subdirectory: string) {
      const dataDirectory = path.join(
        libraryDirectory,
        DATA_DIRECTORY_NAME,
        environment.library.id,
      );
      const directory = path.join(dataDirectory, subdirectory);
      return readdirSync(directory).map((name) => path.join(directory, name));
    },
  };
}

export async function createDriveRuntimeWithThread() {
  const environment = await createDriveRuntime();
  const answer = await askTestQuestion(environment.runtime, environment.library.id, RENT_QUESTION);
  await waitUntilRuntimeIdle(environment.runtime);
  return { ...environment, answer };
}

/** A fresh install that shares the drive at `driveRoot`. */
export async function createNewPhone(driveRoot: string, storePlan: Plan = 'lifetime') {
  const { services, options, rootDirectory } = createTestServices({ options: { storePlan } });
  const fileDirectory = path.join(rootDirectory, 'files');
  const driveDirectory = createNodeDriveDirectory({ driveRoot, fileDirectory }, options);
  const runtime = await launchRuntime({ ...services, driveDirectory });
  await refreshEntitlement(runtime);
  return runtime;
}

export async function restoreAndWait(runtime: Runtime, libraryId: string) {
  const result = await restoreLibrary(runtime, libraryId);
  await waitUntilRuntimeIdle(runtime);
  return result;
}

/** Does what a return to the foreground does, and waits for the work that this starts. */
export async function refreshAndWait(runtime: Runtime) {
  await refreshRuntime(runtime);
  await waitUntilRuntimeIdle(runtime);
}
