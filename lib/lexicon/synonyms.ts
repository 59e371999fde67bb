import { stemWord } from '@/lib/indexing/tokenize';

import { SYNONYM_GROUPS } from './synonym-groups';

const SYNONYMS_BY_STEM = parseGroups(SYNONYM_GROUPS);

/** Returns the other stems of every synonym group that holds `stem`. */
export function listSynonyms(stem: string): readonly string[] {
  return SYNONYMS_BY_STEM.get(stem) ?? [];
}

function parseGroups(groupLines: string): Map<string, string[]> {
  const synonymsByStem = new Map<string, string[]>();
  for (const line of groupLines.trim().split('\n')) {
    const stems = line.trim().split(' ').map(stemWord);
    for (const stem of stems) {
      const synonyms = new Set([...(synonymsByStem.get(stem) ?? []), ...stems]);
      synonyms.delete(stem);
      synonymsByStem.set(stem, [...synonyms]);
    }
  }
  return synonymsByStem;
}
