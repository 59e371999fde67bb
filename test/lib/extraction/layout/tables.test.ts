import { layOutTestPage, layOutText, listLineTexts, typesetLines } from './lay-out-test-pages';

const STATEMENT = [
  'Date      Details       Debit       Credit      Balance',
  '01 Mar    Groceries     45.10                    954.90',
  '02 Mar    Salary                  2,000.00     2,954.90',
];

test('keeps each value in its column when a cell is empty', async () => {
  const page = await layOutTestPage(typesetLines(STATEMENT));

  expect(listLineTexts(page, 'tableRow')).toEqual([
    '01 Mar | Groceries | 45.10 |  | 954.90',
    '02 Mar | Salary |  | 2,000.00 | 2,954.90',
  ]);
});

test('marks the names above values as the header', async () => {
  const page = await layOutTestPage(typesetLines(STATEMENT));

  expect(listLineTexts(page, 'tableHeader')).toEqual(['Date | Details | Debit | Credit | Balance']);
});

test('marks no header in a table that starts with values', async () => {
  const page = await layOutTestPage(typesetLines(STATEMENT.slice(1)));

  expect(listLineTexts(page, 'tableHeader')).toEqual([]);
});

test('gives a table that follows another its own header', async () => {
  const fees = ['Fee              Amount', 'Overdraft        25.00'];

  const page = await layOutTestPage(typesetLines([...STATEMENT, '', ...fees]));

  expect(listLineTexts(page, 'tableHeader')).toContain('Fee | Amount');
});

test('ends a table at text that passes over its columns', async () => {
  const note = 'Balances include payments that are still pending.';

  const page = await layOutTestPage(typesetLines([...STATEMENT, note]));

  expect(listLineTexts(page, 'paragraph')).toEqual([note]);
});

test('joins the lines of wrapped cells', async () => {
  const lines = await layOutText([
    'Risk           Mitigation                    Cost',
    'Fire in the    Keep an extinguisher near     $80',
    'kitchen        the stove',
    'Theft          Lock the package room         $0',
  ]);

  expect(lines.slice(1)).toEqual([
    'Fire in the kitchen | Keep an extinguisher near the stove | $80',
    'Theft | Lock the package room | $0',
  ]);
});

test('joins vertically centered cells with their wrapped neighbor', async () => {
  const halfLines = [
    'Theft     Lock the package room        $0',
    '',
    '',
    '          Install a sump pump and',
    'Flood                                  $1,200',
    '          inspect the drains',
  ];

  const page = await layOutTestPage(typesetLines(halfLines, { lineHeight: 6 }));

  expect(listLineTexts(page)).toContain(
    'Flood | Install a sump pump and inspect the drains | $1,200',
  );
});

test('reads a table with two columns of sentences across', async () => {
  const lines = await layOutText([
    'The pump does not start when     Check the fuse and replace it',
    'the switch is on.                if it has blown.',
    '',
    'The pump runs but delivers no    Prime the pump and clean the',
    'water at all.                    inlet filter.',
  ]);

  expect(lines[1]).toBe(
    'The pump runs but delivers no water at all. | Prime the pump and clean the inlet filter.',
  );
});

test('keeps rows of lower-case words apart', async () => {
  const lines = await layOutText([
    'Feature        Free    Pro',
    'cloud drive    no      yes',
    'daily cap      yes     no',
  ]);

  expect(lines.slice(1)).toEqual(['cloud drive | no | yes', 'daily cap | yes | no']);
});

test('puts a left-aligned name and its right-aligned values in one column', async () => {
  const lines = await layOutText([
    'Item     Count         Unit',
    'Bolt            10     box',
    'Nut            200     bag',
  ]);

  expect(lines).toEqual(['Item | Count | Unit', 'Bolt | 10 | box', 'Nut | 200 | bag']);
});

test('separates wide numbers that are one space apart', async () => {
  const lines = await layOutText([
    'Alaska         812       905',
    'Utah           640       731',
    'Total    2,753,438 2,799,250',
  ]);

  expect(lines.at(-1)).toBe('Total | 2,753,438 | 2,799,250');
});

test('keeps a detached currency sign with its amount', async () => {
  const lines = await layOutText([
    'Revenue     $    1,200     $    1,050',
    'Costs              700            640',
  ]);

  expect(lines).toEqual(['Revenue | $ 1,200 | $ 1,050', 'Costs | 700 | 640']);
});

test('treats dot leaders as a gap between cells', async () => {
  const lines = await layOutText(['Premises ................ 1', 'Termination ............. 7']);

  expect(lines).toEqual(['Premises | 1', 'Termination | 7']);
});

test('reads aligned form labels as text', async () => {
  const lines = await layOutText(['Policy:       POL-555', 'Due date:     March 1']);

  expect(lines).toEqual(['Policy: POL-555', 'Due date: March 1']);
});

test('reads a list with hanging numbers as paragraphs', async () => {
  const lines = await layOutText([
    '14.1    This lease continues from month to',
    '        month after the initial term.',
    '14.2    Notice must be given in writing.',
  ]);

  expect(lines).toEqual([
    '14.1 This lease continues from month to month after the initial term.',
    '14.2 Notice must be given in writing.',
  ]);
});

test('splits column names that are one space apart over their values', async () => {
  const [header] = await layOutText([
    'Item        Tax Total price',
    'Tablet      21%      399.00',
    'Cover       21%       69.99',
  ]);

  expect(header).toBe('Item | Tax | Total price');
});

test('does not read quantities as a numbered list beside other columns', async () => {
  const lines = await layOutText([
    'Beeswax     1.50 kg               42.00       63.00',
    'Truffles    2.25 kg               10.00       22.50',
    'Olive oil   1.50 kg                2.00        3.00',
    '                      Subtotal before tax     88.50',
    '                      Tax on the subtotal at 10%   8.85',
    '                      Total including all tax   97.35',
  ]);

  expect(lines[0]).toBe('Beeswax | 1.50 kg | 42.00 | 63.00');
});

test('starts a new table at a bold header below a table of one row', async () => {
  const runs = typesetLines([
    'Customer          Order              Date',
    '6280999           444                8-9-2022',
    '',
    'Item       Price         Quantity',
    'E103184    49.99         1',
  ]).map((run) => (/\d/.test(run.text) ? run : { ...run, fontName: 'bold' }));

  const page = await layOutTestPage(runs);

  expect(listLineTexts(page, 'tableHeader')).toEqual([
    'Customer | Order | Date',
    'Item | Price | Quantity',
  ]);
});

test('keeps the columns of the header below a group label', async () => {
  const lines = await layOutText([
    'Code    Item            Price     Discount     Amount',
    'Order 858733 of May',
    'A17     Monitor        156.20                  156.20',
  ]);

  expect(lines.at(-1)).toBe('A17 | Monitor | 156.20 |  | 156.20');
});
