import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import { countPromptTokens, countTextTokens } from '@/lib/answering/token-budget';
import type { LocalModel } from '@/lib/services/local-model';

import { buildPrompt, formatPassage, type PromptTemplate } from './build-prompt';

interface WindowLimits {
  outputTokenCount: number;
  /** Defaults to the window that the on-device model reports. */
  contextSize?: number;
}

interface FittedTemplate {
  template: PromptTemplate;
  maxOutputTokens: number;
  /** Left for passages. Negative when the question alone exceeds the window. */
  freeTokenCount: number;
}

export interface FittedPrompts<Item> extends FittedTemplate {
  /** The passages of each prompt, in label order. Empty when not even one passage fits. */
  batches: Item[][];
}

// Reached only by a window under 3,072 tokens, where the full reserve would leave no room to read.
const MAX_OUTPUT_SHARE = 1 / 3;
// The share of the input that history and sub-questions must leave to the passages.
const MIN_PASSAGE_SHARE = 0.7;
// The blank line after a passage, and tokens that split differently where two texts meet.
const SEPARATOR_TOKEN_COUNT = 3;

/** Drops history, then sub-questions, until enough of the window is left for passages. */
export async function fitTemplate(
  localModel: LocalModel,
  fullTemplate: PromptTemplate,
  limits: WindowLimits,
): Promise<FittedTemplate> {
  const contextSize = limits.contextSize ?? (await localModel.getContextSize());
  const maxOutputTokens = Math.min(
    limits.outputTokenCount,
    Math.floor(contextSize * MAX_OUTPUT_SHARE),
  );
  const inputTokenCount = contextSize - maxOutputTokens;

  let template = fullTemplate;
  for (;;) {
    const usedTokenCount = await countPromptTokens(localModel, buildPrompt(template, []));
    const freeTokenCount = inputTokenCount - usedTokenCount;
    const hasRoom = freeTokenCount >= inputTokenCount * MIN_PASSAGE_SHARE;
    const smallerTemplate = hasRoom ? null : shrinkTemplate(template);
    if (!smallerTemplate) return { template, maxOutputTokens, freeTokenCount };
    template = smallerTemplate;
  }
}

/**
 * Packs `passages`, given most important first, into at most `maxBatchCount` prompts that each fit
 * the window with their output. The least important passages are left out until they do.
 */
export async function fitPrompts<Item extends LabeledPassage>(
  localModel: LocalModel,
  content: { template: PromptTemplate; passages: Item[] },
  limits: WindowLimits & { maxBatchCount: number },
): Promise<FittedPrompts<Item>> {
  const fitted = await fitTemplate(localModel, content.template, limits);
  const tokenCounts = new Map<Item, number>();
  for (const passage of content.passages) {
    const tokenCount =
      (await countTextTokens(localModel, formatPassage(passage))) + SEPARATOR_TOKEN_COUNT;
    if (tokenCount <= fitted.freeTokenCount) tokenCounts.set(passage, tokenCount);
  }

  const rankedPassages = [...tokenCounts.keys()];
  let keptPassages = sortByLabel(rankedPassages);
  let batches = packBatches(keptPassages, tokenCounts, fitted.freeTokenCount);
  while (batches.length > limits.maxBatchCount) {
    const droppedPassage = rankedPassages.pop();
    keptPassages = keptPassages.filter((passage) => passage !== droppedPassage);
    batches = packBatches(keptPassages, tokenCounts, fitted.freeTokenCount);
  }
  return { ...fitted, batches };
}

/** The first turn names the subject and the last is the one referred to, so they go last. */
function shrinkTemplate(template: PromptTemplate): PromptTemplate | null {
  const { history, subQuestions = [] } = template;
  if (history.length > 2) return { ...template, history: [history[0], ...history.slice(2)] };
  if (subQuestions.length > 0) return { ...template, subQuestions: [] };
  if (history.some(({ answerText }) => answerText !== '')) {
    return { ...template, history: history.map((turn) => ({ ...turn, answerText: '' })) };
  }
  return history.length > 1 ? { ...template, history: history.slice(0, 1) } : null;
}

function packBatches<Item>(
  passages: Item[],
  tokenCounts: Map<Item, number>,
  maxTokenCount: number,
): Item[][] {
  const batches: Item[][] = [];
  let freeTokenCount = 0;
  for (const passage of passages) {
    const tokenCount = tokenCounts.get(passage) ?? 0;
    if (tokenCount > freeTokenCount) {
      batches.push([]);
      freeTokenCount = maxTokenCount;
    }
    batches[batches.length - 1].push(passage);
    freeTokenCount -= tokenCount;
  }
  return batches;
}

function sortByLabel<Item extends LabeledPassage>(passages: Item[]): Item[] {
  const getNumber = ({ label }: Item): number => Number(label.slice(1));
  return [...passages].sort((first, second) => getNumber(first) - getNumber(second));
}
