import type { TextRun } from '@/lib/extraction/layout/text-run';

import { createRun, layOutTestPages, listLineTexts, typesetLines } from './lay-out-test-pages';

const TOPICS = ['rent', 'repairs', 'parking'];

/** Lays out three pages with distinct bodies and returns the running lines of each. */
async function listRunningLines(createMarginRuns: (pageNumber: number) => TextRun[]) {
  const pages = await layOutTestPages(
    TOPICS.map((topic, index) => [
      ...createMarginRuns(index + 1),
      ...typesetLines([`This page is about ${topic}.`]),
    ]),
  );
  return pages.map((page) => listLineTexts(page, 'runningHeader'));
}

test('marks page numbers', async () => {
  const lines = await listRunningLines((pageNumber) => [
    createRun(`Page ${pageNumber} of 3`, 280, 770),
  ]);

  expect(lines).toEqual([['Page 1 of 3'], ['Page 2 of 3'], ['Page 3 of 3']]);
});

test('marks a repeated header on every page but the first, which stays searchable', async () => {
  const lines = await listRunningLines(() => [createRun('Account 4471', 50, 40)]);

  expect(lines).toEqual([[], ['Account 4471'], ['Account 4471']]);
});

test('marks a changing section title beside a page number', async () => {
  const lines = await listRunningLines((pageNumber) => [
    createRun(TOPICS[pageNumber - 1], 50, 40),
    createRun(String(pageNumber), 540, 40),
  ]);

  expect(lines[1]).toEqual(['repairs 2']);
});

test('keeps a total that differs from page to page', async () => {
  const lines = await listRunningLines((pageNumber) => [
    createRun(`Total ${pageNumber * 40}`, 480, 770),
  ]);

  expect(lines.flat()).toEqual([]);
});

test('keeps the repeated header row of a long table', async () => {
  const lines = await listRunningLines((pageNumber) =>
    typesetLines(['Item        Price', `Part ${pageNumber * 7}     ${pageNumber * 15}.00`], {
      top: 40,
      lineHeight: 18,
    }),
  );

  expect(lines.flat()).toEqual([]);
});

test('keeps the only line of a page', async () => {
  const pages = await layOutTestPages(
    [1, 2, 3].map((number) => [createRun(`Ticket ${number}`, 50, 40)]),
  );

  expect(pages.flatMap((page) => listLineTexts(page, 'runningHeader'))).toEqual([]);
});

test('marks a large header directly above a table', async () => {
  const lines = await listRunningLines((pageNumber) => [
    createRun('Parts list', 50, 40, { fontSize: 14 }),
    createRun(`page ${pageNumber}`, 500, 40),
    ...typesetLines([`Part ${pageNumber * 7}     ${pageNumber * 15}.00`], { top: 64 }),
  ]);

  expect(lines[1]).toEqual(['Parts list page 2']);
});

test('keeps consecutively numbered titles below the margin', async () => {
  const lines = await listRunningLines((pageNumber) => [
    createRun(`Invoice ${1000 + pageNumber}`, 50, 100),
  ]);

  expect(lines.flat()).toEqual([]);
});
