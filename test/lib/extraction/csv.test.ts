import fc from 'fast-check';
import Papa from 'papaparse';

import { createTableLine } from '@/lib/extraction/page-builder';

import { extractLines, extractTestPages, extractTexts } from './extract-test-file';

const EXPECTED_LINES = [
  ['tableHeader', 'Item | Amount'],
  ['tableRow', 'Rent | 1850,50'],
  ['tableRow', 'Water | 40,25'],
];

function createLongCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `"Item\n${index}",${index}`);
  return `Item,Amount\n${rows.join('\n')}`;
}

test.each([
  ['commas', 'Item,Amount\nRent,"1850,50"\nWater,"40,25"\n'],
  ['a space after each comma', 'Item, Amount\nRent, "1850,50"\nWater, "40,25"\n'],
  ['semicolons and decimal commas', 'Item;Amount\r\nRent;1850,50\r\nWater;40,25'],
  ['tabs', 'Item\tAmount\rRent\t1850,50\rWater\t40,25'],
  ['pipes', 'Item|Amount\nRent|1850,50\nWater|40,25'],
  ['a declared separator', 'sep=^\nItem^Amount\nRent^1850,50\nWater^40,25'],
  ['empty rows', '\n;\nItem;Amount\n\nRent;1850,50\n;\nWater;40,25\n\n'],
  ['empty outer columns', ';Item;Amount;\n;Rent;1850,50;\n;Water;40,25;'],
  ['a code fence', '```csv\nItem;Amount\nRent;1850,50\nWater;40,25\n```'],
])('reads a file with %s', async (_, content) => {
  expect(await extractLines('a.csv', content)).toEqual(EXPECTED_LINES);
});

test('finds the header below a title', async () => {
  const lines = await extractLines(
    'a.csv',
    'Costs, March\n\nItem;Amount\nRent;1850,50\nWater;40,25',
  );
  expect(lines).toEqual([['paragraph', 'Costs, March'], ...EXPECTED_LINES]);
});

test('qualifies repeated column names with the group labels above them', async () => {
  const content = ',Plan,,Actual,\nRegion,Q1,Q2,Q1,Q2\nNorth,1,2,3,4';
  expect(await extractTexts('a.csv', content, 'tableHeader')).toEqual([
    'Region | Plan Q1 | Plan Q2 | Actual Q1 | Actual Q2',
  ]);
});

test('marks no header when the first row is data', async () => {
  expect(await extractTexts('a.csv', 'Rent,1850\nWater,40', 'tableRow')).toHaveLength(2);
});

test('keeps values as written and empty cells in their column', async () => {
  expect(await extractTexts('a.csv', 'A,B,C\n007,,1.50', 'tableRow')).toEqual(['007 |  | 1.50']);
});

test('keeps a cell with a quoted newline in one row', async () => {
  expect(await extractTexts('a.csv', 'A,B\n"one\r\ntwo",3', 'tableRow')).toEqual(['one two | 3']);
});

test.each([3_000, 30_000])('keeps a row of %i characters whole', async (length) => {
  const note = 'word '.repeat(length / 5).trim();
  expect(await extractTexts('a.csv', `Note,Id\n"${note}",1`, 'tableRow')).toEqual([`${note} | 1`]);
});

test.each(['"Big" Al', '"unclosed'])(
  'does not let the stray quote in %s absorb later rows',
  async (name) => {
    const texts = await extractTexts('a.csv', `Name,Id\n${name},1\nBo,2`, 'tableRow');
    expect(texts).toEqual([`${name} | 1`, 'Bo | 2']);
  },
);

test('reads each of 50,000 rows once', async () => {
  const expectedRows = Array.from({ length: 50_000 }, (_, index) => `Item ${index} | ${index}`);
  expect(await extractTexts('a.csv', createLongCsv(50_000), 'tableRow')).toEqual(expectedRows);
});

test('repeats the header at the start of each segment', async () => {
  const pages = await extractTestPages('a.csv', createLongCsv(2_500));
  expect(pages.map(({ text }) => text.split('\n')[0])).toEqual(Array(3).fill('Item | Amount'));
});

test('returns the cells of any well-formed file', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a1 ,"\n') }).map((text) => `x${text}`);
  const table = fc.array(fc.tuple(cell, cell, cell), { minLength: 1, maxLength: 800, size: 'max' });
  const property = fc.asyncProperty(table, async (rows) => {
    const texts = await extractTexts('a.csv', Papa.unparse(rows));
    expect(new Set(texts)).toEqual(
      new Set(rows.map((cells) => createTableLine('tableRow', cells).text)),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
