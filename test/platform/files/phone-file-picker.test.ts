import { phone } from '@/test/platform/mocks/mock-phone';

import { phoneFilePicker } from '@/platform/files/phone-file-picker';
import { createCodedError } from '@/test/platform/mocks/mock-emitter';

test('returns each picked file, with a null byteCount where the size is unknown', async () => {
  const assets = [
    { uri: 'content://files/1', name: 'a.pdf', size: 12 },
    { uri: 'content://files/2', name: 'b.pdf' },
  ];
  phone.documentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await phoneFilePicker.pickFiles()).toEqual([
    { uri: 'content://files/1', fileName: 'a.pdf', byteCount: 12 },
    { uri: 'content://files/2', fileName: 'b.pdf', byteCount: null },
  ]);
});

test('returns no files when the user cancels', async () => {
  phone.documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFilePicker.pickFiles()).toEqual([]);
});

test('asks for several files and for no copy in the cache', async () => {
  phone.documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await phoneFilePicker.pickFiles();

  expect(phone.documentPicker.getDocumentAsync).toHaveBeenCalledWith({
    multiple: true,
    copyToCacheDirectory: false,
  });
});

test('returns no files while the picker is already open', async () => {
  const error = createCodedError('ERR_PICKING_IN_PROGRESS');
  phone.documentPicker.getDocumentAsync.mockRejectedValue(error);

  expect(await phoneFilePicker.pickFiles()).toEqual([]);
});
