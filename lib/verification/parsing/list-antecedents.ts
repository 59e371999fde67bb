import { parsePassage } from './parse-passage';
import type { Statement } from './statement';

/** A pronoun that stands for the whole subject of its sentence. */
export const OPENING_PRONOUN_PATTERN =
  /^(?:it|its|they|their|he|his|she|her|(?:this|these|that|those)(?= (?:is|are|was|were)\b))\b/i;
export const OPENING_DEMONSTRATIVE_PATTERN = /^(?:this|these|those|such)\b/i;

/** "This fee" refers back only to a sentence that mentions a fee. "This Agreement" usually does not. */
function refersTo({ text, terms: [noun] }: Statement, previous: Statement): boolean {
  if (OPENING_PRONOUN_PATTERN.test(text)) return true;
  return OPENING_DEMONSTRATIVE_PATTERN.test(text) && !noun?.isName && previous.keys.has(noun?.key);
}

/** Returns the statements that the subject of `statement` refers back through, nearest first. */
export function listAntecedents(statement: Statement): Statement[] {
  const statements = parsePassage(statement.passage);
  const previous: Statement | undefined = statements[statements.indexOf(statement) - 1];
  return previous && refersTo(statement, previous) ? [previous, ...listAntecedents(previous)] : [];
}
