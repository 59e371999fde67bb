import { cleanAnswer } from '@/lib/answer-text/clean-answer';
import { formatPlainText } from '@/lib/answer-text/format-plain-text';
import { sliceSpan } from '@/lib/text/text-span';
import { createLabeledPassages } from '@/test/support/create-labeled-passages';

const INSTRUCTION = 'Answer only from the passages below.';
const HEADER = '[S1] Lease.pdf, page 7';
const SCAFFOLD_TEXTS = [
  `${INSTRUCTION} End each sentence with its label, such as [S1].`,
  HEADER,
  'Is it true that the tenant pays for water?',
];

function cleanText(rawText: string, { source = 'Rent is due.', isStreaming = false } = {}) {
  const passages = createLabeledPassages([source, 'Pets are welcome.']);
  return cleanAnswer(rawText, { scaffoldTexts: SCAFFOLD_TEXTS, passages, isStreaming });
}

function formatCleanText(...parameters: Parameters<typeof cleanText>) {
  return formatPlainText(cleanText(...parameters));
}

function listSentences(...parameters: Parameters<typeof cleanText>) {
  return cleanText(...parameters).flatMap((block) =>
    block.kind === 'heading' ? [] : block.sentences,
  );
}

describe('citation labels', () => {
  it.each([
    ['Rent is due [S1][S1].', 'Rent is due. [S1]'],
    ['Rent is due [S1, S2].', 'Rent is due. [S1][S2]'],
    ['Rent is due [S1], [S2].', 'Rent is due. [S1][S2]'],
    ['Rent is due [S1-S4].', 'Rent is due. [S1][S2]'],
    ['Rent is due (S1).', 'Rent is due. [S1]'],
    ['Rent is due (Source: S2, page 1).', 'Rent is due. [S2]'],
    ['Rent is due. [S9]', 'Rent is due.'],
    ['Rent is due [3]. [S1]', 'Rent is due [3]. [S1]'],
    ['Rent is due (monthly [S1]).', 'Rent is due (monthly). [S1]'],
    ['[S1] Rent is due.', 'Rent is due. [S1]'],
    ['Rent is due.\n[S1]', 'Rent is due. [S1]'],
    ['Rent is due.[S1]Pets are welcome.[S2]', 'Rent is due. [S1] Pets are welcome. [S2]'],
    ['Pay by 9 p.m. [S1].', 'Pay by 9 p.m. [S1]'],
    ['According to [S1], rent is due.', 'Rent is due. [S1]'],
    ['Rent is due, as stated in [S1].', 'Rent is due. [S1]'],
  ])('converts %j to %j', (rawText, expectedText) => {
    expect(formatCleanText(rawText)).toBe(expectedText);
  });

  it('keeps a label that the passage itself contains as text', () => {
    const source = 'Press switch [S2] to reset.';

    expect(listSentences(`${source} [S1]`, { source })).toMatchObject([
      { text: source, citations: [{ label: 'S1' }] },
    ]);
  });
});

describe('Markdown', () => {
  it('returns headings, paragraphs and list items', () => {
    expect(cleanText('### Rent\nRent is due.\n\n* By check\n2) In cash')).toMatchObject([
      { kind: 'heading', text: 'Rent' },
      { kind: 'paragraph' },
      { kind: 'listItem', marker: '•' },
      { kind: 'listItem', marker: '2.' },
    ]);
  });

  it.each(['**Rent is due.', 'Rent ** is due. ###', '> Rent is `due`.', '---\n_Rent_ is due.'])(
    'removes the markers of %j',
    (rawText) => expect(formatCleanText(rawText)).toBe('Rent is due.'),
  );

  it.each(['The limit is 2**16.', 'Call __init__ with **kwargs.', 'Set max_size to a * b.'])(
    'keeps the code in %j',
    (rawText) => {
      expect(formatCleanText(rawText, { source: 'def __init__(**kwargs): 2**16' })).toBe(rawText);
    },
  );

  it('converts a table to one list item per row', () => {
    const table = '| Plan | Price |\n|---|---|\n| Basic | $5 [S1] |';

    expect(formatCleanText(table)).toBe('• Plan: Basic, Price: $5 [S1]');
  });

  it.each(['## Rent is $900\nPay it.', '## Pets are free.\nPay it.', '**Pets are free**'])(
    'treats the heading of %j as a sentence',
    (rawText) => expect(cleanText(rawText)[0].kind).toBe('paragraph'),
  );

  it('emphasizes values and the bold text of the model', () => {
    const [{ text, emphasisSpans }] = listSentences(
      'Flowline 7 needs **written notice** and $300 by March 4.',
      { source: 'Pay $300.00.' },
    );

    expect(emphasisSpans.map((span) => sliceSpan(text, span))).toEqual([
      'written notice',
      '$300.00',
      'March 4',
    ]);
  });
});

describe('sentences', () => {
  it('keeps two near-identical sentences', () => {
    expect(
      listSentences('Code E1 means a blocked pump. Code E2 means a blocked pump.'),
    ).toHaveLength(2);
  });

  it.each(['No. Rent is due. [S1]', '**No** [S1]\n\nRent is due.'])(
    'joins the bare answer of %j to the next sentence',
    (rawText) => {
      expect(listSentences(rawText)).toMatchObject([
        { text: 'No. Rent is due.', citations: [{ label: 'S1' }] },
      ]);
    },
  );
});

describe('value formatting', () => {
  it.each([
    ['$300.00 due by 10:00 p.m.', 'Pay $300 by 10 PM.', 'Pay $300.00 by 10:00 p.m.'],
    ['Rent is $1,850.00.', 'It is 1850 dollars a month.', 'It is $1,850.00 a month.'],
    ['Doors close at 22:00.', 'They close at 10 p.m.', 'They close at 22:00.'],
    ['Due 1 March 2026.', 'It is due March 1st, 2026.', 'It is due 1 March 2026.'],
    ['It draws 25 µA at 3.30 V.', 'It draws 25uA at 3.3V.', 'It draws 25 µA at 3.30 V.'],
    ['It lasts 4,000 hours.', 'It has a 4000-hour life.', 'It has a 4,000-hour life.'],
  ])('restores the formatting of %j', (source, rawText, expectedText) => {
    expect(formatCleanText(rawText, { source })).toBe(expectedText);
  });

  it.each([
    ['$300.50 due by 10:00 p.m.', 'Pay $300 by 10 AM.'],
    ['It costs €300.00.', 'It costs $300.'],
    ['It works at −40 °C.', 'It works at 40°C.'],
    ['Install 2.10 first.', 'Install 2.1 first.'],
    ['Due 3/1/2026.', 'It is due March 1, 2026.'],
    ['Give sixty (60) days.', 'Give 60 days.'],
  ])('takes nothing from %j for %j', (source, rawText) => {
    expect(formatCleanText(rawText, { source })).toBe(rawText);
  });
});

describe('prompt text', () => {
  it.each([
    `${INSTRUCTION} Rent is due. [S1]`,
    'Rent is due. [S1]\n- **End each sentence with its label, such as [S1].**',
    `${HEADER}\nRent is due. [S1]`,
    `${HEADER}: Rent is due.`,
    'Question: Is it true that the tenant pays for water?\nAnswer: Rent is due. [S1]',
    'Rent is due. [S1]\n\nSources:\n- [S1] Lease.pdf',
  ])('is removed from %j', (rawText) => {
    expect(formatCleanText(rawText)).toBe('Rent is due. [S1]');
  });

  it('is kept when a passage contains it', () => {
    expect(formatCleanText(INSTRUCTION, { source: `Exam rules. ${INSTRUCTION}` })).toBe(
      INSTRUCTION,
    );
  });

  it('does not include an answer in the words of the question', () => {
    expect(formatCleanText('The tenant pays for water.')).toBe('The tenant pays for water.');
  });
});

describe('streaming', () => {
  it('shows only a prefix of the final text at every length', () => {
    const rawText = `${HEADER}\n${INSTRUCTION}\n**Rent** is due. [S1, S2] Pets are *welcome*. (S2)`;

    for (let length = 0; length <= rawText.length; length++) {
      const sentences = listSentences(rawText.slice(0, length), { isStreaming: true });
      const text = sentences.map((sentence) => sentence.text).join(' ');

      expect(text).toBe('Rent is due. Pets are welcome.'.slice(0, text.length));
    }
  });
});
