import { beginText, endText, moveText, PDFHexString, setFontAndSize, showText } from 'pdf-lib';

import { extractPdfPages } from '@/lib/extraction/pdf/extract-pdf-pages';
import { drawPdf } from '@/test/fixtures/create-pdf';

import { runExtractor } from './run-extractor';

const FIRST_CODE = 0x41;

/** Draws one glyph per entry of `glyphTexts` from left to right, and returns the extracted text. */
async function extractGlyphs(glyphTexts: string[]) {
  const codes = glyphTexts.map((_, index) => (FIRST_CODE + index).toString(16));
  const mappings = glyphTexts.map(
    (text, index) => `<${codes[index]}> <${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`,
  );
  const characterMap = `1 begincodespacerange <00> <ff> endcodespacerange ${codes.length} beginbfchar ${mappings.join(' ')} endbfchar`;
  const bytes = await drawPdf((page) => {
    const { context } = page.doc;
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'Courier',
      ToUnicode: context.register(context.stream(characterMap)),
    });
    const fontName = page.node.newFontDictionary('Mapped', context.register(font));
    page.pushOperators(
      beginText(),
      setFontAndSize(fontName, 11),
      moveText(72, 600),
      showText(PDFHexString.of(codes.join(''))),
      endText(),
    );
  });
  return (await runExtractor(extractPdfPages, bytes))[0].text;
}

test.each([
  ['expands a Latin ligature', ['o', 'ﬃ', 'c', 'e'], 'office'],
  ['keeps the letter order of an Arabic ligature', ['م', 'لا', 'س'], 'سلام'],
  ['converts Arabic presentation forms to letters', ['ﻡ', 'ﻼ', 'ﺳ'], 'سلام'],
  ['converts a Kangxi radical to its ideograph', ['每', '⽉'], '每月'],
  ['keeps units and fractions as printed', ['1', '½', 'µ', 'm', '²'], '1½µm²'],
])('%s', async (_, glyphTexts, expectedText) => {
  expect(await extractGlyphs(glyphTexts)).toBe(expectedText);
});
