import {
  createRun,
  layOutTestPage,
  layOutText,
  listLineTexts,
  typesetLines,
} from './lay-out-test-pages';

const BODY = [
  'Either party may end this lease by giving',
  'sixty days of written notice to the other.',
];

describe('reflow', () => {
  test('joins double-spaced lines', async () => {
    const page = await layOutTestPage(typesetLines(BODY, { lineHeight: 24 }));

    expect(page.text).toBe(BODY.join(' '));
  });

  test('does not take a wrapped "(60)" for a list item', async () => {
    const lines = ['Either party may end this lease with sixty', '(60) days of notice.'];

    expect(await layOutText(lines)).toEqual([lines.join(' ')]);
  });

  test.each([
    ['list items', ['• Trash is collected on every Monday', '• Recycling is collected on Friday']],
    ['labeled fields', ['Warehouse: Distribution Center East', 'Report date: November 15, 2026']],
    ['receipt items', ['Wireless mouse, black 59.99', 'Cleaning kit, large 12.99']],
    ['a short line', ['Dear resident,', 'The water will be shut off on Friday morning.']],
  ])('keeps the line break after %s', async (_, lines) => {
    expect(await layOutText(lines)).toEqual(lines);
  });

  test('joins Chinese lines without a space', async () => {
    const lines = ['本合同自双方签字之日起生效，租赁期限为十', '二个月。'];

    expect(await layOutText(lines)).toEqual([lines.join('')]);
  });

  test.each([
    ['termi-', 'nation', 'termination'],
    ['self-', 'managed', 'self-managed'],
    ['move-', 'out', 'move-out'],
    ['state-of-the-', 'art', 'state-of-the-art'],
    ['SKU-', '4563', 'SKU-4563'],
    ['10-', '15', '10-15'],
    ['pre-', 'and', 'pre- and'],
  ])('joins "%s" and "%s" as "%s"', async (head, tail, expectedText) => {
    const [paragraph] = await layOutText([`This clause is about the ${head}`, `${tail} case.`]);

    expect(paragraph).toBe(`This clause is about the ${expectedText} case.`);
  });

  test('drops the U+2010 hyphen with which a browser breaks a word', async () => {
    const [paragraph] = await layOutText([
      'These are the listed responsi\u2010',
      'bilities of the tenant.',
    ]);

    expect(paragraph).toContain('responsibilities');
  });

  test('keeps a hyphen that the document also uses inside a line', async () => {
    const [paragraph] = await layOutText([
      'A co-signer is liable, and so each co-',
      'signer gets a copy.',
    ]);

    expect(paragraph).toContain('each co-signer gets');
  });
});

describe('runs on one line', () => {
  test('joins a word that changes font', async () => {
    const runs = [createRun('Land', 50, 200), createRun('lord', 70, 200, { fontName: 'bold' })];

    expect((await layOutTestPage(runs)).text).toBe('Landlord');
  });

  test('does not append a footnote mark to the digits of an amount', async () => {
    const runs = [createRun('$500', 50, 200), createRun('1', 70, 197, { fontSize: 7 })];

    expect((await layOutTestPage(runs)).text).toBe('$500¹');
  });

  test('reads overprinted text once', async () => {
    const runs = [createRun('Total due', 50, 200), createRun('Total due', 50.3, 200.3)];

    expect((await layOutTestPage(runs)).text).toBe('Total due');
  });

  test('combines an accent that is drawn before its letter', async () => {
    const runs = [createRun('caf´', 50, 200), createRun('e', 65, 200)];

    expect((await layOutTestPage(runs)).text).toBe('café');
  });

  test('attaches a drop cap to its word', async () => {
    const runs = [
      createRun('T', 50, 206, { fontSize: 30 }),
      createRun('enants pay monthly.', 67, 200),
    ];

    expect((await layOutTestPage(runs)).text).toBe('Tenants pay monthly.');
  });
});

describe('headings', () => {
  test.each([
    ['larger text', 'Termination', { fontSize: 14 }],
    ['a line in its own font', 'Termination', { fontName: 'bold' }],
    ['numbered capitals', '14. TERMINATION', {}],
  ])('marks %s', async (_, text, style) => {
    const page = await layOutTestPage([createRun(text, 50, 186, style), ...typesetLines(BODY)]);

    expect(listLineTexts(page, 'heading')).toEqual([text]);
  });

  test.each(['Do not sign a blank form.', 'Total $821.14'])(
    'does not mark bold "%s"',
    async (text) => {
      const page = await layOutTestPage([
        createRun(text, 50, 180, { fontName: 'bold' }),
        ...typesetLines(BODY),
      ]);

      expect(listLineTexts(page, 'heading')).toEqual([]);
    },
  );
});
