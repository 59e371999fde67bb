import { sliceSpan } from '@/lib/text/text-span';

import { parsePassage } from './parsing/parse-passage';
import type { Statement } from './parsing/statement';

const BACK_REFERENCE_PATTERN =
  /^(?:it|its|they|their|he|she|this|these|that|those|such|however|but|otherwise|except|yes|no(?=[.,!]))\b/i;

/** Adds the sentence that a pronoun refers to, and a following "However, …" that qualifies it. */
function addNeighbors(statement: Statement): Statement[] {
  const statements = parsePassage(statement.passage);
  const index = statements.indexOf(statement);
  const startIndex = BACK_REFERENCE_PATTERN.test(statement.text) ? Math.max(0, index - 1) : index;
  const lastIndex = BACK_REFERENCE_PATTERN.test(statements[index + 1]?.text ?? '')
    ? index + 1
    : index;
  return statements.slice(startIndex, lastIndex + 1);
}

/** Returns the source text that the model judges a claim by, with its file name and table header. */
export function formatEvidence(evidence: Statement[]): string {
  const passages = new Set(evidence.map((statement) => statement.passage));
  return Array.from(passages, (passage) => {
    const lines = evidence
      .filter((statement) => statement.passage === passage)
      .flatMap(addNeighbors)
      .sort((first, second) => first.span.startOffset - second.span.startOffset)
      .flatMap(({ introduction, span }) =>
        [introduction ?? [], sliceSpan(passage.text, span)].flat(),
      );
    const source = [passage.fileName, passage.page && `page ${passage.page}`, passage.heading]
      .filter(Boolean)
      .join(', ');
    return [`(${source})`, ...new Set(lines)].join('\n');
  }).join('\n');
}
