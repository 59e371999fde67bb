// Half of the 50 ms limit on blocking the JavaScript thread, to leave time for the last work unit.
const SLICE_DURATION_MS = 25;

export interface TimeSlicer {
  /** Lets touch handling and rendering run if the current slice is used up. */
  yieldIfDue(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceStartMs = Date.now();
  return {
    async yieldIfDue() {
      if (Date.now() - sliceStartMs < SLICE_DURATION_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    },
  };
}
