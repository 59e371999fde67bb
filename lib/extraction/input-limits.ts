const MEGABYTE = 1_000_000;

export const INPUT_LIMITS = {
  maxDocumentBytes: 200 * MEGABYTE,
  maxPlainTextBytes: 50 * MEGABYTE,
  maxInflatedBytes: 200 * MEGABYTE,
  maxRecordingBytes: 4_000 * MEGABYTE,
  maxRecordingSec: 6 * 60 * 60,
  maxPageCount: 5_000,
  maxCellCount: 1_000_000,
} as const;
