import type { TimeSlicer } from '@/lib/async/time-slicer';
import { sumValues } from '@/lib/extraction/layout/statistics';
import type { PageContent, TextRun } from '@/lib/extraction/layout/text-run';

import { hasUnreadContent } from './has-unread-content';
import type { PDFPageProxy } from './pdfjs';
import { readAnnotationRuns } from './read-annotation-runs';
import { readTextRuns } from './read-text-runs';
import { restoreSoftHyphens } from './restore-soft-hyphens';
import { restoreSpelling } from './restore-spelling';

// A font without a Unicode mapping yields its glyph indexes: control codes, private use
// characters, or the punctuation at the start of ASCII.
const UNMAPPED_CHARACTERS = /[\0-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]/g;
const RARE_PUNCTUATION = /[!"#&'*;<=>?@\\^]/g;
const MAX_UNMAPPED_SHARE = 0.1;
const MAX_RARE_PUNCTUATION_SHARE = 0.25;
const MIN_DISTINCT_PUNCTUATION_COUNT = 5;
// Icon and math fonts are legitimately unmapped, but they contribute few characters.
const MIN_GARBLED_PAGE_SHARE = 0.1;

interface TextLayer extends PageContent {
  needsOcr: boolean;
}

function isGarbled(text: string): boolean {
  if ((text.match(UNMAPPED_CHARACTERS)?.length ?? 0) > MAX_UNMAPPED_SHARE * text.length)
    return true;
  const punctuation = text.match(RARE_PUNCTUATION) ?? [];
  return (
    punctuation.length > MAX_RARE_PUNCTUATION_SHARE * text.length &&
    new Set(punctuation).size >= MIN_DISTINCT_PUNCTUATION_COUNT &&
    !/[a-z]{3}/.test(text)
  );
}

function listGarbledFonts(runs: TextRun[]): string[] {
  const textByFont = new Map<string, string>();
  for (const { fontName, text } of runs)
    textByFont.set(fontName, (textByFont.get(fontName) ?? '') + text);
  const minLength = MIN_GARBLED_PAGE_SHARE * sumValues(runs, (run) => run.text.length);
  return [...textByFont]
    .filter(([, text]) => text.length >= minLength && isGarbled(text))
    .map(([fontName]) => fontName);
}

/** Reads a page's usable digital text and decides whether OCR could find more. */
export async function readTextLayer(page: PDFPageProxy, slicer: TimeSlicer): Promise<TextLayer> {
  const viewport = page.getViewport({ scale: 1 });
  const drawnRuns = await readTextRuns(page, viewport, slicer);
  await slicer.yieldIfDue();
  const allRuns = await restoreSpelling(page, restoreSoftHyphens(drawnRuns));
  await slicer.yieldIfDue();
  const garbledFonts = listGarbledFonts(allRuns);
  const runs = allRuns.filter((run) => !garbledFonts.includes(run.fontName));
  return {
    runs: runs.concat(await readAnnotationRuns(page, viewport, runs)),
    width: viewport.width,
    height: viewport.height,
    needsOcr: garbledFonts.length > 0 || (await hasUnreadContent(page, runs)),
  };
}
