import type { Result } from './result';

export type ModelStatus = 'ready' | 'notSupported' | 'disabled' | 'downloading';

export interface Prompt {
  /** Written by the app. Never contains text from a document or a question. */
  instructions: string;
  input: string;
}

export interface GenerationRequest {
  prompt: Prompt;
  maxOutputTokens: number;
  /** Counted from the moment the request leaves the queue. */
  timeoutMs: number;
  signal?: AbortSignal;
  /** Receives the cumulative text, not a delta. */
  onText?: (text: string) => void;
}

export type GenerationFailureReason =
  | 'overflow'
  | 'refused'
  | 'rateLimited'
  | 'unavailable'
  | 'unsupportedLanguage'
  | 'timeout'
  | 'cancelled'
  | 'unknown';

export type GenerationResult = Result<string, GenerationFailureReason>;

/** The operating system's on-device language model. It serves one request at a time. */
export interface LocalModel {
  getStatus(): Promise<ModelStatus>;
  /** For status `disabled`: opens Settings on iOS, starts the download on Android. */
  enableModel(): Promise<void>;
  /** Returns the token limit for input and output together. Always positive. */
  getContextSize(): Promise<number>;
  /** Returns null where the platform has no tokenizer. */
  countTokens(text: string): Promise<number | null>;
  generateText(request: GenerationRequest): Promise<GenerationResult>;
}
