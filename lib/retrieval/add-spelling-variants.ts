import { getStemEntry, type Query, type QueryTerm } from './query';

const TYPO_WEIGHT = 0.9;
const INFLECTION_WEIGHT = 0.8;

// Shorter words are one edit away from many unrelated ones. Codes and numbers must match exactly.
const CORRECTABLE_WORD = /^\D{5,}$/;
const MAX_CORRECTED_TERM_COUNT = 12;

const MIN_ROOT_LENGTH = 5;
const MAX_ENDING_LENGTH = 2;
// The shorter prefix finds a typo near the start of the word.
const PREFIX_LENGTHS = [MIN_ROOT_LENGTH, 3];

/**
 * Adds alternatives from the corpus's vocabulary to the terms that the lexicon lacks. Such a term
 * is a typo, a name, or a word of a language whose endings the English stemmer leaves in place.
 */
export async function addSpellingVariants(
  query: Query,
  listTokensByPrefix: (prefix: string) => Promise<string[]>,
): Promise<void> {
  const unknownTerms = query.terms
    .filter(({ stem }) => getStemEntry(query, stem).vector === null && CORRECTABLE_WORD.test(stem))
    .slice(0, MAX_CORRECTED_TERM_COUNT);
  for (const term of unknownTerms) {
    for (const prefixLength of PREFIX_LENGTHS) {
      const tokens = await listTokensByPrefix(term.stem.slice(0, prefixLength));
      addVariants(term, tokens);
      if (tokens.some((token) => term.alternatives.has(token))) break;
    }
  }
}

function addVariants({ stem, alternatives }: QueryTerm, tokens: string[]): void {
  const isIndexed = tokens.includes(stem);
  for (const token of tokens.filter((candidate) => !alternatives.has(candidate))) {
    if (!isIndexed && isOneEditApart(stem, token)) alternatives.set(token, TYPO_WEIGHT);
    else if (sharesRoot(stem, token)) alternatives.set(token, INFLECTION_WEIGHT);
  }
}

/** An edit replaces, inserts or deletes a character, or swaps two adjacent ones. */
function isOneEditApart(first: string, second: string): boolean {
  const prefixLength = measureCommonPrefix(first, second);
  const firstRest = first.slice(prefixLength);
  const secondRest = second.slice(prefixLength);
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.charAt(1) + secondRest.charAt(0) + secondRest.slice(2)
  );
}

/** Matches inflections and compounds: "Kündigung", "Kündigungen" and "Kündigungsfrist". */
function sharesRoot(first: string, second: string): boolean {
  const rootLength = Math.min(first.length, second.length) - MAX_ENDING_LENGTH;
  return measureCommonPrefix(first, second) >= Math.max(MIN_ROOT_LENGTH, rootLength);
}

function measureCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}
