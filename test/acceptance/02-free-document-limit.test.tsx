import { screen } from '@testing-library/react-native';

import { createNumberedFiles } from '@/test/support/library-runtime';
import { renderApp } from '@/test/support/render-app';
import { openLibrary, pickFiles } from '@/test/support/user-actions';

test('importing a sixth document on Free is blocked and opens Plans', async () => {
  const app = await renderApp({ files: createNumberedFiles(5) });
  await openLibrary();

  await pickFiles(app, { 'sixth.txt': 'The sixth document.' });

  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  expect(
    await screen.findByText('Free holds 5 documents. Upgrade, or delete one, to import another.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  expect(await app.services.fileStore.listFiles()).toHaveLength(5);
});
