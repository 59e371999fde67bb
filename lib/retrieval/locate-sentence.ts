import { listPagesInSpan } from '@/lib/database/page-repository';
import type { DocumentSpan, SourceLocation } from '@/lib/documents/document';
import type { Line } from '@/lib/documents/page';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { shiftSpan, sliceSpan, type TextSpan } from '@/lib/text/text-span';

import type { Passage } from './passage';

type PassageContent = DocumentSpan & SourceLocation & Pick<Passage, 'text'>;

/** A passage can span several sections or a minute of speech. Returns the sentence's own location. */
export async function locateSentence(
  executor: SqlExecutor,
  passage: PassageContent,
  sentenceSpan: TextSpan,
): Promise<Pick<SourceLocation, 'heading' | 'startSec'>> {
  const lines = await listLinesUpTo(executor, { ...passage, ...sentenceSpan });
  const startSec = lines.find(({ endOffset }) => endOffset > sentenceSpan.startOffset)?.startSec;
  return { heading: findHeading(passage, lines), startSec: startSec ?? passage.startSec };
}

/** Returns the lines of the page that `span` is on, up to its own line, in document offsets. */
export async function listLinesUpTo(executor: SqlExecutor, span: DocumentSpan): Promise<Line[]> {
  const pages = await listPagesInSpan(executor, span);
  return pages
    .flatMap((page) =>
      page.lines.map((line) => ({ ...line, ...shiftSpan(line, page.startOffset) })),
    )
    .filter(({ startOffset }) => startOffset < span.endOffset);
}

function findHeading(passage: PassageContent, lines: Line[]): string | null {
  const line = lines.findLast(({ kind }) => kind === 'heading');
  if (!line || line.startOffset < passage.startOffset) return passage.heading;
  return sliceSpan(passage.text, shiftSpan(line, -passage.startOffset));
}
