export interface OpeningAnswer {
  word: string;
  isAffirmative: boolean;
}

// Only "Yes" needs no punctuation: "No pets" and "Correct use" are noun phrases.
const AFFIRMATIVE_PATTERN =
  /^(?:yes\b|(?:sure|correct|absolutely|certainly|definitely|of course)(?=[,.!;:—]| [—–-]))/i;
const NEGATIVE_PATTERN = /^(?:no|nope)(?=[,.!;:—]| [—–-])/i;
const SEPARATOR_PATTERN = /^ ?[,.!;:—–-]? */;

/** Separates an opening Yes or No from the rest of `text`. */
export function splitOpeningAnswer(text: string): {
  answer: OpeningAnswer | null;
  remainingText: string;
} {
  const affirmativeWord = AFFIRMATIVE_PATTERN.exec(text)?.[0];
  const word = affirmativeWord ?? NEGATIVE_PATTERN.exec(text)?.[0];
  if (!word) return { answer: null, remainingText: text };
  return {
    answer: { word, isAffirmative: affirmativeWord !== undefined },
    remainingText: text.slice(word.length).replace(SEPARATOR_PATTERN, ''),
  };
}
