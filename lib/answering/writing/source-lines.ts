import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import { listPagesInSpan } from '@/lib/database/page-repository';
import type { DocumentSpan } from '@/lib/documents/document';
import type { Line } from '@/lib/documents/page';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';
import { listSentences } from '@/lib/threads/answer-blocks';
import type { AnswerBlock } from '@/lib/threads/message';

/** Returns the lines of the page that `span` is on, up to its own line, in document offsets. */
export async function listLinesUpTo(executor: SqlExecutor, span: DocumentSpan): Promise<Line[]> {
  const pages = await listPagesInSpan(executor, span);
  return pages
    .flatMap((page) =>
      page.lines.map((line) => ({ ...line, ...shiftSpan(line, page.startOffset) })),
    )
    .filter(({ startOffset }) => startOffset < span.endOffset);
}

/** A passage can span several sections. A cited one takes the location of its cited sentence. */
export function applyCitedLocations(
  executor: SqlExecutor,
  passages: EvidencePassage[],
  blocks: AnswerBlock[],
): Promise<EvidencePassage[]> {
  const citations = listSentences(blocks).flatMap((sentence) => sentence.citations);
  return Promise.all(
    passages.map(async (passage) => {
      const span = citations.find(({ label }) => label === passage.label)?.supportSpan;
      if (!span) return passage;
      const lines = await listLinesUpTo(executor, { ...passage, ...span });
      const startSec = lines.find(({ endOffset }) => endOffset > span.startOffset)?.startSec;
      return {
        ...passage,
        heading: findHeading(passage, lines),
        startSec: startSec ?? passage.startSec,
      };
    }),
  );
}

function findHeading(passage: EvidencePassage, lines: Line[]): string | null {
  const line = lines.findLast(({ kind }) => kind === 'heading');
  if (!line || line.startOffset < passage.startOffset) return passage.heading;
  return sliceSpan(passage.text, shiftSpan(line, -passage.startOffset));
}
