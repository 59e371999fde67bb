import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { changeAppState } from '@/test/support/change-app-state';
import {
  createDriveRuntimeWithThread,
  EDITED_LEASE_TEXT,
  LEASE_TEXT,
  RENT_QUESTION,
} from '@/test/support/drive-runtime';
import { waitUntilRuntimeIdle } from '@/test/support/library-runtime';
import { renderApp, type TestApp } from '@/test/support/render-app';
import { askAndWait, chooseMenuItem, openLibrary, pressButton } from '@/test/support/user-actions';

function findDriveCopy({ rootDirectory }: TestApp) {
  const relativePaths = readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' });
  const relativePath = relativePaths.find((candidate) => /^drive\/.*Lease\.txt$/.test(candidate));
  return relativePath && path.join(rootDirectory, relativePath);
}

async function requestCloudDrive() {
  const app = await renderApp({
    files: { 'Lease.txt': LEASE_TEXT },
    options: { storePlan: 'proYearly' },
  });
  await openLibrary();
  await chooseMenuItem('Options for Apartment', 'Use cloud drive');
  await screen.findByText('Copy to your drive?');
  return app;
}

async function renderDriveLibrary() {
  const app = await requestCloudDrive();
  await pressButton('Copy to drive');
  await screen.findByText('1 document · Cloud drive');
  await waitUntilRuntimeIdle(app.runtime);
  return app;
}

test('copies nothing to the drive before the user confirms', async () => {
  const app = await requestCloudDrive();

  await waitUntilRuntimeIdle(app.runtime);

  expect(findDriveCopy(app)).toBeUndefined();
});

test('removes the drive copy when the library returns to Local Only', async () => {
  const app = await renderDriveLibrary();
  expect(findDriveCopy(app)).toBeDefined();
  await chooseMenuItem('Options for Apartment', 'Make Local Only');

  await pressButton('Make Local Only');

  await waitFor(() => expect(findDriveCopy(app)).toBeUndefined());
});

test('answers from a file edited in the drive after its rebuild prompt is accepted', async () => {
  const app = await renderDriveLibrary();
  writeFileSync(findDriveCopy(app)!, EDITED_LEASE_TEXT);
  await changeAppState('active');

  await pressButton(/^A file was edited in your drive/);
  await screen.findByLabelText('Index: Ready');
  await pressButton('Ask');
  await askAndWait(RENT_QUESTION);

  expect(screen.getByText(EDITED_LEASE_TEXT)).toBeOnTheScreen();
});

test('restores a library and its thread on a new phone', async () => {
  const { driveRoot } = await createDriveRuntimeWithThread();
  const app = await renderApp({ options: { storePlan: 'proYearly' } });
  cpSync(driveRoot, path.join(app.rootDirectory, 'drive'), { recursive: true });
  await chooseMenuItem('Menu', 'Restore from drive');

  await pressButton('1 document · 1 thread');

  expect(await screen.findByText('Pick up where you left off')).toBeOnTheScreen();
});
