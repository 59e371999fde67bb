import { isSlideDeck, type FileFormat } from '@/lib/extraction/file-format';

export function formatPageLabel(format: FileFormat, pageNumber: number): string {
  return `${isSlideDeck(format) ? 'Slide' : 'Page'} ${pageNumber}`;
}
