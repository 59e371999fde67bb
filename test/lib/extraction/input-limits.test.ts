import { randomBytes } from 'node:crypto';

import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { createMemoryFileReader } from '@/scripts/hermes/extract-from-memory';
import { createDocx, createParagraph } from '@/test/fixtures/create-docx';
import { createEpub } from '@/test/fixtures/create-epub';
import { createOpenDocument } from '@/test/fixtures/create-open-document';
import { createWorkbook, createXlsxFromXml } from '@/test/fixtures/create-workbook';
import { createOfficePackage } from '@/test/fixtures/office-open-xml';

import { expectFailure, extractSteps, extractTexts } from './extract-test-file';

const NESTING_DEPTH = 100_000;

/** Rewrites the size that the ZIP directory declares for the main part. */
function createDocxWithDeclaredSize(inflatedByteCount: number) {
  const docx = Buffer.from(createDocx([createParagraph('a'.repeat(100_000))]));
  const entryOffset = docx.lastIndexOf('word/document.xml') - 46;
  docx.writeUInt32LE(inflatedByteCount, entryOffset + 24);
  return docx;
}

test('fails an archive that declares more than maxInflatedBytes', async () => {
  await expectFailure(
    'a.docx',
    createDocxWithDeclaredSize(INPUT_LIMITS.maxInflatedBytes + 1),
    'archiveTooLarge',
  );
});

test('fails an entry that inflates past its declared size', async () => {
  await expectFailure('a.docx', createDocxWithDeclaredSize(1_000), 'corrupted');
});

test('fails a highly compressed archive with one enormous paragraph', async () => {
  await expectFailure(
    'a.docx',
    createDocx([createParagraph('a'.repeat(21_000_000))]),
    'archiveTooLarge',
  );
});

test('does not read the media in an archive', async () => {
  const epub = createEpub({ 'one.xhtml': 'One' }, { 'OPS/photo.jpg': randomBytes(2_000_000) });
  const fileStore = createMemoryFileReader(epub);
  const readBytes = jest.spyOn(fileStore, 'readBytes');
  await extractSteps('a.epub', epub, { services: { fileStore } });
  const byteCount = readBytes.mock.calls.reduce(
    (sum, [, range]) => sum + range.endByte - range.startByte,
    0,
  );
  expect(byteCount).toBeLessThan(100_000);
});

test.each([
  ['a.docx', createDocx(['<w:tbl>'.repeat(NESTING_DEPTH)])],
  ['a.odt', createOpenDocument('text', '<text:list>'.repeat(NESTING_DEPTH))],
  ['a.html', '<div>'.repeat(NESTING_DEPTH)],
  ['a.json', '['.repeat(NESTING_DEPTH)],
  ['a.md', '>'.repeat(NESTING_DEPTH)],
])('fails a deeply nested %s as corrupted', async (fileName, content) => {
  await expectFailure(fileName, content, 'corrupted');
});

test('fails a compound file whose sector chain has a cycle', async () => {
  const xls = Buffer.from(createWorkbook('biff8', { Sheet: [['Rent']] }));
  const directorySectorIndex = xls.readInt32LE(48);
  const allocationTableOffset = 512 * (xls.readInt32LE(76) + 1);
  xls.writeInt32LE(directorySectorIndex, allocationTableOffset + 4 * directorySectorIndex);
  await expectFailure('a.xls', xls, 'corrupted');
});

test('reads a sheet that declares the largest possible range', async () => {
  const xlsx = createXlsxFromXml(
    '<dimension ref="A1:XFD1048576"/><sheetData><row r="1048576"><c r="XFD1048576"><v>5</v></c></row></sheetData>',
  );
  expect(await extractTexts('a.xlsx', xlsx, 'tableRow')).toEqual(['5']);
});

test('fails a CSV file with more than maxCellCount cells', async () => {
  const content = `${'1,'.repeat(1_000)}\n`.repeat(INPUT_LIMITS.maxCellCount / 1_000 + 1);
  await expectFailure('a.csv', content, 'tooManyCells');
});

test('fails a sheet that repeats one cell past maxCellCount', async () => {
  const cell =
    '<table:table-cell table:number-columns-repeated="999999999"><text:p>1</text:p></table:table-cell>';
  const row = `<table:table-row table:number-rows-repeated="999999999">${cell}</table:table-row>`;
  await expectFailure('a.ods', createOpenDocument('spreadsheet', row), 'tooManyCells');
});

test('fails a presentation with more than maxPageCount slides', async () => {
  const slideList = '<p:sldId r:id="slide"/>'.repeat(INPUT_LIMITS.maxPageCount + 1);
  await expectFailure(
    'a.pptx',
    createOfficePackage('ppt/presentation.xml', slideList, {}),
    'tooManyPages',
  );
});
