import { splitWords } from '@/lib/indexing/tokenize';

import {
  findDocumentIdsByFormat,
  findNamedDocuments,
  findSpelledNames,
  type DocumentName,
} from './find-named-documents';
import { parseLocation, type Location } from './parse-location';
import { getSingular, hasTopic, isDocumentNoun, isGenreNoun } from './request-words';

interface RequestBase {
  /** The documents that the question names. Empty when it names none. */
  documentIds: string[];
}

export interface SearchRequest extends RequestBase {
  kind: 'search';
  /** The question without file names and request phrases, which no passage contains. */
  query: string;
}

export interface SummaryRequest extends RequestBase {
  kind: 'summary';
  /** A noun such as "lease" that stands for one document, though no file name has it. */
  genreNoun: string | null;
}

export interface ComparisonRequest extends RequestBase {
  kind: 'comparison';
  topic: string | null;
}

export interface LocationRequest extends RequestBase {
  kind: 'location';
  location: Location;
  topic: string | null;
}

export interface RowCountRequest extends RequestBase {
  kind: 'rowCount';
  /** True for "How many rows are overdue?", which asks for fewer than all rows. */
  hasCondition: boolean;
}

export type ClassifiedRequest =
  SearchRequest | SummaryRequest | ComparisonRequest | LocationRequest | RowCountRequest;

const POLITE_OPENING = /^(?:(?:please|now|(?:can|could|would) you|give me|show me|write|make) )+/i;

const SUMMARY_PHRASES = new RegExp(
  [
    String.raw`\bsumm[ae]ri[sz]e\b|\bsum (?:\w+ )?up\b|\btl;?dr\b|^(?:recap|outline)\b`,
    // Before another noun these are modifiers, as in "summary judgment".
    String.raw`\b(?:summary|overview|recap|gist|synopsis|rundown|highlights|takeaways|(?:key|main|important) (?:point|idea|topic|theme|takeaway)s?)(?=$|[^\w ]| (?:of|for|on|about|in|from|please)\b)`,
    String.raw`^what(?:['’]?s| is| are| was)(?= .+ about\W*$| in )`,
    String.raw`\bfasse?\b(?=.+\bzusammen\b)|\bzusammen(?:fassung|fassen)?\W*$|^res[uú]m(?:en?|ir)\b|^résume[rz]?\b`,
    '请?(?:总结|概括|摘要)(?:一下)?(?:[这该本][个份篇些]?)?(?:文[档件章])?',
  ].join('|'),
  'gi',
);

const COMPARISON_COMMAND = /^(?:compare|contrast|(?:a )?comparison)\b|^how do.* compare\W*$/i;
const COMPARISON_WORDS =
  /\b(?:compar(?:es?|ed|ison)|contrast|differ(?:s|ent|ences?)?|(?:dis)?agree|contradict\w*|conflicts?|versus|vs)\b/gi;
const DOCUMENT_GROUP =
  /\b(?:these|those|both|all|each|every|the (?:two|three|four|five|\d+))(?: the| two| three| \d+)? \w+|\b(?:between|across)\b/gi;
const EACH_DOCUMENT = /\b(?:each|every) (\w+)/i;

const ROW_COUNT_PHRASES =
  /\b(?:how many|(?:total )?number of|count(?: of| the)?) (?:data |total )?(?:rows|records|entries)\b|\brow count\b/i;
const ROW_COUNT_FILLER = /\b(?:total|altogether|contains?|holds?|data)\b/gi;

const SAYS_ABOUT = /^what do(?:es)? (.{1,300}) say (?:about|on|regarding) (.+)/i;

/** Decides from its wording how a question finds its evidence. */
export function classifyRequest(question: string, documents: DocumentName[]): ClassifiedRequest {
  const spelled = findSpelledNames(normalizeQuestion(question), documents);
  // File names are removed first, because "Page 2 summary.pdf" asks for neither.
  const text = spelled.remainder;
  const request =
    parseRowCountRequest(text, documents) ??
    parseLocationRequest(text, documents) ??
    parseComparisonRequest(text, documents, spelled.documentIds.length) ??
    parseSummaryRequest(text, documents) ??
    parseSearchRequest(text, documents);
  const documentIds = new Set([...spelled.documentIds, ...request.documentIds]);
  return { ...request, documentIds: [...documentIds] };
}

function normalizeQuestion(question: string): string {
  return question.replace(/\s+/g, ' ').trim().replace(POLITE_OPENING, '');
}

function parseRowCountRequest(text: string, documents: DocumentName[]): RowCountRequest | null {
  if (!ROW_COUNT_PHRASES.test(text)) return null;
  const subject = text.replace(ROW_COUNT_PHRASES, ' ').replace(ROW_COUNT_FILLER, ' ');
  const { documentIds, remainder } = findNamedDocuments(subject, documents);
  return { kind: 'rowCount', documentIds, hasCondition: hasTopic(remainder) };
}

function parseLocationRequest(text: string, documents: DocumentName[]): LocationRequest | null {
  const parsed = parseLocation(text);
  if (!parsed) return null;
  const subject = parsed.remainder
    .replace(SUMMARY_PHRASES, ' ')
    .replace(/\b(?:happen|discuss|cover|talk|mention|read|written|around|contain)\w*/gi, ' ');
  const { documentIds, remainder } = findNamedDocuments(subject, documents);
  const topic = hasTopic(remainder) ? remainder : null;
  return { kind: 'location', documentIds, location: parsed.location, topic };
}

function parseComparisonRequest(
  text: string,
  documents: DocumentName[],
  spelledCount: number,
): ComparisonRequest | null {
  const subject = text.replace(COMPARISON_WORDS, ',');
  const isPerDocument = isDocumentNoun(EACH_DOCUMENT.exec(text)?.[1] ?? '');
  if (subject === text && !isPerDocument) return null;

  // One matching phrase is more likely the topic: "Compare the warranty" beside "Warranty.pdf".
  const named = findNamedDocuments(subject, documents);
  const namesDocuments = spelledCount + named.documentIds.length > 1;
  const mentionsDocuments = splitWords(text).some(isPluralDocumentNoun);
  if (!(COMPARISON_COMMAND.test(text) || isPerDocument || namesDocuments || mentionsDocuments)) {
    return null;
  }
  const topic = (namesDocuments ? named.remainder : subject)
    .replace(DOCUMENT_GROUP, ' ')
    .replace(/[a-z]+/gi, (word) => (isPluralDocumentNoun(word) ? '' : word));
  return {
    kind: 'comparison',
    documentIds: namesDocuments ? named.documentIds : [],
    topic: hasTopic(topic) ? topic : null,
  };
}

function parseSummaryRequest(text: string, documents: DocumentName[]): ClassifiedRequest | null {
  const subject = text.replace(SUMMARY_PHRASES, ',');
  if (subject === text) return null;

  const named = findNamedDocuments(subject, documents);
  // A topic, such as "the French Revolution", is graded like a question.
  if (hasTopic(named.remainder)) return { kind: 'search', documentIds: [], query: subject };
  const documentIds =
    named.documentIds.length > 0 ? named.documentIds : findDocumentIdsByFormat(subject, documents);
  const genreNoun = splitWords(subject).find(
    (word) => isGenreNoun(word) && !isPluralDocumentNoun(word),
  );
  return { kind: 'summary', documentIds, genreNoun: genreNoun ?? null };
}

function parseSearchRequest(text: string, documents: DocumentName[]): SearchRequest {
  const [, speaker, topic] = SAYS_ABOUT.exec(text) ?? [];
  const named = speaker === undefined ? null : findNamedDocuments(speaker, documents);
  return named && !hasTopic(named.remainder)
    ? { kind: 'search', documentIds: named.documentIds, query: topic }
    : { kind: 'search', documentIds: [], query: text };
}

function isPluralDocumentNoun(word: string): boolean {
  return isDocumentNoun(word) && getSingular(word) !== word.toLowerCase();
}
