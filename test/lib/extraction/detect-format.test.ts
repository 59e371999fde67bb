import { detectFormat, detectFormatByName } from '@/lib/extraction/detect-format';
import { createDocx } from '@/test/fixtures/create-docx';
import { createZip } from '@/test/fixtures/create-zip';
import { encodeText } from '@/test/fixtures/encode-text';

const BINARY_BYTES = Uint8Array.from({ length: 512 }, (_, index) => index);

test.each([
  ['LEASE.PDF', 'pdf', 200_000_000],
  ['budget.v2.Xlsx', 'spreadsheet', 200_000_000],
  ['export.tsv', 'csv', 50_000_000],
  ['Makefile', 'code', 50_000_000],
  ['lecture.m4a', 'audio', 4_000_000_000],
])('maps the name %s to %s and its size limit', (fileName, format, maxByteCount) => {
  expect(detectFormatByName(fileName)).toMatchObject({ format, maxByteCount });
});

test.each(['README', 'Scan 2025.03.01', 'notes.xyz'])(
  'leaves the name %s undecided',
  (fileName) => {
    expect(detectFormatByName(fileName)).toEqual({ kind: 'undecided' });
  },
);

test.each([
  ['a.pages', 'exportToPdfFirst', 'Pages', 'PDF'],
  ['a.pages.zip', 'exportToPdfFirst', 'Pages', 'PDF'],
  ['a.NUMBERS', 'exportToPdfFirst', 'Numbers', 'PDF'],
  ['a.key', 'exportToPdfFirst', 'Keynote', 'PDF'],
  ['a.ppt', 'unsupportedFormat', 'PPT', 'PPTX'],
  ['a.rtf', 'unsupportedFormat', 'RTF', 'DOCX'],
  ['a.exe', 'unsupportedFormat', 'EXE', 'PDF'],
  ['a.txt', 'unsupportedFormat', null, 'PDF'],
  ['a', 'unsupportedFormat', null, 'PDF'],
])('refuses the binary file %s', (fileName, reason, formatName, suggestedFormatName) => {
  expect(detectFormat(fileName, BINARY_BYTES)).toEqual({
    kind: 'refused',
    reason,
    formatName,
    suggestedFormatName,
  });
});

test.each([
  ['pdf', Buffer.from('%PDF-1.7\n')],
  ['image', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['docx', createDocx([])],
  ['html', Buffer.from('<!DOCTYPE html><p>Hello')],
  ['text', Buffer.from('BMW service history')],
  ['text', encodeText('\ufeffОплата аренды', 'utf-16le')],
])('detects %s without an extension', (format, bytes) => {
  expect(detectFormat('download', bytes)).toMatchObject({ format });
});

test('prefers the signature to a wrong extension', () => {
  expect(detectFormat('lease.txt', Buffer.from('%PDF-1.4'))).toMatchObject({ format: 'pdf' });
});

test('refuses RTF under a .doc name', () => {
  expect(detectFormat('letter.doc', Buffer.from('{\\rtf1'))).toMatchObject({ formatName: 'RTF' });
});

test('refuses an iWork archive without an extension', () => {
  const bytes = createZip({ 'Index/Document.iwa': '' });
  expect(detectFormat('Lease', bytes)).toMatchObject({ reason: 'exportToPdfFirst' });
});

test('keeps audio in a generic MP4 container as audio', () => {
  expect(detectFormat('memo.m4a', Buffer.from('\0\0\0\x18ftypmp42'))).toMatchObject({
    format: 'audio',
  });
});

test.each([
  ['html', '<table><tr><td>1</td></tr></table>'],
  ['csv', 'Item\tAmount\nRent\t1850'],
])('detects %s that a website exported under an .xls name', (format, content) => {
  expect(detectFormat('export.xls', Buffer.from(content))).toMatchObject({ format });
});
