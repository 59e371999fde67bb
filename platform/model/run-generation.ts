import { runWithTimeout } from '@/lib/async/run-with-timeout';
import type { TimerSource } from '@/lib/services/clock';
import type { PlatformName } from '@/lib/services/interface-services';
import type {
  GenerationFailureReason,
  GenerationRequest,
  GenerationResult,
} from '@/lib/services/local-model';
import { getLocalModelModule } from '@/modules/local-model';
import { pollValue } from '@/platform/poll-value';

import { runNativeRequest, type NativeResult } from './run-native-request';

// The model is busy while a cancelled request stops, and while it serves another app.
const BUSY_TIMEOUT_MS = 5_000;

const FAILURE_REASONS: Partial<Record<string, GenerationFailureReason>> = {
  ERR_OVERFLOW: 'overflow',
  ERR_REFUSED: 'refused',
  ERR_RATE_LIMITED: 'rateLimited',
  ERR_BUSY: 'rateLimited',
  ERR_UNAVAILABLE: 'unavailable',
  ERR_UNSUPPORTED_LANGUAGE: 'unsupportedLanguage',
};

/** Runs one request that has left the queue. */
export async function runGeneration(
  platform: PlatformName,
  clock: TimerSource,
  request: GenerationRequest,
): Promise<GenerationResult> {
  const { timeoutMs, signal } = request;
  const timedResult = await runWithTimeout({ clock, timeoutMs, signal }, (stopSignal) =>
    pollValue({
      clock,
      timeoutMs: BUSY_TIMEOUT_MS,
      readValue: () => streamText(platform, request, stopSignal),
      isDone: (result) => result.kind === 'success' || result.reason !== 'ERR_BUSY',
    }),
  );
  if (timedResult.kind === 'failure') return timedResult;

  const result = timedResult.value;
  if (result.kind === 'success') return result;
  return { kind: 'failure', reason: FAILURE_REASONS[result.reason] ?? 'unknown' };
}

function streamText(
  platform: PlatformName,
  { prompt: { instructions, input }, maxOutputTokens, onText }: GenerationRequest,
  signal: AbortSignal,
): Promise<NativeResult> {
  const nativeModel = getLocalModelModule();
  return runNativeRequest(signal, async (requestId) => {
    let cumulativeText = '';
    const subscription = nativeModel.addListener('onText', (event) => {
      if (event.requestId !== requestId || signal.aborted) return;
      cumulativeText = platform === 'android' ? cumulativeText + event.text : event.text;
      onText?.(cumulativeText);
    });
    try {
      return await nativeModel.generateText(requestId, instructions, input, maxOutputTokens);
    } finally {
      subscription.remove();
    }
  });
}
