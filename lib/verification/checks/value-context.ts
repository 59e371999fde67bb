import { getDimension } from '@/lib/verification/alignment/match-values';
import {
  isValueTerm,
  type ParsedSentence,
  type Term,
  type ValueTerm,
} from '@/lib/verification/parsing/statement';

const DISTANCE_DECAY = 0.88;
const MIN_PROXIMITY = 0.5;
// The words before the first value apply in full to the $9 of "The fee is $5 for A and $9 for B", and
// by this factor to a later value that has words of its own before it.
const SHARED_SUBJECT_FACTOR = 0.65;
const FOREIGN_TERM_STRENGTH = 0.15;

export interface ValueContext {
  /** How strongly each term of the sentence describes the value, from 0 to 1, by key. */
  strengths: Map<string, number>;
  /** The terms in the value's part of the sentence. */
  ownTerms: Term[];
}

/** Returns the index of the first term that belongs to the second of two neighboring values. */
function findBoundaryIndex(
  terms: Term[],
  firstIndex: number,
  secondIndex: number,
  text: string,
): number {
  const boundaryIndexes: number[] = [];
  for (let index = firstIndex + 1; index <= secondIndex; index++) {
    if (terms[index].segmentIndex !== terms[index - 1].segmentIndex) boundaryIndexes.push(index);
  }
  const conjunctionIndex = boundaryIndexes
    .filter((index) =>
      /;|\b(?:and|but|or|while|whereas)\b/.test(
        text.slice(terms[index - 1].endOffset, terms[index].startOffset),
      ),
    )
    .pop();
  return conjunctionIndex ?? boundaryIndexes[0] ?? secondIndex;
}

function getProximity(distance: number): number {
  return Math.max(MIN_PROXIMITY, DISTANCE_DECAY ** (Math.abs(distance) - 1));
}

/** Divides a sentence among `valueTerm` and `alternativeTerms`, the values that it could be confused with. */
export function describeValue(
  { terms, text }: { terms: Term[]; text: string },
  valueTerm: Term,
  alternativeTerms: Term[],
): ValueContext {
  const valueIndex = terms.indexOf(valueTerm);
  const alternativeIndexes = alternativeTerms
    .filter((term) => term !== valueTerm)
    .map((term) => terms.indexOf(term));
  const earlierIndexes = alternativeIndexes.filter((index) => index < valueIndex);
  const nextIndex = alternativeIndexes.find((index) => index > valueIndex);
  const startIndex =
    earlierIndexes.length > 0
      ? findBoundaryIndex(terms, Math.max(...earlierIndexes), valueIndex, text)
      : 0;
  const endIndex =
    nextIndex === undefined ? terms.length : findBoundaryIndex(terms, valueIndex, nextIndex, text);

  const subjectFactor = startIndex === valueIndex ? 1 : SHARED_SUBJECT_FACTOR;
  const strengths = new Map<string, number>();
  terms.forEach(({ key }, index) => {
    if (index === valueIndex || alternativeIndexes.includes(index)) return;
    let strength = FOREIGN_TERM_STRENGTH;
    if (index >= startIndex && index < endIndex) strength = getProximity(index - valueIndex);
    else if (index < earlierIndexes[0])
      strength = subjectFactor * getProximity(index - earlierIndexes[0]);
    strengths.set(key, Math.max(strength, strengths.get(key) ?? 0));
  });
  return {
    strengths,
    ownTerms: terms.slice(startIndex, endIndex).filter((term) => term !== valueTerm),
  };
}

// Each value is compared with every alternative, which is cubic in a sentence full of numbers.
const contextsByTerm = new WeakMap<Term, ValueContext>();

/** True for the second value of "5 km (3 mi)". */
export function isConversion({ terms, text }: ParsedSentence, term: Term): boolean {
  const previousTerm: Term | undefined = terms[terms.indexOf(term) - 1];
  return (
    Boolean(previousTerm?.value) &&
    text[term.startOffset - 1] === '(' &&
    text[term.endOffset] === ')'
  );
}

export function listAlternatives(sentence: ParsedSentence, { value }: ValueTerm): ValueTerm[] {
  return sentence.terms
    .filter(isValueTerm)
    .filter(
      (term) => getDimension(term.value) === getDimension(value) && !isConversion(sentence, term),
    );
}

export function getValueContext(sentence: ParsedSentence, term: ValueTerm): ValueContext {
  const context =
    contextsByTerm.get(term) ?? describeValue(sentence, term, listAlternatives(sentence, term));
  contextsByTerm.set(term, context);
  return context;
}
