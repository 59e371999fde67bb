import { buildPage, createLine } from '@/lib/extraction/page-builder';
import type { ManifestEntry } from '@/scripts/evaluation/extraction/manifest';
import { scoreExtraction } from '@/scripts/evaluation/extraction/score-extraction';

const PAGES = [
  ['Rent is due', 'monthly.'],
  ['Bolt | 10 | 0.25', 'Nut | 200 | 0.10'],
].map((texts, pageIndex) => ({
  ...buildPage(
    texts.map((text) => createLine('paragraph', text)),
    { pageNumber: pageIndex + 1 },
  ),
  pageIndex,
  startOffset: 0,
}));

const EMPTY_ENTRY: ManifestEntry = {
  fileName: 'lease.pdf',
  expectedOutcome: 'ready',
  expectedPhrases: [],
  expectedRows: [],
  forbiddenPhrases: [],
};

function listFailedChecks(expectations: Partial<ManifestEntry>) {
  const checks = scoreExtraction(
    { ...EMPTY_ENTRY, ...expectations },
    { outcome: 'ready', reason: null, pages: PAGES },
  );
  return checks.filter((check) => !check.hasPassed).map((check) => check.kind);
}

test.each([
  ['a phrase across a line break', { expectedPhrases: [{ text: 'due monthly', page: 1 }] }],
  ['another letter case after OCR', { requires: 'ocr', expectedPhrases: [{ text: 'RENT' }] }],
  ['a row with other cells in between', { expectedRows: [['Bolt', '0.25']] }],
])('accepts %s', (_, expectations) => {
  expect(listFailedChecks(expectations)).toEqual([]);
});

test.each<[string, Partial<ManifestEntry>, string]>([
  ['another outcome', { expectedOutcome: 'failed' }, 'outcome'],
  ['a phrase on another page', { expectedPhrases: [{ text: 'Rent', page: 2 }] }, 'phrase'],
  ['another letter case in digital text', { expectedPhrases: [{ text: 'RENT' }] }, 'phrase'],
  ['cells on two lines', { expectedRows: [['Bolt', '200']] }, 'row'],
  ['cells in another order', { expectedRows: [['0.25', 'Bolt']] }, 'row'],
  ['a forbidden phrase', { forbiddenPhrases: ['Nut'] }, 'forbiddenPhrase'],
])('rejects %s', (_, expectations, expectedKind) => {
  expect(listFailedChecks(expectations)).toEqual([expectedKind]);
});
