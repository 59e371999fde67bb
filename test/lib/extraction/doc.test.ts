import { createCompoundFile } from '@/test/fixtures/create-compound-file';
import { createDoc, createDocRow, DOC_PROPERTIES } from '@/test/fixtures/create-doc';

import { expectFailure, extractLines, extractTexts } from './extract-test-file';

test('reads headings, paragraphs and table rows', async () => {
  const doc = createDoc([
    { text: 'Fees\r', styleIndex: 1 },
    ...createDocRow(['Item', 'Note', 'Fee']),
    ...createDocRow(['Rent', '', '$5']),
    { text: 'It’s due – today.\r' },
  ]);
  expect(await extractLines('a.doc', doc)).toEqual([
    ['heading', 'Fees'],
    ['tableHeader', 'Item | Note | Fee'],
    ['tableRow', 'Rent |  | $5'],
    ['paragraph', 'It’s due – today.'],
  ]);
});

test('numbers list items', async () => {
  const items = ['Sign\r', 'Pay\r'].map((text) => ({
    text,
    paragraphProperties: DOC_PROPERTIES.numbered,
  }));
  expect(await extractTexts('a.doc', createDoc(items))).toEqual(['(a) Sign', '(b) Pay']);
});

test('omits tracked deletions', async () => {
  const doc = createDoc([
    { text: '30', characterProperties: DOC_PROPERTIES.deleted },
    { text: '60 days\r' },
  ]);
  expect(await extractTexts('a.doc', doc)).toEqual(['60 days']);
});

test('keeps the result of a field and omits its instruction', async () => {
  const doc = createDoc([{ text: 'See \x13HYPERLINK "x"\x14the rules\x15.\r' }]);
  expect(await extractTexts('a.doc', doc)).toEqual(['See the rules.']);
});

test('fails a Word 95 file with word95Format', async () => {
  const doc = createCompoundFile({ WordDocument: Uint8Array.of(0xdc, 0xa5, 0x68, 0x00) });
  await expectFailure('a.doc', doc, 'word95Format');
});
