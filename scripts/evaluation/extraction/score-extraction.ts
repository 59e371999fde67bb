import type { ExtractedPage } from '@/lib/documents/page';
import { intersectSpans } from '@/lib/text/text-span';

import type { FileExtraction } from './extract-file';
import type { ManifestEntry } from './manifest';

export type CheckKind = 'outcome' | 'phrase' | 'row' | 'forbiddenPhrase' | 'boxes';

export interface Check {
  kind: CheckKind;
  description: string;
  hasPassed: boolean;
}

function normalizeText(text: string, { requires }: ManifestEntry): string {
  const words = requires === 'speech' ? text.replace(/\p{P}/gu, '') : text;
  return (requires ? words.toLowerCase() : words).replace(/\p{White_Space}+/gu, ' ');
}

function containsInOrder(line: string, cells: string[]): boolean {
  let searchOffset = 0;
  return cells.every((cell) => {
    const cellOffset = line.indexOf(cell, searchOffset);
    searchOffset = cellOffset + cell.length;
    return cellOffset >= 0;
  });
}

function hasBoxForEachLine({ lines, boxes }: ExtractedPage): boolean {
  return lines.every((line) => boxes.some((box) => intersectSpans(line, box)));
}

function createCheck(kind: CheckKind, description: string, hasPassed: boolean): Check {
  return { kind, description, hasPassed };
}

export function scoreExtraction(
  entry: ManifestEntry,
  { outcome, reason, pages }: FileExtraction,
): Check[] {
  const lines = pages
    .flatMap((page) => page.text.split('\n'))
    .map((line) => normalizeText(line, entry));

  function containsPhrase(phrase: string, pageNumber?: number | null): boolean {
    const searchedPages = pages.filter((page) => !pageNumber || page.pageNumber === pageNumber);
    return normalizeText(searchedPages.map((page) => page.text).join('\n'), entry).includes(
      normalizeText(phrase, entry),
    );
  }

  function containsRow(cells: string[]): boolean {
    const normalizedCells = cells.map((cell) => normalizeText(cell, entry));
    return lines.some((line) => containsInOrder(line, normalizedCells));
  }

  const hasExpectedOutcome =
    outcome === entry.expectedOutcome && reason === (entry.expectedReason ?? reason);
  return [
    createCheck(
      'outcome',
      `expected ${entry.expectedReason ?? entry.expectedOutcome}, got ${reason ?? outcome}`,
      hasExpectedOutcome,
    ),
    ...entry.expectedPhrases.map(({ text, page }) =>
      createCheck('phrase', text, containsPhrase(text, page)),
    ),
    ...entry.expectedRows.map((cells) => createCheck('row', cells.join(' | '), containsRow(cells))),
    ...entry.forbiddenPhrases.map((phrase) =>
      createCheck('forbiddenPhrase', phrase, !containsPhrase(phrase)),
    ),
    ...pages
      .filter((page) => page.aspectRatio !== null)
      .map((page) => createCheck('boxes', `page ${page.pageIndex + 1}`, hasBoxForEachLine(page))),
  ];
}
