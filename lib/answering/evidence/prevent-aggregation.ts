import { isTableRow } from '@/lib/text/split-lines';

import { listPassages, type Evidence } from './evidence';

const AGGREGATE_PHRASES =
  /\b(?:(?:high|low|larg|small|bigg|cheap|old|new|few)est|(?<!at )(?:most|least)|average|median|sum|total|(?:how many|number of) (?:\w+ )?(?:rows|records|entries|\w+ are (?:there|listed|in)\b(?! stock))|row count)\b/gi;

/**
 * A model that sees some rows of a long table counts, totals or ranks those rows, and its answer
 * can pass verification. So the rows are quoted instead, unless a passage has the figure itself.
 */
export function preventAggregation(evidence: Evidence, question: string): Evidence {
  const phrases = question.toLowerCase().match(AGGREGATE_PHRASES);
  if (!phrases || evidence.task !== 'answer') return evidence;

  const passages = listPassages(evidence);
  const [{ text, tableHeader, documentId }] = passages;
  const lines = text.split('\n');
  const isPartOfTable =
    lines.filter(isTableRow).length > lines.length / 2 &&
    passages.some((passage) => passage.documentId === documentId && passage.tableHeader !== null);
  const tableText = [tableHeader, text].join('\n').toLowerCase();
  const statesFigure = phrases.every((phrase) => tableText.includes(phrase));
  return { ...evidence, isQuoteOnly: isPartOfTable && !statesFigure };
}
