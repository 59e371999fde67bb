import { screen } from '@testing-library/react-native';

import { insertCloudRequest } from '@/lib/database/cloud-request-repository';
import { listLibraries } from '@/lib/libraries/library-operations';
import type { Runtime } from '@/lib/runtime/runtime';
import { deleteThread } from '@/lib/threads/thread-operations';
import { askTestQuestion } from '@/test/support/ask-test-question';
import { findMarker } from '@/test/support/find-marker';
import { createTestLibrary } from '@/test/support/import-test-files';
import { waitUntilRuntimeIdle } from '@/test/support/library-runtime';
import { renderApp, type AppSetup } from '@/test/support/render-app';
import { chooseMenuItem, pressButton } from '@/test/support/user-actions';

const MARKER = 'qzxvmarkq';
const FILES = { 'lease.txt': `The rent in ${MARKER} is $1,800.` };
const THREAD_ID = 'thread';

const DRIVE_SETUP: AppSetup = {
  options: { storePlan: 'lifetime' },
  prepareData: (runtime) =>
    createTestLibrary(runtime, FILES, { name: 'Taxes', storageMode: 'cloudDrive' }),
};

async function openPrivacy(setup?: AppSetup) {
  const app = await renderApp(setup);
  await chooseMenuItem('Menu', 'Privacy');
  await screen.findByRole('heading', { name: 'What stays on this phone' });
  return app;
}

async function storeCloudRequest(runtime: Runtime) {
  const { library, documents } = await createTestLibrary(runtime, FILES);
  await askTestQuestion(runtime, library.id, `What is the rent in ${MARKER}?`, THREAD_ID);
  await insertCloudRequest(runtime.database, {
    id: 'request',
    threadId: THREAD_ID,
    documentIds: [documents[0].id],
    sentAt: new Date(2027, 0, 15, 9, 41).toISOString(),
    passageCount: 12,
    characterCount: 10_482,
  });
}

describe('what has left', () => {
  test('is nothing for a Local Only library', async () => {
    await openPrivacy({ files: FILES });

    expect(screen.getByText('Nothing has left this phone')).toBeOnTheScreen();
  });

  test('lists a cloud request with its size, files and time', async () => {
    await openPrivacy({ prepareData: storeCloudRequest });

    expect(
      await screen.findByText('12 passages, 10,482 characters From lease.txt'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Jan 15, 2027, 9:41 AM')).toBeOnTheScreen();
  });

  test('keeps a cloud request, without its title, after the thread is deleted', async () => {
    const { runtime } = await openPrivacy({ prepareData: storeCloudRequest });

    await deleteThread(runtime, THREAD_ID);

    expect(await screen.findByText('A deleted thread')).toBeOnTheScreen();
  });

  test('lists a cloud drive library', async () => {
    await openPrivacy(DRIVE_SETUP);

    expect(await screen.findByText('Taxes')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing has left this phone')).toBeNull();
  });

  test('is summarized in Settings', async () => {
    await renderApp({ prepareData: storeCloudRequest });

    await chooseMenuItem('Menu', 'Settings');

    expect(await screen.findByText('1 private cloud request')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('leaves no document text or question in any file', async () => {
    const { rootDirectory } = await openPrivacy({ prepareData: storeCloudRequest });

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    await screen.findByText('All data deleted');
    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });

  test('returns to an empty Libraries screen', async () => {
    await openPrivacy({ files: FILES });

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(await screen.findByText('Start your first library')).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    const { runtime } = await openPrivacy({ files: FILES });

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(await listLibraries(runtime)).toHaveLength(1);
  });

  test('warns that the drive copies are deleted too', async () => {
    await openPrivacy(DRIVE_SETUP);

    await pressButton('Delete all data');

    expect(await screen.findByText(/Ibid’s copies in your drive/)).toBeOnTheScreen();
  });

  test('removes the drive copies', async () => {
    const { runtime, rootDirectory } = await openPrivacy(DRIVE_SETUP);

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    await screen.findByText('All data deleted');
    await waitUntilRuntimeIdle(runtime);
    expect(findMarker(rootDirectory, MARKER)).toEqual([]);
  });

  test('reports a failure', async () => {
    const { runtime } = await openPrivacy({ files: FILES });
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('I/O error'));

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(await screen.findByText('Not everything was deleted')).toBeOnTheScreen();
  });
});
