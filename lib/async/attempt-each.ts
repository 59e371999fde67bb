import { assertNotAborted } from './abort';

/** Runs `operation` on the items in turn, even after one fails. Then rethrows the first error. */
export async function attemptEach<Item>(
  items: readonly Item[],
  signal: AbortSignal,
  operation: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    assertNotAborted(signal);
    await operation(item).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
