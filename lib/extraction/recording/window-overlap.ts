import { groupIntoSentences } from './group-into-sentences';
import type { TimedWord } from './timed-word';

// Six seconds of very fast speech. It bounds the search when a recognizer reports no word times.
const MAX_OVERLAP_WORD_COUNT = 40;
// Two windows disagree about the words at their edges, but not about most of the overlap.
const MIN_AGREEMENT = 1 / 3;
const TIME_TOLERANCE_SEC = 0.5;
const PUNCTUATION = /[.,;:!?"“”]/g;

function normalizeWord(word: TimedWord): string {
  return word.text.toLowerCase().replace(PUNCTUATION, '');
}

function isSameWord(first: TimedWord, second: TimedWord): boolean {
  return (
    first.segment.startSec <= second.segment.endSec + TIME_TOLERANCE_SEC &&
    second.segment.startSec <= first.segment.endSec + TIME_TOLERANCE_SEC &&
    normalizeWord(first) === normalizeWord(second)
  );
}

/** Aligns the last `wordCount` words of one window with the first words of the next. */
interface Alignment {
  wordCount: number;
  /** The positions in the overlap at which both windows have the same word. */
  matchIndexes: number[];
}

function alignWindows(earlierWords: TimedWord[], laterWords: TimedWord[]): Alignment {
  let best: Alignment = { wordCount: 0, matchIndexes: [] };
  const maxWordCount = Math.min(earlierWords.length, MAX_OVERLAP_WORD_COUNT);
  for (let wordCount = 1; wordCount <= maxWordCount; wordCount++) {
    const tail = earlierWords.slice(-wordCount);
    const matchIndexes = laterWords
      .slice(0, wordCount)
      .flatMap((word, index) => (isSameWord(tail[index], word) ? [index] : []));
    const isPlausible = matchIndexes.length >= wordCount * MIN_AGREEMENT;
    if (isPlausible && matchIndexes.length > best.matchIndexes.length)
      best = { wordCount, matchIndexes };
  }
  return best;
}

/**
 * Returns the index from which `words` are carried over to the next page: the start of the first
 * sentence that the next window may also have heard.
 */
export function findCarryIndex(words: TimedWord[], nextStartSec: number): number {
  const minIndex = words.length - MAX_OVERLAP_WORD_COUNT;
  let carryIndex = 0;
  for (const sentence of groupIntoSentences(words)) {
    const lastIndex = carryIndex + sentence.length - 1;
    if (
      lastIndex >= minIndex &&
      words[lastIndex].segment.endSec >= nextStartSec - TIME_TOLERANCE_SEC
    )
      break;
    carryIndex += sentence.length;
  }
  return carryIndex;
}

/**
 * Joins `carriedWords` and `words` up to `carryIndex`, with their shared words once. It switches
 * windows in the middle of the overlap, where neither is cut off. Unaligned words are all kept.
 */
export function joinWindows(
  carriedWords: TimedWord[],
  words: TimedWord[],
  carryIndex: number,
): TimedWord[] {
  const { wordCount, matchIndexes } = alignWindows(carriedWords, words);
  const switchIndex = Math.min(matchIndexes[Math.floor(matchIndexes.length / 2)] ?? 0, carryIndex);
  return [
    ...carriedWords.slice(0, carriedWords.length - wordCount + switchIndex),
    ...words.slice(switchIndex, carryIndex),
  ];
}
