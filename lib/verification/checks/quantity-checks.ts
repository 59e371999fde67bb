import { sumWeights, type Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import {
  getDimension,
  isLabelValue,
  listOccurrences,
  matchesValue,
  type Occurrence,
} from '@/lib/verification/alignment/match-values';
import {
  isValueTerm,
  listSpecificTerms,
  type ParsedSentence,
  type Term,
  type ValueTerm,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { describeValue, type ValueContext } from './value-context';

const LABEL_STRENGTH = 0.6;
const GENERIC_WORD_FACTOR = 0.5;
// A value of another sentence must fit clearly better, because a claim may merge two sentences.
const OTHER_SENTENCE_MARGIN = 1.3;
// A rival that shares less wording with the claim than this is about something else.
const MIN_RIVAL_SHARE = 0.35;

/** Prepositions that tell the ends of a range apart, with the verb that each stands for. */
const IMPLIED_KEYS = new Map(
  Object.entries({ from: 'start', to: 'end', until: 'end', through: 'end' }),
);
// The weight of a fairly common word.
const IMPLIED_KEY_WEIGHT = 3;

/** True for the second value of "5 km (3 mi)". */
function isConversion({ terms, text }: ParsedSentence, term: Term): boolean {
  const previousTerm: Term | undefined = terms[terms.indexOf(term) - 1];
  return (
    Boolean(previousTerm?.value) &&
    text[term.startOffset - 1] === '(' &&
    text[term.endOffset] === ')'
  );
}

function listRivals(sentence: ParsedSentence, { value }: ValueTerm): ValueTerm[] {
  return sentence.terms
    .filter(isValueTerm)
    .filter(
      (term) => getDimension(term.value) === getDimension(value) && !isConversion(sentence, term),
    );
}

function getContext(sentence: ParsedSentence, term: ValueTerm): ValueContext {
  return describeValue(sentence, term, listRivals(sentence, term));
}

/** Scores how well the words around `claimTerm` match the words around a source value. */
function scoreContext(
  { claim, vocabulary }: Alignment,
  claimTerm: ValueTerm,
  { term, statement }: Occurrence,
): number {
  const claimStrengths = getContext(claim, claimTerm).strengths;
  const sourceStrengths = getContext(statement, term).strengths;
  const [claimKey, sourceKey] = [claimTerm, term].map(({ lead }) => IMPLIED_KEYS.get(lead) ?? '');
  const impliedStrength =
    claimKey && claimKey === sourceKey
      ? 1
      : (sourceStrengths.get(claimKey) ?? claimStrengths.get(sourceKey) ?? 0);
  const wordScore = sumWeights(claim.terms, vocabulary, ({ key, isGeneric }) => {
    const sourceStrength =
      sourceStrengths.get(key) ?? (statement.labelKeys.has(key) ? LABEL_STRENGTH : 0);
    return (claimStrengths.get(key) ?? 0) * sourceStrength * (isGeneric ? GENERIC_WORD_FACTOR : 1);
  });
  return wordScore + IMPLIED_KEY_WEIGHT * impliedStrength;
}

/** Returns the share of a source value's own words that the claim attaches to `claimTerm`. */
function getRestatedShare(
  claim: ParsedSentence,
  claimTerm: ValueTerm,
  { term, statement }: Occurrence,
): number {
  const { ownTerms } = getContext(claim, claimTerm);
  return getShare(listSpecificTerms(getContext(statement, term).ownTerms), ({ key }) =>
    ownTerms.some((other) => other.key === key),
  );
}

function fitsBetter(
  alignment: Alignment,
  claimTerm: ValueTerm,
  rival: Occurrence,
  stated: Occurrence,
): boolean {
  const { claim, vocabulary } = alignment;
  const [rivalScore, statedScore] = [rival, stated].map((occurrence) =>
    scoreContext(alignment, claimTerm, occurrence),
  );
  const rivalClaimTerms = listRivals(claim, claimTerm).filter((term) => matchesValue(term, rival));
  // When the claim states the rival too, the two values must fit better after an exchange.
  if (rivalClaimTerms.length > 0) {
    return rivalClaimTerms.every(
      (term) =>
        rivalScore + scoreContext(alignment, term, stated) >
        statedScore + scoreContext(alignment, term, rival),
    );
  }
  if (rival.statement === stated.statement) {
    const [rivalShare, statedShare] = [rival, stated].map((occurrence) =>
      getRestatedShare(claim, claimTerm, occurrence),
    );
    // The first value's own words include the subject that later values share, so they decide less.
    const isRivalLater = rival.term.startOffset > stated.term.startOffset;
    const [earlierShare, laterShare] = isRivalLater
      ? [statedShare, rivalShare]
      : [rivalShare, statedShare];
    if (laterShare === 1 && earlierShare < 1) return isRivalLater;
    return rivalScore > statedScore && (isRivalLater || rivalShare >= MIN_RIVAL_SHARE);
  }
  const { strengths } = getContext(claim, claimTerm);
  const fullScore = sumWeights(
    claim.terms,
    vocabulary,
    ({ key }) => (strengths.get(key) ?? 0) ** 2,
  );
  return rivalScore > Math.max(statedScore * OTHER_SENTENCE_MARGIN, fullScore * MIN_RIVAL_SHARE);
}

function isMisplaced(alignment: Alignment, claimTerm: ValueTerm): boolean {
  const { claim, statements, evidence, occurrencesByTerm } = alignment;
  const occurrences = occurrencesByTerm.get(claimTerm) ?? [];
  if (
    occurrences.length === 0 ||
    isConversion(claim, claimTerm) ||
    isLabelValue(claimTerm, evidence[0])
  )
    return false;

  return occurrences.every((stated) =>
    statements
      // `checkTableCells` compares a cell with other cells.
      .filter(
        (statement) => statement === stated.statement || !statement.cell || !stated.statement.cell,
      )
      .flatMap((statement) => listOccurrences(statement, listRivals(statement, stated.term)))
      .some(
        (rival) =>
          !matchesValue(claimTerm, rival) && fitsBetter(alignment, claimTerm, rival, stated),
      ),
  );
}

/** Finds a value that the passages state, but about something else. */
export function checkQuantityContext(alignment: Alignment): Finding | null {
  const { claim } = alignment;
  const misplacedValue = claim.terms
    .filter(isValueTerm)
    .find((term) => isMisplaced(alignment, term));
  return createFinding('quantityMismatch', claim, misplacedValue);
}
