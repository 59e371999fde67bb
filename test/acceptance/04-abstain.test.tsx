import { screen } from '@testing-library/react-native';

import { renderChat } from '@/test/support/render-chat';
import { askAndWait, pressButton } from '@/test/support/user-actions';

test('an unrelated question abstains with route none and no model call', async () => {
  const app = await renderChat();
  const generateText = jest.spyOn(app.services.localModel, 'generateText');

  await askAndWait('What is the capital of France?');

  expect(screen.getByText("Your files don't cover this")).toBeOnTheScreen();
  expect(generateText).not.toHaveBeenCalled();
  await pressButton('Details');
  expect(await screen.findByLabelText('Route: No model used')).toBeOnTheScreen();
});
