import { restoreSoftHyphens } from '@/lib/extraction/pdf/restore-soft-hyphens';
import { createRun } from '@/test/lib/extraction/layout/lay-out-test-pages';

const LINES = [
  'Notice must be',
  'given before the termi',
  'nation of the',
  'lease, and it',
  'must be in',
];

function restoreSecondLine(rightEdges: number[]) {
  const runs = LINES.map((text, index) =>
    createRun(text, 50, 200 + index * 12, { right: rightEdges[index] }),
  );
  return restoreSoftHyphens(runs)[1].text;
}

test('restores the hyphen of a justified line that ends one hyphen short', () => {
  expect(restoreSecondLine([200, 196.7, 200, 200, 200])).toBe('given before the termi-');
});

test('adds no hyphen to ragged text', () => {
  expect(restoreSecondLine([200, 196.7, 191, 200.4, 185])).toBe('given before the termi');
});
