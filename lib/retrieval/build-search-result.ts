import { isCjk, splitWords, stemWord } from '@/lib/indexing/tokenize';
import { splitSentences } from '@/lib/text/split-sentences';
import {
  intersectSpans,
  mergeSpans,
  shiftSpan,
  sliceSpan,
  type TextSpan,
} from '@/lib/text/text-span';

import type { Passage, SearchResult } from './passage';

const SNIPPET_LENGTH = 180;
// The first match must be on the snippet's first two lines on a phone.
const MAX_LEADING_LENGTH = 60;
// A longer run without a space, as in Chinese or a URL, is cut where it is.
const MAX_WORD_LENGTH = 20;
const ELLIPSIS = '…';

const NUMBERS_AND_RUNS =
  /\d+(?:[.,]\d+)*|[\u3040-\u30ff\u3400-\u9fff]+|[A-Za-zµÀ-ÖØ-öø-\u1fff\u2100-\u214f\ua000-\ud7ff\ufb00-\ufdff]+/g;

/** Returns how well a normalized word matches the search, or 0. */
export type WordMatcher = (word: string, stem: string) => number;

interface WordMatch extends TextSpan {
  stem: string;
  weight: number;
}

/** A passage that matched only by its title or heading gets its opening as the snippet. */
export function buildSearchResult(passage: Passage, matchWord: WordMatcher): SearchResult {
  const { text } = passage;
  const matches = findMatches(text, matchWord);
  const sentence = findBestSentence(text, matches);
  const anchor = matches.find((match) => intersectSpans(match, sentence)) ?? sentence;
  const window = selectWindow(text, sentence, anchor);

  const prefix = window.startOffset > sentence.startOffset ? ELLIPSIS : '';
  const suffix = window.endOffset < text.length ? ELLIPSIS : '';
  return {
    passage,
    snippet: prefix + sliceSpan(text, window).replaceAll('\n', ' ') + suffix,
    matchSpans: mergeSpans(matches)
      .flatMap((match) => intersectSpans(match, window) ?? [])
      .map((match) => shiftSpan(match, prefix.length - window.startOffset)),
    sentenceSpan: shiftSpan(sentence, passage.startOffset),
  };
}

/** Words are normalized one by one, because normalizing the whole text would move the offsets. */
function findMatches(text: string, matchWord: WordMatcher): WordMatch[] {
  const matches: WordMatch[] = [];
  for (const { 0: run, index } of text.matchAll(NUMBERS_AND_RUNS)) {
    splitWords(run).forEach((word, wordIndex) => {
      const stem = stemWord(word);
      const weight = matchWord(word, stem);
      if (weight === 0) return;
      const span = isCjk(word)
        ? { startOffset: wordIndex, endOffset: wordIndex + word.length }
        : { startOffset: 0, endOffset: run.length };
      matches.push({ ...shiftSpan(span, index), stem, weight });
    });
  }
  return matches;
}

function findBestSentence(text: string, matches: WordMatch[]): TextSpan {
  const sentences = splitSentences(text);
  const scores = sentences.map((sentence) => {
    const sentenceMatches = matches.filter((match) => intersectSpans(match, sentence));
    const weightsByStem = new Map(sentenceMatches.map(({ stem, weight }) => [stem, weight]));
    return [...weightsByStem.values()].reduce((sum, weight) => sum + weight, 0);
  });
  return sentences[scores.indexOf(Math.max(...scores))];
}

function selectWindow(text: string, sentence: TextSpan, anchor: TextSpan): TextSpan {
  const earliestOffset = anchor.startOffset - MAX_LEADING_LENGTH;
  const startOffset =
    earliestOffset <= sentence.startOffset
      ? sentence.startOffset
      : findWordEnd(text, earliestOffset) + 1;
  return { startOffset, endOffset: findWordEnd(text, startOffset + SNIPPET_LENGTH) };
}

function findWordEnd(text: string, offset: number): number {
  if (offset + MAX_WORD_LENGTH >= text.length) return text.length;
  return offset + Math.max(0, text.slice(offset, offset + MAX_WORD_LENGTH).search(/\s/));
}
