import { act, screen } from '@testing-library/react-native';

import type { ExternalRequest } from '@/lib/services/interface-services';
import { createIncomingTestFile, createTestLibrary } from '@/test/support/import-test-files';
import { createNumberedFiles } from '@/test/support/library-runtime';
import { renderApp, type AppSetup, type TestApp } from '@/test/support/render-app';
import { enterText, pressButton } from '@/test/support/user-actions';

const TWO_LIBRARIES: AppSetup = {
  files: {},
  options: { storePlan: 'lifetime' },
  prepareData: (runtime) => createTestLibrary(runtime, {}, { name: 'Work' }),
};

function createShareRequest(fileName: string): ExternalRequest {
  return { kind: 'sharedFiles', files: [createIncomingTestFile(fileName, `Text of ${fileName}.`)] };
}

function shareFile(app: TestApp, fileName: string) {
  return act(async () => app.services.externalRequests.sendRequest(createShareRequest(fileName)));
}

test('imports the file that launched the app into the only library', async () => {
  await renderApp({ files: {}, launchRequest: createShareRequest('Shared.txt') });

  expect(await screen.findByText('Shared.txt')).toBeOnTheScreen();
});

test('asks once for the library of files that arrive separately', async () => {
  const app = await renderApp(TWO_LIBRARIES);
  await shareFile(app, 'First.txt');
  await shareFile(app, 'Second.txt');

  await pressButton('Work, No documents yet · Local Only');

  expect(await screen.findByText('First.txt')).toBeOnTheScreen();
  expect(await screen.findByText('Second.txt')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
});

test('imports into a new library when none exists', async () => {
  const app = await renderApp();
  await shareFile(app, 'Shared.txt');

  await enterText('Name', 'Inbox');
  await pressButton('Create library');

  expect(await screen.findByText('Shared.txt')).toBeOnTheScreen();
});

test('releases the temporary copy when the choice is cancelled', async () => {
  const app = await renderApp(TWO_LIBRARIES);
  const releaseIncomingFile = jest.spyOn(app.services.fileStore, 'releaseIncomingFile');
  await shareFile(app, 'Shared.txt');

  await pressButton('Cancel');

  expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
  expect(releaseIncomingFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Shared.txt' }),
  );
});

test('opens Plans at the document limit', async () => {
  const app = await renderApp({ files: createNumberedFiles(5) });

  await shareFile(app, 'Shared.txt');

  expect(await screen.findByText(/^Free holds 5 documents/)).toBeOnTheScreen();
});
