import type { Alignment } from '@/lib/verification/alignment/align-claim';
import { findConflict } from '@/lib/verification/alignment/align-clauses';
import {
  collectKeys,
  hasNegatedMainClause,
  type Clause,
  type ParsedSentence,
  type Term,
} from '@/lib/verification/parsing/statement';
import { areOpposites } from '@/lib/verification/parsing/word-relations';
import type { Finding } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

const OPPOSITE_PARTICLES = ['off/on', 'down/up', 'in/out', 'against/for'];
const OPPOSITE_PREPOSITIONS = [
  'with/without',
  'excluding/including',
  'except/including',
  'including/plus',
  'including/without',
];

/** Returns a term of `claimClause` that replaces its opposite in `sourceClause`. */
export function findOppositeTerm(claimClause: Clause, sourceClause: Clause): Term | undefined {
  const claimKeys = collectKeys(claimClause.terms);
  const sourceKeys = collectKeys(sourceClause.terms);
  const omittedKeys = [...sourceKeys].filter((key) => !claimKeys.has(key));
  return claimClause.terms.find(
    ({ key }) =>
      !sourceKeys.has(key) && omittedKeys.some((omittedKey) => areOpposites(key, omittedKey)),
  );
}

/** Finds "turn it on" for "turn it off" in a near copy. Such function words are no terms. */
export function checkOppositeParticles({ edits }: Alignment): Finding | null {
  const edit = edits.find(({ added, removed }) => {
    const words = [added, removed].map(([first]) => first?.token.word);
    return added.length === 1 && OPPOSITE_PARTICLES.includes(words.sort().join('/'));
  });
  return edit ? { reason: 'antonymMismatch', excerpt: edit.added[0].token.word } : null;
}

/** Returns the word before each term with `key`, ignoring articles. */
function listPrecedingWords({ tokens, terms }: ParsedSentence, key: string): string[] {
  const words = tokens.filter(({ role }) => role !== 'determiner');
  return terms
    .filter((term) => term.key === key)
    .map((term) => words.findIndex(({ startOffset }) => startOffset === term.startOffset))
    .map((index) => words[index - 1]?.word ?? '');
}

/** Finds "without food" for "with food", unless a negation also differs and cancels it. */
export function checkOppositePrepositions({
  claim,
  evidence: [source],
}: Alignment): Finding | null {
  if (hasNegatedMainClause(claim) !== hasNegatedMainClause(source)) return null;
  const term = claim.terms.find(({ key }) => {
    if (!source.keys.has(key)) return false;
    const [claimWord] = listPrecedingWords(claim, key);
    return listPrecedingWords(source, key).every((word) =>
      OPPOSITE_PREPOSITIONS.includes([claimWord, word].sort().join('/')),
    );
  });
  return createFinding('negationMismatch', claim, term);
}

/** Returns "a b" for each "a and b" in `clause`, when `conjunction` is "and". */
function listJoinedKeys(text: string, { terms }: Clause, conjunction: string): string[] {
  return terms.slice(1).flatMap((term, index) => {
    const textBetween = text.slice(terms[index].endOffset, term.startOffset);
    return textBetween.includes(` ${conjunction} `) ? `${terms[index].key} ${term.key}` : [];
  });
}

/** Finds "A or B" where the source asks for both. Under a negation or a permission they agree. */
export function checkConjunctions({ claim, clausePairs }: Alignment): Finding | null {
  const pair = findConflict(clausePairs, (claimClause, { clause, statement }) => {
    const isPlain = [claimClause, clause].every(
      ({ isNegated, modality }) => !isNegated && (modality ?? 'required') === 'required',
    );
    const joinedKeys = listJoinedKeys(statement.text, clause, 'and');
    return (
      isPlain &&
      listJoinedKeys(claim.text, claimClause, 'or').some((keys) => joinedKeys.includes(keys))
    );
  });
  return pair ? { reason: 'wordReplaced', excerpt: 'or' } : null;
}

export function checkAntonyms({ claim, clausePairs }: Alignment): Finding | null {
  const pair = findConflict(
    clausePairs,
    (claimClause, { clause }) =>
      claimClause.isNegated === clause.isNegated &&
      findOppositeTerm(claimClause, clause) !== undefined,
  );
  return createFinding(
    'antonymMismatch',
    claim,
    pair && findOppositeTerm(pair.claimClause, pair.sources[0].clause),
  );
}
