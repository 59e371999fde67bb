import type { Alignment } from '@/lib/verification/alignment/align-claim';
import type { Edit, Word } from '@/lib/verification/alignment/diff-tokens';
import type { ParsedSentence, Term } from '@/lib/verification/parsing/statement';
import { PARTY_PRONOUNS } from '@/lib/verification/parsing/word-relations';
import type { Finding, UnsupportedReason } from '@/lib/verification/sentence-check';

import { createFinding } from './create-finding';

// These checks compare word by word. They cover long sentences, whose clauses repeat the same terms.

const MAX_EDIT_WORD_COUNT = 3;
const STRENGTHS_BY_MODAL = new Map(
  Object.entries({ may: 0, can: 0, might: 0, could: 0, should: 1, must: 2, shall: 2 }),
);

/** Returns the terms of a short run of content words, or none for any other run. */
function listEditTerms(words: Word[]): Term[] {
  const terms = words.flatMap(({ term }) => term ?? []);
  return terms.length === words.length && terms.length <= MAX_EDIT_WORD_COUNT ? terms : [];
}

function classifyEdit(
  { added, removed }: Edit,
  { claim, evidence, edits, occurrencesByTerm }: Alignment,
): UnsupportedReason | null {
  const addedTerms = listEditTerms(added);
  const removedTerms = listEditTerms(removed);
  if (addedTerms.length === 0 || removedTerms.length === 0) return null;

  const addedValue = addedTerms.find((term) => term.value);
  if (addedValue) {
    const isSameValue = occurrencesByTerm
      .get(addedValue)
      ?.some(({ term }) => removedTerms.includes(term));
    return !isSameValue && removedTerms.some(({ key }) => /\d/.test(key))
      ? 'quantityMismatch'
      : null;
  }
  if ([...addedTerms, ...removedTerms].every(({ key }) => PARTY_PRONOUNS.has(key)))
    return 'termSwapped';
  if (
    addedTerms.every(({ key }) => evidence[0].keys.has(key)) &&
    removedTerms.every(({ key }) => claim.keys.has(key))
  ) {
    const isReorderedList = [added, removed].every((words) => words.some((word) => word.isInList));
    return isReorderedList || removedTerms.some((term) => term.value) ? null : 'roleReversed';
  }
  // Without an added "be", an object in the subject's position is no passive.
  const isSourceObject = evidence[0].terms.some(
    ({ key, lead }) => key === addedTerms[0].key && lead !== '',
  );
  const replacesSubject = [addedTerms, removedTerms].every(
    ([{ lead, isGeneric, value }]) => lead === '' && !isGeneric && !value,
  );
  if (
    isSourceObject &&
    replacesSubject &&
    edits.filter((edit) => edit.added.length > 0).length === 1
  )
    return 'roleReversed';
  const isLabel = addedTerms.every(({ key }) => evidence[0].labelKeys.has(key));
  return !isLabel && [addedTerms, removedTerms].every((terms) => terms.every((term) => term.isName))
    ? 'nameMismatch'
    : null;
}

/** Finds a value or a party that stands where the copied sentence has another. */
export function checkEditedTerms(alignment: Alignment): Finding | null {
  for (const edit of alignment.edits) {
    const reason = classifyEdit(edit, alignment);
    if (reason) return createFinding(reason, alignment.claim, listEditTerms(edit.added));
  }
  return null;
}

/** Finds an item that is inserted into a copied list: "encrypted and kept" for "kept". */
export function checkInsertedItems({ claim, edits, missingTerms }: Alignment): Finding | null {
  const insertedWord = edits
    .flatMap(({ added, removed }) => (removed.length === 0 ? added : []))
    .find(
      ({ term }) =>
        term &&
        missingTerms.includes(term) &&
        /^ (?:and|or) /.test(claim.text.slice(term.endOffset)),
    );
  return createFinding('addedClaim', claim, insertedWord?.term ?? undefined);
}

/** Finds "the signed form" for "the form", when that word is the only change to a copied sentence. */
export function checkInsertedModifier({ claim, edits, missingTerms }: Alignment): Finding | null {
  const termEdits = edits.filter(({ added, removed }) =>
    [...added, ...removed].some(({ term }) => term && !term.isGeneric),
  );
  if (termEdits.length !== 1 || termEdits[0].removed.length > 0) return null;
  const modifier = listEditTerms(termEdits[0].added).find((term) => {
    const nextTerm: Term | undefined = claim.terms[claim.terms.indexOf(term) + 1];
    return (
      missingTerms.includes(term) &&
      nextTerm?.startOffset === term.endOffset + 1 &&
      !nextTerm.value &&
      !missingTerms.includes(nextTerm)
    );
  });
  return createFinding('addedClaim', claim, modifier);
}

/** "cannot" and "may not" forbid as firmly as "must not". */
function getModalStrength(words: Word[], { tokens }: ParsedSentence): number | undefined {
  if (words.length !== 1) return undefined;
  const [{ token }] = words;
  const isNegated = tokens[tokens.indexOf(token) + 1]?.role === 'negation';
  return STRENGTHS_BY_MODAL.get(
    isNegated && /^(?:can|may)$/.test(token.word) ? 'must' : token.word,
  );
}

/** Finds a modal verb that stands where the copied sentence has a stronger or weaker one. */
export function checkEditedModals({ claim, evidence, edits }: Alignment): Finding | null {
  const edit = edits.find(({ added, removed }) => {
    const addedStrength = getModalStrength(added, claim);
    const removedStrength = getModalStrength(removed, evidence[0]);
    // "will" restates an obligation, but not a possibility.
    if (added.length === 1 && added[0].token.word === 'will') return removedStrength === 0;
    return (
      addedStrength !== undefined &&
      removedStrength !== undefined &&
      addedStrength !== removedStrength
    );
  });
  return edit ? { reason: 'modalityMismatch', excerpt: edit.added[0].token.word } : null;
}

/** Finds a "not" that is inserted or deleted when the claim adds no other word. */
export function checkEditedNegation({ edits, evidence: [source] }: Alignment): Finding | null {
  // The negation of a list item, a table cell or a question can be outside its own words.
  if (source.introduction || source.cell || source.text.endsWith('?')) return null;

  function isNegationEdit({ added, removed }: Edit): boolean {
    const words = [...added, ...removed];
    return (
      words.some(({ token }) => token.role === 'negation') &&
      words.every(({ token }) => token.role === 'negation' || token.role === 'auxiliary')
    );
  }
  const isOnlyChange = edits.every((edit) => isNegationEdit(edit) || edit.added.length === 0);
  return isOnlyChange && edits.filter(isNegationEdit).length === 1
    ? { reason: 'negationMismatch', excerpt: null }
    : null;
}
