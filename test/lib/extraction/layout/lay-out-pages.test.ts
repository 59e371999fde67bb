import fc from 'fast-check';

import { sliceSpan } from '@/lib/text/text-span';

import { createRun, layOutTestPage, typesetLines } from './lay-out-test-pages';

const PHRASES = [
  'Total',
  'the rent is due on the first day',
  'Notice must be given in writing.',
  '$',
  '•',
  '1.',
  'termi-',
];

/** Runs at arbitrary positions, each with a unique marker number. */
const arbitraryRuns = fc
  .array(
    fc.record({
      phrase: fc.option(fc.constantFrom(...PHRASES)),
      columnIndex: fc.nat(3),
      halfLineIndex: fc.nat(40),
      fontSize: fc.constantFrom(7, 10, 10, 10, 16),
    }),
    { maxLength: 80, size: 'max' },
  )
  .map((items) =>
    items.map(({ phrase, columnIndex, halfLineIndex, fontSize }, index) => {
      const marker = String(1000 + index);
      const text = phrase?.replace(' ', ` ${marker} `) ?? marker;
      return createRun(text, columnIndex * 200, 200 + halfLineIndex * 6, { fontSize });
    }),
  );

function listDigits(text: string) {
  return [...text.normalize('NFKC').replace(/[^02-9]/g, '')].sort().join('');
}

test('gives each printed line a box over its own text', async () => {
  const runs = typesetLines(['Notice is required before the termi-', 'nation of this lease.']);

  const { text, boxes } = await layOutTestPage(runs);

  expect(boxes.map((box) => [sliceSpan(text, box), box.y])).toEqual([
    ['Notice is required before the termi', expect.closeTo(runs[0].box.y, 3)],
    ['nation of this lease.', expect.closeTo(runs[1].box.y, 3)],
  ]);
});

test('gives each table cell a box over its own text', async () => {
  const { text, boxes } = await layOutTestPage(
    typesetLines(['Bolt     10     0.25', 'Nut             0.10']),
  );

  expect(boxes.map((box) => sliceSpan(text, box))).toEqual(['Bolt', '10', '0.25', 'Nut', '0.10']);
});

test('neither loses nor repeats text in any arrangement of runs', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryRuns, async (runs) => {
      const page = await layOutTestPage(runs);

      expect(listDigits(page.text)).toBe(listDigits(runs.map((run) => run.text).join('')));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('covers all text but separators with boxes in any arrangement of runs', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryRuns, async (runs) => {
      const { text, boxes } = await layOutTestPage(runs);

      const boxedText = boxes.map((box) => sliceSpan(text, box)).join('');
      expect(boxedText.replace(/\s/g, '')).toBe(text.replace(/[\s|]/g, ''));
    }),
    { seed: 1, numRuns: 300 },
  );
});
