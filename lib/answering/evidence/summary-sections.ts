import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import type { ChunkOutline } from '@/lib/database/chunk-repository';
import type { LibraryDocument } from '@/lib/documents/document';
import { isSlideDeck } from '@/lib/extraction/file-format';
import type { Passage } from '@/lib/retrieval/passage';

import { createDocumentHeading, type Section, type SectionHeading } from './evidence';
import { cutAtReferenceHeading, isReferenceHeading } from './reference-sections';
import { splitEvenly, spreadItems } from './order-items';
import { samplePassages } from './sample-passages';

/** Consecutive passages of one document. */
export interface DocumentRange {
  document: LibraryDocument;
  outlines: ChunkOutline[];
}

interface SectionOutline {
  heading: SectionHeading | null;
  outlines: ChunkOutline[];
}

const MIN_PASSAGES_PER_SECTION = 3;

/** Several documents get a section each. One document is divided by page, slide or time. */
export async function createSummarySections(
  run: AnswerRun,
  fullRanges: DocumentRange[],
  passageCount: number,
): Promise<Section<Passage>[]> {
  const { sectionCount } = MODE_LIMITS[run.mode].summary;
  const canReadAll = fullRanges.flatMap(({ outlines }) => outlines).length <= passageCount;
  const ranges = canReadAll ? fullRanges : fullRanges.map(removeReferenceSections);
  const sectionOutlines =
    ranges.length === 1
      ? divideRange(ranges[0], sectionCount)
      : ranges.map(({ document, outlines }) => ({
          heading: createDocumentHeading(document),
          outlines,
        }));
  const sizes = sectionOutlines.map(({ outlines }) => outlines.length);
  const counts = shareCount(passageCount, sizes);

  const sections: Section<Passage>[] = [];
  for (const [index, { heading, outlines }] of sectionOutlines.entries()) {
    const isLastSection = index > 0 && index === sizes.length - 1;
    const sample = {
      count: counts[index],
      shouldReachEnd: ranges.length === sizes.length || isLastSection,
    };
    const samples = await samplePassages(run.context.database, outlines, sample);
    const passages = canReadAll ? samples : samples.map(cutAtReferenceHeading);
    // A small window keeps only each section's first passage, which must include the very end.
    if (ranges.length === 1 && isLastSection) passages.reverse();
    sections.push({ heading, passages: spreadItems(passages) });
  }
  return sections;
}

function removeReferenceSections({ document, outlines }: DocumentRange): DocumentRange {
  const content = outlines.filter(({ heading }) => !isReferenceHeading(heading ?? ''));
  return { document, outlines: content.length > 0 ? content : outlines };
}

/** Shares `totalCount` equally, and passes on what exceeds a capacity. */
function shareCount(totalCount: number, capacities: number[]): number[] {
  const counts = capacities.map(() => 0);
  const smallestFirst = [...capacities.entries()].sort((first, second) => first[1] - second[1]);
  let remainingCount = totalCount;
  smallestFirst.forEach(([index, capacity], rank) => {
    counts[index] = Math.min(capacity, Math.floor(remainingCount / (capacities.length - rank)));
    remainingCount -= counts[index];
  });
  return counts;
}

function divideRange({ document, outlines }: DocumentRange, maxCount: number): SectionOutline[] {
  const count = Math.min(maxCount, Math.floor(outlines.length / MIN_PASSAGES_PER_SECTION));
  const parts = splitEvenly(groupByPage(outlines), count).map((pages) => pages.flat());
  if (parts.length < 2) return [{ heading: null, outlines }];
  return parts.map((part, index) => ({
    heading: createRangeHeading(document, part, index + 1),
    outlines: part,
  }));
}

/** A passage without a page is a group of its own. */
function groupByPage(outlines: ChunkOutline[]): ChunkOutline[][] {
  const groups: ChunkOutline[][] = [];
  for (const outline of outlines) {
    const lastGroup = groups.at(-1);
    if (outline.page !== null && lastGroup?.[0].page === outline.page) lastGroup.push(outline);
    else groups.push([outline]);
  }
  return groups;
}

function createRangeHeading(
  document: LibraryDocument,
  outlines: ChunkOutline[],
  partNumber: number,
): SectionHeading {
  const kind = 'rangeHeading';
  const first = outlines[0];
  const last = outlines[outlines.length - 1];
  if (first.startSec !== null && last.endSec !== null) {
    return { kind, unit: 'second', start: first.startSec, end: last.endSec };
  }
  if (first.page !== null && last.page !== null) {
    const unit = isSlideDeck(document.format) ? 'slide' : 'page';
    return { kind, unit, start: first.page, end: last.page };
  }
  return { kind, unit: 'part', start: partNumber, end: partNumber };
}
