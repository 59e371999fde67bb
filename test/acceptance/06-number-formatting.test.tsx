import { screen } from '@testing-library/react-native';

import { renderChat } from '@/test/support/render-chat';
import { askAndWait } from '@/test/support/user-actions';

test('an answer shows the amount and time as written although the model reformats them', async () => {
  const app = await renderChat({ files: { 'Notice.txt': '$300.00 due by 10:00 p.m.' } });
  jest
    .spyOn(app.services.localModel, 'generateText')
    .mockResolvedValueOnce({ kind: 'success', value: 'The fee is **$300**, due by 10 PM. [S1]' });

  await askAndWait('What is the fee?');

  expect(screen.getByText('The fee is $300.00, due by 10:00 p.m.')).toBeOnTheScreen();
});
