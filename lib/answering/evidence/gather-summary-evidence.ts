import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import type { SummaryRequest } from '@/lib/answering/requests/classified-request';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { listChunkOutlines } from '@/lib/database/chunk-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { isSlideDeck } from '@/lib/extraction/file-format';
import type { Passage } from '@/lib/retrieval/passage';
import type { SummaryCoverage } from '@/lib/threads/message';

import { createEvidence, type Evidence } from './evidence';
import { searchDocuments } from './search-documents';
import { createSummarySections, type DocumentRange } from './summary-sections';

const SECONDS_PER_MINUTE = 60;
const SINGULAR_REFERENCE = /\b(?:it|that|this(?! library)|the (?:document|file))\b/i;

/** Narrows "the lease" to the document that matches it best, and "it" to the one last cited. */
export async function selectSummaryDocuments(
  run: AnswerRun,
  { documentIds, genreNoun }: SummaryRequest,
): Promise<LibraryDocument[]> {
  if (documentIds.length > 0) return run.searchableDocuments;

  let sources: { documentId: string }[] = [];
  if (SINGULAR_REFERENCE.test(run.question)) sources = run.history.at(-1)?.sources ?? [];
  if (sources.length === 0 && genreNoun !== null) {
    const retrieval = await searchDocuments(run, genreNoun, { limit: 1 });
    if (retrieval.quality !== 'none') sources = retrieval.passages;
  }
  const documents = run.searchableDocuments.filter(({ id }) =>
    sources.some(({ documentId }) => documentId === id),
  );
  return documents.length > 0 ? documents : run.searchableDocuments;
}

/** Chooses passages by position, from the start of `documents` to their end. It never abstains. */
export async function gatherSummaryEvidence(
  run: AnswerRun,
  documents: LibraryDocument[],
  maxPassageCount = MODE_LIMITS[run.mode].summary.passageCount,
): Promise<Evidence> {
  const ranges: DocumentRange[] = [];
  for (const document of documents.slice(0, maxPassageCount)) {
    ranges.push({ document, outlines: await listChunkOutlines(run.context.database, document.id) });
  }
  const passageCount = ranges.reduce((sum, { outlines }) => sum + outlines.length, 0);
  return createEvidence({
    task: 'summary',
    sections: await createSummarySections(run, ranges, maxPassageCount),
    measureCoverage(readPassages) {
      const isComplete = ranges.length === documents.length && readPassages.length === passageCount;
      const { unit, readCount, totalCount } = countUnits(documents, readPassages, passageCount);
      const cappedCount = isComplete ? totalCount : Math.min(readCount, totalCount);
      return { unit, readCount: cappedCount, totalCount, isComplete };
    },
  });
}

function countUnits(
  documents: LibraryDocument[],
  readPassages: Passage[],
  passageCount: number,
): Omit<SummaryCoverage, 'isComplete'> {
  if (documents.length > 1) {
    const readCount = new Set(readPassages.map(({ documentId }) => documentId)).size;
    return { unit: 'document', readCount, totalCount: documents.length };
  }
  const [{ format, pageCount, durationSec }] = documents;
  if (durationSec !== null) {
    const readSec = readPassages.reduce(
      (sum, { startSec, endSec }) => sum + (endSec ?? 0) - (startSec ?? 0),
      0,
    );
    return { unit: 'minute', readCount: toMinutes(readSec), totalCount: toMinutes(durationSec) };
  }
  if (pageCount !== null) {
    const readCount = new Set(readPassages.map(({ page }) => page)).size;
    return { unit: isSlideDeck(format) ? 'slide' : 'page', readCount, totalCount: pageCount };
  }
  return { unit: 'passage', readCount: readPassages.length, totalCount: passageCount };
}

function toMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / SECONDS_PER_MINUTE));
}
