import { setCacheEntry } from '@/lib/lexicon/set-cache-entry';

function fillCache(keyCount: number) {
  const cache = new Map();
  for (let index = 0; index < keyCount; index++) setCacheEntry(cache, `key${index}`, index);
  return cache;
}

it('keeps every entry below the limit', () => {
  expect(fillCache(40_000).size).toBe(40_000);
});

it('evicts only the oldest entries of a full cache', () => {
  const keys = [...fillCache(40_001).keys()];

  expect([keys[0], keys.at(-1)]).toEqual(['key4000', 'key40000']);
});
