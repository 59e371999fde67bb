import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import { hasRequestedValue, hasValueOfTerm } from '@/lib/answering/requests/requested-value';
import { rankSentences, type RankedSentence } from '@/lib/retrieval/rank-sentences';
import type { AppContext } from '@/lib/runtime/app-context';
import { shiftSpan, sliceSpan } from '@/lib/text/text-span';

import { hasAllTerms, listDistinctiveTerms } from './distinctive-terms';

export type RankedQuote = RankedSentence<EvidencePassage>;

const REQUESTED_VALUE_BONUS = 0.35;
const NAMED_VALUE_BONUS = 0.25;
const HEADING_WEIGHT = 0.3;

/** Plain text has no heading lines, only capitals. */
const CAPITALIZED_HEADING = /^[A-Z][A-Z ,&-]{3,60}$/;
/** A clause number such as "3.4" is not a value. */
const CLAUSE_NUMBER = /^\d+(?:\.\d+)*\.? (?=[A-Z])/;

/** Ranks "The rent is $1,850" above sentences that only mention the rent. Best first. */
export async function rankQuotes(
  context: AppContext,
  query: string,
  passages: EvidencePassage[],
): Promise<RankedQuote[]> {
  const terms = listDistinctiveTerms(query);
  const quotes = (await rankSentences(context, query, passages)).map((quote) => {
    const text = getText(quote);
    const bonus =
      (hasRequestedValue(query, text) ? REQUESTED_VALUE_BONUS : 0) +
      (hasValueOfTerm(terms, text) ? NAMED_VALUE_BONUS : 0);
    const weight = CAPITALIZED_HEADING.test(text) ? HEADING_WEIGHT : 1 + bonus;
    return { ...quote, score: quote.score * weight };
  });
  quotes.sort((first, second) => second.score - first.score);
  return promoteValues(quotes, query);
}

/** Moves each document's value to the front, because an addendum may replace that of a lease. */
function promoteValues(quotes: RankedQuote[], query: string): RankedQuote[] {
  const terms = listDistinctiveTerms(query);
  const [best] = quotes;
  if (!best || terms.length === 0) return quotes;

  const valueQuotes = new Map<string, RankedQuote>();
  for (const quote of quotes) {
    if (valueQuotes.has(quote.passage.documentId)) continue;
    const text = getText(quote);
    const hasValue = hasRequestedValue(query, text) || hasValueOfTerm(terms, text);
    if (hasValue && (quote === best || hasAllTerms(text, terms))) {
      valueQuotes.set(quote.passage.documentId, quote);
    }
  }
  const promoted = new Set([
    valueQuotes.get(best.passage.documentId) ?? best,
    ...valueQuotes.values(),
  ]);
  return [
    ...[...promoted].map((quote) => ({ ...quote, score: best.score })),
    ...quotes.filter((quote) => !promoted.has(quote)),
  ];
}

function getText({ passage, span }: RankedQuote): string {
  return sliceSpan(passage.text, shiftSpan(span, -passage.startOffset)).replace(CLAUSE_NUMBER, '');
}
