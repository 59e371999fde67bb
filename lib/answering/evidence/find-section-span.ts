import type { LibraryDocument } from '@/lib/documents/document';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { sliceSpan, type TextSpan } from '@/lib/text/text-span';

import { readAllPages } from './read-all-pages';

interface NumberedLine {
  /** Such as "4" or "14.2". */
  sectionNumber: string;
  isHeading: boolean;
  startOffset: number;
}

const SECTION_START =
  /^(?:(?:chapter|section|article|clause|§) ?)?(\d{1,3}(?:\.\d+)*)[.):]?(?:\s|$)/i;
const DOT_LEADER = /\.\s?\.\s?\.\s?\./;

/** Returns the text from the line numbered `sectionNumber` to the next section, or null. */
export async function findSectionSpan(
  executor: SqlExecutor,
  document: LibraryDocument,
  sectionNumber: string,
): Promise<TextSpan | null> {
  const lines = await listNumberedLines(executor, document);
  const matches = lines.filter((line) => line.sectionNumber === sectionNumber);
  // Several paragraphs with one number are items of different lists, so none is the section.
  const start = matches.find(({ isHeading }) => isHeading) ?? (matches.length === 1 && matches[0]);
  if (!start) return null;

  const end = lines
    .slice(lines.indexOf(start))
    .find((line) => (line.isHeading || !start.isHeading) && isLaterSection(line, start));
  return { startOffset: start.startOffset, endOffset: end ? end.startOffset - 1 : Infinity };
}

async function listNumberedLines(
  executor: SqlExecutor,
  document: LibraryDocument,
): Promise<NumberedLine[]> {
  const lines: NumberedLine[] = [];
  for await (const page of readAllPages(executor, document)) {
    for (const line of page.lines) {
      const text = sliceSpan(page.text, line);
      const sectionNumber = SECTION_START.exec(text)?.[1];
      const isHeading = line.kind === 'heading';
      if (sectionNumber && (isHeading || line.kind === 'paragraph') && !DOT_LEADER.test(text)) {
        lines.push({ sectionNumber, isHeading, startOffset: page.startOffset + line.startOffset });
      }
    }
  }
  return lines;
}

/** False for a subsection: 4.1 is part of 4, and 5 is later than 4.1. */
function isLaterSection(line: NumberedLine, start: NumberedLine): boolean {
  const numbers = line.sectionNumber.split('.').map(Number);
  const differences = start.sectionNumber
    .split('.')
    .map((part, index) => (numbers[index] ?? 0) - Number(part));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}
