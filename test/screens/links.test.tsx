import { act, screen } from '@testing-library/react-native';

import { getRemainingMaximumUses } from '@/lib/plans/maximum-usage';
import { updateSettings } from '@/lib/settings/settings';
import { createIncomingTestFile, createTestLibrary } from '@/test/support/import-test-files';
import { renderApp, type AppSetup, type TestApp } from '@/test/support/render-app';
import { enterText, pressButton, waitForAnswer } from '@/test/support/user-actions';

const FILES = {
  'Lease.txt': 'The monthly rent is $1,800.',
  'House rules.txt': 'Quiet hours begin at 10:00 p.m. on every weekday.',
};
const RENT_URL = 'ibid://ask?q=What+is+the+monthly+rent';

const TWO_LIBRARIES: AppSetup = {
  files: FILES,
  options: { storePlan: 'lifetime' },
  prepareData: (runtime) =>
    createTestLibrary(runtime, { 'Office.txt': 'The monthly rent is $4,200.' }, { name: 'Work' }),
};

function sendLink(app: TestApp, url: string) {
  return act(async () => app.services.externalRequests.sendRequest({ kind: 'link', url }));
}

async function expectAnswer(expectedText: RegExp) {
  await screen.findByRole('button', { name: 'Details' });
  await waitForAnswer();
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
}

describe('ask', () => {
  test('answers from a warm start', async () => {
    const app = await renderApp({ files: FILES });

    await sendLink(app, RENT_URL);

    await expectAnswer(/\$1,800/);
  });

  test('answers from a cold start', async () => {
    await renderApp({ files: FILES, launchRequest: { kind: 'link', url: RENT_URL } });

    await expectAnswer(/\$1,800/);
  });

  test('spends no Maximum use when Maximum is requested and is the default mode', async () => {
    const app = await renderApp({
      files: FILES,
      prepareData: (runtime) => updateSettings(runtime, { defaultMode: 'maximum' }),
    });

    await sendLink(app, `${RENT_URL}&mode=maximum`);

    await expectAnswer(/\$1,800/);
    expect(await getRemainingMaximumUses(app.runtime)).toBe(3);
  });

  test('answers on the device when the default mode would offer the cloud', async () => {
    const clauses = Array.from(
      { length: 300 },
      (_, index) => `The monthly rent for unit ${index} is $1,800.`,
    );
    const app = await renderApp({
      files: { 'Rent roll.txt': clauses.join(' ') },
      options: { contextSize: 2048 },
      prepareData: (runtime) => updateSettings(runtime, { defaultMode: 'deepThink' }),
    });

    await sendLink(app, RENT_URL);

    await expectAnswer(/^On device$/);
  });

  test('opens an empty thread without a question', async () => {
    const app = await renderApp({ files: FILES });

    await sendLink(app, 'ibid://ask');

    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('');
  });

  test('says to import first when the library is empty', async () => {
    const app = await renderApp({ files: {} });

    await sendLink(app, RENT_URL);

    expect(await screen.findByText('Import a file first.')).toBeOnTheScreen();
  });
});

describe('other actions', () => {
  test('search fills in the query', async () => {
    const app = await renderApp({ files: FILES });

    await sendLink(app, 'ibid://search?q=quiet+hours');

    expect(await screen.findByDisplayValue('quiet hours')).toBeOnTheScreen();
    expect(await screen.findByText('House rules.txt')).toBeOnTheScreen();
  });

  test('summarize reads only the named document', async () => {
    const app = await renderApp({ files: FILES });

    await sendLink(app, 'ibid://summarize?document=house+rules');

    await expectAnswer(/10:00 p\.m\./);
    expect(screen.queryByText(/\$1,800/)).toBeNull();
  });

  test('import adds the files that the user picks', async () => {
    const app = await renderApp({ files: {} });
    app.services.filePicker.pickFiles.mockResolvedValueOnce([
      createIncomingTestFile('Picked.txt', 'A note.'),
    ]);

    await sendLink(app, 'ibid://import');

    expect(await screen.findByText('Picked.txt')).toBeOnTheScreen();
  });

  test('library replaces the library that is open', async () => {
    const app = await renderApp(TWO_LIBRARIES);
    await sendLink(app, 'ibid://library?library=apartment');
    await screen.findByText('Lease.txt');

    await sendLink(app, 'ibid://library?library=work');

    expect(await screen.findByText('Office.txt')).toBeOnTheScreen();
  });
});

describe('library choice', () => {
  test('answers from the library that the user chooses', async () => {
    const app = await renderApp(TWO_LIBRARIES);
    await sendLink(app, RENT_URL);

    await pressButton('Work, 1 document · Local Only');

    await expectAnswer(/\$4,200/);
  });

  test('names an unknown library', async () => {
    const app = await renderApp({ files: FILES });

    await sendLink(app, `${RENT_URL}&library=Taxes`);

    expect(await screen.findByText('You have no library named “Taxes”.')).toBeOnTheScreen();
  });

  test('runs a queued link after the choice is cancelled', async () => {
    const app = await renderApp(TWO_LIBRARIES);
    await sendLink(app, RENT_URL);
    await sendLink(app, 'ibid://library?library=Work');

    await pressButton('Cancel');

    expect(await screen.findByText('Office.txt')).toBeOnTheScreen();
  });

  test('continues after the welcome screen and a new library on first launch', async () => {
    const { services } = await renderApp({
      isFirstLaunch: true,
      launchRequest: { kind: 'link', url: 'ibid://import' },
    });

    await pressButton('Get started');
    await enterText('Name', 'Apartment');
    await pressButton('Create library');

    await screen.findByRole('tab', { name: 'Documents' });
    expect(services.filePicker.pickFiles).toHaveBeenCalledTimes(1);
  });
});

test.each([
  { fault: 'an unknown action', url: 'ibid://delete', expectedText: /doesn’t recognize it/ },
  {
    fault: 'a long question',
    url: `ibid://ask?q=${'a'.repeat(4_001)}`,
    expectedText: /over 4,000 characters/,
  },
  {
    fault: 'an unknown document',
    url: 'ibid://summarize?document=Will',
    expectedText: 'No document named “Will”',
  },
  {
    fault: 'a long unknown name',
    url: `ibid://summarize?document=${'a'.repeat(500)}`,
    expectedText: /“a{60}…”/,
  },
])('explains a link with $fault', async ({ url, expectedText }) => {
  const app = await renderApp({ files: FILES });

  await sendLink(app, url);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
