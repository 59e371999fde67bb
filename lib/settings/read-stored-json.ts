import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/lib/services/key-value-store';

/** Returns null when `key` is absent, or its value is not JSON that matches `schema`. */
export async function readStoredJson<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await keyValueStore.getItem(key);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
