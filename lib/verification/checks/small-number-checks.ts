import type { Alignment } from '@/lib/verification/alignment/align-claim';
import type { ParsedSentence, Statement, Term } from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

/** Words that are numbers only in some contexts, so they are compared by the word that follows them. */
const AMOUNTS_BY_WORD = new Map(
  Object.entries({ one: 1, once: 1, single: 1, first: 1, second: 2, third: 3 }),
);
const FREQUENCY_WORDS = ['a', 'per', 'each', 'every', 'times', 'daily', 'weekly', 'monthly'];

interface Count {
  amount: number;
  /** The key of the counted noun, or "times". */
  nounKey: string;
  /** Null for digits and unambiguous number words. */
  word: string | null;
  startOffset: number;
}

function listCounts({ tokens, terms }: ParsedSentence): Count[] {
  return tokens.flatMap(({ word, value, startOffset }, index) => {
    const amount =
      value?.kind === 'number' && !value.unit ? value.amount : AMOUNTS_BY_WORD.get(word);
    const nextToken = tokens[index + 1];
    if (amount === undefined || !nextToken) return [];
    const nounKey = FREQUENCY_WORDS.includes(nextToken.word)
      ? 'times'
      : terms.find((term) => term.startOffset === nextToken.startOffset)?.key;
    return nounKey ? { amount, nounKey, word: value ? null : word, startOffset } : [];
  });
}

function listSourceAmounts({ nounKey }: Count, evidence: Statement[]): number[] {
  return evidence
    .flatMap(listCounts)
    .flatMap((count) => (count.nounKey === nounKey ? count.amount : []));
}

/** True for the 1 of "1 cat" when the evidence says "one cat". */
export function isSpelledOut(term: Term, { claim, evidence }: Alignment): boolean {
  const count = listCounts(claim).find(({ startOffset }) => startOffset === term.startOffset);
  return count !== undefined && listSourceAmounts(count, evidence).includes(count.amount);
}

/** Finds "one tablet" for "two tablets", and "once a day" for "twice a day". */
export function checkSmallNumbers({ claim, evidence }: Alignment): Finding | null {
  const wrongCount = listCounts(claim).find((count) => {
    const sourceAmounts = count.word ? listSourceAmounts(count, evidence) : [];
    return sourceAmounts.length > 0 && !sourceAmounts.includes(count.amount);
  });
  return wrongCount ? { reason: 'quantityNotFound', excerpt: wrongCount.word } : null;
}
