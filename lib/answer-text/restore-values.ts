import { splitSentences } from '@/lib/text/split-sentences';
import { sliceSpan, type TextSpan } from '@/lib/text/text-span';
import { findValues } from '@/lib/text/values/find-values';
import { getUnitDimension } from '@/lib/text/values/units';
import { getValueKey, type NumberValue, type Value } from '@/lib/text/values/value';

import type { LabeledPassage } from './labeled-passage';
import type { AnswerSentence } from './text-block';

/** A value with the text that its offsets refer to. */
interface WrittenValue<Kind extends Value = Value> {
  value: Kind;
  text: string;
}

interface Replacement extends TextSpan {
  text: string;
}

// "1.500" is 1.5 in English and 1500 in German.
const AMBIGUOUS_NUMERAL_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

// Cleanup runs for every streamed token, on the same passage objects.
const valuesByPassage = new WeakMap<LabeledPassage, WrittenValue[]>();

function listSourceValues(passage: LabeledPassage): WrittenValue[] {
  const { text } = passage;
  const values = valuesByPassage.get(passage) ?? findValues(text).map((value) => ({ value, text }));
  valuesByPassage.set(passage, values);
  return values;
}

function replaceNumber(
  answer: WrittenValue<NumberValue>,
  source: WrittenValue<NumberValue>,
): Replacement | null {
  const { unit, scale, numeralSpan } = answer.value;
  const numeral = sliceSpan(answer.text, numeralSpan);
  const sourceNumeral = sliceSpan(source.text, source.value.numeralSpan);
  const sourceText = sliceSpan(source.text, source.value);
  // Number words, as in "sixty (60)", are wording, not formatting.
  if (!/\d/.test(sourceNumeral) || !/\d/.test(numeral) || sourceText.includes('(')) return null;
  if ([numeral, sourceNumeral].some((text) => AMBIGUOUS_NUMERAL_PATTERN.test(text))) return null;
  // Without a unit, 2.1 and 2.10 can be different identifiers.
  if (unit === null && numeral.replaceAll(',', '') !== sourceNumeral.replaceAll(',', ''))
    return null;

  // A unit that is a word is inflected to fit its sentence: "60 days", "a 60-day notice".
  const isInflected = [sourceText, sliceSpan(answer.text, answer.value)].some((text) =>
    /[a-z]{3}$/i.test(text),
  );
  const isInvariant =
    unit !== null && (!isInflected || unit === '%' || getUnitDimension(unit) === 'money');
  if (isInvariant) return { ...answer.value, text: sourceText };
  return scale === source.value.scale ? { ...numeralSpan, text: sourceNumeral } : null;
}

function findReplacement(
  { value, text }: WrittenValue,
  sources: WrittenValue[],
): Replacement | null {
  const key = getValueKey(value);
  const equalSources = sources.filter((source) => getValueKey(source.value) === key);
  const sourceTexts = equalSources.map((source) => sliceSpan(source.text, source.value));
  if (equalSources.length === 0 || sourceTexts.includes(sliceSpan(text, value))) return null;

  const [source] = equalSources;
  return value.kind === 'number' && source.value.kind === 'number'
    ? replaceNumber({ value, text }, { value: source.value, text: source.text })
    : { ...value, text: sourceTexts[0] };
}

function applyReplacement(sentence: AnswerSentence, replacement: Replacement): AnswerSentence {
  const head =
    sentence.text.slice(0, replacement.startOffset) + replacement.text.replace(/\n/g, ' ');
  const tail = sentence.text.slice(replacement.endOffset);
  // The period of a final "p.m." is also the period of its sentence.
  const isAtFinalPeriod = tail.length <= 1 && sentence.text.endsWith('.');
  const text = isAtFinalPeriod ? head.replace(/\.?$/, '.') : head + tail;
  if (splitSentences(text).length !== splitSentences(sentence.text).length) return sentence;

  function moveOffset(offset: number): number {
    if (offset <= replacement.startOffset) return offset;
    return Math.min(text.length, head.length + Math.max(0, offset - replacement.endOffset));
  }
  const emphasisSpans = sentence.emphasisSpans.map((span) => ({
    startOffset: moveOffset(span.startOffset),
    endOffset: moveOffset(span.endOffset),
  }));
  return { ...sentence, text, emphasisSpans };
}

/** Rewrites each value as the cited passages, or else any passage, write that same value. */
export function restoreValues(
  sentence: AnswerSentence,
  passages: LabeledPassage[],
): AnswerSentence {
  const { text, citations } = sentence;
  // "Monday" and "Mondays" differ in grammar, not in formatting.
  const values = findValues(text).filter((value) => value.kind !== 'weekday');
  if (values.length === 0) return sentence;

  const sources = passages
    .filter(
      (passage) => citations.length === 0 || citations.some(({ label }) => label === passage.label),
    )
    .flatMap(listSourceValues);
  return values
    .flatMap((value) => findReplacement({ value, text }, sources) ?? [])
    .reduceRight(applyReplacement, sentence);
}
