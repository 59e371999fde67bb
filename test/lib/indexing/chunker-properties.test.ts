import fc from 'fast-check';

import type { ExtractedPage, LineKind } from '@/lib/documents/page';
import { buildPage, createLine } from '@/lib/extraction/page-builder';
import { MAX_CHUNK_LENGTH } from '@/lib/indexing/chunk';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';

import { chunkPages } from './chunk-pages';

const PROSE_KINDS: LineKind[] = ['paragraph', 'heading', 'code', 'runningHeader'];
const ALL_KINDS: LineKind[] = [...PROSE_KINDS, 'tableHeader', 'tableRow'];

const word = fc.constantFrom(
  'rent',
  'The',
  'due.',
  '$300.00',
  'p.m.',
  '押金。',
  '😀',
  'x'.repeat(130),
);
const lineText = fc.array(word, { maxLength: 80, size: 'max' }).map((words) => words.join(' '));

function createPagesArbitrary(kinds: LineKind[], isNumbered = fc.boolean()) {
  const line = fc.tuple(fc.constantFrom(...kinds), lineText).map((draft) => createLine(...draft));
  return fc
    .tuple(fc.array(fc.array(line), { maxLength: 4 }), isNumbered)
    .map(([pages, hasNumbers]) =>
      pages.map((lines, index) => buildPage(lines, { pageNumber: hasNumbers ? index + 1 : null })),
    );
}

function joinPages(pages: ExtractedPage[]) {
  let pageOffset = 0;
  const lines = pages.flatMap((page) => {
    const pageLines = page.lines.map((line) => ({ ...line, ...shiftSpan(line, pageOffset) }));
    pageOffset += page.text.length + 1;
    return pageLines;
  });
  return { text: pages.map((page) => page.text).join('\n'), lines };
}

const anyPages = createPagesArbitrary(ALL_KINDS);

it('gives each chunk exactly the document text between its offsets', () => {
  fc.assert(
    fc.property(anyPages, (pages) => {
      const { text } = joinPages(pages);
      for (const chunk of chunkPages(pages)) expect(chunk.text).toBe(sliceSpan(text, chunk));
    }),
  );
});

it('leaves out nothing but whitespace and running headers', () => {
  fc.assert(
    fc.property(anyPages, (pages) => {
      const { text, lines } = joinPages(pages);
      const runningHeaders = lines.filter((line) => line.kind === 'runningHeader');
      const remainder = text.split('');
      for (const { startOffset, endOffset } of [...chunkPages(pages), ...runningHeaders]) {
        remainder.fill(' ', startOffset, endOffset);
      }
      expect(remainder.join('').trim()).toBe('');
    }),
  );
});

it('starts each chunk after the previous one', () => {
  fc.assert(
    fc.property(anyPages, (pages) => {
      const startOffsets = chunkPages(pages).map((chunk) => chunk.startOffset);
      expect(startOffsets).toEqual(
        [...new Set(startOffsets)].sort((first, second) => first - second),
      );
    }),
  );
});

it('puts no boundary inside a table row', () => {
  fc.assert(
    fc.property(anyPages, (pages) => {
      const boundaries = chunkPages(pages).flatMap((chunk) => [chunk.startOffset, chunk.endOffset]);
      const splitRows = joinPages(pages)
        .lines.filter((line) => line.kind === 'tableRow')
        .filter((row) =>
          boundaries.some((offset) => offset > row.startOffset && offset < row.endOffset),
        );
      expect(splitRows).toEqual([]);
    }),
  );
});

it('stays within the maximum length without table rows and page breaks', () => {
  fc.assert(
    fc.property(createPagesArbitrary(PROSE_KINDS, fc.constant(false)), (pages) => {
      for (const { text } of chunkPages(pages)) {
        expect(text.length).toBeLessThanOrEqual(MAX_CHUNK_LENGTH);
      }
    }),
  );
});
