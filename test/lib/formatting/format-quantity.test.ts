import { formatByteCount, formatCount, formatSeconds } from '@/lib/formatting/format-quantity';

test.each([
  [1, '1 document'],
  [1_200, '1,200 documents'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'document')).toBe(expected);
});

test.each([
  [18, '18 bytes'],
  [214_000, '214 KB'],
  [999_700, '1 MB'],
  [8_240_000, '8.2 MB'],
  [4_000_000_000, '4 GB'],
])('formatByteCount formats %d as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [40, '0.04 s'],
  [3_140, '3.1 s'],
])('formatSeconds formats %d ms as %s', (durationMs, expected) => {
  expect(formatSeconds(durationMs)).toBe(expected);
});
