import { screen } from '@testing-library/react-native';

import { createLeaseFiles, TERMINATION_CLAUSE, TERMINATION_QUESTION } from '@/test/fixtures/lease';
import { renderApp } from '@/test/support/render-app';
import { askAndWait, openLibrary, pickFiles, pressButton } from '@/test/support/user-actions';

test('the capability gate explains an unsupported model and what still works', async () => {
  await renderApp({ isFirstLaunch: true, options: { modelStatus: 'notSupported' } });

  expect(screen.getByText('This phone can’t run the model')).toBeOnTheScreen();
  expect(screen.getByText('Importing files')).toBeOnTheScreen();
  expect(screen.getByText('Browsing citations')).toBeOnTheScreen();
});

test('import and citations work without a model', async () => {
  const app = await renderApp({ files: {}, options: { modelStatus: 'notSupported' } });
  await openLibrary();
  await pickFiles(app, await createLeaseFiles());
  await screen.findByLabelText('Index: Ready');
  await pressButton('Ask');
  await askAndWait(TERMINATION_QUESTION);

  await pressButton('Source S1');

  expect(await screen.findByLabelText(`Highlighted: ${TERMINATION_CLAUSE}`)).toBeOnTheScreen();
});
