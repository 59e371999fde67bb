import type { ExtractedPage } from '@/lib/documents/page';
import type { ExtractionStep } from '@/lib/extraction/extractor';
import { layOutPages } from '@/lib/extraction/layout/lay-out-pages';
import type { TextRun } from '@/lib/extraction/layout/text-run';
import { countCjkCharacters } from '@/lib/extraction/layout/writing-systems';
import { sliceSpan } from '@/lib/text/text-span';

const PAGE_SIZE = { width: 600, height: 800 };
const CHARACTER_WIDTH = 5;
const LINE_HEIGHT = 12;
const BODY_LEFT = 50;
const BODY_TOP = 200;

/** A run in a font whose characters are half an em wide. */
export function createRun(
  text: string,
  left: number,
  centerY: number,
  style: Partial<TextRun> = {},
): TextRun {
  const { fontSize = 10 } = style;
  const width = ((text.length + countCjkCharacters(text)) * fontSize) / 2;
  const box = {
    x: left / PAGE_SIZE.width,
    y: (centerY - fontSize / 2) / PAGE_SIZE.height,
    width: width / PAGE_SIZE.width,
    height: fontSize / PAGE_SIZE.height,
  };
  return {
    text,
    left,
    right: left + width,
    centerY,
    fontSize,
    angle: 0,
    fontName: 'regular',
    box,
    ...style,
  };
}

/** Positions `lines` as they look in the source code. Two or more spaces separate runs. */
export function typesetLines(lines: string[], { top = BODY_TOP, lineHeight = LINE_HEIGHT } = {}) {
  return lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map((match) =>
      createRun(match[0], BODY_LEFT + match.index * CHARACTER_WIDTH, top + lineIndex * lineHeight),
    ),
  );
}

export async function collectPages(steps: AsyncIterable<ExtractionStep>) {
  const pages: ExtractedPage[] = [];
  for await (const { page } of steps) pages.push(page);
  return pages;
}

export function layOutTestPages(runsByPage: TextRun[][]) {
  const readContent = async (pageIndex: number) => ({ ...PAGE_SIZE, runs: runsByPage[pageIndex] });
  return collectPages(
    layOutPages(
      { pageCount: runsByPage.length, hasPageNumbers: true, readContent },
      { startPageIndex: 0, signal: new AbortController().signal },
    ),
  );
}

export async function layOutTestPage(runs: TextRun[]) {
  return (await layOutTestPages([runs]))[0];
}

export function listLineTexts(page: ExtractedPage, kind?: string) {
  return page.lines
    .filter((line) => !kind || line.kind === kind)
    .map((line) => sliceSpan(page.text, line));
}

/** Returns the logical lines of a page that looks like `lines`. */
export async function layOutText(lines: string[]) {
  return listLineTexts(await layOutTestPage(typesetLines(lines)));
}
