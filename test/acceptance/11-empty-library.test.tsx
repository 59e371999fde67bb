import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import { openLibrary, pressButton, pressControl } from '@/test/support/user-actions';

test('an empty library shows import guidance and no question', async () => {
  await renderApp({ files: {} });

  await openLibrary();

  expect(await screen.findByText('Add your first file')).toBeOnTheScreen();
  expect(screen.queryByText(/\?$/)).toBeNull();
});

test('a thread in an empty library suggests no question', async () => {
  await renderApp({ files: {} });
  await openLibrary();
  await pressControl('tab', 'Threads');

  await pressButton('New thread');

  expect(await screen.findByText('Nothing to ask about yet')).toBeOnTheScreen();
  expect(screen.queryByText(/\?$/)).toBeNull();
});
