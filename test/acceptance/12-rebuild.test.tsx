import { screen } from '@testing-library/react-native';

import { createLeaseFiles, TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderApp } from '@/test/support/render-app';
import { askAndWait, openLibrary, pressButton } from '@/test/support/user-actions';

test('no rebuild prompt appears after a rebuild and a question', async () => {
  const app = await renderApp({ files: await createLeaseFiles() });
  await openLibrary();
  await pressButton('Rebuild index');
  await screen.findByText('Refreshing the index');
  await app.runtime.importQueue.waitUntilIdle();

  await pressButton('Ask');
  await askAndWait(TERMINATION_QUESTION);

  expect(screen.getByText(TERMINATION_CLAUSE)).toBeOnTheScreen();
  expect(screen.queryByText(/Rebuild the index/)).toBeNull();
  await pressButton('Back');
  expect(await screen.findByLabelText('Index: Ready')).toBeOnTheScreen();
});
