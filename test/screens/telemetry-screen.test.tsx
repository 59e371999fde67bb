import { screen } from '@testing-library/react-native';

import type { Runtime } from '@/lib/runtime/runtime';
import { updateSettings } from '@/lib/settings/settings';
import { recordRun } from '@/lib/telemetry/record-run';
import { askTestQuestion } from '@/test/support/ask-test-question';
import { createTestLibrary } from '@/test/support/import-test-files';
import { renderApp, type AppSetup } from '@/test/support/render-app';
import { chooseMenuItem, pressButton } from '@/test/support/user-actions';

async function openTelemetry(prepareData?: AppSetup['prepareData']) {
  const app = await renderApp({ prepareData });
  await chooseMenuItem('Menu', 'Settings');
  await pressButton(/^Telemetry/);
  await screen.findByRole('heading', { name: 'Telemetry' });
  return app;
}

async function askAboutRent(runtime: Runtime) {
  const { library } = await createTestLibrary(runtime, { 'lease.txt': 'The rent is $1,800.' });
  await askTestQuestion(runtime, library.id, 'What is the rent?');
}

async function recordTwoRuns(runtime: Runtime) {
  await updateSettings(runtime, { telemetryOn: true });
  const timingsMs = { retrieve: 40, generate: 3_000, verify: 800 };
  await recordRun(runtime, { route: 'onDevice', timingsMs });
  await recordRun(runtime, { route: 'cloud', timingsMs });
}

test('has recorded nothing after a question on a fresh install', async () => {
  await openTelemetry(askAboutRent);

  expect(await screen.findByText('Nothing is recorded')).toBeOnTheScreen();
});

test('counts a question that is asked after it is turned on', async () => {
  const { runtime } = await openTelemetry();
  await pressButton('Turn on telemetry');

  await askAboutRent(runtime);

  expect(await screen.findByLabelText('1 question on Jan 15')).toBeOnTheScreen();
});

test('shows the typical time of an answer and of each stage', async () => {
  await openTelemetry(recordTwoRuns);

  const durationTexts = screen.getAllByText(/^[\d.]+ s$/).map((text) => text.props.children);

  expect(durationTexts).toEqual(['3.8 s', '0.04 s', '3.0 s', '0.8 s']);
});

test('shows the share of each route', async () => {
  await openTelemetry(recordTwoRuns);

  expect(screen.getByRole('progressbar', { name: 'Private cloud' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('clears the charts after confirmation', async () => {
  await openTelemetry(recordTwoRuns);

  await pressButton('Clear telemetry');
  await pressButton('Clear');

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
});
