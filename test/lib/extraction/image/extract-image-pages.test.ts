import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Box } from '@/lib/documents/page';
import { extractImagePages } from '@/lib/extraction/image/extract-image-pages';
import type { RecognizedLine } from '@/lib/services/text-recognizer';
import { listLineTexts, typesetLines } from '@/test/lib/extraction/layout/lay-out-test-pages';
import { createFakeRecognizer, runExtractor } from '@/test/lib/extraction/pdf/run-extractor';

function recognizeLines(lines: string[], confidence = 0.9): RecognizedLine[] {
  return typesetLines(lines).map(({ text, box }) => ({ text, box, confidence }));
}

/** Returns the bounding box of `line` after the page is rotated clockwise by a small angle. */
function tiltLine(line: RecognizedLine, radians: number): RecognizedLine {
  const { x, y, width, height } = line.box;
  const aspectRatio = 0.75;
  const rise = radians * aspectRatio;
  return {
    ...line,
    box: {
      x: x - (y * radians) / aspectRatio,
      y: y + x * rise,
      width,
      height: height + width * rise,
    },
  };
}

async function layOutRecognizedLines(lines: RecognizedLine[]) {
  const [page] = await runExtractor(extractImagePages, new Uint8Array(), {
    textRecognizer: createFakeRecognizer(lines),
  });
  return page;
}

test('reads the sample scan with its values as printed', async () => {
  const [page] = await runExtractor(
    extractImagePages,
    readFileSync('dev/public/samples/Addendum scan.jpg'),
  );

  expect(listLineTexts(page)).toContain(
    'Early termination fee: $300.00 due by 10:00 p.m. on the move-out date.',
  );
});

test('yields a numbered page for each frame of a TIFF', async () => {
  const pages = await runExtractor(
    extractImagePages,
    readFileSync(path.join(__dirname, 'two-frames.tiff')),
  );

  expect(pages).toMatchObject([
    { pageNumber: 1, text: 'First page of the fax' },
    { pageNumber: 2, text: 'Second page of the fax' },
  ]);
});

test('gives a single image its aspect ratio and no page number', async () => {
  const page = await layOutRecognizedLines(recognizeLines(['Keys']));

  expect(page).toMatchObject({ pageNumber: null, aspectRatio: 0.75 });
});

test('keeps an uncertain amount with its confidence', async () => {
  const page = await layOutRecognizedLines(recognizeLines(['$30'], 0.3));

  expect(page).toMatchObject({ text: '$30', lines: [{ confidence: 0.3 }] });
});

test('drops a speck that was recognized as letters', async () => {
  expect((await layOutRecognizedLines(recognizeLines(['rn'], 0.3))).text).toBe('');
});

test('keeps the rows of a tilted table together', async () => {
  const rows = [
    ['Bolt', '10', '0.25'],
    ['Nut', '200', '0.10'],
    ['Washer', '50', '0.05'],
    ['Screw', '75', '0.15'],
  ];
  const lines = recognizeLines(rows.map((cells) => cells.map((cell) => cell.padEnd(40)).join('')));

  const page = await layOutRecognizedLines(lines.map((line) => tiltLine(line, 0.03)));

  expect(listLineTexts(page)).toEqual(rows.map((cells) => cells.join(' | ')));
});

test('fails with unsupportedImage when the bytes are not an image', async () => {
  const extraction = runExtractor(extractImagePages, Buffer.from('not an image'));

  await expect(extraction).rejects.toMatchObject({ reason: 'unsupportedImage' });
});

test('splits cells at a table rule that was recognized as a bar', async () => {
  const page = await layOutRecognizedLines(recognizeLines(['| Bolt | 10 |', '| Clip | 25 |']));

  expect(listLineTexts(page, 'tableRow')).toEqual(['Bolt | 10', 'Clip | 25']);
});

test.each([
  [
    'clockwise',
    ({ x, y, width, height }: Box) => ({ x: 1 - y - height, y: x, width: height, height: width }),
  ],
  [
    'counterclockwise',
    ({ x, y, width, height }: Box) => ({ x: y, y: 1 - x - width, width: height, height: width }),
  ],
])('reads a page that was scanned turned %s', async (_, turnBox) => {
  const texts = [
    'Either party may end this lease by giving',
    'sixty days of written notice to the other',
    'party.',
  ];

  const page = await layOutRecognizedLines(
    recognizeLines(texts).map((line) => ({ ...line, box: turnBox(line.box) })),
  );

  expect(page.text).toBe(texts.join(' '));
});
