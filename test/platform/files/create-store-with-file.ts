import { pathToFileURL } from 'node:url';

import { createIosIncomingFiles } from '@/platform/files/ios-incoming-files';
import { createPhoneFileStore } from '@/platform/files/phone-file-store';
import { writeSandboxFile } from '@/test/platform/mocks/mock-file-system';

/** Imports `text` to `filePath` from a picker copy whose name needs URI escaping. */
export async function createStoreWithFile(filePath: string, text: string) {
  const fileStore = createPhoneFileStore(createIosIncomingFiles());
  const fileName = '100% #1.txt';
  const uri = pathToFileURL(writeSandboxFile(`tmp/app.ibid-Inbox/${fileName}`, text)).href;
  await fileStore.copyIncomingFile({ uri, fileName, byteCount: null }, filePath);
  return fileStore;
}
