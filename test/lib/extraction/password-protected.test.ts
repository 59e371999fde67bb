import { createCompoundFile } from '@/test/fixtures/create-compound-file';
import { createDoc } from '@/test/fixtures/create-doc';
import { createEpub } from '@/test/fixtures/create-epub';
import { createZip } from '@/test/fixtures/create-zip';

import { expectFailure, extractTexts } from './extract-test-file';

const ENCRYPTED_PACKAGE = createCompoundFile({ EncryptedPackage: new Uint8Array(64) });
// The records BOF, FilePass and EOF.
const ENCRYPTED_WORKBOOK = Buffer.from('090802000006' + '2f000000' + '0a000000', 'hex');
const ENCRYPTED_MANIFEST = '<manifest><file-entry><encryption-data/></file-entry></manifest>';

function createEncryptedEpub(encryptedPath: string) {
  const encryption = `<encryption><CipherReference URI="${encryptedPath}"/></encryption>`;
  return createEpub({ 'one.xhtml': 'One' }, { 'META-INF/encryption.xml': encryption });
}

test.each([
  ['a.docx', ENCRYPTED_PACKAGE],
  ['a.xlsx', ENCRYPTED_PACKAGE],
  ['a.pptx', ENCRYPTED_PACKAGE],
  ['a.doc', createDoc([{ text: 'x\r' }], { isEncrypted: true })],
  ['a.xls', createCompoundFile({ Workbook: ENCRYPTED_WORKBOOK })],
  ['a.odt', createZip({ 'META-INF/manifest.xml': ENCRYPTED_MANIFEST })],
  ['a.epub', createEncryptedEpub('OPS/one.xhtml')],
])('fails an encrypted %s as passwordProtected', async (fileName, bytes) => {
  await expectFailure(fileName, bytes, 'passwordProtected');
});

test('reads an EPUB in which only a font is encrypted', async () => {
  expect(await extractTexts('a.epub', createEncryptedEpub('OPS/font.otf'))).toEqual(['One']);
});
