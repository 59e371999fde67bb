import { createWordSet } from '@/lib/text/create-word-set';

// Latin, Greek and Cyrillic. `\p{L}` is five times slower on Hermes.
const LETTERS = 'a-z\\u00df-\\u024f\\u0370-\\u052f';
const WORDS = new RegExp(`[${LETTERS}]+(?:-[${LETTERS}]+)*`, 'g');
const BROKEN_WORD_HEAD = new RegExp(`([${LETTERS}-]*[${LETTERS}])[-\\u2010]$`);
const BROKEN_WORD_TAIL = new RegExp(`^[${LETTERS}]+`);

// Without automatic hyphenation, few lines happen to end inside a compound.
const MIN_HYPHENATED_LINE_SHARE = 0.025;
const MIN_HYPHENATED_LINE_COUNT = 2;
// A shorter half is more often a syllable than a word.
const MIN_COMPOUND_PART_LENGTH = 4;

const COMPOUND_HEADS = createWordSet(
  'self non well half full long short high low third two three four five cross',
);
const COMPOUND_TAILS =
  createWordSet(`based related specific free term time up off in out to of party like year month
  day hour old scale level owned driven oriented friendly`);
const SYLLABLE_HEADS = createWordSet(
  'ac ad ap com con de dis en ex im in inter ob per pre pro re sub sup trans un with through here there where',
);
const SYLLABLE_TAIL =
  /^[^aeiou]{0,2}(?:a?tions?|ions?|ments?|ings?|ed|ers?|ly|ity|ities|ties|ty|ness|[ai]?ble|[ae]nces?|[ae]nts?|ives?|ous|als?|ally|ures?|ated?|ized?|ary)$/;

/** Tells whether the hyphen that ends `line` exists only because the word continues on `nextLine`. */
export type SoftHyphenTest = (line: string, nextLine: string) => boolean;

/** The spelling in `lines` decides first, then English word shapes, then how often lines hyphenate. */
export function createSoftHyphenTest(lines: string[]): SoftHyphenTest {
  const hyphenatedCount = lines.filter(
    (line) => line.endsWith('-') || line.endsWith('\u2010'),
  ).length;

  const usesHyphenation =
    hyphenatedCount >=
    Math.max(MIN_HYPHENATED_LINE_COUNT, MIN_HYPHENATED_LINE_SHARE * lines.length);
  // Browsers break words with U+2010, while authors type U+002D.
  const hasTypedUnicodeHyphen = lines.some((line) => line.slice(0, -1).includes('\u2010'));
  let vocabulary: Set<string> | undefined;

  return (line, nextLine) => {
    const head = BROKEN_WORD_HEAD.exec(line.slice(line.lastIndexOf(' ') + 1).toLowerCase())?.[1];
    const tail = BROKEN_WORD_TAIL.exec(nextLine)?.[0];
    if (!head || !tail) return false;
    vocabulary ??= new Set(lines.join(' ').toLowerCase().match(WORDS));
    if (vocabulary.has(`${head}-${tail}`)) return false;
    if (vocabulary.has(head + tail)) return true;
    if (line.endsWith('\u2010') && !hasTypedUnicodeHyphen) return true;
    if (SYLLABLE_HEADS.has(head)) return true;
    if (head.length === 1 || COMPOUND_TAILS.has(tail)) return false;
    if (SYLLABLE_TAIL.test(tail)) return true;
    if (head.includes('-') || COMPOUND_HEADS.has(head)) return false;
    return usesHyphenation || Math.min(head.length, tail.length) < MIN_COMPOUND_PART_LENGTH;
  };
}
