import type { ExtractedPage } from '@/lib/documents/page';

import { buildPage, prefixFirstLine, type LineDraft } from './page-builder';

/** Marks the footer, date or number that a deck repeats on each slide. */
export function markAsRunningHeader(lines: LineDraft[]): LineDraft[] {
  return lines.map(({ text }) => ({ kind: 'runningHeader', text }));
}

/** Shapes are stored in stacking order, so the title is moved to the front. */
export function buildSlide(
  pageNumber: number,
  lines: LineDraft[],
  noteLines: LineDraft[],
): ExtractedPage {
  const orderedLines = [
    lines.filter(({ kind }) => kind === 'heading'),
    lines.filter(({ kind }) => kind !== 'heading'),
    prefixFirstLine(
      'Speaker notes:',
      noteLines.filter(({ kind }) => kind !== 'runningHeader'),
    ),
  ];
  return buildPage(orderedLines.flat(), { pageNumber });
}
