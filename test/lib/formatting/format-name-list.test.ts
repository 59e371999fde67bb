import { formatNameList } from '@/lib/formatting/format-name-list';

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c', 'd', 'e'], 'a, b, c and 2 more'],
])('formats %j as %s', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});
