import { act, screen } from '@testing-library/react-native';

import { createLongLeaseFiles, LONG_QUESTION } from '@/test/fixtures/lease';
import { renderChat } from '@/test/support/render-chat';
import {
  askAndWait,
  chooseMenuItem,
  pressButton,
  pressControl,
  pressTwice,
  sendQuestion,
  waitForAnswer,
} from '@/test/support/user-actions';

async function renderConsentSheet() {
  const app = await renderChat({ files: createLongLeaseFiles() });
  await pressControl('radio', 'Deep Think');
  await sendQuestion(LONG_QUESTION);
  await screen.findByText('Use the private cloud?');
  return jest.spyOn(app.services.cloudWriter, 'writeAnswer');
}

test('sends one request on a double tap of Just Once', async () => {
  const writeAnswer = await renderConsentSheet();
  const button = screen.getByRole('button', { name: 'Just Once' });

  await pressTwice(button);

  expect(await screen.findByText('Private cloud')).toBeOnTheScreen();
  expect(writeAnswer).toHaveBeenCalledTimes(1);
});

test('treats a swipe down as Not now', async () => {
  const writeAnswer = await renderConsentSheet();

  await act(async () => screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props.onClose());

  expect(await screen.findByText(/You chose not to use the private cloud/)).toBeOnTheScreen();
  expect(writeAnswer).not.toHaveBeenCalled();
});

test('does not ask again after Always for this thread', async () => {
  const writeAnswer = await renderConsentSheet();
  await pressButton('Always for this thread');
  await waitForAnswer();

  await askAndWait(LONG_QUESTION);

  expect(writeAnswer).toHaveBeenCalledTimes(2);
});

test('asks again after the approval is withdrawn', async () => {
  await renderConsentSheet();
  await pressButton('Always for this thread');
  await waitForAnswer();
  await chooseMenuItem('Thread options', 'Ask before cloud use');

  await sendQuestion(LONG_QUESTION);

  expect(await screen.findByText('Use the private cloud?')).toBeOnTheScreen();
});
