const BYTE_UNITS = ['bytes', 'KB', 'MB', 'GB'];

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** `formatCount(1200, 'document')` returns "1,200 documents". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, as both platforms' file managers do. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** `formatSeconds(40)` returns "0.04 s"; `formatSeconds(3100)` returns "3.1 s". */
export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(durationMs < 100 ? 2 : 1)} s`;
}

export function formatRecordingLength(durationSec: number): string {
  return durationSec < 60 ? `${Math.round(durationSec)} s` : `${Math.round(durationSec / 60)} min`;
}
