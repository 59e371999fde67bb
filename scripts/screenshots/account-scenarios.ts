import type { AppDriver } from '@/scripts/support/app-driver';
import { createPickedFile, readSampleFile } from '@/scripts/support/picked-files';

import type { Scenario } from './scenario';

const LONG_LIBRARY_NAME = 'Insurance policies, claims and letters from 2019 to today';

const NOTE_FILES = [1, 2, 3, 4, 5, 6, 7].map((number) =>
  createPickedFile(`Note ${number}.txt`, `This is note ${number}.`),
);

async function openLink(app: AppDriver, url: string): Promise<void> {
  await app.page.goto(`/#${url}`);
}

export const ACCOUNT_SCENARIOS: Record<string, Scenario> = {
  async plans(app, captureScreen) {
    await app.launchWithFiles('Apartment', NOTE_FILES.slice(0, 5), { purchaseOutcome: 'failed' });
    await app.pickFiles(NOTE_FILES.slice(5));
    await app.getControl('Get Pro yearly').waitFor();
    await captureScreen('plans-document-limit');
    await app.pressControl('Get Pro yearly');
    await captureScreen('plans-purchase-failed');
    await app.setDevOption('Next purchase', 'Pending');
    await app.pressControl('Get Pro yearly');
    await captureScreen('plans-purchase-pending');
    await app.setDevOption('Plan in the store account', 'Yearly');
    await app.pressControl(/^Lifetime/, 'radio');
    await captureScreen('plans-pro');
    await app.setDevOption('Plan in the store account', 'Lifetime');
    await captureScreen('plans-lifetime');

    await app.pressControl('Done');
    await app.pickFiles(NOTE_FILES.slice(5));
    await app.getText('Note 7.txt').waitFor();
    await app.pressControl('Back');
    await app.setDevOption('Plan in the store account', 'Free');
    await app.setDevOption('Network', 'Offline');
    await app.chooseMenuItem('Menu', 'Plans');
    await captureScreen('plans-downgraded-offline');
  },

  async settings(app, captureScreen) {
    await app.launchApp();
    await app.passGate();
    await app.chooseMenuItem('Menu', 'Settings');
    await captureScreen('settings');
    await app.pressControl(/^Telemetry/);
    await captureScreen('telemetry-off');
    await app.pressControl('Turn on telemetry');
    await captureScreen('telemetry-empty');
    await app.pressControl('Back');
    await app.pressControl(/^Privacy/);
    await captureScreen('privacy');
    await app.pressControl('Back');
    await app.pressControl(/^Shortcuts/);
    await captureScreen('shortcuts');
    await app.pressControl('Back');
    await app.pressControl(/Licenses$/);
    await captureScreen('licenses');
    await app.pressControl(/^WordNet/);
    await captureScreen('license-text');
  },

  async usage(app, captureScreen) {
    const files = ['Lease agreement.pdf', 'House rules.docx'].map(readSampleFile);
    await app.launchWithFiles('Apartment', files, { contextSize: 2048, storePlan: 'proYearly' });
    await app.chooseMenuItem('Options for Apartment', 'Use cloud drive');
    await app.pressControl('Copy to drive');
    await app.pressControl('Back');
    await app.chooseMenuItem('Menu', 'Settings');
    await app.pressControl('Record telemetry', 'switch');
    await openLink(app, 'ibid://ask');
    await app.askQuestion('What is the termination notice period?');
    await app.askQuestion('Who won the 2018 World Cup?');
    await app.pressControl('Deep Think', 'radio');
    await app.sendQuestion('What must the tenant pay under this lease?');
    await app.pressControl('Just Once');
    await app.waitForAnswer();
    await app.pressControl('Back');
    await app.pressControl('Maximum', 'radio');
    await app.pressControl('Never', 'radio');
    await captureScreen('settings-changed');
    await app.pressControl(/^Telemetry/);
    await captureScreen('telemetry');
    await app.pressControl('Back');
    await app.pressControl(/^Privacy/);
    await app.getText(/^Private cloud$/).scrollIntoViewIfNeeded();
    await captureScreen('privacy-cloud-request');
    await app.pressControl('Delete all data');
    await captureScreen('privacy-delete-all');
  },

  async links(app, captureScreen) {
    await app.launchWithFiles('Apartment', NOTE_FILES, { storePlan: 'lifetime' });
    await app.pressControl('Back');
    await app.createLibrary(LONG_LIBRARY_NAME);
    await app.pressControl('Back');
    await openLink(app, 'ibid://ask?q=When+is+rent+due%3F');
    await captureScreen('link-library-choice');
    await app.pressControl('Cancel');
    await openLink(app, 'ibid://summarize?library=Taxes');
    await captureScreen('link-unknown-library');
    await app.pressControl('Cancel');
    await openLink(app, 'ibid://unknown');
    await captureScreen('link-malformed');
  },
};
