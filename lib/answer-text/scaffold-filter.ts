import { splitWords } from '@/lib/indexing/tokenize';
import { splitSentences } from '@/lib/text/split-sentences';
import { sliceSpan } from '@/lib/text/text-span';

import type { LabeledPassage } from './labeled-passage';

// A shorter run of words can occur in both an instruction and a genuine answer.
const MIN_FRAGMENT_WORD_COUNT = 5;

const LABEL_PATTERN = /\[S\d+\]/g;
const LEADING_LABEL_PATTERN = /^\[S\d+\]/;
const FIELD_NAME_PATTERN =
  /^(?:\*\*)?(?:(?:final |short |earlier )?answer|question|response|instructions?):(?:\*\*)? */i;
const SOURCE_LIST_PATTERN =
  /^[*(]*(?:sources?|passages?|references?|citations?)(?:[:*]+(?:[\s,.)]|\[S[S\d, ]*\]?)*)?$/i;

/** Recognizes prompt text in model output. Text that a passage contains is never prompt text. */
export interface ScaffoldFilter {
  /** Removes field names and passage headers. A header that precedes text leaves its label. */
  stripLine(line: string): string;
  /** With `isUnfinished`, also true for text that may still grow into an echo. */
  isEcho(sentence: string, isUnfinished: boolean): boolean;
}

/** Returns the words of `text` with a space on each side of every word. */
function normalizeWords(text: string): string {
  return ` ${splitWords(text.replace(LABEL_PATTERN, '')).join(' ')} `;
}

function stripHeader(line: string, header: string): string {
  const label = LEADING_LABEL_PATTERN.exec(header)?.[0] ?? '';
  if (line === label || !line.includes(label)) return line;
  if (line.startsWith(label) && normalizeWords(header).startsWith(normalizeWords(line).trimEnd())) {
    return normalizeWords(line).trim() === '' ? line : '';
  }
  if (line.startsWith(header))
    return `${label} ${line.slice(header.length).replace(/^[\s:>]+/, '')}`;
  return line.split(header).join(label);
}

export function createScaffoldFilter(
  scaffoldTexts: string[],
  passages: LabeledPassage[],
): ScaffoldFilter {
  const lines = scaffoldTexts
    .flatMap((text) => text.split('\n'))
    .map((line) => line.trim().replace(FIELD_NAME_PATTERN, ''));
  const headers = lines.filter((line) => LEADING_LABEL_PATTERN.test(line));
  const promptSentences = lines
    .flatMap((line) => splitSentences(line).map((span) => sliceSpan(line, span)))
    .map((text) => ({ words: normalizeWords(text), isQuestion: text.endsWith('?') }));

  function matchesPrompt(sentence: string, isUnfinished: boolean): boolean {
    const words = normalizeWords(sentence);
    const isLong = words.trim().split(' ').length >= MIN_FRAGMENT_WORD_COUNT;
    return promptSentences.some((promptSentence) => {
      if (isUnfinished && promptSentence.words.startsWith(words.trimEnd())) return true;
      // An answer may reuse the words of its question.
      if (promptSentence.isQuestion && !sentence.endsWith('?')) return false;
      return isLong
        ? promptSentence.words.includes(words.trimEnd())
        : promptSentence.words === words;
    });
  }

  function isSourceText(text: string): boolean {
    const words = normalizeWords(text);
    return passages.some((passage) => normalizeWords(passage.text).includes(words));
  }

  return {
    stripLine(line) {
      if (SOURCE_LIST_PATTERN.test(line)) return '';
      const hasFieldName = FIELD_NAME_PATTERN.test(line) && !isSourceText(line);
      return headers.reduce(
        stripHeader,
        hasFieldName ? line.replace(FIELD_NAME_PATTERN, '') : line,
      );
    },
    isEcho: (sentence, isUnfinished) =>
      matchesPrompt(sentence, isUnfinished) && (isUnfinished || !isSourceText(sentence)),
  };
}
