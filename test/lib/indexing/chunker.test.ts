import { buildPage, createLine, createTableLine } from '@/lib/extraction/page-builder';
import { createChunker } from '@/lib/indexing/chunker';

import { chunkPages } from './chunk-pages';

/** Each sentence takes 50 characters with its space. */
function createParagraph(sentenceCount: number) {
  const sentences = Array.from(
    { length: sentenceCount },
    (_, index) => `Sentence ${100 + index} of this paragraph has a fixed width.`,
  );
  return createLine('paragraph', sentences.join(' '));
}

function createRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) =>
    createTableLine('tableRow', [`Part ${index}. In stock.`, `$${index}.00`]),
  );
}

describe('prose', () => {
  it('packs about 800 characters and repeats about 100', () => {
    const [first, second] = chunkPages([buildPage([createParagraph(40)])]);

    expect(first.text).toHaveLength(799);
    expect(first.endOffset - second.startOffset).toBe(99);
  });

  it('cuts text without punctuation at spaces, with an overlap', () => {
    const [first, second] = chunkPages([buildPage([createLine('paragraph', 'word '.repeat(500))])]);

    expect(first.text).toMatch(/^(word ){150,170}word$/);
    expect(second.startOffset).toBeLessThan(first.endOffset);
  });

  it('never cuts a surrogate pair', () => {
    const chunks = chunkPages([buildPage([createLine('paragraph', `a${'😀'.repeat(2000)}`)])]);

    for (const { text } of chunks) expect(text).toMatch(/^a?😀+$/u);
  });

  it('keeps a heading with the text below it', () => {
    const lines = [
      createParagraph(15),
      createLine('heading', 'Pets and other animals kept here'),
      createParagraph(2),
    ];

    const [, second] = chunkPages([buildPage(lines)]);

    expect(second.text).toMatch(/^Pets and other animals kept here\nSentence 100/);
  });

  it('gives every chunk of a section its heading', () => {
    const chunks = chunkPages([buildPage([createLine('heading', 'Rent'), createParagraph(40)])]);

    expect(chunks.map((chunk) => chunk.heading)).toEqual(['Rent', 'Rent', 'Rent']);
  });

  it('returns chunks as soon as they are complete', () => {
    expect(createChunker().addPage(buildPage([createParagraph(40)]))).toHaveLength(2);
  });
});

describe('pages', () => {
  function createPage(pageNumber: number | null, text: string) {
    const lines = [createLine('paragraph', text), createLine('runningHeader', 'ACME Confidential')];
    return buildPage(lines, { pageNumber });
  }

  it('ends a chunk with its numbered page', () => {
    const chunks = chunkPages([createPage(1, 'Rent is due.'), createPage(2, 'No pets.')]);

    expect(chunks).toMatchObject([
      { page: 1, text: 'Rent is due.' },
      { page: 2, text: 'No pets.' },
    ]);
  });

  it('finishes a sentence that a page break cuts, without indexing the footer', () => {
    const [first] = chunkPages([createPage(1, 'Rent is'), createPage(2, 'due monthly. No pets.')]);

    expect(first).toMatchObject({ page: 1, bodyText: 'Rent is due monthly.' });
  });

  it('continues across unnumbered segments', () => {
    const chunks = chunkPages([createPage(null, 'Rent is due.'), createPage(null, 'No pets.')]);

    expect(chunks).toHaveLength(1);
  });

  it('makes no chunk of running headers alone', () => {
    expect(chunkPages([createPage(1, '')])).toEqual([]);
  });
});

describe('tables', () => {
  const header = createTableLine('tableHeader', ['Item', 'Price']);

  it('gives the header to each chunk that continues the table', () => {
    const chunks = chunkPages([buildPage([header, ...createRows(70)])]);

    expect(chunks.map((chunk) => chunk.tableHeader)).toEqual([null, header.text, header.text]);
  });

  it('carries the header to the next page', () => {
    const [, second] = chunkPages([
      buildPage([header, ...createRows(2), createLine('runningHeader', '1')], { pageNumber: 1 }),
      buildPage(createRows(2), { pageNumber: 2 }),
    ]);

    expect(second.tableHeader).toBe(header.text);
  });

  it('does not give the header to a later table', () => {
    const lines = [header, ...createRows(2), createParagraph(1), ...createRows(40)];

    expect(chunkPages([buildPage(lines)]).at(-1)?.tableHeader).toBeNull();
  });

  it('keeps a row of 3,000 characters whole', () => {
    const row = createTableLine('tableRow', ['Note', createParagraph(60).text]);

    expect(chunkPages([buildPage([header, row])]).at(-1)?.text).toContain(row.text);
  });

  it('starts a chunk at each sheet', () => {
    const sheets = ['May', 'June'].flatMap((name) => [
      createLine('heading', name),
      ...createRows(2),
    ]);

    expect(chunkPages([buildPage(sheets)]).map((chunk) => chunk.heading)).toEqual(['May', 'June']);
  });
});

it('keeps the time range of a transcript', () => {
  const page = buildPage([
    { kind: 'paragraph', text: 'Welcome back.', startSec: 4, endSec: 6 },
    { kind: 'paragraph', text: 'Today is about cells.', startSec: 7, endSec: 11.5 },
  ]);

  expect(chunkPages([page])).toMatchObject([{ startSec: 4, endSec: 11.5 }]);
});

it.each([
  [0.4, true],
  [0.95, false],
])('flags OCR confidence %d as low: %s', (confidence, hasLowConfidence) => {
  const page = buildPage([{ kind: 'paragraph', text: 'Total 45.00', confidence }]);

  expect(chunkPages([page])).toMatchObject([{ hasLowConfidence }]);
});
