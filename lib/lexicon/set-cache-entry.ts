// Holds every stem of the lexicon, or the distinct words of about 10,000 chunks.
const MAX_ENTRY_COUNT = 40_000;
// Evicting one entry at a time would create an iterator for each insertion.
const EVICTED_ENTRY_COUNT = 4_000;

/** Adds an entry to `cache`. A full cache first evicts its oldest entries. */
export function setCacheEntry<Value>(cache: Map<string, Value>, key: string, value: Value): void {
  if (cache.size >= MAX_ENTRY_COUNT) {
    for (const oldestKey of cache.keys()) {
      if (cache.size <= MAX_ENTRY_COUNT - EVICTED_ENTRY_COUNT) break;
      cache.delete(oldestKey);
    }
  }
  cache.set(key, value);
}
