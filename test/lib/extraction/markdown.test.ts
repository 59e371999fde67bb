import { extractLines, extractTexts } from './extract-test-file';

test('assigns a kind to each block', async () => {
  const source = '# Fees\n\nPay on time.\n\n| | Fee |\n|-|-|\n| Late | $75 |\n\n```\n  x = 1\n```';
  expect(await extractLines('a.md', source)).toEqual([
    ['heading', 'Fees'],
    ['paragraph', 'Pay on time.'],
    ['tableHeader', ' | Fee'],
    ['tableRow', 'Late | $75'],
    ['code', '  x = 1'],
  ]);
});

test('removes inline markup', async () => {
  const source = '**Rent** is [due](https://example.com) at `noon` &amp; <b>not</b> later\\.';
  expect(await extractTexts('a.md', source)).toEqual(['Rent is due at noon & not later.']);
});

test.each(['2*3*4 cm', '2**16 and 2**8', '5~10 or 20~30', '~~$50~~ $40', 'Use List<String> here'])(
  'keeps %s as written',
  async (source) => {
    expect(await extractTexts('a.md', source)).toEqual([source]);
  },
);

test('keeps list numbers as written', async () => {
  expect(await extractTexts('a.md', '4. Sign\n7. Pay\n   - by transfer')).toEqual([
    '4. Sign',
    '7. Pay',
    '• by transfer',
  ]);
});

test('counts a list whose items all have the same number', async () => {
  expect(await extractTexts('a.md', '1. Sign\n1. Pay')).toEqual(['1. Sign', '2. Pay']);
});

test('keeps cells beyond the header', async () => {
  expect(await extractTexts('a.md', '| A |\n|-|\n| 1 | 2 |', 'tableRow')).toEqual(['1 | 2']);
});

test('reads front matter as separate fields', async () => {
  expect(await extractTexts('a.md', '---\ntitle: Lease\nyear: 2025\n---\n', 'paragraph')).toEqual([
    'title: Lease',
    'year: 2025',
  ]);
});

test('accepts a no-break space after a heading marker', async () => {
  expect(await extractLines('a.md', '#\u00a0Fees')).toEqual([['heading', 'Fees']]);
});

test('keeps every row of a table that is longer than a lexer section', async () => {
  const rows = Array.from({ length: 2_000 }, (_, index) => `Item ${index} | ${index}`);
  expect(await extractTexts('a.md', `Name | Value\n--|--\n${rows.join('\n')}`, 'tableRow')).toEqual(
    rows,
  );
});

test('keeps every line of a code block that is longer than a lexer section', async () => {
  const lines = Array.from({ length: 2_000 }, (_, index) => `# comment ${index}`);
  expect(await extractTexts('a.md', ['```', ...lines, '```'].join('\n'), 'code')).toEqual(lines);
});
