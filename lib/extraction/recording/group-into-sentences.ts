import { splitWhere } from '@/lib/extraction/layout/split-where';
import { findLargest } from '@/lib/extraction/layout/statistics';
import { getWordSeparator } from '@/lib/extraction/layout/writing-systems';
import { splitSentences } from '@/lib/text/split-sentences';

import type { TimedWord } from './timed-word';

// Some recognizers add no punctuation. These two limits give their text sentence-sized lines.
const SENTENCE_PAUSE_SEC = 2;
const MAX_SENTENCE_WORD_COUNT = 45;

export function joinWords(words: TimedWord[]): { text: string; startOffsets: number[] } {
  let text = '';
  const startOffsets = words.map((word, index) => {
    if (index > 0) text += getWordSeparator(words[index - 1].text, word.text);
    text += word.text;
    return text.length - word.text.length;
  });
  return { text, startOffsets };
}

/** Splits at the longest pause in the middle third, so that neither part is a fragment. */
function splitLongSentence(words: TimedWord[]): TimedWord[][] {
  if (words.length <= MAX_SENTENCE_WORD_COUNT) return [words];
  const thirdLength = Math.floor(words.length / 3);
  const splitIndex = findLargest(
    Array.from({ length: thirdLength }, (_, index) => thirdLength + index),
    (index) => words[index].startSec - words[index - 1].endSec,
  );
  return [words.slice(0, splitIndex), words.slice(splitIndex)].flatMap(splitLongSentence);
}

export function groupIntoSentences(words: TimedWord[]): TimedWord[][] {
  const { text, startOffsets } = joinWords(words);
  const sentenceOffsets = new Set(splitSentences(text).map((span) => span.startOffset));
  return splitWhere(
    words,
    (previous, word, index) =>
      word.startSec - previous.endSec >= SENTENCE_PAUSE_SEC ||
      sentenceOffsets.has(startOffsets[index]),
  ).flatMap(splitLongSentence);
}
