import {
  createRun,
  layOutTestPage,
  layOutText,
  listLineTexts,
  typesetLines,
} from './lay-out-test-pages';

const TWO_COLUMNS = [
  'The tenant pays the rent on     separate account until the end',
  'the first day of each month.    of the lease.',
  '  The landlord keeps all of       Interest is paid to the tenant',
  'the security deposit in one     once in every calendar year.',
];

test('reads down each column and joins a paragraph across the gutter', async () => {
  expect(await layOutText(TWO_COLUMNS)).toEqual([
    'The tenant pays the rent on the first day of each month.',
    'The landlord keeps all of the security deposit in one separate account until the end of the lease.',
    'Interest is paid to the tenant once in every calendar year.',
  ]);
});

test('ignores the order in which runs were drawn', async () => {
  const runs = typesetLines(TWO_COLUMNS);

  expect(await layOutTestPage([...runs].reverse())).toEqual(await layOutTestPage(runs));
});

test('keeps full-width text above and below the columns', async () => {
  const abstract = 'This summary is wide enough to pass over both of the columns.';
  const footnote = 'This closing note also passes over the gutter between them.';

  const lines = await layOutText([abstract, '', ...TWO_COLUMNS, '', footnote]);

  expect(lines).toEqual([abstract, ...(await layOutText(TWO_COLUMNS)), footnote]);
});

test('does not split a full-width table whose gap lines up with the gutter', async () => {
  const lines = await layOutText([
    'Model          Flow             Head           Power',
    'AX-100         12               7.5            370',
    'AX-200         24               14.5           740',
    '',
    ...TWO_COLUMNS,
  ]);

  expect(lines).toContain('AX-200 | 24 | 14.5 | 740');
});

test('keeps the line numbers of a pleading out of its sentences', async () => {
  const lines = await layOutText([
    '1       The plaintiff signed the lease on the first',
    '2       day of March and paid the deposit in full to',
    '3       the defendant, who has since then refused to',
    '4       return any part of it or to give any written',
    '5       reason for keeping it.',
  ]);

  expect(lines.at(-1)).toMatch(/^The plaintiff \D+ keeping it\.$/);
});

test('puts rotated margin text after the body', async () => {
  const marginNote = createRun('Preprint', 60, 200, { angle: 270 });

  const page = await layOutTestPage([marginNote, ...typesetLines(['The body comes first.'])]);

  expect(listLineTexts(page)).toEqual(['The body comes first.', 'Preprint']);
});

test('reads right-to-left runs from the right, and embedded Latin words from the left', async () => {
  const runs = [
    createRun('לחודש', 100, 200),
    createRun('Ibid', 129, 200),
    createRun('Pro', 153, 200),
    createRun('המחיר של', 172, 200),
  ];

  expect((await layOutTestPage(runs)).text).toBe('המחיר של Ibid Pro לחודש');
});

test('reads vertical Japanese lines from right to left', async () => {
  const createStack = (text: string, left: number) =>
    [...text].map((character, index) => createRun(character, left, 200 + index * 10));

  const page = await layOutTestPage([
    ...createStack('家賃は毎月払う。', 300),
    ...createStack('敷金は返す。', 284),
  ]);

  expect(listLineTexts(page)).toEqual(['家賃は毎月払う。', '敷金は返す。']);
});

test('reads a Hebrew line on an English page from the right', async () => {
  const page = await layOutTestPage([
    createRun('The rent is stated below in both languages.', 50, 150),
    createRun('לחודש', 100, 200),
    createRun('4,500', 129, 200),
    createRun('המחיר', 158, 200),
  ]);

  expect(listLineTexts(page)).toContain('המחיר 4,500 לחודש');
});

test('reads punctuation in an Arabic line from the right', async () => {
  const runs = [createRun('.%', 100, 200), createRun('15', 110, 200), createRun('بنسبة', 124, 200)];

  expect((await layOutTestPage(runs)).text).toBe('بنسبة 15%.');
});

test('keeps a line apart from one that lies wholly to its right', async () => {
  const lines = await layOutText([
    '                              Questions about your bill',
    'Account 2966',
  ]);

  expect(lines).toEqual(['Questions about your bill', 'Account 2966']);
});
