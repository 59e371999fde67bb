import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/theme';
import { createLeaseFiles } from '@/test/fixtures/lease';
import { renderApp } from '@/test/support/render-app';
import { enterText, openLibrary, pressButton, pressTwice } from '@/test/support/user-actions';

async function searchLease(query: string) {
  await renderApp({ files: await createLeaseFiles(), options: { modelStatus: 'notSupported' } });
  await openLibrary();
  await pressButton('Search');
  await enterText('Search this library', query);
}

test('highlights the match of a partly typed word', async () => {
  await searchLease('plumb');

  expect(await screen.findByText('plumbing')).toHaveStyle({
    backgroundColor: COLORS.light.highlight,
  });
});

test('opens a result on its page', async () => {
  await searchLease('animals');

  await pressButton('Page 3');

  expect(await screen.findByText('Page 3 of 3')).toBeOnTheScreen();
});

test('says when no passage matches', async () => {
  await searchLease('zeppelin');

  expect(await screen.findByText('No passages found')).toBeOnTheScreen();
});

test('starts one thread on a double tap of Ask about this', async () => {
  await searchLease('animals');
  const askButton = await screen.findByRole('button', { name: 'Ask about this' });

  await pressTwice(askButton);

  await screen.findByRole('button', { name: 'Details' });
  expect(screen.getAllByLabelText('Question', { includeHiddenElements: true })).toHaveLength(1);
});

test('labels a result with the heading of its matching sentence', async () => {
  await renderApp({
    files: { 'Rules.md': '# House rules\n\nBe quiet.\n\n## Keys\n\nA fob costs $25.' },
  });
  await openLibrary();
  await pressButton('Search');

  await enterText('Search this library', 'fob');

  expect(await screen.findByText('Keys')).toBeOnTheScreen();
});
