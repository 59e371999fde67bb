import { readdirSync, rmSync } from 'node:fs';

import { listDocuments } from '@/lib/database/document-repository';
import { changeStorageMode } from '@/lib/drive/change-storage-mode';
import { getDriveState } from '@/lib/drive/get-drive-state';
import { deleteDocument, deleteLibrary } from '@/lib/importing/deletion';
import { readCitedText } from '@/test/support/ask-test-question';
import {
  createDriveRuntimeWithThread,
  createNewPhone,
  LEASE_TEXT,
  refreshAndWait,
  restoreAndWait,
} from '@/test/support/drive-runtime';
import { listFilesBelow } from '@/test/support/find-marker';
import { relaunchRuntime, waitUntilRuntimeIdle } from '@/test/support/library-runtime';

/** The documents are restored, and then every read of a thread fails. */
async function interruptRestore() {
  const environment = await createDriveRuntimeWithThread();
  const newPhone = await createNewPhone(environment.driveRoot);
  const drive = newPhone.services.driveDirectory;
  const { readText } = drive;
  const readSpy = jest.spyOn(drive, 'readText').mockImplementation(async (drivePath) => {
    if (drivePath.includes('/threads/')) throw new Error('The download timed out');
    return readText(drivePath);
  });
  const result = await restoreAndWait(newPhone, environment.library.id);
  expect(result).toEqual({ kind: 'failure', reason: 'driveUnavailable' });
  return { ...environment, newPhone, drive, readSpy };
}

it('completes at the next launch', async () => {
  const { newPhone, readSpy, answer } = await interruptRestore();

  readSpy.mockRestore();
  const nextRuntime = await relaunchRuntime(newPhone);

  expect(await readCitedText(nextRuntime, answer.id)).toBe(LEASE_TEXT);
});

it('leaves the drive as it is when the library is deleted', async () => {
  const { newPhone, library, driveRoot } = await interruptRestore();
  const expectedPaths = listFilesBelow(driveRoot);

  await deleteLibrary(newPhone, library.id);
  await waitUntilRuntimeIdle(newPhone);

  expect(listFilesBelow(driveRoot)).toEqual(expectedPaths);
});

it('moves the remaining threads to the phone when the library returns to Local Only', async () => {
  const { newPhone, library, readSpy, answer, driveRoot } = await interruptRestore();
  await changeStorageMode(newPhone, library.id, 'local');
  await waitUntilRuntimeIdle(newPhone);

  readSpy.mockRestore();
  await refreshAndWait(newPhone);

  expect(readdirSync(driveRoot)).toEqual([]);
  expect(await readCitedText(newPhone, answer.id)).toBe(LEASE_TEXT);
});

it('does not restore a deleted document whose removal from the drive is pending', async () => {
  const { newPhone, library, documents, drive } = await interruptRestore();
  jest.spyOn(drive, 'deleteEntry').mockRejectedValue(new Error('The drive is read-only'));

  await deleteDocument(newPhone, documents[0].id);
  await waitUntilRuntimeIdle(newPhone);

  expect(await listDocuments(newPhone.database, library.id)).toEqual([]);
});

it('ends, and copying starts, when the library is no longer in the drive', async () => {
  const { newPhone, library, libraryDirectory } = await interruptRestore();
  rmSync(libraryDirectory, { recursive: true });

  await refreshAndWait(newPhone);

  expect(await getDriveState(newPhone, library.id)).toMatchObject({ status: 'upToDate' });
});
