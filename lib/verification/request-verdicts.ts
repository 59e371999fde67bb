import { countPromptTokens } from '@/lib/answering/token-budget';
import type { GenerationFailureReason, LocalModel } from '@/lib/services/local-model';
import type { Result } from '@/lib/services/result';

import { buildEntailmentPrompt, type EntailmentItem } from './entailment-prompt';
import { parseEntailmentReply, type Verdict } from './parse-entailment-reply';
import type { NotCheckedReason } from './sentence-check';

// A full batch is about 10 s of reading and writing for a model that writes 27 tokens a second.
const ENTAILMENT_TIMEOUT_MS = 20_000;
// A small model loses count in a longer list, and one lost line makes the whole reply unparsable.
const MAX_BATCH_ITEM_COUNT = 16;
const OUTPUT_TOKENS_PER_ITEM = 12;

export type VerdictResult = Result<Verdict, NotCheckedReason>;

interface VerdictRequest {
  localModel: LocalModel;
  question: string;
  signal?: AbortSignal;
}

type BatchResult = Result<Verdict[], GenerationFailureReason | 'unparsableReply'>;

async function requestBatch(
  { localModel, question, signal }: VerdictRequest,
  items: EntailmentItem[],
): Promise<BatchResult> {
  if (signal?.aborted) return { kind: 'failure', reason: 'cancelled' };
  const prompt = buildEntailmentPrompt(question, items);
  const maxOutputTokens = items.length * OUTPUT_TOKENS_PER_ITEM;
  const tokenCount = (await countPromptTokens(localModel, prompt)) + maxOutputTokens;
  if (tokenCount > (await localModel.getContextSize()))
    return { kind: 'failure', reason: 'overflow' };

  const reply = await localModel.generateText({
    prompt,
    maxOutputTokens,
    timeoutMs: ENTAILMENT_TIMEOUT_MS,
    signal,
  });
  if (signal?.aborted) return { kind: 'failure', reason: 'cancelled' };
  if (reply.kind === 'failure') return reply;
  const verdicts = parseEntailmentReply(reply.value, items.length);
  return verdicts
    ? { kind: 'success', value: verdicts }
    : { kind: 'failure', reason: 'unparsableReply' };
}

function getNotCheckedReason(
  reason: GenerationFailureReason | 'unparsableReply',
): NotCheckedReason {
  switch (reason) {
    case 'timeout':
    case 'cancelled':
    case 'unparsableReply':
    case 'unsupportedLanguage':
      return reason;
    default:
      return 'modelFailed';
  }
}

/**
 * Returns one result per item. A batch that overflows the model's window is halved. Any other
 * failure applies to the remaining items too, so that a stalled model costs one timeout.
 */
export async function requestVerdicts(
  request: VerdictRequest,
  items: EntailmentItem[],
): Promise<VerdictResult[]> {
  const results: VerdictResult[] = [];
  let batchSize = MAX_BATCH_ITEM_COUNT;
  while (results.length < items.length) {
    const batch = items.slice(results.length, results.length + batchSize);
    const result = await requestBatch(request, batch).catch((): BatchResult => ({
      kind: 'failure',
      reason: 'unknown',
    }));
    if (result.kind === 'success') {
      result.value.forEach((value) => results.push({ kind: 'success', value }));
    } else if (result.reason === 'overflow' && batch.length > 1) {
      batchSize = Math.ceil(batch.length / 2);
    } else {
      const failure: VerdictResult = {
        kind: 'failure',
        reason: getNotCheckedReason(result.reason),
      };
      return items.map((_, index) => results[index] ?? failure);
    }
  }
  return results;
}
