import { groupIntoSentences } from './group-into-sentences';
import type { TimeRange } from './plan-windows';
import type { TimedWord } from './timed-word';

// Six seconds of very fast speech. It bounds the search when a recognizer reports no word times.
const MAX_OVERLAP_WORD_COUNT = 40;
// Two windows disagree about the words at their edges, but not about most of the overlap.
const MIN_AGREEMENT = 1 / 3;
const TIME_TOLERANCE_SEC = 0.5;

export interface WindowTranscript {
  words: TimedWord[];
  /** The words from this index on belong to the next page. */
  carryIndex: number;
}

function isSameWord(first: TimedWord, second: TimedWord): boolean {
  return (
    first.segment.startSec <= second.segment.endSec + TIME_TOLERANCE_SEC &&
    second.segment.startSec <= first.segment.endSec + TIME_TOLERANCE_SEC &&
    first.comparisonKey === second.comparisonKey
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
    if (isPlausible && matchIndexes.length >= best.matchIndexes.length) {
      best = { wordCount, matchIndexes };
    }
  }
  return best;
}

/** Carries over from the start of the first sentence that `nextWindow` may also have heard. */
export function splitWindow(
  words: TimedWord[],
  window: TimeRange,
  nextWindow: TimeRange | undefined,
): WindowTranscript {
  if (!nextWindow) return { words, carryIndex: words.length };
  let carryIndex = 0;
  for (const sentence of groupIntoSentences(words)) {
    const endIndex = carryIndex + sentence.length;
    const reachesOverlap =
      words[endIndex - 1].segment.endSec >= nextWindow.startSec - TIME_TOLERANCE_SEC;
    if (reachesOverlap && words.length - endIndex < MAX_OVERLAP_WORD_COUNT) break;
    carryIndex = endIndex;
  }
  // A first word that may be cut off stays, so that the previous window's version can replace it.
  const isFirstWordAtEdge =
    words.length > 0 && words[0].startSec < window.startSec + TIME_TOLERANCE_SEC;
  const minCarryIndex = isFirstWordAtEdge && window.startSec > 0 ? 1 : 0;
  return { words, carryIndex: Math.max(carryIndex, minCarryIndex) };
}

/**
 * Returns the words from the `carryIndex` of `earlier` to that of `later`, with their shared words
 * once. It switches windows in the middle of the overlap, where neither is cut off. Words that
 * cannot be aligned are all kept.
 */
export function joinWindows(earlier: WindowTranscript, later: WindowTranscript): TimedWord[] {
  const { wordCount, matchIndexes } = alignWindows(earlier.words, later.words);
  const overlapIndex = earlier.words.length - wordCount;
  const middleIndex = matchIndexes[Math.floor(matchIndexes.length / 2)] ?? 0;
  const switchIndex = Math.max(
    Math.min(middleIndex, later.carryIndex),
    earlier.carryIndex - overlapIndex,
  );
  return [
    ...earlier.words.slice(earlier.carryIndex, overlapIndex + switchIndex),
    ...later.words.slice(switchIndex, later.carryIndex),
  ];
}
