import type { AnswerMode } from '@/lib/threads/message';

interface ModeLimits {
  passageCount: number;
  /** For one question, without retries and extra verification batches. */
  maxModelCallCount: number;
  /** Reserved in the model's window for the answer. */
  outputTokenCount: number;
  /** A summary reads by position, so it has limits of its own. */
  summary: { passageCount: number; sectionCount: number; sentenceCount: number };
}

// A 4,096-token window holds about 10 passages, so a summary takes about 1, 6 or 27 writing calls.
export const MODE_LIMITS: Record<AnswerMode, ModeLimits> = {
  standard: {
    passageCount: 6,
    maxModelCallCount: 2,
    outputTokenCount: 400,
    summary: { passageCount: 10, sectionCount: 5, sentenceCount: 8 },
  },
  deepThink: {
    passageCount: 12,
    maxModelCallCount: 5,
    outputTokenCount: 1024,
    summary: { passageCount: 48, sectionCount: 8, sentenceCount: 16 },
  },
  maximum: {
    passageCount: 24,
    maxModelCallCount: 8,
    outputTokenCount: 1024,
    summary: { passageCount: 240, sectionCount: 12, sentenceCount: 30 },
  },
};

/** The calls left for reading and writing, after one to split the question and one to verify. */
export function getWritingCallLimit(mode: AnswerMode): number {
  return Math.max(1, MODE_LIMITS[mode].maxModelCallCount - 2);
}
