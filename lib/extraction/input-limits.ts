const MEGABYTE = 1_000_000;

export const INPUT_LIMITS = {
  maxDocumentBytes: 200 * MEGABYTE,
  maxPlainTextBytes: 50 * MEGABYTE,
  // In UTF-16 code units. Cell separators and JSON paths make text longer than its source file.
  maxExtractedTextLength: 100_000_000,
  maxInflatedBytes: 200 * MEGABYTE,
  maxRecordingBytes: 4_000 * MEGABYTE,
  maxRecordingSec: 6 * 60 * 60,
  maxPageCount: 5_000,
  maxCellCount: 1_000_000,
} as const;
