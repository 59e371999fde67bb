import { LIST_MARKER_PATTERN } from '@/lib/text/split-lines';

import { hasNegatedMainClause, type ParsedSentence } from './statement';

const COLON_END_PATTERN = /[:：]$/;
const SENTENCE_END_PATTERN = /[.!?。]$/;
const FORWARD_REFERENCE_PATTERN = /\bthe following\b(?! (?:day|week|month|year)\b)/i;

/** True for "Tenant shall:" and "The following items are prohibited." */
export function introducesList(sentence: ParsedSentence): boolean {
  return (
    COLON_END_PATTERN.test(sentence.text) ||
    (FORWARD_REFERENCE_PATTERN.test(sentence.text) && hasNegatedMainClause(sentence))
  );
}

/** Returns "0.0" for "7.12 Pets". */
function getMarkerFormat(itemText: string): string {
  return (LIST_MARKER_PATTERN.exec(itemText)?.[0] ?? '').trim().replace(/\d+/g, '0');
}

/** True for "8." after a list that starts with "(a)" or "7.1". */
export function startsNextSection(itemText: string, firstItemText: string): boolean {
  const format = getMarkerFormat(itemText);
  return format.startsWith('0') && !format.startsWith(getMarkerFormat(firstItemText));
}

/** True for "Keep pets.", which opens with no article or pronoun and has no auxiliary or modal verb. */
function isFragment({ tokens, clauses }: ParsedSentence): boolean {
  return (
    tokens[0]?.role === null &&
    tokens.every(({ role }) => role !== 'auxiliary') &&
    clauses.every(({ isNegated, modality }) => !isNegated && !modality)
  );
}

/**
 * After a colon, an item needs no marker. It may end like a sentence if it is the first item, or if
 * it is a fragment on the line after another unmarked item of a prohibition.
 */
export function isUnmarkedItem(
  sentence: ParsedSentence,
  introduction: ParsedSentence,
  position: { isFirstItem: boolean; followsUnmarkedLine: boolean },
): boolean {
  if (!COLON_END_PATTERN.test(introduction.text)) return false;
  if (position.isFirstItem || !SENTENCE_END_PATTERN.test(sentence.text)) return true;
  return position.followsUnmarkedLine && hasNegatedMainClause(introduction) && isFragment(sentence);
}

/** An item under "Tenant shall not:" is negated and required like its introduction. */
export function applyIntroduction(
  item: ParsedSentence,
  introduction: ParsedSentence,
): ParsedSentence {
  const mainClause = introduction.clauses.filter((clause) => !clause.conditionWord).pop();
  const clauses = item.clauses.map((clause) =>
    !mainClause || clause.conditionWord || clause.isNegated || clause.modality
      ? clause
      : { ...clause, isNegated: mainClause.isNegated, modality: mainClause.modality },
  );
  return {
    ...item,
    clauses: [...clauses, ...introduction.clauses.filter((clause) => clause.conditionWord)],
  };
}
