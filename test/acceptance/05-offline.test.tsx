import { screen } from '@testing-library/react-native';

import { TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderChat } from '@/test/support/render-chat';
import { askAndWait } from '@/test/support/user-actions';

test('a Standard question is answered on the device while offline', async () => {
  await renderChat({ options: { isOffline: true } });

  await askAndWait(TERMINATION_QUESTION);

  expect(screen.getByText(TERMINATION_CLAUSE)).toBeOnTheScreen();
  expect(screen.getByText('On device')).toBeOnTheScreen();
});
