import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import { rankKeySentences } from '@/lib/answering/evidence/key-sentences';
import type { Line } from '@/lib/documents/page';
import { listLinesUpTo } from '@/lib/retrieval/locate-sentence';
import type { AppContext } from '@/lib/runtime/app-context';
import { splitSentences } from '@/lib/text/split-sentences';
import { intersectSpans, shiftSpan, type TextSpan } from '@/lib/text/text-span';
import type { AnswerBlock } from '@/lib/threads/message';
import type { SentenceCheck } from '@/lib/verification/sentence-check';

import { rankQuotes, type RankedQuote } from './rank-quotes';

interface QuoteRequest {
  passages: EvidencePassage[];
  /** Null quotes the sentences that represent the passages best. */
  query: string | null;
  maxQuoteCount: number;
  check: SentenceCheck;
}

type Quote = Pick<RankedQuote, 'passage' | 'span'>;

// A further quote must score this share of the first, or it is likely about something else.
const MIN_RELATIVE_SCORE = 0.7;
const MAX_LIST_ITEM_COUNT = 4;

/** Returns `quote` blocks without text: a quote is its citation's span. */
export async function quotePassages(
  context: AppContext,
  { passages, query, maxQuoteCount, check }: QuoteRequest,
): Promise<AnswerBlock[]> {
  const matches = query === null ? [] : await rankQuotes(context, query, passages);
  const candidates = matches.length > 0 ? matches : listKeySentences(passages);
  // A heading matches a question without answering it, but it can stand for a part in a summary.
  const skippedKinds: Line['kind'][] =
    query === null ? ['tableHeader'] : ['tableHeader', 'heading'];
  const quotes = await selectQuotes(context, candidates, { maxQuoteCount, skippedKinds });
  if (query === null)
    quotes.sort((first, second) => first.span.startOffset - second.span.startOffset);

  return (await addTableHeaders(context, quotes)).map(({ passage, span }) => {
    const citations = [{ label: passage.label, supportSpan: span }];
    return { kind: 'quote', sentences: [{ text: '', emphasisSpans: [], citations, check }] };
  });
}

function listKeySentences(passages: EvidencePassage[]): RankedQuote[] {
  return rankKeySentences(passages).map((sentence) => ({
    ...sentence,
    span: shiftSpan(sentence.span, sentence.passage.startOffset),
  }));
}

/** Skips repeats, and lines of `skippedKinds`. */
async function selectQuotes(
  context: AppContext,
  candidates: RankedQuote[],
  { maxQuoteCount, skippedKinds }: { maxQuoteCount: number; skippedKinds: Line['kind'][] },
): Promise<Quote[]> {
  const quotes: RankedQuote[] = [];
  for (const candidate of candidates) {
    const minScore = (quotes[0]?.score ?? -Infinity) * MIN_RELATIVE_SCORE;
    if (quotes.length === maxQuoteCount || candidate.score < minScore) break;
    if (isQuoted(candidate, quotes)) continue;
    const lines = await listLinesUpTo(context.database, {
      ...candidate.passage,
      ...candidate.span,
    });
    const isSkipped = skippedKinds.some((kind) => kind === lines.at(-1)?.kind);
    if (!isSkipped) quotes.push(extendIntroduction(candidate));
  }
  return quotes.length > 0 ? quotes : candidates.slice(0, 1);
}

/** A sentence that ends in a colon says nothing without the items after it. */
function extendIntroduction<Item extends Quote>(quote: Item): Item {
  const { text, startOffset } = quote.passage;
  const endOffset = quote.span.endOffset - startOffset;
  if (text[endOffset - 1] !== ':') return quote;
  const lastItem = splitSentences(text.slice(endOffset)).slice(0, MAX_LIST_ITEM_COUNT).at(-1);
  return {
    ...quote,
    span: { ...quote.span, endOffset: quote.span.endOffset + (lastItem?.endOffset ?? 0) },
  };
}

/** Puts a table's header before its first quoted row, whose cells mean nothing without it. */
async function addTableHeaders(context: AppContext, quotes: Quote[]): Promise<Quote[]> {
  const allQuotes: Quote[] = [];
  for (const quote of quotes) {
    const lines = await listLinesUpTo(context.database, { ...quote.passage, ...quote.span });
    const span = findTableHeader(lines);
    const additions =
      span && span.endOffset <= quote.span.startOffset
        ? [{ passage: quote.passage, span }, quote]
        : [quote];
    allQuotes.push(...additions.filter((addition) => !isQuoted(addition, allQuotes)));
  }
  return allQuotes;
}

/** Returns the header of the table that the last of `lines` is a row of. */
function findTableHeader(lines: Line[]): TextSpan | null {
  const header = lines.findLast(({ kind }) => kind !== 'tableRow');
  if (lines.at(-1)?.kind !== 'tableRow' || header?.kind !== 'tableHeader') return null;
  return { startOffset: header.startOffset, endOffset: header.endOffset };
}

function isQuoted({ passage, span }: Quote, quotes: Quote[]): boolean {
  return quotes.some(
    (quote) => quote.passage.documentId === passage.documentId && intersectSpans(quote.span, span),
  );
}
