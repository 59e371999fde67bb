const TIMEOUT_MS = 30_000;

/** Evaluates `condition` once per event loop turn until it is truthy. */
export async function waitUntil(condition: () => unknown) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition was still false after ${TIMEOUT_MS} ms: ${condition}`);
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}
