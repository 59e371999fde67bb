/** Builds a set from a whitespace-separated list. */
export function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(wordList.trim().split(/\s+/));
}
