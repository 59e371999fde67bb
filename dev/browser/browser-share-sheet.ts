import type { FileStore } from '@/lib/services/file-store';
import type { ShareSheet } from '@/lib/services/interface-services';

/** Downloads whatever a phone would share. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    shareText: async (text) => downloadText(text, 'Answer.txt'),
    shareMarkdownFile: async ({ fileName, text }) => downloadText(text, fileName),
    shareStoredFile: async ({ filePath, fileName }) =>
      downloadUrl(await fileStore.getFileUri(filePath), fileName),
  };
}

function downloadText(text: string, fileName: string): void {
  downloadUrl(URL.createObjectURL(new Blob([text])), fileName);
}

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
