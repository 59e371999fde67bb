import { setCacheEntry } from './set-cache-entry';

export type Lookup<Value> = (keys: Iterable<string>) => Promise<Map<string, Value>>;

/** The returned function reads all uncached keys with one call to `selectValues`. */
export function createCachedLookup<Value>(
  selectValues: (keys: string[]) => Promise<Map<string, Value>>,
  defaultValue: Value,
): Lookup<Value> {
  const cache = new Map<string, Value>();
  return async (keys) => {
    const values = new Map<string, Value>();
    const uncachedKeys: string[] = [];
    for (const key of keys) {
      const value = cache.get(key);
      if (value === undefined) uncachedKeys.push(key);
      else values.set(key, value);
    }
    if (uncachedKeys.length === 0) return values;

    const selectedValues = await selectValues(uncachedKeys);
    for (const key of uncachedKeys) {
      const value = selectedValues.get(key) ?? defaultValue;
      setCacheEntry(cache, key, value);
      values.set(key, value);
    }
    return values;
  };
}
