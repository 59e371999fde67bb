import type { Result } from './result';

/** A word or phrase. Times are measured from the start of the file. */
export interface TranscriptSegment {
  text: string;
  startSec: number;
  endSec: number;
}

export interface TranscriptionRequest {
  fileUri: string;
  startSec: number;
  /** At most 55 seconds after `startSec`. */
  endSec: number;
  signal: AbortSignal;
}

export interface DictationRequest {
  /** Aborting ends the recording and resolves with the text recognized so far. */
  stopSignal: AbortSignal;
  /** Receives the cumulative text, not a delta. */
  onText: (text: string) => void;
}

export type SpeechFailureReason =
  | 'speechPermissionDenied'
  | 'speechLanguageMissing'
  | 'speechUnavailable'
  | 'noAudioTrack'
  | 'transcriptionFailed';

/** Speech to text. Fails with `speechUnavailable` unless on-device recognition is certain. */
export interface Transcriber {
  getDurationSec(fileUri: string): Promise<Result<number, SpeechFailureReason>>;
  /** A window without speech succeeds with no segments. */
  transcribeWindow(
    request: TranscriptionRequest,
  ): Promise<Result<TranscriptSegment[], SpeechFailureReason>>;
  transcribeMicrophone(request: DictationRequest): Promise<Result<string, SpeechFailureReason>>;
}
