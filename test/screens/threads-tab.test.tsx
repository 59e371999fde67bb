import { screen, waitFor } from '@testing-library/react-native';

import { TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderChat } from '@/test/support/render-chat';
import {
  askAndWait,
  chooseMenuItem,
  enterText,
  pressButton,
  pressControl,
} from '@/test/support/user-actions';

const THREAD_MENU = 'Options for Termination notice period';

async function renderThreads() {
  const app = await renderChat();
  await askAndWait(TERMINATION_QUESTION);
  await pressButton('Back');
  await pressControl('tab', 'Threads');
  return app;
}

test('renames a thread', async () => {
  await renderThreads();
  await chooseMenuItem(THREAD_MENU, 'Rename');
  await enterText('Name', 'Ending the lease');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Ending the lease' })).toBeOnTheScreen();
});

test('exports a thread as Markdown', async () => {
  const app = await renderThreads();

  await chooseMenuItem(THREAD_MENU, 'Export as Markdown');

  await waitFor(() =>
    expect(app.services.shareSheet.shareMarkdownFile).toHaveBeenCalledWith({
      fileName: 'Termination notice period.md',
      text: expect.stringContaining(TERMINATION_CLAUSE),
    }),
  );
});

test('deletes a thread after confirmation', async () => {
  await renderThreads();
  await chooseMenuItem(THREAD_MENU, 'Delete');

  await pressButton('Delete thread');

  expect(await screen.findByText('No threads yet')).toBeOnTheScreen();
});
