import { phone } from '@/test/platform/mocks/mock-phone';

import path from 'node:path';
import { pathToFileURL } from 'node:url';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import '@/index';
import { registerCleanup } from '@/test/support/test-cleanup';
import { askAndWait, enterText, pressButton } from '@/test/support/user-actions';

import { writeSandboxFile } from './mocks/mock-file-system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

const LEASE_TEXT = 'The monthly rent is $900.00.';
const LEXICON_URI = pathToFileURL(path.resolve('assets/lexicon/lexicon.db')).href;

/** Any use of a module that this platform does not link then throws. */
const UNLINKED_MODULES =
  Platform.OS === 'ios'
    ? { contentResolver: undefined, shareIntent: undefined }
    : { speechSupport: undefined };

async function launchProductionEntry() {
  Object.assign(phone, UNLINKED_MODULES);
  phone.asset.fromModule.mockReturnValue({
    hash: 'hash',
    downloadAsync: async () => ({ localUri: LEXICON_URI }),
  });
  await AsyncStorage.clear();

  const [[PhoneApp]] = jest.mocked(registerRootComponent).mock.calls;
  const { unmountAsync } = await renderAsync(<PhoneApp />);
  registerCleanup(unmountAsync);
}

async function importLease() {
  const uri =
    Platform.OS === 'ios'
      ? pathToFileURL(writeSandboxFile('tmp/app.ibid-Inbox/Lease.txt', LEASE_TEXT)).href
      : phone.contentResolver.addDocument('Lease.txt', 'text/plain', null, LEASE_TEXT);
  phone.documentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Lease.txt' }] });

  await pressButton('New library');
  await enterText('Name', 'Apartment');
  await pressButton('Create library');
  await pressButton(/^Import/);
  await screen.findByLabelText('Index: Ready');
}

describe(`the production entry on ${Platform.OS}`, () => {
  test('starts at the capability gate', async () => {
    await launchProductionEntry();

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test("cites a picked file in the system model's answer", async () => {
    phone.localModel.generateText.mockResolvedValue(`${LEASE_TEXT} [S1]`);
    await launchProductionEntry();
    await pressButton('Get started');
    await importLease();

    await pressButton('Ask');
    await askAndWait('What is the monthly rent?');

    expect(await screen.findByRole('button', { name: 'Source S1' })).toBeOnTheScreen();
    expect(phone.localModel.generateText.mock.calls[0]).toContainEqual(
      expect.stringContaining(LEASE_TEXT),
    );
  });
});
