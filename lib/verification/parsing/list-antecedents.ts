import { parsePassage } from './parse-passage';
import type { Statement } from './statement';

export const OPENING_PRONOUN_PATTERN =
  /^(?:it|its|they|their|he|his|she|her|this|these|that|those|such)\b/i;

/** Returns the statements that an opening pronoun of `statement` refers back through, nearest first. */
export function listAntecedents(statement: Statement): Statement[] {
  if (!OPENING_PRONOUN_PATTERN.test(statement.text)) return [];
  const statements = parsePassage(statement.passage);
  const previous: Statement | undefined = statements[statements.indexOf(statement) - 1];
  return previous ? [previous, ...listAntecedents(previous)] : [];
}
