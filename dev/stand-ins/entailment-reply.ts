import type { Prompt } from '@/lib/services/local-model';
import { ENTAILMENT_INSTRUCTIONS } from '@/lib/verification/entailment-prompt';

const ITEM_PATTERN = /^Item (\d+)\nEvidence: ([^\n]+)\nClaim: ([^\n]+)/gm;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

// Comparing prefixes makes "pays" match "pay" without a stemmer.
const PREFIX_LENGTH = 3;
const MIN_SHARED_WORD_RATIO = 0.5;

function listWordPrefixes(jsonText: string): string[] {
  const words = String(JSON.parse(jsonText)).toLowerCase().match(WORD_PATTERN) ?? [];
  return words.map((word) => word.slice(0, PREFIX_LENGTH));
}

export function isEntailmentPrompt(prompt: Prompt): boolean {
  return prompt.instructions === ENTAILMENT_INSTRUCTIONS;
}

/** Judges each item by word overlap, in the reply format that the instructions ask for. */
export function writeEntailmentReply(prompt: Prompt): string {
  return Array.from(prompt.input.matchAll(ITEM_PATTERN), ([, itemNumber, evidence, claim]) => {
    const evidencePrefixes = new Set(listWordPrefixes(evidence));
    const claimPrefixes = listWordPrefixes(claim);
    const sharedCount = claimPrefixes.filter((prefix) => evidencePrefixes.has(prefix)).length;
    const isSupported = sharedCount >= claimPrefixes.length * MIN_SHARED_WORD_RATIO;
    return `${itemNumber}: ${isSupported ? 'SUPPORTED' : 'UNSUPPORTED'}`;
  }).join('\n');
}
