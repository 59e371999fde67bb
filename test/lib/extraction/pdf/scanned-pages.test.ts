import { readFileSync } from 'node:fs';

import { convertSVGTextToPath, GlobalFonts } from '@napi-rs/canvas';
import { rgb, type PDFPage } from 'pdf-lib';

import { extractPdfPages } from '@/lib/extraction/pdf/extract-pdf-pages';
import { drawCharacterCodes, drawPdf } from '@/test/fixtures/create-pdf';
import { listLineTexts } from '@/test/lib/extraction/layout/lay-out-test-pages';

import { createFakeRecognizer, runExtractor } from './run-extractor';

const SCAN_BYTES = new Uint8Array(readFileSync('dev/public/samples/Addendum scan.jpg'));
const FEE_SENTENCE = 'Early termination fee: $300.00 due by 10:00 p.m. on the move-out date.';
const RECOGNIZED_LINE = {
  text: 'Rent is due monthly.',
  box: { x: 0.1, y: 0.17, width: 0.2, height: 0.015 },
  confidence: 0.8,
};

async function drawScan(page: PDFPage, size = page.getSize()) {
  page.drawImage(await page.doc.embedJpg(SCAN_BYTES), { x: 0, y: 0, ...size });
}

function drawOutlines(page: PDFPage, text: string) {
  GlobalFonts.registerFromPath(
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  );
  const svg = convertSVGTextToPath(
    `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="40"><text y="20" font-family="Inter" font-size="16">${text}</text></svg>`,
  );
  for (const [, offset, path] of svg.toString().matchAll(/translate\((\S+) 20\)" d="([^"]+)"/g)) {
    page.drawSvgPath(path, { x: page.getX() + Number(offset), color: rgb(0, 0, 0) });
  }
}

test('reads the body of a scan that has a digital footer, and the footer once', async () => {
  const footer = 'Scanned at the management office';
  const bytes = await drawPdf(async (page) => {
    await drawScan(page);
    page.drawText(footer, { y: 30 });
  });

  const [page] = await runExtractor(extractPdfPages, bytes);

  expect(listLineTexts(page)).toContain(FEE_SENTENCE);
  expect(page.text.split(footer)).toHaveLength(2);
});

test('runs OCR on a scan that is pasted below a letter', async () => {
  const bytes = await drawPdf(async (page) => {
    await drawScan(page, { width: 450, height: 450 });
    page.drawText(`${FEE_SENTENCE}\n`.repeat(8));
  });

  const [page] = await runExtractor(extractPdfPages, bytes, {
    textRecognizer: createFakeRecognizer([
      { ...RECOGNIZED_LINE, box: { ...RECOGNIZED_LINE.box, y: 0.7 } },
    ]),
  });

  expect(listLineTexts(page)).toContain(RECOGNIZED_LINE.text);
});

test('reads text that is drawn as outlines', async () => {
  const bytes = await drawPdf((page) =>
    drawOutlines(page, 'The deposit is returned within 21 days.'),
  );

  const [page] = await runExtractor(extractPdfPages, bytes);

  expect(page.text).toBe('The deposit is returned within 21 days.');
});

test.each([
  ['glyph indexes', 'Identity-H', '000100020003000400050006000700080001000200030004'],
  ['an unknown character map', 'Unknown-H', '89c692c0'],
])('replaces text in %s by OCR', async (_, encoding, codes) => {
  const bytes = await drawPdf((page) => drawCharacterCodes(page, encoding, codes));

  const [page] = await runExtractor(extractPdfPages, bytes, {
    textRecognizer: createFakeRecognizer([RECOGNIZED_LINE]),
  });

  expect(page).toMatchObject({ text: RECOGNIZED_LINE.text, lines: [{ confidence: 0.8 }] });
});

test.each([
  ['a blank page', () => {}],
  [
    'a short letter with a logo',
    async (page: PDFPage) => {
      await drawScan(page, { width: 100, height: 100 });
      page.drawText('Your rent was received.');
    },
  ],
  [
    'a scan that already has a text layer',
    async (page: PDFPage) => {
      await drawScan(page);
      page.drawText(`${FEE_SENTENCE}\n`.repeat(20));
    },
  ],
])('does not run OCR on %s', async (_, drawPage) => {
  const textRecognizer = createFakeRecognizer();

  await runExtractor(extractPdfPages, await drawPdf(drawPage), { textRecognizer });

  expect(textRecognizer.recognizePage).not.toHaveBeenCalled();
});

test('fails instead of skipping a scanned page when OCR fails', async () => {
  const textRecognizer = {
    recognizePage: async () => ({ kind: 'failure', reason: 'recognitionFailed' }) as const,
  };

  const extraction = runExtractor(extractPdfPages, await drawPdf(drawScan), { textRecognizer });

  await expect(extraction).rejects.toMatchObject({ reason: 'recognitionFailed' });
});
