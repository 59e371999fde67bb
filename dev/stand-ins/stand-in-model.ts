import { estimateTokenCount, formatPromptText } from '@/lib/answering/token-budget';
import type { GenerationRequest, GenerationResult, LocalModel } from '@/lib/services/local-model';

import { isEntailmentPrompt, writeEntailmentReply } from './entailment-reply';
import { writeReply } from './stand-in-model-replies/write-reply';
import type { StandInOptions, StandInOptionsStore } from './stand-in-options';

/** Copies sentences from the prompt's passages. It sees only the prompt, as the real model does. */
export function createStandInModel(options: StandInOptionsStore): LocalModel {
  return {
    getStatus: async () => options.getState().modelStatus,
    enableModel: async () => options.setState({ modelStatus: 'ready' }),
    getContextSize: async () => options.getState().contextSize,
    countTokens: async () => null,
    generateText: (request) => generateText(request, options.getState()),
  };
}

async function generateText(
  request: GenerationRequest,
  options: StandInOptions,
): Promise<GenerationResult> {
  const { prompt, maxOutputTokens, signal } = request;
  if (signal?.aborted) return { kind: 'failure', reason: 'cancelled' };
  if (options.modelStatus !== 'ready') return { kind: 'failure', reason: 'unavailable' };
  if (estimateTokenCount(formatPromptText(prompt)) + maxOutputTokens > options.contextSize) {
    return { kind: 'failure', reason: 'overflow' };
  }
  if (!isEntailmentPrompt(prompt)) {
    return streamReply(writeReply(prompt, options), request, options.wordDelayMs);
  }
  if (options.shouldTimeOutVerification) return { kind: 'failure', reason: 'timeout' };
  return streamReply(writeEntailmentReply(prompt), request, options.wordDelayMs);
}

async function streamReply(
  reply: string,
  { signal, onText }: GenerationRequest,
  wordDelayMs: number,
): Promise<GenerationResult> {
  for (const word of reply.matchAll(/\S+/g)) {
    if (wordDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, wordDelayMs));
    if (signal?.aborted) return { kind: 'failure', reason: 'cancelled' };
    onText?.(reply.slice(0, word.index + word[0].length));
  }
  return { kind: 'success', value: reply };
}
