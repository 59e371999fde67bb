import { expect } from '@playwright/test';

import { createPickedFile, readSampleFile } from '@/scripts/support/picked-files';

import { test } from './flow-test';

test('swiping a document to the left reveals Delete', async ({ app, page }) => {
  await app.launchWithFiles('Notes', [createPickedFile('Note.txt', 'The boiler is new.')]);
  const row = (await app.getControl(/^Note\.txt/).boundingBox())!;
  const centerY = row.y + row.height / 2;

  await page.mouse.move(300, centerY);
  await page.mouse.down();
  await page.mouse.move(120, centerY, { steps: 10 });
  await page.mouse.up();
  await app.getText(/^Delete$/).click();

  await expect(app.getText('Delete this document?')).toBeVisible();
});

test('the Text view scrolls to a row deep in a long table', async ({ app }) => {
  const rows = Array.from(
    { length: 8_000 },
    (_, index) => `${index},${index === 6_500 ? 'Gasket' : 'Bearing'},${index % 40}`,
  );
  await app.launchWithFiles('Stock', [
    createPickedFile('Orders.csv', ['Order,Item,Quantity', ...rows].join('\n')),
  ]);
  await app.searchLibrary('gasket');

  await app.pressControl(/^Orders\.csv/);

  await expect(app.getText(/^6500$/)).toBeInViewport();
});

test('the Text view draws the text after a highlight among long paragraphs', async ({ app }) => {
  const paragraphs = Array.from({ length: 60 }, (_, index) =>
    `Clause ${index} applies to the whole building. `.repeat(13),
  );
  paragraphs.splice(40, 0, 'The gasket is replaced yearly.', 'The valve is replaced monthly.');
  await app.launchWithFiles('Notes', [createPickedFile('Terms.txt', paragraphs.join('\n\n'))]);
  await app.searchLibrary('gasket');

  await app.pressControl(/^Terms\.txt/);

  await expect(app.getText(/^The valve is replaced monthly\.$/)).toBeInViewport();
});

test('a recording plays from the cited time', async ({ app, page }) => {
  await app.launchWithFiles('Apartment', [readSampleFile('Walkthrough.ogg')]);
  await app.searchLibrary('burner');
  await app.pressControl(/^Walkthrough/);
  const getCurrentTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getCurrentTime).toBeGreaterThan(30);
  const citedTime = await getCurrentTime();

  await app.pressControl('Play');

  await expect.poll(getCurrentTime).toBeGreaterThan(citedTime);
});
