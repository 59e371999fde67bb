import { screen, within } from '@testing-library/react-native';

import { createLeaseFiles } from '@/test/fixtures/lease';
import { renderApp } from '@/test/support/render-app';
import { enterText, pickFiles, pressButton } from '@/test/support/user-actions';

test('a 3-page PDF imported on a fresh install reaches ready, as does the index', async () => {
  const app = await renderApp({ isFirstLaunch: true });
  await pressButton('Get started');
  await pressButton('New library');
  await enterText('Name', 'Apartment');
  await pressButton('Create library');

  await pickFiles(app, await createLeaseFiles());

  expect(await screen.findByLabelText('Index: Ready')).toBeOnTheScreen();
  const row = within(screen.getByRole('button', { name: 'Lease.pdf' }));
  expect(await row.findByText('Ready')).toBeOnTheScreen();
  expect(row.getByText(/^PDF · .+ · 3 pages$/)).toBeOnTheScreen();
});
