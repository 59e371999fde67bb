import type { LineKind } from '@/lib/documents/page';
import { listSourceLines, splitIntoCells } from '@/lib/viewing/source-lines';

function createPage(entries: [LineKind, string][]) {
  const text = entries.map(([, lineText]) => lineText).join('\n');
  const lines = entries.map(([kind, lineText]) => {
    const startOffset = text.indexOf(lineText);
    return { kind, startOffset, endOffset: startOffset + lineText.length };
  });
  return {
    pageIndex: 1,
    pageNumber: null,
    startOffset: 100,
    text,
    lines,
    boxes: [],
    aspectRatio: null,
  };
}

test('splits a paragraph longer than a screen at sentence boundaries without losing text', () => {
  const paragraph = 'The tenant pays the rent on time. '.repeat(100).trim();

  const texts = listSourceLines([createPage([['paragraph', paragraph]])]).map((line) => line.text);

  expect(Math.max(...texts.map((text) => text.length))).toBeLessThanOrEqual(600);
  expect(texts.join(' ')).toBe(paragraph);
});

test('pads a table row to the column count of its header', () => {
  const [, row] = listSourceLines([
    createPage([
      ['tableHeader', 'Fee | Amount | Note'],
      ['tableRow', 'Late | $75'],
    ]),
  ]);

  expect(splitIntoCells(row).map((cell) => cell.text)).toEqual(['Late', '$75', '']);
});
