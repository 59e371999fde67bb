import { screen } from '@testing-library/react-native';

import { TERMINATION_QUESTION } from '@/test/fixtures/lease';
import {
  askAndWait,
  chooseMenuItem,
  enterText,
  openLibrary,
  openNewThread,
  pressButton,
} from '@/test/support/user-actions';

async function openAnsweredChat() {
  await openNewThread();
  await askAndWait(TERMINATION_QUESTION);
}

async function openFromSettings(rowName: RegExp) {
  await chooseMenuItem('Menu', 'Settings');
  await pressButton(rowName);
}

/** How to reach each screen from Libraries, in a library that holds the lease. */
export const SCREEN_VISITS = Object.entries({
  Libraries: () => screen.findByText('Apartment'),
  'Capability gate': () => pressButton('Model ready'),
  Library: () => openLibrary().then(() => screen.findByText('Lease.pdf')),
  async Search() {
    await openLibrary();
    await pressButton('Search');
    await enterText('Search this library', 'plumbing');
    await screen.findByText('Page 2');
  },
  Chat: openAnsweredChat,
  async 'Source viewer'() {
    await openAnsweredChat();
    await pressButton('Source S1');
    await screen.findByTestId('pdf-page-2');
  },
  async 'Response details'() {
    await openAnsweredChat();
    await pressButton('Details');
    await screen.findByText('Sentence by sentence');
  },
  Plans: () => chooseMenuItem('Menu', 'Plans').then(() => screen.findByText('Lifetime')),
  Settings: () => chooseMenuItem('Menu', 'Settings').then(() => screen.findByText('Default mode')),
  Privacy: () => chooseMenuItem('Menu', 'Privacy').then(() => screen.findByText('Delete all data')),
  Shortcuts: () => openFromSettings(/^Shortcuts/),
});
