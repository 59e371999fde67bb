import { screen, waitFor } from '@testing-library/react-native';

import { PausableTranscriber, RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { renderApp } from '@/test/support/render-app';
import { chooseMenuItem, openLibrary, pickFiles, pressButton } from '@/test/support/user-actions';

const RENT_TEXT = 'The monthly rent is $1,800.';

async function renderDocuments(transcriber = new PausableTranscriber()) {
  const app = await renderApp({ files: { 'Lease.txt': RENT_TEXT }, services: { transcriber } });
  await openLibrary();
  return app;
}

async function renderPausedTranscription() {
  const transcriber = new PausableTranscriber();
  transcriber.pauseAtSec = 150;
  const app = await renderDocuments(transcriber);
  await pickFiles(app, { 'Lecture.mp3': RECORDING_BYTES });
  await transcriber.waitUntilPaused();
  return { app, transcriber };
}

test('names the existing document when a duplicate is picked', async () => {
  const app = await renderDocuments();

  await pickFiles(app, { 'Copy.txt': RENT_TEXT });

  expect(await screen.findByText('Copy.txt is the same as Lease.txt.')).toBeOnTheScreen();
});

test('refuses a Pages file with the export message', async () => {
  const app = await renderDocuments();

  await pickFiles(app, { 'Essay.pages': 'PK' });

  expect(await screen.findByText(/export to PDF first/)).toBeOnTheScreen();
});

test('shows the status and progress of a transcription', async () => {
  await renderPausedTranscription();

  expect(await screen.findByText('Transcribing')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(20);
});

test('holds the wake lock only while an import runs', async () => {
  const { app, transcriber } = await renderPausedTranscription();
  await waitFor(() => expect(app.services.wakeLock.lockCount).toBe(1));

  transcriber.resumeTranscription();

  await waitFor(() => expect(app.services.wakeLock.lockCount).toBe(0));
});

test('retries a failed import', async () => {
  const transcriber = new PausableTranscriber();
  transcriber.failAtSec = 0;
  await pickFiles(await renderDocuments(transcriber), { 'Lecture.mp3': RECORDING_BYTES });
  await screen.findByText(/The transcription stopped/);
  transcriber.failAtSec = Infinity;

  await pressButton('Retry');

  expect(await screen.findByText(/Audio · .+ · 5 min/)).toBeOnTheScreen();
});

test('deletes a document after confirmation', async () => {
  await renderDocuments();
  await chooseMenuItem('Options for Lease.txt', 'Delete');
  await screen.findByText(/Answers already written stay until you delete their thread/);

  await pressButton('Delete document');

  expect(await screen.findByText('Add your first file')).toBeOnTheScreen();
});

test('summarizes a document from its menu', async () => {
  await renderDocuments();

  await chooseMenuItem('Options for Lease.txt', 'Summarize');

  expect(await screen.findByText('Based on the whole file.')).toBeOnTheScreen();
});
