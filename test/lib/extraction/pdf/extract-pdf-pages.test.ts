import { deflateSync } from 'node:zlib';

import { degrees, PDFDocument, setCharacterSpacing, type PDFPage } from 'pdf-lib';

import { AbortError } from '@/lib/async/abort';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { extractPdfPages } from '@/lib/extraction/pdf/extract-pdf-pages';
import {
  createPasswordProtectedPdf,
  createPdf,
  drawCharacterCodes,
  drawPdf,
} from '@/test/fixtures/create-pdf';
import { collectPages, listLineTexts } from '@/test/lib/extraction/layout/lay-out-test-pages';

import { createExtractionRequest, runExtractor } from './run-extractor';

async function extractDrawnPage(drawPage: (page: PDFPage) => unknown) {
  const [page] = await runExtractor(extractPdfPages, await drawPdf(drawPage));
  return page;
}

describe('text', () => {
  test('yields every page with its number, empty ones included', async () => {
    const pages = await runExtractor(
      extractPdfPages,
      await createPdf([['First.'], [], ['Third.']]),
    );

    expect(pages.map(({ pageNumber, text }) => [pageNumber, text])).toEqual([
      [1, 'First.'],
      [2, ''],
      [3, 'Third.'],
    ]);
  });

  test('returns each wrapped paragraph as one line', async () => {
    const paragraphs = [
      'The fee is $300.00, due by 10:00 p.m. on the last day. '.repeat(5).trim(),
      'No animals.',
    ];

    const [page] = await runExtractor(extractPdfPages, await createPdf([paragraphs]));

    expect(listLineTexts(page)).toEqual(paragraphs);
  });

  test.each([
    ['90ms-RKSJ-H', 'Japan1', '89c692c0', '家賃'],
    ['GBK-EUC-H', 'GB1', 'd7e2bdf0', '租金'],
    ['ETen-B5-H', 'CNS1', 'afb2aaf7', '租金'],
    ['UniKS-UCS2-H', 'Korea1', 'c6d4c138', '월세'],
  ])('reads text in the character map %s', async (encoding, ordering, codes, expectedText) => {
    const { text } = await extractDrawnPage((page) =>
      drawCharacterCodes(page, encoding, codes, ordering),
    );

    expect(text).toBe(expectedText);
  });

  test('reads letter-spaced words as words', async () => {
    const { text } = await extractDrawnPage((page) => {
      page.pushOperators(setCharacterSpacing(1.5));
      page.drawText('TOTAL DUE');
    });

    expect(text).toBe('TOTAL DUE');
  });
});

describe('boxes', () => {
  test.each([
    [0, 0.12, 0.17],
    [90, 0.81, 0.12],
    [180, 0.84, 0.81],
    [270, 0.17, 0.84],
  ])('follow a page rotation of %i degrees', async (rotation, x, y) => {
    const { boxes } = await extractDrawnPage((page) => {
      page.drawText('Rent');
      page.setRotation(degrees(rotation));
    });

    expect(boxes).toMatchObject([{ x: expect.closeTo(x), y: expect.closeTo(y) }]);
  });

  test('are relative to the crop box', async () => {
    const extractedPage = await extractDrawnPage((page) => {
      page.drawText('Rent', { x: 200, y: 300 });
      page.setCropBox(100, 200, 400, 200);
    });

    expect(extractedPage).toMatchObject({
      aspectRatio: 2,
      boxes: [{ x: 0.25, y: expect.closeTo(0.45) }],
    });
  });
});

describe('forms', () => {
  const FIELD_BOUNDS = { x: 140, y: 642, width: 200, height: 20 };

  test('puts a field value on the line of its label', async () => {
    const { text } = await extractDrawnPage((page) => {
      page.drawText('Apartment:');
      const field = page.doc.getForm().createTextField('apartment');
      field.setText('4B');
      field.addToPage(page, FIELD_BOUNDS);
    });

    expect(text).toBe('Apartment: 4B');
  });

  test('shows which option is selected', async () => {
    const extractedPage = await extractDrawnPage((page) => {
      page.drawText('Monthly\nYearly');
      const group = page.doc.getForm().createRadioGroup('period');
      group.addOptionToPage('monthly', page, { x: 56, y: 647, width: 10, height: 10 });
      group.addOptionToPage('yearly', page, { x: 56, y: 633, width: 10, height: 10 });
      group.select('yearly');
    });

    expect(listLineTexts(extractedPage)).toEqual(['[ ] Monthly', '[x] Yearly']);
  });

  test('omits the value of a password field', async () => {
    const { text } = await extractDrawnPage((page) => {
      page.drawText('PIN:');
      const field = page.doc.getForm().createTextField('pin');
      field.setText('7731');
      field.enablePassword();
      field.addToPage(page, FIELD_BOUNDS);
    });

    expect(text).toBe('PIN:');
  });
});

describe('reading', () => {
  test('resumes with the same pages as an uninterrupted run', async () => {
    const pdf = await PDFDocument.load(
      await createPdf([...'ABCDE'].map((name) => [`Clause ${name} applies.`])),
    );
    pdf
      .getPages()
      .forEach((page, index) =>
        page.drawText(`Lease, page ${index + 1}`, { x: 72, y: 30, size: 9 }),
      );
    const bytes = await pdf.save();

    const resumedPages = await runExtractor(extractPdfPages, bytes, { startPageIndex: 4 });

    expect(resumedPages).toEqual((await runExtractor(extractPdfPages, bytes)).slice(4));
    expect(listLineTexts(resumedPages[0], 'runningHeader')).toEqual(['Lease, page 5']);
  });

  test('reads only the ranges of a large file that its pages need', async () => {
    const bytes = await drawPdf((page) => {
      page.drawText('Rent');
      page.doc.context.register(page.doc.context.stream(new Uint8Array(8_000_000)));
    });
    const request = createExtractionRequest(bytes);
    const readBytes = jest.spyOn(request.services.fileStore, 'readBytes');

    await collectPages(extractPdfPages(request));

    const byteCount = readBytes.mock.calls.reduce(
      (sum, [, range]) => sum + range!.endByte - range!.startByte,
      0,
    );
    expect(byteCount).toBeLessThan(bytes.length / 4);
  });

  test('stops at the next page after an abort', async () => {
    const controller = new AbortController();
    const bytes = await createPdf([['First.'], ['Second.']]);
    const steps = extractPdfPages(createExtractionRequest(bytes, { signal: controller.signal }));
    await steps.next();

    controller.abort();

    await expect(steps.next()).rejects.toThrow(AbortError);
  });
});

describe('failures', () => {
  test('reports a password', async () => {
    const extraction = runExtractor(extractPdfPages, await createPasswordProtectedPdf());

    await expect(extraction).rejects.toMatchObject({ reason: 'passwordProtected' });
  });

  test('reports too many pages before it yields one', async () => {
    const bytes = await drawPdf(({ doc }) => {
      while (doc.getPageCount() <= INPUT_LIMITS.maxPageCount) doc.addPage();
    });

    const firstStep = extractPdfPages(createExtractionRequest(bytes)).next();

    await expect(firstStep).rejects.toMatchObject({ reason: 'tooManyPages' });
  });

  test('reports a content stream that inflates past the limit', async () => {
    const content = deflateSync(Buffer.alloc(INPUT_LIMITS.maxInflatedBytes + 1, ' '));
    const bytes = await drawPdf(({ doc: { context }, node }) => {
      const stream = context.stream(new Uint8Array(content), { Filter: 'FlateDecode' });
      node.addContentStream(context.register(stream));
    });

    const extraction = runExtractor(extractPdfPages, bytes);

    await expect(extraction).rejects.toMatchObject({ reason: 'archiveTooLarge' });
  });

  test('rethrows a read error instead of calling the file corrupted', async () => {
    const request = createExtractionRequest(await createPdf([['Rent']]));
    const readError = new Error('EIO');
    jest.spyOn(request.services.fileStore, 'readBytes').mockRejectedValue(readError);

    await expect(collectPages(extractPdfPages(request))).rejects.toBe(readError);
  });
});
