import { screen } from '@testing-library/react-native';

import { renderChat } from '@/test/support/render-chat';
import { askAndWait, enterText, pressButton, pressControl } from '@/test/support/user-actions';

const FILES = {
  'AX-200.md':
    '# AX-200 pump\n\n## Warranty\n\nThe warranty lasts 24 months from the date of delivery.',
  'Vortex.md': '# Housing\n\nThe housing is made of blue polypropylene and weighs 2 kg.',
};

test('answers a suggested question', async () => {
  await renderChat({ files: FILES });

  await pressButton(/warranty\?$/);

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

test('answers only from the selected sources', async () => {
  await renderChat({ files: FILES });
  await pressButton('Choose sources');
  await pressControl('checkbox', 'AX-200.md');
  await pressButton('Use 1 document');

  await askAndWait('How long does the warranty last?');

  expect(screen.getByText("Your files don't cover this")).toBeOnTheScreen();
});

test('says which compared document has no passage on the topic', async () => {
  await renderChat({ files: FILES });
  await pressButton('Compare');
  await pressButton('Select all');
  await enterText('What to compare', 'the warranty');

  await pressButton('Compare 2 documents');

  await screen.findByRole('button', { name: 'Details' });
  expect(screen.getByText('24 months')).toBeOnTheScreen();
  expect(screen.getByText('No passage on this was found.')).toBeOnTheScreen();
});
