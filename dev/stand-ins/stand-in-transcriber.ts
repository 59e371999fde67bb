import sampleTranscripts from '@/dev/samples/transcripts.json';
import type { Transcriber } from '@/lib/services/transcriber';

type SampleTranscript = (typeof sampleTranscripts)[number];

const SPEECH_UNAVAILABLE = { kind: 'failure', reason: 'speechUnavailable' } as const;

/** Replays the transcripts of the sample recordings, which it identifies by SHA-256. */
export function createStandInTranscriber(
  hashFileUri: (fileUri: string) => Promise<string>,
): Transcriber {
  async function findTranscript(fileUri: string): Promise<SampleTranscript | undefined> {
    const sha256 = await hashFileUri(fileUri);
    return sampleTranscripts.find((transcript) => transcript.sha256 === sha256);
  }

  return {
    async getDurationSec(fileUri) {
      const transcript = await findTranscript(fileUri);
      return transcript ? { kind: 'success', value: transcript.durationSec } : SPEECH_UNAVAILABLE;
    },
    async transcribeWindow({ fileUri, startSec, endSec }) {
      const transcript = await findTranscript(fileUri);
      if (!transcript) return SPEECH_UNAVAILABLE;
      const segments = transcript.segments.filter(
        (segment) => segment.startSec >= startSec && segment.startSec < endSec,
      );
      return { kind: 'success', value: segments };
    },
    transcribeMicrophone: async () => SPEECH_UNAVAILABLE,
  };
}
