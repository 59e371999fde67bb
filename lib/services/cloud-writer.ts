import type { Prompt } from './local-model';
import type { Result } from './result';

export type CloudAvailability = 'available' | 'unsupported' | 'quotaReached';

export type CloudFailureReason = 'unreachable' | 'refused' | 'quotaReached' | 'cancelled';

/** The platform vendor's private cloud model. */
export interface CloudWriter {
  /** Reads local system state. Sends no request. */
  getAvailability(): Promise<CloudAvailability>;
  /** Sends `prompt` off the device. The caller obtains consent and enforces the timeout. */
  writeAnswer(prompt: Prompt, signal: AbortSignal): Promise<Result<string, CloudFailureReason>>;
}
