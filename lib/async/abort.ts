export class AbortError extends Error {
  constructor() {
    super('The operation was aborted by its signal');
    this.name = 'AbortError';
  }
}

/** Hermes has no `AbortSignal.throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

/** Calls `listener` on abort, at once if `signal` is already aborted. Returns the unsubscribe function. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  listener: () => void,
): () => void {
  if (signal?.aborted) listener();
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}
