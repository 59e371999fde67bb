import { readSampleFile } from '@/scripts/support/picked-files';

import type { Scenario } from './scenario';

const TERMINATION_QUESTION = 'What is the termination notice period?';
const LONG_QUESTION = 'What must the tenant pay, and when may the landlord use the deposit?';

export const CHAT_SCENARIOS: Record<string, Scenario> = {
  async answer(app, captureScreen) {
    await app.launchWithSampleLibrary();
    await app.pressControl('Ask');
    await app.getText('From your files').waitFor();
    await captureScreen('chat-new-thread');
    await app.askQuestion(TERMINATION_QUESTION);
    await captureScreen('chat-verified');
    await app.pressControl('Source S1');
    await app.page.locator('canvas, img').first().waitFor();
    await captureScreen('viewer-pdf');
    await app.pressControl('Zoom in');
    await captureScreen('viewer-pdf-zoomed');
    await app.pressControl('Text', 'radio');
    await captureScreen('viewer-pdf-text');
    await app.pressControl('Close');
    await app.pressControl('Details');
    await captureScreen('details-verified');
    await app.pressControl('Close');
    await app.pressControl('Choose sources');
    await app.pressControl(/^House rules/, 'checkbox');
    await captureScreen('sources-sheet');
    await app.pressControl('Use 3 documents');
    await app.setDevOption('Writing speed', 'Slow');
    await app.sendQuestion('Can I send it by email?');
    await app.page.waitForTimeout(3_000);
    await captureScreen('chat-streaming');
    await app.pressControl('Stop');
    await captureScreen('chat-stopped');
    await app.pressControl('Back');
    await app.chooseMenuItem('Options for Lease agreement.pdf', 'Delete');
    await app.pressControl('Delete document');
    await app.pressControl('Threads', 'tab');
    await captureScreen('threads');
    await app.pressControl(/Just now|ago/);
    await captureScreen('chat-source-deleted');
  },

  async badges(app, captureScreen) {
    await app.launchWithFiles(
      'Apartment',
      ['House rules.docx', 'Lease agreement.pdf'].map(readSampleFile),
    );
    await app.pressControl('Ask');
    await app.askQuestion('Who won the 2018 World Cup?');
    await app.pressControl('Closest passages');
    await captureScreen('chat-closest-passages');
    await app.pressControl('Hide passages');
    await app.setDevOption('Answer', 'Unsupported sentence');
    await app.askQuestion('Can guests park overnight?');
    await captureScreen('chat-unverified');
    await app.getControl('Details').last().click();
    await captureScreen('details-unverified');
    await app.pressControl('Close');
    await app.setDevOption('Answer', 'Faithful');
    await app.setDevOption('Verification', 'Times out');
    await app.askQuestion('How much is the security deposit?');
    await captureScreen('chat-not-checked');
    await app.setDevOption('Model status', 'Downloading');
    await app.passGate();
    await app.askQuestion(TERMINATION_QUESTION);
    await captureScreen('chat-no-model');
  },

  async modes(app, captureScreen) {
    await app.launchWithSampleLibrary();
    await app.pressControl('Ask');
    await app.pressControl('Deep Think', 'radio');
    await app.sendQuestion(LONG_QUESTION);
    await app.getControl('Just Once').waitFor();
    await captureScreen('cloud-consent');
    await app.pressControl('See exactly what would be sent');
    await captureScreen('cloud-consent-text');
    await app.pressControl('See exactly what would be sent');
    await app.pressControl('Just Once');
    await app.waitForAnswer();
    await captureScreen('chat-cloud-answer');
    await app.sendQuestion(LONG_QUESTION);
    await app.getControl('Not now').waitFor();
    await app.setDevOption('Writing speed', 'Slow');
    await app.pressControl('Not now');
    await captureScreen('chat-deep-think');
  },

  async summary(app, captureScreen) {
    await app.launchWithFiles(
      'Cell Biology 201',
      ['Lecture 4.ogg', 'Membranes.pptx'].map(readSampleFile),
    );
    await app.chooseMenuItem('Options for Lecture 4.ogg', 'Summarize');
    await app.getControl('Details').waitFor();
    await captureScreen('chat-summary');
    await app.pressControl('Back');
    await app.pressControl('Ask');
    await app.askQuestion('Summarize this library');
    await captureScreen('chat-library-summary');
    await app.pressControl('Back');
    await app.pressControl(/^Membranes/);
    await captureScreen('viewer-slides');
  },

  async comparison(app, captureScreen) {
    await app.launchWithFiles(
      'Pump datasheets',
      ['AX-200 datasheet.pdf', 'Flowline 7 manual.pdf', 'Vortex mini flyer.pdf'].map(
        readSampleFile,
      ),
      { isOffline: true },
    );
    await app.pressControl('Ask');
    await app.pressControl(/^Maximum/, 'radio');
    await app.pressControl('Compare');
    await app.pressControl('Select all');
    await app.getControl('What to compare', 'textbox').fill('the warranty periods');
    await captureScreen('compare-sheet');
    await app.pressControl('Compare 3 documents');
    await app.getControl('Details').waitFor();
    await captureScreen('chat-comparison');
    await app.askQuestion('What is the maximum flow of the AX-200?');
    await app.askQuestion('How much does the Flowline 7 weigh?');
    await captureScreen('chat-maximum-used-up');
  },
};
