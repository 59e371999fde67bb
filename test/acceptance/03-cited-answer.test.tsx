import { screen } from '@testing-library/react-native';

import { TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderChat } from '@/test/support/render-chat';
import { askAndWait, pressButton } from '@/test/support/user-actions';

test('the S1 chip of an answer opens its page with the passage highlighted', async () => {
  await renderChat();
  await askAndWait(TERMINATION_QUESTION);

  await pressButton('Source S1');

  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
  expect(await screen.findByTestId('pdf-page-2')).toBeOnTheScreen();
  expect(screen.getAllByTestId('support-highlight')).toHaveLength(1);
  expect(await screen.findByLabelText(`Highlighted: ${TERMINATION_CLAUSE}`)).toBeOnTheScreen();
});
