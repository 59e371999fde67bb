import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import type { LocationRequest } from '@/lib/answering/requests/classified-request';
import { findDocumentIdsByFormat } from '@/lib/answering/requests/find-named-documents';
import type { Location } from '@/lib/answering/requests/parse-location';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { listCitedDocumentIds } from '@/lib/answering/run/load-history';
import { listChunkOutlines, type ChunkOutline } from '@/lib/database/chunk-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { rankSentences } from '@/lib/retrieval/rank-sentences';

import { createAbstention, createEvidence, type Abstention, type Evidence } from './evidence';
import { mergeRankings } from './order-items';
import { samplePassages } from './sample-passages';
import { createSummarySections, type DocumentRange } from './summary-sections';

// The passages of a long range that are ranked against the topic: about 25 pages.
const MAX_RANKED_PASSAGE_COUNT = 100;

/** Returns null when no document has pages, or time, so that the words were not a location. */
export async function gatherLocationEvidence(
  run: AnswerRun,
  { location, topic }: LocationRequest,
): Promise<Evidence | Abstention | null> {
  const documents = selectDocuments(run, location);
  if (documents.length === 0) return null;

  const ranges: DocumentRange[] = [];
  for (const document of documents) {
    const allOutlines = await listChunkOutlines(run.context.database, document.id);
    const outlines = allOutlines.filter((outline) => isAtLocation(outline, location, document));
    if (outlines.length > 0) ranges.push({ document, outlines });
    if (ranges.length === MODE_LIMITS[run.mode].passageCount) break;
  }
  if (ranges.length === 0) {
    return location.mayBeTimeOfDay ? null : createAbstention('locationNotFound');
  }
  return topic === null ? summarizeRanges(run, ranges) : searchRanges(run, ranges, topic);
}

/** Prefers the kind of document that the question names, then those that the last answer cited. */
function selectDocuments(run: AnswerRun, location: Location): LibraryDocument[] {
  const documents = run.searchableDocuments.filter((document) => getLength(document, location) > 0);
  const preferredIds = [
    findDocumentIdsByFormat(run.question, documents),
    listCitedDocumentIds(run.history.slice(-1)),
  ];
  const preferred = preferredIds
    .map((ids) => documents.filter(({ id }) => ids.includes(id)))
    .find((group) => group.some((document) => getLength(document, location) >= location.start));
  return preferred ?? documents;
}

function getLength(document: LibraryDocument, { unit }: Location): number {
  if (unit === 'second') return document.durationSec ?? 0;
  return document.format === 'image' ? 0 : (document.pageCount ?? 0);
}

function isAtLocation(
  { page, startSec, endSec }: ChunkOutline,
  location: Location,
  document: LibraryDocument,
): boolean {
  const length = getLength(document, location);
  const start = location.isFromEnd ? length - location.end : location.start;
  const end = location.isFromEnd ? length - location.start : location.end;
  if (location.unit === 'page') return page !== null && page >= start && page <= end;
  return startSec !== null && endSec !== null && startSec < end && endSec > start;
}

export async function summarizeRanges(run: AnswerRun, ranges: DocumentRange[]): Promise<Evidence> {
  const totalCount = ranges.reduce((sum, { outlines }) => sum + outlines.length, 0);
  return createEvidence({
    task: 'summary',
    sections: await createSummarySections(run, ranges, MODE_LIMITS[run.mode].summary.passageCount),
    measureCoverage: ({ length: readCount }) =>
      readCount < totalCount ? { unit: 'passage', readCount, totalCount, isComplete: false } : null,
  });
}

async function searchRanges(
  run: AnswerRun,
  ranges: DocumentRange[],
  topic: string,
): Promise<Evidence> {
  const sample = {
    count: Math.ceil(MAX_RANKED_PASSAGE_COUNT / ranges.length),
    shouldReachEnd: true,
  };
  const samples = await Promise.all(
    ranges.map(({ outlines }) => samplePassages(run.context.database, outlines, sample)),
  );
  const sentences = await rankSentences(run.context, topic, samples.flat());
  const passages = mergeRankings([[...sentences.map(({ passage }) => passage), ...samples.flat()]]);
  return createEvidence({
    task: 'answer',
    sections: [{ heading: null, passages: passages.slice(0, MODE_LIMITS[run.mode].passageCount) }],
    query: topic,
  });
}
