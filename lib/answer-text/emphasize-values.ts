import { mergeSpans, sliceSpan } from '@/lib/text/text-span';
import { findValues } from '@/lib/text/values/find-values';
import type { Value } from '@/lib/text/values/value';

import type { AnswerSentence } from './text-block';

// A bare number after these is part of a name, a location or a year: "Flowline 7", "page 4", "in 2019".
const IDENTIFIER_CONTEXT_PATTERN = /(?:\b[A-Z][\w-]*|\b(?:page|slide|section|in|the)) $/;

function isKeyValue(value: Value, text: string): boolean {
  if (value.kind === 'time' || value.kind === 'weekday') return true;
  if (value.kind === 'date') return value.day !== null || value.year !== null;
  if (value.unit !== null) return true;
  return (
    /\d/.test(sliceSpan(text, value)) &&
    !IDENTIFIER_CONTEXT_PATTERN.test(text.slice(0, value.startOffset)) &&
    /^ ?$/.test(text.charAt(value.startOffset - 1)) &&
    /^[ .,;]?$/.test(text.charAt(value.endOffset))
  );
}

/** Adds amounts, measurements, dates and times to the emphasis. The spans are sorted and disjoint. */
export function emphasizeValues(sentence: AnswerSentence): AnswerSentence {
  const values = findValues(sentence.text).filter((value) => isKeyValue(value, sentence.text));
  return { ...sentence, emphasisSpans: mergeSpans([...sentence.emphasisSpans, ...values]) };
}
