import type { RecognitionFailureReason } from '@/lib/services/text-recognizer';
import type { SpeechFailureReason } from '@/lib/services/transcriber';

export type ExtractionFailureReason =
  | 'passwordProtected'
  | 'corrupted'
  | 'word95Format'
  | 'tooManyPages'
  | 'tooManyCells'
  | 'tooMuchText'
  | 'archiveTooLarge'
  | 'recordingTooLong'
  | RecognitionFailureReason
  | SpeechFailureReason;

/** Ends an extractor's page stream with a reason that the Documents tab can explain. */
export class ExtractionError extends Error {
  readonly reason: ExtractionFailureReason;

  constructor(reason: ExtractionFailureReason, options?: ErrorOptions) {
    super(`Extraction failed with reason ${reason}`, options);
    this.name = 'ExtractionError';
    this.reason = reason;
  }
}
