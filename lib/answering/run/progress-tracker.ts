import type { AnswerOptions, AnswerProgress } from '@/lib/answering/question-request';
import type { Clock } from '@/lib/services/clock';
import type { StageTimings } from '@/lib/threads/message';

export interface ProgressTracker {
  reportProgress(changes: Partial<AnswerProgress>): void;
  /** The time spent so far, without the time that the consent sheet was open. */
  getTimingsMs(): StageTimings;
}

const TIMING_BY_STAGE: Record<AnswerProgress['stage'], keyof StageTimings | null> = {
  searching: 'retrieve',
  splitting: 'generate',
  reading: 'generate',
  awaitingConsent: null,
  writing: 'generate',
  verifying: 'verify',
};

export function createProgressTracker(
  clock: Clock,
  onProgress: AnswerOptions['onProgress'],
): ProgressTracker {
  const timingsMs: StageTimings = { retrieve: 0, generate: 0, verify: 0 };
  let stageStartMs = clock.getMonotonicMs();
  let progress: AnswerProgress = {
    stage: 'searching',
    route: 'onDevice',
    subQuestions: [],
    sources: [],
    reading: null,
    blocks: [],
  };

  function closeStage(): void {
    const nowMs = clock.getMonotonicMs();
    const timing = TIMING_BY_STAGE[progress.stage];
    if (timing) timingsMs[timing] += Math.round(nowMs - stageStartMs);
    stageStartMs = nowMs;
  }

  return {
    reportProgress(changes) {
      if (changes.stage) closeStage();
      progress = { ...progress, ...changes };
      onProgress?.(progress);
    },
    getTimingsMs() {
      closeStage();
      return { ...timingsMs };
    },
  };
}
