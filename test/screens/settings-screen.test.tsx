import { fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getSettings } from '@/lib/settings/settings';
import { createNumberedFiles } from '@/test/support/library-runtime';
import { renderApp, type AppSetup } from '@/test/support/render-app';
import {
  chooseMenuItem,
  openNewThread,
  pressButton,
  pressControl,
} from '@/test/support/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

async function openSettings(setup?: AppSetup) {
  const app = await renderApp(setup);
  await chooseMenuItem('Menu', 'Settings');
  await screen.findByRole('heading', { name: 'Settings' });
  return app;
}

test('starts a new thread in the chosen default mode', async () => {
  await openSettings({ files: createNumberedFiles(1) });

  await pressControl('radio', 'Deep Think');
  await pressButton('Back');
  await openNewThread();

  expect(await screen.findByRole('radio', { name: 'Deep Think', checked: true })).toBeOnTheScreen();
});

test('stores the cloud policy Never', async () => {
  const { runtime } = await openSettings();

  await pressControl('radio', 'Never');

  expect((await getSettings(runtime)).cloudPolicy).toBe('never');
});

test('says when the system has no private cloud', async () => {
  await openSettings({ options: { cloudBehavior: 'unsupported' } });

  expect(await screen.findByText(/has no private cloud/)).toBeOnTheScreen();
});

test('stores the telemetry switch', async () => {
  const { runtime } = await openSettings();

  await fireEventAsync(
    screen.getByRole('switch', { name: 'Record telemetry' }),
    'valueChange',
    true,
  );

  expect((await getSettings(runtime)).telemetryOn).toBe(true);
});

test('reports a failed save and keeps showing the stored value', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('I/O error'));

  await pressControl('radio', 'Never');

  expect(await screen.findByText('That setting wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Ask every time' })).toBeChecked();
});

test('opens the capability gate from the model status', async () => {
  await openSettings({ options: { modelStatus: 'disabled' } });

  await pressButton('On-device model, Turned off');

  expect(await screen.findByText('The model is turned off')).toBeOnTheScreen();
});

test('copies the link of a shortcut', async () => {
  await openSettings();
  await pressButton(/^Shortcuts/);

  await pressButton('Copy link: Search your files');

  expect(setStringAsync).toHaveBeenCalledWith('ibid://search');
});

test('shows the notice that WordNet requires under Licenses', async () => {
  await openSettings();
  await pressButton('Ibid 1.0.0 · Licenses');

  await pressButton(/^WordNet/);

  expect(
    await screen.findByText(/WordNet 3.1 Copyright 2011 by Princeton University/),
  ).toBeOnTheScreen();
});
