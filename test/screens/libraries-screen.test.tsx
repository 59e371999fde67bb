import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';
import {
  chooseMenuItem,
  enterText,
  openLibrary,
  pressButton,
  pressControl,
} from '@/test/support/user-actions';

test('rejects a blank library name beside the field', async () => {
  await renderApp();
  await pressButton('New library');
  await enterText('Name', '   ');

  await pressButton('Create library');

  expect(await screen.findByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
});

test('opens Plans for a second library on Free', async () => {
  await renderApp({ files: {} });
  await screen.findByText('Apartment');

  await pressButton('New library');

  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('keeps the typed name after Cloud drive opens Plans on Free', async () => {
  await renderApp();
  await pressButton('New library');
  await enterText('Name', 'Insurance');
  await pressControl('radio', 'Cloud drive');
  await pressButton('Close');

  await pressButton('New library');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Insurance');
});

test('renames a library', async () => {
  await renderApp({ files: {} });
  await chooseMenuItem('Options for Apartment', 'Rename');
  await enterText('Name', 'Old apartment');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Old apartment' })).toBeOnTheScreen();
});

test('keeps a library when its deletion is cancelled', async () => {
  await renderApp({ files: {} });
  await chooseMenuItem('Options for Apartment', 'Delete');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Apartment' })).toBeOnTheScreen();
});

test('returns to Libraries after the open library is deleted', async () => {
  await renderApp({ files: {} });
  await openLibrary();
  await chooseMenuItem('Options for Apartment', 'Delete');

  await pressButton('Delete library');

  expect(await screen.findByText('Start your first library')).toBeOnTheScreen();
});
