import { createNumberFormatter } from '@/lib/extraction/spreadsheet/create-number-formatter';
import {
  createNumberCell,
  createWorkbook,
  createXlsxFromXml,
} from '@/test/fixtures/create-workbook';

import { extractLines, extractTexts } from './extract-test-file';

describe.each([
  ['a.xlsx', 'xlsx'],
  ['a.xls', 'biff8'],
] as const)('%s', (fileName, bookType) => {
  function extractRows(rows: unknown[][], usesEpoch1904 = false) {
    return extractTexts(
      fileName,
      createWorkbook(bookType, { Sheet: rows }, usesEpoch1904),
      'tableRow',
    );
  }

  test('displays the date stored as 45761', async () => {
    expect(await extractRows([[createNumberCell(45761, 'mmmm d, yyyy')]])).toEqual([
      'April 14, 2025',
    ]);
  });

  test('counts dates from 1904 when the workbook does', async () => {
    expect(await extractRows([[createNumberCell(44299, 'yyyy-mm-dd')]], true)).toEqual([
      '2025-04-14',
    ]);
  });

  test('keeps each kind of value in its column', async () => {
    const row = ['Rent', null, createNumberCell(1850, '$#,##0.00'), true, -0.25, { t: 'e', v: 7 }];
    expect(await extractRows([row])).toEqual(['Rent |  | $1,850.00 | TRUE | -0.25 | #DIV/0!']);
  });

  test('starts each sheet with its name and finds the header below a title', async () => {
    const sheets = { Costs: [['March'], [], ['Item', 'Fee'], ['Rent', 5]], Empty: [] };
    expect(await extractLines(fileName, createWorkbook(bookType, sheets))).toEqual([
      ['heading', 'Costs'],
      ['paragraph', 'March'],
      ['tableHeader', 'Item | Fee'],
      ['tableRow', 'Rent | 5'],
    ]);
  });

  test('yields no text for a workbook without values', async () => {
    expect(await extractTexts(fileName, createWorkbook(bookType, { Sheet1: [] }))).toEqual([]);
  });

  test('reads a string table that spans many records', async () => {
    const rows = Array.from({ length: 1_500 }, (_, index) => [`Größe 租金 ${index}`, index]);
    expect(await extractRows(rows)).toEqual(rows.map((row) => row.join(' | ')));
  });
});

test('reads an Excel 95 workbook', async () => {
  const workbook = createWorkbook('biff5', { Sheet: [['Rent', 1850.5]] });
  expect(await extractTexts('a.xls', workbook, 'tableRow')).toEqual(['Rent | 1850.5']);
});

test('reads inline strings and saved formula results of cells without addresses', async () => {
  const cells =
    '<c t="inlineStr"><is><t>Total_x000D_due</t></is></c><c><f>SUM(A1:A2)</f><v>55</v></c>';
  const workbook = createXlsxFromXml(`<sheetData><row>${cells}</row></sheetData>`);
  expect(await extractTexts('a.xlsx', workbook, 'tableRow')).toEqual(['Total due | 55']);
});

test('reads the text boxes and comments of a sheet', async () => {
  const workbook = createXlsxFromXml('<sheetData/>', {
    drawing: '<xdr:sp><a:p><a:r><a:t>Draft</a:t></a:r></a:p></xdr:sp>',
    comments: '<comment ref="B2"><text><r><t>Before tax</t></r></text></comment>',
  });
  expect(await extractTexts('a.xlsx', workbook)).toEqual(['Draft', 'Comment on B2: Before tax']);
});

describe('sheet layout', () => {
  test('gives each of two stacked tables its own header', async () => {
    const rows = [
      ['Item', 'Fee'],
      ['Rent', 5],
      [],
      ['Water', 2],
      [],
      ['People'],
      ['Name', 'Age'],
      ['Ana', 31],
    ];
    const headers = await extractTexts(
      'a.xlsx',
      createWorkbook('xlsx', { Sheet: rows }),
      'tableHeader',
    );
    expect(headers).toEqual(['Item | Fee', 'Name | Age']);
  });

  test('separates tables that stand side by side', async () => {
    const rows = [
      ['Rent', 5, null, 'Income', 90],
      ['Water', 2],
      [null, null, null, 'Balance', 83],
    ];
    const texts = await extractTexts('a.xlsx', createWorkbook('xlsx', { Sheet: rows }), 'tableRow');
    expect(texts).toEqual(['Rent | 5', 'Water | 2', 'Income | 90', 'Balance | 83']);
  });

  test('keeps a table with a spacer column whole', async () => {
    const rows = [
      ['Rent', 5, null, 6, 7],
      ['Water', 2],
    ];
    const texts = await extractTexts('a.xlsx', createWorkbook('xlsx', { Sheet: rows }), 'tableRow');
    expect(texts).toEqual(['Rent | 5 |  | 6 | 7', 'Water | 2']);
  });
});

describe('number formats', () => {
  test.each([
    [0.025, '0.00%', '2.50%'],
    [-1599.99, '$#,##0.00;($#,##0.00)', '($1,599.99)'],
    [1.005, '0.00', '1.01'],
    [5, '£#,##0.00', '£5.00'],
    [123456789012, 'General', '123456789012'],
    [0.1 + 0.2, 'General', '0.3'],
    [45761, 'dd.mm.yyyy', '14.04.2025'],
    [45761, 'yyyy年m月d日', '2025年4月14日'],
    [22 / 24, 'h:mm AM/PM', '10:00 PM'],
  ])('formats %d under %s as %s', (value, formatCode, expectedText) => {
    expect(createNumberFormatter(formatCode)(value)).toBe(expectedText);
  });

  test.each([
    ['1/2/2033', '4/14/2025'],
    ['02/01/2033', '14/04/2025'],
    ['2.1.2033', '14.4.2025'],
    ['2/1/2576', '2025-04-14'],
  ])('orders the default date format like the regional date %s', (regionalDate, expectedText) => {
    jest.spyOn(Date.prototype, 'toLocaleDateString').mockReturnValueOnce(regionalDate);
    expect(createNumberFormatter(14)(45761)).toBe(expectedText);
  });
});
