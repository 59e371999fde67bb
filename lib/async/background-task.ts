/** Work that is derived from stored state, and that never overlaps with itself. */
export interface BackgroundTask {
  /** Starts a run. Requests that arrive during a run are merged into one further run. */
  requestRun(): void;
  waitUntilIdle(): Promise<void>;
  /** Aborts the current run, waits for it to end, and ignores later requests. */
  stopTask(): Promise<void>;
}

export function createBackgroundTask(
  runOnce: (stopSignal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): BackgroundTask {
  const stopController = new AbortController();
  let isRunRequested = false;
  let currentLoop: Promise<void> | null = null;

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested && !stopController.signal.aborted) {
      isRunRequested = false;
      await runOnce(stopController.signal).catch(onError);
    }
    currentLoop = null;
  }

  async function waitUntilIdle(): Promise<void> {
    while (currentLoop) await currentLoop;
  }

  return {
    requestRun() {
      isRunRequested = true;
      // The microtask lets this assignment precede the loop's own reset of currentLoop.
      currentLoop ??= Promise.resolve().then(runWhileRequested);
    },
    waitUntilIdle,
    stopTask() {
      stopController.abort();
      return waitUntilIdle();
    },
  };
}
