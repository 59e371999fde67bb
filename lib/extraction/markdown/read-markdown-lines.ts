import type { LineBatch } from '@/lib/extraction/build-segments';
import type { SourceFile } from '@/lib/extraction/source-file';
import { readTextLines } from '@/lib/extraction/text/read-text-lines';

import { convertMarkdown } from './convert-markdown';

// The lexer is superlinear, so it receives sections that end at a block boundary.
const TARGET_SECTION_LENGTH = 2_000;
// A longer list, table or code block is divided between two of its lines.
const MAX_SECTION_LENGTH = 8_000;

const CODE_FENCE = /^ {0,3}(`{3,}(?!.*`)|~{3,})/;
const TABLE_DELIMITER_ROW = /^[ :|]*-[- :]*\|[-|: ]*$/;
const TOP_LEVEL_BLOCK_START = /^(?!\d+[.)] )\S/;
const FRONT_MATTER_DELIMITER = '---';

interface Section {
  textLines: string[];
  length: number;
  /** True when `textLines` starts with the header of a table that began in an earlier section. */
  repeatsTableHeader: boolean;
}

/** Returns the code fence that is open after `textLine`, or null. */
function updateOpenFence(openFence: string | null, textLine: string): string | null {
  const fence = CODE_FENCE.exec(textLine)?.[1] ?? null;
  if (openFence === null) return fence;
  return fence?.startsWith(openFence) && textLine.trim() === fence ? null : openFence;
}

/** Reopens the code block or table that `previous` left unfinished. */
function createNextSection(previous: Section, openFence: string | null): Section {
  if (openFence !== null) return { textLines: [openFence], length: 0, repeatsTableHeader: false };
  const lastBlock = previous.textLines.slice(previous.textLines.lastIndexOf('') + 1);
  const delimiterIndex = lastBlock.findIndex((textLine) => TABLE_DELIMITER_ROW.test(textLine));
  const textLines =
    delimiterIndex > 0 ? lastBlock.slice(delimiterIndex - 1, delimiterIndex + 1) : [];
  return { textLines, length: 0, repeatsTableHeader: textLines.length > 0 };
}

function endsBefore(section: Section, textLine: string, openFence: string | null): boolean {
  if (section.length < TARGET_SECTION_LENGTH) return false;
  const isBlockBoundary =
    openFence === null && section.textLines.at(-1) === '' && TOP_LEVEL_BLOCK_START.test(textLine);
  return isBlockBoundary || section.length > MAX_SECTION_LENGTH;
}

function convertSection({ textLines, repeatsTableHeader }: Section, progress: number): LineBatch {
  // The closing delimiter of front matter would turn the fields above it into a heading.
  const frontMatterEndIndex =
    textLines[0] === FRONT_MATTER_DELIMITER ? textLines.indexOf(FRONT_MATTER_DELIMITER, 1) : -1;
  const source = textLines.map((text, index) => (index === frontMatterEndIndex ? '' : text));
  return { lines: convertMarkdown(source.join('\n')).slice(repeatsTableHeader ? 1 : 0), progress };
}

export async function* readMarkdownLines(file: SourceFile): AsyncGenerator<LineBatch> {
  let section: Section = { textLines: [], length: 0, repeatsTableHeader: false };
  let openFence: string | null = null;
  for await (const { textLines, progress } of readTextLines(file)) {
    for (const textLine of textLines) {
      if (endsBefore(section, textLine, openFence)) {
        yield convertSection(section, progress);
        await file.yieldIfDue();
        section = createNextSection(section, openFence);
      }
      // Text pasted from a web page has no-break spaces, which the lexer rejects after a marker.
      section.textLines.push(textLine.trim() === '' ? '' : textLine.replaceAll('\u00a0', ' '));
      section.length += textLine.length + 1;
      openFence = updateOpenFence(openFence, textLine);
    }
  }
  yield convertSection(section, 1);
}
