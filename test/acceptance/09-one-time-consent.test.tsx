import { screen } from '@testing-library/react-native';

import { createLongLeaseFiles, LONG_QUESTION } from '@/test/fixtures/lease';
import { renderChat } from '@/test/support/render-chat';
import {
  pressButton,
  pressControl,
  sendQuestion,
  waitForAnswer,
} from '@/test/support/user-actions';

test('the consent sheet appears again for the question after Just Once', async () => {
  const app = await renderChat({ files: createLongLeaseFiles() });
  const writeAnswer = jest.spyOn(app.services.cloudWriter, 'writeAnswer');
  await pressControl('radio', 'Deep Think');
  await sendQuestion(LONG_QUESTION);
  await pressButton('Just Once');
  await waitForAnswer();
  expect(screen.queryByText('Use the private cloud?')).toBeNull();

  await sendQuestion('How often must the tenant clean each filter as maintenance?');

  expect(await screen.findByText('Use the private cloud?')).toBeOnTheScreen();
  expect(writeAnswer).toHaveBeenCalledTimes(1);
});
