import { screen } from '@testing-library/react-native';

import { TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderChat } from '@/test/support/render-chat';
import { askAndWait } from '@/test/support/user-actions';

test('a verification timeout shows Not Checked, not Verified', async () => {
  await renderChat({ options: { shouldTimeOutVerification: true } });

  await askAndWait(TERMINATION_QUESTION);

  expect(screen.getByText('Not Checked')).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).toBeNull();
});
