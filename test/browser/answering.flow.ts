import { expect } from '@playwright/test';

import type { AppDriver } from '@/scripts/support/app-driver';
import { readSampleFile } from '@/scripts/support/picked-files';

import { test } from './flow-test';

async function askAboutLease(app: AppDriver) {
  await app.launchWithFiles('Apartment', [readSampleFile('Lease agreement.pdf')]);
  await app.pressControl('Ask');
  await app.askQuestion('What is the termination notice period?');
}

test('a citation opens its PDF page with the highlight in view', async ({ app, page }) => {
  await askAboutLease(app);

  await app.pressControl('Source S1');

  await expect(app.getText('Page 7 of 8')).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible();
  await expect(page.getByTestId('support-highlight').first()).toBeInViewport();
});

test('importing, asking and opening a citation only read the app’s own assets', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).origin}`),
  );

  await app.launchWithSampleLibrary();
  await app.pressControl('Ask');
  await app.askQuestion('How much is the security deposit?');
  await app.pressControl('Source S1');
  await page.locator('canvas').waitFor();

  expect(new Set(requests)).toEqual(new Set([`GET ${baseURL}`]));
});

test('a thread and its citation survive a reload', async ({ app, page }) => {
  await askAboutLease(app);
  await app.pressControl('Source S1');
  await page.locator('canvas').waitFor();

  await page.reload();
  await app.pressControl(/^Termination notice period/);
  await app.pressControl('Source S1');

  await expect(app.getText('Page 7 of 8')).toBeVisible();
});

test('the list stays at the newest answer as a thread grows', async ({ app }) => {
  await askAboutLease(app);
  for (const topic of ['late fee', 'security deposit', 'monthly rent'])
    await app.askQuestion(`What is the ${topic}?`);

  await app.askQuestion('Who won the 2018 World Cup?');

  await expect(app.getControl('Closest passages')).toBeInViewport();
});

test('a value read by OCR is cited on its scan', async ({ app, page }) => {
  await app.launchWithFiles('Apartment', [readSampleFile('Addendum scan.jpg')]);
  await app.pressControl('Ask');
  await app.askQuestion('What is the early termination fee?');

  await app.pressControl('Source S1');

  await expect(app.getText(/\$300\.00 due by 10:00 p\.m\./)).toBeVisible();
  await expect(page.getByTestId('support-highlight').first()).toBeInViewport();
});
