import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { listChunkOutlines } from '@/lib/database/chunk-repository';
import { intersectSpans } from '@/lib/text/text-span';

import type { Evidence } from './evidence';
import { findSectionSpan } from './find-section-span';
import { summarizeRanges } from './gather-location-evidence';
import type { DocumentRange } from './summary-sections';

/** Summarizes "chapter 3" of each document that has one. Returns null when none has. */
export async function gatherSectionEvidence(
  run: AnswerRun,
  sectionNumber: string,
): Promise<Evidence | null> {
  const { database } = run.context;
  const ranges: DocumentRange[] = [];
  for (const document of run.searchableDocuments) {
    const span = await findSectionSpan(database, document, sectionNumber);
    if (!span) continue;
    const outlines = (await listChunkOutlines(database, document.id)).flatMap((outline) => {
      const overlap = intersectSpans(outline, span);
      return overlap ? { ...outline, ...overlap } : [];
    });
    if (outlines.length > 0) ranges.push({ document, outlines });
    if (ranges.length === MODE_LIMITS[run.mode].passageCount) break;
  }
  return ranges.length > 0 ? summarizeRanges(run, ranges) : null;
}
