import type { Transcriber, TranscriptionRequest } from '@/lib/services/transcriber';
import { waitUntil } from '@/test/support/wait-until';

/** An MP3 signature, which is all that the import reads of a recording itself. */
export const RECORDING_BYTES = new Uint8Array([0x49, 0x44, 0x33, 3, 0, 0, 0, 0, 0, 0]);

/** Hears one sentence per window, and can block or fail from a chosen time onward. */
export class PausableTranscriber implements Transcriber {
  readonly requestedStartSecs: number[] = [];
  pauseAtSec = Infinity;
  failAtSec = Infinity;
  private pausedRequest: { signal: AbortSignal; resume: () => void } | null = null;

  constructor(private readonly durationSec = 300) {}

  async getDurationSec() {
    return { kind: 'success', value: this.durationSec } as const;
  }

  async transcribeWindow({ startSec, endSec, signal }: TranscriptionRequest) {
    this.requestedStartSecs.push(startSec);
    if (startSec >= this.pauseAtSec) {
      await new Promise<void>((resume) => (this.pausedRequest = { signal, resume }));
    }
    if (startSec >= this.failAtSec) {
      return { kind: 'failure', reason: 'transcriptionFailed' } as const;
    }
    const middleSec = Math.round((startSec + endSec) / 2);
    const text = `The lecture reaches second ${middleSec}.`;
    return {
      kind: 'success' as const,
      value: [{ text, startSec: middleSec, endSec: middleSec + 1 }],
    };
  }

  async transcribeMicrophone() {
    return { kind: 'failure', reason: 'speechUnavailable' } as const;
  }

  waitUntilPaused() {
    return waitUntil(() => this.pausedRequest?.signal.aborted === false);
  }

  resumeTranscription() {
    this.pauseAtSec = Infinity;
    this.pausedRequest?.resume();
    this.pausedRequest = null;
  }
}
