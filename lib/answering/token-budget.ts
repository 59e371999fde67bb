import type { LocalModel, Prompt } from '@/lib/services/local-model';

// English averages about 4. The lower figure leaves room for digits and punctuation.
const LATIN_CHARACTERS_PER_TOKEN = 3;
// The role markers that the platform puts around the instructions and the input.
const TEMPLATE_TOKEN_COUNT = 16;
// Everything but Latin letters and general punctuation.
const NON_LATIN_CHARACTERS = /[^\u0000-\u024f\u2000-\u206f]+/g;

/** A cautious estimate: 3 Latin characters, or 1 character of any other script, per token. */
export function estimateTokenCount(text: string): number {
  const latinCount = text.replace(NON_LATIN_CHARACTERS, '').length;
  return Math.ceil(latinCount / LATIN_CHARACTERS_PER_TOKEN) + text.length - latinCount;
}

/** Uses the model's own tokenizer where the platform has one. */
export async function countTextTokens(localModel: LocalModel, text: string): Promise<number> {
  return (await localModel.countTokens(text)) ?? estimateTokenCount(text);
}

export async function countPromptTokens(localModel: LocalModel, prompt: Prompt): Promise<number> {
  return TEMPLATE_TOKEN_COUNT + (await countTextTokens(localModel, formatPromptText(prompt)));
}

/** Every character of `prompt`, in the order that a model reads it. */
export function formatPromptText(prompt: Prompt): string {
  return `${prompt.instructions}\n\n${prompt.input}`;
}
