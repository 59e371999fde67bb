import { sumWeights, type Alignment } from '@/lib/verification/alignment/align-claim';
import { getShare } from '@/lib/verification/alignment/align-clauses';
import {
  isLabelValue,
  listOccurrences,
  matchesValue,
  type Occurrence,
} from '@/lib/verification/alignment/match-values';
import {
  isValueTerm,
  listSpecificTerms,
  mentionsKey,
  type ParsedSentence,
  type Term,
  type ValueTerm,
} from '@/lib/verification/parsing/statement';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';
import { isReplacedAlternative } from './superseded-value-checks';
import { getValueContext, isConversion, listAlternatives } from './value-context';

const LABEL_STRENGTH = 0.6;
const GENERIC_WORD_FACTOR = 0.5;
// A value of another sentence must fit clearly better, because a claim may merge two sentences.
const OTHER_SENTENCE_MARGIN = 1.3;
// An alternative that shares less wording with the claim than this is about something else.
const MIN_ALTERNATIVE_SHARE = 0.35;

/** Prepositions that tell the ends of a range apart, with the verb that each stands for. */
const IMPLIED_KEYS = new Map(
  Object.entries({ from: 'start', to: 'end', until: 'end', through: 'end' }),
);
// The weight of a fairly common word.
const IMPLIED_KEY_WEIGHT = 3;

const NEIGHBOR_OFFSETS = [-3, -2, -1, 1, 2, 3];

/** Scores how well the words around `claimTerm` match the words around a source value. */
function scoreContext(
  { claim, vocabulary }: Alignment,
  claimTerm: ValueTerm,
  { term, statement }: Occurrence,
): number {
  const claimStrengths = getValueContext(claim, claimTerm).strengths;
  const sourceStrengths = getValueContext(statement, term).strengths;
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
  const { ownTerms } = getValueContext(claim, claimTerm);
  return getShare(listSpecificTerms(getValueContext(statement, term).ownTerms), ({ key }) =>
    ownTerms.some((other) => other.key === key),
  );
}

function isBetterMatch(
  alignment: Alignment,
  claimTerm: ValueTerm,
  alternative: Occurrence,
  stated: Occurrence,
): boolean {
  const { claim, vocabulary } = alignment;
  const [alternativeScore, statedScore] = [alternative, stated].map((occurrence) =>
    scoreContext(alignment, claimTerm, occurrence),
  );
  const alternativeClaimTerms = listAlternatives(claim, claimTerm).filter((term) =>
    matchesValue(term, alternative),
  );
  // When the claim states the alternative too, the two values must fit better after an exchange.
  const isExchanged = alternativeClaimTerms.every(
    (term) =>
      alternativeScore + scoreContext(alignment, term, stated) >
      statedScore + scoreContext(alignment, term, alternative),
  );
  if (!isExchanged) return false;
  if (alternative.statement === stated.statement) {
    if (alternativeClaimTerms.length > 0) return true;
    const [alternativeShare, statedShare] = [alternative, stated].map((occurrence) =>
      getRestatedShare(claim, claimTerm, occurrence),
    );
    // The first value's own words include the subject that later values share, so they decide less.
    const isAlternativeLater = alternative.term.startOffset > stated.term.startOffset;
    const [earlierShare, laterShare] = isAlternativeLater
      ? [statedShare, alternativeShare]
      : [alternativeShare, statedShare];
    if (laterShare === 1 && earlierShare < 1) return isAlternativeLater;
    return (
      alternativeScore > statedScore &&
      (isAlternativeLater || alternativeShare >= MIN_ALTERNATIVE_SHARE)
    );
  }
  const { strengths } = getValueContext(claim, claimTerm);
  const fullScore = sumWeights(
    claim.terms,
    vocabulary,
    ({ key }) => (strengths.get(key) ?? 0) ** 2,
  );
  const usesStatedTerms = claim.terms.some(
    ({ key, value }) =>
      !value && mentionsKey(stated.statement, key) && !mentionsKey(alternative.statement, key),
  );
  const margin = usesStatedTerms ? OTHER_SENTENCE_MARGIN : 1;
  return alternativeScore > Math.max(statedScore * margin, fullScore * MIN_ALTERNATIVE_SHARE);
}

function hasSameNeighbors(
  claim: ParsedSentence,
  claimTerm: Term,
  { term, statement }: Occurrence,
): boolean {
  const [claimIndex, sourceIndex] = [claim.terms.indexOf(claimTerm), statement.terms.indexOf(term)];
  return NEIGHBOR_OFFSETS.every(
    (offset) =>
      claim.terms[claimIndex + offset]?.key === statement.terms[sourceIndex + offset]?.key,
  );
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
      .filter((statement) =>
        statement === stated.statement
          ? !hasSameNeighbors(claim, claimTerm, stated)
          : !statement.cell || !stated.statement.cell,
      )
      .flatMap((statement) => listOccurrences(statement, listAlternatives(statement, stated.term)))
      .some(
        (alternative) =>
          !matchesValue(claimTerm, alternative) &&
          isBetterMatch(alignment, claimTerm, alternative, stated) &&
          !isReplacedAlternative(claim, claimTerm, alternative, stated),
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
