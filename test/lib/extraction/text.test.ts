import { encodeText } from '@/test/fixtures/encode-text';

import { extractLines, extractTexts } from './extract-test-file';

const FRENCH_TEXT = 'Le loyer de l’année est de 950 € à régler dès le début du mois.';

describe('encodings', () => {
  test.each([
    ['utf-8', FRENCH_TEXT],
    ['utf-16le', FRENCH_TEXT],
    ['utf-16be', FRENCH_TEXT],
    ['windows-1252', FRENCH_TEXT],
    ['windows-1251', 'Арендная плата вносится не позднее пятого числа каждого месяца.'],
    ['gb18030', '租金应当在每个月的第一天支付，我们不接受现金。如果有问题，请在三天以内告诉我们。'],
    ['shift_jis', '家賃は毎月一日までに支払ってください。現金での支払いはできません。'],
  ])('reads %s without a byte order mark', async (encoding, text) => {
    expect(await extractTexts('a.txt', encodeText(text, encoding))).toEqual([text]);
  });

  describe.each(['utf-8', 'windows-1252'])('%s with one character outside ASCII', (encoding) => {
    test.each(['café', 'città', 'Straße 12', 'København', '© 2025 Acme', 'Rent: 950 €'])(
      'reads %s',
      async (text) => {
        expect(await extractTexts('a.txt', encodeText(text, encoding))).toEqual([text]);
      },
    );

    test('reads a CSV file', async () => {
      const bytes = encodeText('Item;Price\r\nRent;1\u00a0200,00\r\n', encoding);
      expect(await extractTexts('a.csv', bytes, 'tableRow')).toEqual(['Rent | 1 200,00']);
    });
  });

  test('reads UTF-8 that follows a NUL byte', async () => {
    const text = `Started\0\n${'The job is done.\n'.repeat(200)}Meet at the café.`;
    expect((await extractTexts('a.log', text)).at(-1)).toBe('Meet at the café.');
  });

  test.each(['utf-8', 'utf-16le', 'utf-16be'])(
    'reads %s with a byte order mark',
    async (encoding) => {
      expect(await extractTexts('a.txt', encodeText(`\ufeff${FRENCH_TEXT}`, encoding))).toEqual([
        FRENCH_TEXT,
      ]);
    },
  );

  test.each(['utf-8', 'windows-1252'])(
    'reads %s whose first accent is after 1 MB',
    async (encoding) => {
      const text = `${'The rent is due on the first of the month.\n'.repeat(25_000)}Meet at the café.`;
      expect((await extractTexts('a.txt', encodeText(text, encoding))).at(-1)).toBe(
        'Meet at the café.',
      );
    },
  );

  test('reads multi-byte characters and CRLF that straddle chunk boundaries', async () => {
    const texts = await extractTexts('a.py', '租金。\r\n'.repeat(10_000));
    expect(texts).toEqual(Array(10_000).fill('租金。'));
  });
});

describe('plain text', () => {
  test('joins hard-wrapped lines into one paragraph', async () => {
    const lines = [
      'The tenant shall pay a cleaning fee to the landlord of',
      '$300.00 on the day that the lease ends, unless the flat',
      'is clean.',
    ];
    expect(await extractTexts('a.txt', lines.join('\r\n'))).toEqual([lines.join(' ')]);
  });

  test('joins hard-wrapped Chinese without a space', async () => {
    const lines = ['租金应当在每个月的第一天支付，如果有任何问题，请', '在三天以内告诉我们。'];
    expect(await extractTexts('a.txt', lines.join('\n'))).toEqual([lines.join('')]);
  });

  test.each([
    ['short lines', ['Maple Court Holdings', '18 Example Street', 'springfield']],
    [
      'list items',
      ['1. Keep the hallway and the stairs clear at all times', 'a) including bicycles'],
    ],
    ['speaker turns', ['Ana: we should order the parts before the end of', 'Ben: the month, yes']],
    [
      'log records',
      ['2025-03-01 10:00:00 worker one has started the job', '2025-03-01 10:00:05 done'],
    ],
  ])('keeps %s separate', async (_, lines) => {
    expect(await extractTexts('a.txt', lines.join('\n'))).toEqual(lines);
  });

  test('keeps the messages of a chat export separate when one has two lines', async () => {
    const lines = [
      '12/03/2025, 10:16 - Ben: the deposit is 300 and I will pay',
      'before friday, if that is fine with you and the landlord',
      '12/03/2025, 10:17 - Ana: that is too late',
    ];
    expect((await extractTexts('a.txt', lines.join('\n'))).at(-1)).toBe(lines[2]);
  });

  test('marks an underlined line as a heading', async () => {
    expect(await extractTexts('a.txt', 'Parking\n=======\nOne space.', 'heading')).toEqual([
      'Parking',
    ]);
  });

  test('reads aligned columns as a table', async () => {
    expect(await extractLines('a.txt', 'Item    Price\nRent    $1,850\nWater   $40')).toEqual([
      ['tableHeader', 'Item | Price'],
      ['tableRow', 'Rent | $1,850'],
      ['tableRow', 'Water | $40'],
    ]);
  });
});

test('keeps the indentation and blank lines of source code', async () => {
  const lines = ['def get_limit():', '    size = 2**16', '', '\treturn size'];
  expect(await extractTexts('a.py', lines.join('\n'), 'code')).toEqual(lines);
});
