import { screen } from '@testing-library/react-native';

import { TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderChat } from '@/test/support/render-chat';
import { askAndWait, pressControl } from '@/test/support/user-actions';

test('Maximum is disabled with 0 left after three uses on Free', async () => {
  await renderChat();
  await pressControl('radio', 'Maximum, 3 left');

  for (let useCount = 0; useCount < 3; useCount++) await askAndWait(TERMINATION_QUESTION);

  expect(await screen.findByRole('radio', { name: 'Maximum, 0 left' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked();
});
