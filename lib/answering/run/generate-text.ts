import type { GenerationRequest, GenerationResult } from '@/lib/services/local-model';

import type { AnswerRun } from './answer-run';

// A recent phone needs about 2.7 s to start and 37 ms a token. These allow for a hot or older one.
const START_TIMEOUT_MS = 15_000;
const TOKEN_TIMEOUT_MS = 75;

/** Calls the on-device model with the run's signal, and a timeout that suits the output length. */
export function generateText(
  run: AnswerRun,
  request: Pick<GenerationRequest, 'prompt' | 'maxOutputTokens' | 'onText'>,
): Promise<GenerationResult> {
  return run.context.services.localModel.generateText({
    ...request,
    timeoutMs: START_TIMEOUT_MS + request.maxOutputTokens * TOKEN_TIMEOUT_MS,
    signal: run.abortController.signal,
  });
}
