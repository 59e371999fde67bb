import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/lib/services/interface-services';
import { getErrorCode } from '@/platform/get-error-code';

export const phoneFilePicker: FilePicker = {
  async pickFiles() {
    try {
      // No type filter: source code has no reliable MIME type, and a refused format gets a message.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      return (assets ?? []).map(({ uri, name, size }) => ({
        uri,
        fileName: name,
        byteCount: size ?? null,
      }));
    } catch (error) {
      // After a double tap, the first call receives the files.
      if (getErrorCode(error) === 'ERR_PICKING_IN_PROGRESS') return [];
      throw error;
    }
  },
};
