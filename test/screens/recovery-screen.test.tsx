import { screen } from '@testing-library/react-native';

import * as libraryText from '@/components/libraries/library-text';
import { renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/user-actions';

afterEach(() => jest.restoreAllMocks());

test('explains a database from a newer version', async () => {
  await renderApp({
    prepareData: ({ database }) => database.executeScript('PRAGMA user_version = 99'),
  });

  expect(screen.getByText('Update Ibid to continue')).toBeOnTheScreen();
});

test('starts on Try again after the database failed to open once', async () => {
  await renderApp({
    files: {},
    prepareData: async ({ services }) =>
      jest
        .spyOn(services.sqliteDriver, 'openUserDatabase')
        .mockRejectedValueOnce(new Error('disk I/O error')),
  });
  await screen.findByText('Your libraries didn’t open');

  await pressButton('Try again');

  expect(await screen.findByText('Apartment')).toBeOnTheScreen();
});

test('returns to Libraries on Try again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatIndexState = jest.spyOn(libraryText, 'formatIndexState').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp({ files: {} });
  await screen.findByText('Something went wrong');
  formatIndexState.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Apartment')).toBeOnTheScreen();
});
