import { createPickedFile, readSampleFile } from '@/scripts/support/picked-files';

import type { Scenario } from './scenario';

const LONG_NAME = 'Homeowners association bylaws, minutes and budgets 2019–2026';

const WIDE_TABLE = [
  'Order,Item,Warehouse,Quantity,Unit price,Status',
  ...Array.from(
    { length: 900 },
    (_, index) =>
      `A-${1000 + index},Bearing ${6200 + index},North,${(index % 40) + 1},$${index % 90}.50,Shipped`,
  ),
].join('\n');

const SOURCE_CODE =
  'def compute_late_fee(day_count):\n    """Return the fee in dollars."""\n    if day_count <= 5:\n        return 0\n\n    return 75 + 10 * (day_count - 5)\n';

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  async start(app, captureScreen) {
    await app.launchApp();
    await captureScreen('gate-ready');
    for (const status of ['Unsupported', 'Off', 'Downloading']) {
      await app.setDevOption('Model status', status);
      await captureScreen(`gate-${status.toLowerCase()}`);
    }
    await app.setDevOption('Model status', 'Ready');
    await app.passGate();
    await captureScreen('libraries-empty');
    await app.pressControl('New library');
    await app.pressControl('Create library');
    await captureScreen('new-library-error');
    await app.getControl('Name', 'textbox').fill('Insurance');
    await captureScreen('new-library');
    await app.pressControl('Create library');
    await captureScreen('documents-empty');
    await app.pressControl('Threads', 'tab');
    await captureScreen('threads-empty');
    await app.pressControl('New thread');
    await captureScreen('chat-empty-library');
    await app.pressControl('Dev panel');
    await captureScreen('dev-panel');
  },

  async recovery(app, captureScreen) {
    await app.launchApp();
    await app.passGate();
    await app.getControl('New library').waitFor();
    await app.page.evaluate(async () => {
      const databaseFile = await (await navigator.storage.getDirectory()).getFileHandle('ibid.db');
      await new Blob(['Not a database. '.repeat(100)])
        .stream()
        .pipeTo(await databaseFile.createWritable());
    });
    await app.page.reload();
    await app.getControl('Try again').waitFor();
    await captureScreen('recovery');
  },

  async documents(app, captureScreen) {
    const lease = readSampleFile('Lease agreement.pdf');
    await app.launchWithFiles(
      LONG_NAME,
      [
        { ...lease, name: `${LONG_NAME} (signed copy).pdf` },
        createPickedFile('Past exam.pdf', '%PDF-1.7 truncated'),
        createPickedFile('Orders.csv', WIDE_TABLE),
        createPickedFile('fees.py', SOURCE_CODE),
      ],
      { storePlan: 'lifetime' },
    );
    await captureScreen('documents-failed');
    await app.pickFiles([
      readSampleFile('Addendum scan.jpg'),
      readSampleFile('Walkthrough.ogg'),
      lease,
    ]);
    await captureScreen('documents-importing');
    await app.waitForIndex();
    await app.pickFiles([createPickedFile('Budget.numbers', 'PK')]);
    await captureScreen('documents-refused');
    await app.pressControl('Options for Orders.csv');
    await captureScreen('document-menu');
    await app.pressControl('Delete', 'menuitem');
    await captureScreen('document-delete');
    await app.pressControl('Cancel');
    await app.pressControl('Search');
    await captureScreen('search-start');
    for (const [query, name] of [
      ['A-1700', 'table'],
      ['compute_late_fee', 'code'],
    ]) {
      await app.getControl('Search this library', 'textbox').fill(query);
      await app.pressControl(new RegExp(query));
      await captureScreen(`viewer-${name}`);
      await app.pressControl('Close');
    }
    await app.getControl('Search this library', 'textbox').fill('zeppelin');
    await captureScreen('search-no-results');
  },

  async sources(app, captureScreen) {
    await app.launchWithSampleLibrary();
    await captureScreen('documents');
    await app.pressControl('Search');
    await app.getControl('Search this library', 'textbox').fill('deposit');
    await captureScreen('search');
    for (const [query, fileName, name] of [
      ['scratch', /^Walkthrough/, 'recording'],
      ['early termination fee', /^Addendum/, 'image'],
      ['key deposit', /^House rules/, 'word'],
    ] as const) {
      await app.getControl('Search this library', 'textbox').fill(query);
      await captureScreen(`search-${name}`);
      await app.pressControl(fileName);
      await captureScreen(`viewer-${name}`);
      await app.pressControl('Close');
    }
  },

  async libraries(app, captureScreen) {
    await app.launchWithFiles('Apartment', [readSampleFile('House rules.docx')], {
      storePlan: 'proYearly',
    });
    await app.pressControl('Ask');
    await app.askQuestion('Can guests park overnight?');
    await app.pressControl('Back');
    await app.chooseMenuItem('Options for Apartment', 'Use cloud drive');
    await captureScreen('drive-confirmation');
    await app.pressControl('Copy to drive');
    await app.setDevOption('Cloud drive', 'Unavailable');
    await app.pickFiles([readSampleFile('Lease agreement.pdf')]);
    await app.getText(/can’t reach/).waitFor();
    await captureScreen('drive-unavailable');
    await app.pressControl('Back');
    await app.createLibrary(LONG_NAME);
    await app.pressControl('Back');
    await captureScreen('libraries');
    await app.chooseMenuItem('Options for Apartment', 'Rename');
    await captureScreen('library-rename');
    await app.pressControl('Save');
    await app.chooseMenuItem('Options for Apartment', 'Delete');
    await captureScreen('library-delete');
    await app.pressControl('Cancel');
    await app.pressControl('Menu');
    await captureScreen('main-menu');
    await app.pressControl('Restore from drive', 'menuitem');
    await captureScreen('restore-unavailable');
  },
};
