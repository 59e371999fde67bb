// The Transcriber accepts 55 s. One second less leaves room for rounding.
const MAX_WINDOW_SEC = 54;
// Long enough that a word cut off by one window is whole in the other, with context around it.
const OVERLAP_SEC = 6;

export interface TimeRange {
  startSec: number;
  endSec: number;
}

/** Returns overlapping windows of equal length: at least 30 s, unless the recording is shorter. */
export function planWindows(durationSec: number): TimeRange[] {
  const windowCount = Math.max(
    1,
    Math.ceil((durationSec - OVERLAP_SEC) / (MAX_WINDOW_SEC - OVERLAP_SEC)),
  );
  const stepSec = Math.max(durationSec - OVERLAP_SEC, 0) / windowCount;
  return Array.from({ length: windowCount }, (_, index) => ({
    startSec: index * stepSec,
    endSec: index === windowCount - 1 ? durationSec : (index + 1) * stepSec + OVERLAP_SEC,
  }));
}
