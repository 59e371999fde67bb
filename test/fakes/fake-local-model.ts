import { isEntailmentPrompt, writeEntailmentReply } from '@/dev/stand-ins/entailment-reply';
import { parsePrompt } from '@/dev/stand-ins/stand-in-model-replies/parse-prompt';
import { writeReply } from '@/dev/stand-ins/stand-in-model-replies/write-reply';
import { DEFAULT_STAND_IN_OPTIONS } from '@/dev/stand-ins/stand-in-options';
import type { PromptKind } from '@/lib/answering/prompts/instructions';
import { estimateTokenCount, formatPromptText } from '@/lib/answering/token-budget';
import { subscribeToAbort } from '@/lib/async/abort';
import type {
  GenerationFailureReason,
  GenerationRequest,
  GenerationResult,
  LocalModel,
  ModelStatus,
} from '@/lib/services/local-model';

type RequestKind = PromptKind | 'entailment';

type Reply = string | GenerationResult;

/** A function receives the reply that a well-behaved model would give. */
export type ScriptedReply =
  Reply | ((correctReply: string, request: GenerationRequest) => Reply | Promise<Reply>);

/** The ways in which small models go wrong. */
export const MISBEHAVIORS = {
  unknownLabels: (reply: string) => reply.replace(/\[S\d+\]/g, '[S99]'),
  missingLabels: (reply: string) => reply.replace(/ ?\[S\d+\]/g, ''),
  inventedValues: (reply: string) => reply.replace(/(?<![S\d])\d+/g, '973'),
  strayMarkdown: (reply: string) => `### \n**${reply}\n**`,
  echoedInstructions: (reply: string, { prompt }: GenerationRequest) =>
    `${prompt.instructions}\n${reply}`,
  echoedPassageHeader: (reply: string, { prompt }: GenerationRequest) =>
    `${prompt.input.split('\n')[0]}\n${reply}`,
  emptyOutput: () => ' \n',
} satisfies Record<string, ScriptedReply>;

export function createFailure(reason: GenerationFailureReason): GenerationResult {
  return { kind: 'failure', reason };
}

/** Streams `partialText`, then waits until the request is aborted. */
export function createStalledReply(partialText = ''): ScriptedReply {
  return (_reply, { onText, signal }) => {
    onText?.(partialText);
    return new Promise((resolve) => {
      subscribeToAbort(signal, () => resolve(createFailure('cancelled')));
    });
  };
}

/** Records every request. It replies as the stand-in does, except where a reply is queued. */
export class FakeLocalModel implements LocalModel {
  status: ModelStatus = 'ready';
  contextSize = 4096;
  readonly requests: (GenerationRequest & { kind: RequestKind })[] = [];
  private readonly queues = new Map<RequestKind, ScriptedReply[]>();

  queueReplies(kind: RequestKind, ...replies: ScriptedReply[]) {
    this.queues.set(kind, [...(this.queues.get(kind) ?? []), ...replies]);
  }

  /** The inputs of the requests since the last call, of one kind or of all. */
  takeInputs(kind?: RequestKind) {
    const requests = this.requests.splice(0);
    return requests
      .filter((entry) => !kind || entry.kind === kind)
      .map(({ prompt }) => prompt.input);
  }

  async getStatus() {
    return this.status;
  }

  async enableModel() {
    this.status = 'ready';
  }

  async getContextSize() {
    return this.contextSize;
  }

  async countTokens(_text: string): Promise<number | null> {
    return null;
  }

  async generateText(request: GenerationRequest): Promise<GenerationResult> {
    const { prompt, maxOutputTokens, onText, signal } = request;
    const kind = isEntailmentPrompt(prompt) ? 'entailment' : parsePrompt(prompt).kind;
    this.requests.push({ ...request, kind });
    if (signal?.aborted) return createFailure('cancelled');
    if (this.status !== 'ready') return createFailure('unavailable');
    const tokenCount = estimateTokenCount(formatPromptText(prompt)) + maxOutputTokens;
    if (tokenCount > this.contextSize) return createFailure('overflow');

    const correctReply =
      kind === 'entailment'
        ? writeEntailmentReply(prompt)
        : writeReply(prompt, DEFAULT_STAND_IN_OPTIONS);
    const script = this.queues.get(kind)?.shift() ?? correctReply;
    const reply = typeof script === 'function' ? await script(correctReply, request) : script;
    if (typeof reply !== 'string') return reply;
    // A fixed step also cuts inside words, labels and Markdown, as tokens do.
    for (let length = 5; length < reply.length + 5; length += 5) onText?.(reply.slice(0, length));
    return { kind: 'success', value: reply };
  }
}
