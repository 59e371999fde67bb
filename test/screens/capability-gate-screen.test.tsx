import { screen } from '@testing-library/react-native';

import { TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { changeAppState } from '@/test/support/change-app-state';
import { pauseModel } from '@/test/support/pause-model';
import { renderApp } from '@/test/support/render-app';
import { renderChat } from '@/test/support/render-chat';
import { pressButton, sendQuestion, waitForAnswer } from '@/test/support/user-actions';

test.each([
  ['ready', 'This phone can write answers.'],
  ['disabled', 'The model is turned off'],
  ['downloading', 'The model is still downloading'],
] as const)('shows model status %s on first launch', async (modelStatus, expectedText) => {
  await renderApp({ isFirstLaunch: true, options: { modelStatus } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('updates after the user enables the model', async () => {
  await renderApp({ isFirstLaunch: true, options: { modelStatus: 'disabled' } });

  await pressButton('Open Settings');

  expect(await screen.findByText('This phone can write answers.')).toBeOnTheScreen();
});

test('opens when the status changed while the app was in the background', async () => {
  const app = await renderApp();
  await changeAppState('background');
  app.options.setState({ modelStatus: 'disabled' });

  await changeAppState('active');

  expect(await screen.findByText('The model is turned off')).toBeOnTheScreen();
});

test('stays closed when the model reads as unavailable only in the background', async () => {
  const app = await renderChat();
  const { resumeModel } = pauseModel(app.services.localModel);
  await sendQuestion(TERMINATION_QUESTION);
  await screen.findByText('Writing on this phone');
  await changeAppState('background');
  jest.spyOn(app.services.localModel, 'getStatus').mockResolvedValue('downloading');

  resumeModel();
  await waitForAnswer();

  expect(screen.getByText(TERMINATION_CLAUSE)).toBeOnTheScreen();
  expect(screen.queryByText(/still downloading/)).toBeNull();
});
