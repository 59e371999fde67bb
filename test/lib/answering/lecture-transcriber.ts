import type { Transcriber } from '@/lib/services/transcriber';

import { listNumbers } from './test-documents';

/** Hears a sentence every five seconds, which is about the pace of speech. */
export function createLectureTranscriber(minuteCount: number): Transcriber {
  const segments = listNumbers(minuteCount * 12).map((step) => ({
    text: `In step ${step} the membrane pump moves sodium ions out of the living cell.`,
    startSec: (step - 1) * 5,
    endSec: step * 5 - 1,
  }));
  return {
    getDurationSec: async () => ({ kind: 'success', value: minuteCount * 60 }),
    transcribeWindow: async ({ startSec, endSec }) => ({
      kind: 'success',
      value: segments.filter((segment) => segment.endSec > startSec && segment.startSec < endSec),
    }),
    transcribeMicrophone: async () => ({ kind: 'failure', reason: 'speechUnavailable' }),
  };
}
