import { act, screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/theme';
import { videoPlayers } from '@/test/fakes/fake-expo-video';
import { PausableTranscriber, RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { createLeaseFiles, TERMINATION_CLAUSE } from '@/test/fixtures/lease';
import { renderApp, type AppSetup } from '@/test/support/render-app';
import { enterText, openLibrary, pressButton, pressControl } from '@/test/support/user-actions';

async function openSearchResult(query: string, resultName: string, setup?: AppSetup) {
  await renderApp({ files: await createLeaseFiles(), ...setup });
  await openLibrary();
  await pressButton('Search');
  await enterText('Search this library', query);
  await pressButton(resultName);
}

async function openRecording() {
  await openSearchResult('lecture', 'Talk.mp3', {
    files: { 'Talk.mp3': RECORDING_BYTES },
    services: { transcriber: new PausableTranscriber(30) },
  });
  await screen.findByText('Transcript');
  return videoPlayers.at(-1)!;
}

test('highlights the supporting sentence more strongly than its passage in the Text view', async () => {
  await openSearchResult('terminate', 'Page 2');

  await pressControl('radio', 'Text');

  expect(await screen.findByText(TERMINATION_CLAUSE)).toHaveStyle({
    backgroundColor: COLORS.light.highlight,
  });
  expect(screen.getByText(/^Landlord shall keep/)).toHaveStyle({
    backgroundColor: COLORS.light.highlightSoft,
  });
});

test('shows the next page without a highlight', async () => {
  await openSearchResult('terminate', 'Page 2');

  await pressButton('Next page');

  expect(await screen.findByTestId('pdf-page-3')).toBeOnTheScreen();
  expect(screen.queryByTestId('passage-highlight')).toBeNull();
});

test('steps to the next source', async () => {
  await openSearchResult('boiler', 'First.txt', {
    files: {
      'First.txt': 'The boiler is new.',
      'Second.txt': 'A plumber inspects the pipes, the radiators and the boiler each spring.',
    },
  });

  await pressButton('Next source');

  expect(await screen.findByRole('heading', { name: 'Second.txt' })).toBeOnTheScreen();
});

test('positions a recording at the cited time', async () => {
  const player = await openRecording();

  await act(async () => player.setStatus('readyToPlay'));

  expect(player.currentTime).toBe(15);
});

test('keeps the transcript when a recording cannot be played', async () => {
  const player = await openRecording();

  await act(async () => player.setStatus('error'));

  expect(screen.getByText(/can’t play this file/)).toBeOnTheScreen();
  expect(await screen.findByText('The lecture reaches second 15.')).toBeOnTheScreen();
});
