import type { IncomingFile } from '@/lib/services/file-store';
import type { FilePicker } from '@/lib/services/interface-services';

export function convertFileList(files: FileList | null | undefined): IncomingFile[] {
  return Array.from(files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    fileName: file.name,
    byteCount: file.size,
  }));
}

export const browserFilePicker: FilePicker = {
  pickFiles: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        resolve(convertFileList(input.files));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
