import { MONEY_TOKEN } from '@/lib/indexing/derived-tokens';
import { stemWord } from '@/lib/indexing/tokenize';

import { SYNONYM_GROUPS } from './synonym-groups';
import { WORD_FORMS } from './word-forms';

// "What is the fee?" must find "$300.00 due by Friday".
const MONEY_WORDS = ['charge', 'cost', 'fee', 'fine', 'penalty', 'premium', 'price', 'rate'];

const SYNONYMS_BY_STEM = parseGroups([
  ...SYNONYM_GROUPS.trim().split('\n'),
  ...WORD_FORMS.split(','),
  ...MONEY_WORDS.map((word) => `${word} ${MONEY_TOKEN}`),
]);

/** Returns the stems of the synonyms, irregular forms and other spellings of `stem`. */
export function listSynonyms(stem: string): readonly string[] {
  return SYNONYMS_BY_STEM.get(stem) ?? [];
}

function parseGroups(groups: string[]): Map<string, string[]> {
  const synonymsByStem = new Map<string, string[]>();
  for (const group of groups) {
    const stems = group.trim().split(' ').map(stemWord);
    for (const stem of stems) {
      const synonyms = new Set([...(synonymsByStem.get(stem) ?? []), ...stems]);
      synonyms.delete(stem);
      synonymsByStem.set(stem, [...synonyms]);
    }
  }
  return synonymsByStem;
}
