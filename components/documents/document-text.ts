import type { BadgeProps } from '@/components/ui/badge';
import { FORMAT_APPEARANCE } from '@/constants/file-formats';
import type { DocumentStatus, LibraryDocument } from '@/lib/documents/document';
import { isSlideDeck } from '@/lib/extraction/file-format';
import {
  formatByteCount,
  formatCount,
  formatRecordingLength,
} from '@/lib/formatting/format-quantity';

export const DOCUMENT_STATUS_BADGES: Record<DocumentStatus, BadgeProps> = {
  queued: { label: 'Queued', tone: 'neutral' },
  extracting: { label: 'Extracting', tone: 'primary' },
  transcribing: { label: 'Transcribing', tone: 'primary' },
  indexing: { label: 'Indexing', tone: 'primary' },
  ready: { label: 'Ready', tone: 'success', icon: 'check' },
  failed: { label: 'Failed', tone: 'error', icon: 'error-outline' },
};

/** Returns "6 pages", "12 slides" or "88 min", or null when the format has no such length. */
export function formatDocumentLength({
  format,
  pageCount,
  durationSec,
}: LibraryDocument): string | null {
  if (durationSec !== null) return formatRecordingLength(durationSec);
  if (pageCount === null || (format === 'image' && pageCount === 1)) return null;
  return formatCount(pageCount, isSlideDeck(format) ? 'slide' : 'page');
}

/** Returns "PDF · 214 KB · 6 pages". */
export function formatDocumentFacts(document: LibraryDocument): string {
  const facts = [
    FORMAT_APPEARANCE[document.format].label,
    formatByteCount(document.byteCount),
    formatDocumentLength(document),
  ];
  return facts.filter((fact) => fact !== null).join(' · ');
}
