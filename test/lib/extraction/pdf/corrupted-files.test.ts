import fc from 'fast-check';

import { ExtractionError } from '@/lib/extraction/extraction-error';
import { extractPdfPages } from '@/lib/extraction/pdf/extract-pdf-pages';
import { createPdf, drawPdf } from '@/test/fixtures/create-pdf';

import { createFakeRecognizer, runExtractor } from './run-extractor';

const SENTENCE = 'Rent is $1,850.00 a month.';
const CYCLIC_PAGE_TREE =
  '%PDF-1.7\n1 0 obj\n<< /Type /Catalog /Pages 2 0 R >>\nendobj\n2 0 obj\n<< /Type /Pages /Count 1 /Kids [2 0 R] >>\nendobj\ntrailer\n<< /Root 1 0 R >>';
const SOURCES = [
  ['a cross-reference stream', () => createPdf([[SENTENCE]])],
  ['a cross-reference table', () => drawPdf((page) => page.drawText(SENTENCE))],
] as const;

/** Returns the text or the failure reason. Rethrows any error that has no reason. */
async function readOutcome(bytes: Uint8Array) {
  try {
    const pages = await runExtractor(extractPdfPages, bytes, {
      textRecognizer: createFakeRecognizer(),
    });
    return { text: pages.map((page) => page.text).join('\n') };
  } catch (error) {
    if (error instanceof ExtractionError) return { reason: error.reason };
    throw error;
  }
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['an empty file', ''],
  ['a header without objects', '%PDF-1.7\n'],
  [
    'deeply nested arrays',
    `%PDF-1.7\n1 0 obj\n${'['.repeat(200_000)}\nendobj\ntrailer\n<< /Root 1 0 R >>`,
  ],
  ['a page tree that contains itself', CYCLIC_PAGE_TREE],
])('reports %s as corrupted', async (_, content) => {
  expect(await readOutcome(Buffer.from(content))).toEqual({ reason: 'corrupted' });
});

test('reads a page that pdf.js cannot parse by OCR', async () => {
  const box = { x: 0.1, y: 0.2, width: 0.3, height: 0.015 };
  const textRecognizer = createFakeRecognizer([{ text: SENTENCE, box, confidence: 0.9 }]);

  const pages = await runExtractor(extractPdfPages, Buffer.from(CYCLIC_PAGE_TREE), {
    textRecognizer,
  });

  expect(pages).toMatchObject([{ pageNumber: 1, text: SENTENCE }]);
});

describe.each(SOURCES)('a file with %s', (_, createSource) => {
  test('is read whole or reported as corrupted when truncated', async () => {
    const bytes = await createSource();

    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - 1), async (byteCount) => {
        const outcome = await readOutcome(bytes.slice(0, byteCount));

        expect([{ text: SENTENCE }, { reason: 'corrupted' }]).toContainEqual(outcome);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('is read or reported as corrupted, without logging, when bytes are overwritten', async () => {
    const bytes = await createSource();
    const logWarning = jest.spyOn(console, 'warn');
    const arbitraryEdits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
      minLength: 1,
    });

    await fc.assert(
      fc.asyncProperty(arbitraryEdits, async (edits) => {
        const mutatedBytes = bytes.slice();
        for (const [byteIndex, value] of edits) mutatedBytes[byteIndex] = value;

        expect([undefined, 'corrupted']).toContain((await readOutcome(mutatedBytes)).reason);
      }),
      { seed: 1, numRuns: 150 },
    );
    expect(logWarning).not.toHaveBeenCalled();
  });
});
