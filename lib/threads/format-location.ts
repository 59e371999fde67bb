import type { SourceLocation } from '@/lib/documents/document';
import { isSlideDeck, type FileFormat } from '@/lib/extraction/file-format';

/** Returns "Page 7", "Slide 4", "04:12", "Image", a heading, or "" when none applies. */
export function formatLocation(source: SourceLocation & { format: FileFormat }): string {
  if (source.startSec !== null) return formatTimestamp(source.startSec);
  if (source.format === 'image') return 'Image';
  if (source.page === null) return source.heading ?? '';
  return formatPageLabel(source.format, source.page);
}

export function formatPageLabel(format: FileFormat, pageNumber: number): string {
  return `${isSlideDeck(format) ? 'Slide' : 'Page'} ${pageNumber}`;
}

/** Returns "04:12", or "1:21:30" from one hour on. */
export function formatTimestamp(timeSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
