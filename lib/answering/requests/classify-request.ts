import { splitWords } from '@/lib/indexing/tokenize';

import type {
  ClassifiedRequest,
  LocationRequest,
  RowCountRequest,
  SearchRequest,
  SectionRequest,
} from './classified-request';
import {
  findDocumentIdsByFormat,
  findNamedDocuments,
  findSpelledNames,
  type DocumentName,
} from './find-named-documents';
import { parseComparisonRequest } from './parse-comparison-request';
import { parseLocation } from './parse-location';
import { hasTopic, isGenreNoun, isPluralDocumentNoun, removeStylePhrases } from './request-words';

const POLITE_OPENING =
  /^(?:(?:please|now|(?:can|could|would) you|give me|show me|list|write|make) )+/i;

const SUMMARY_PHRASES = new RegExp(
  [
    String.raw`\bsumm[ae]ri[sz]e\b|\bsum (?:\w+ )?up\b|\btl;?dr\b|^(?:recap|outline)\b`,
    // Before another noun these are modifiers, as in "summary judgment".
    String.raw`\b(?:(?:short|brief|quick|full|detailed|executive|general|(?:top )?(?:\d+|three|five|ten)) )?(?:summary|overview|recap|gist|synopsis|rundown|highlights|takeaways|(?:key|main|central|(?:most )?important) (?:point|idea|topic|theme|takeaway|argument|message|finding)s?)(?=$|[^\w ]| (?:of|for|on|about|in|from|please)\b)`,
    String.raw`^what(?:['’]?s| is| are| was)(?= .+ about\W*$| in )|^what do(?:es)?(?= .+ say\W*$)`,
    String.raw`^(?:what|which)(?= (?:files|documents) (?:do (?:I|you) have|are t?here)\W*$)`,
    String.raw`\bfasse?\b(?: d(?:as|en|ie\w*)\b)?(?=.+\bzusammen\b)|\bzusammen(?:fassung|fassen)?\W*$`,
    String.raw`^r[eé]sum(?:e[nrz]?|ir) (?:de )?(?:el|del|la|le|los|les|est[eao]s?|ces?)\b`,
    '请?(?:总结|概括|摘要)(?:一下)?(?:[这该本][个份篇些]?)?(?:文[档件章])?',
  ].join('|'),
  'gi',
);

const ROW_COUNT_PHRASES =
  /\b(?:how many|(?:total )?number of|count(?: of| the)?) (?:data |total )?(?:rows|records|entries)\b|\brow count\b/i;
const ROW_COUNT_FILLER = /\b(?:total|altogether|contains?|holds?|data)\b/gi;

const SPEECH_VERB = /\b(?:say|said|talk|discuss|mention)/i;
const SECTION_PHRASE = /(?:\b(?:chapter|section|article|clause) |§ ?)(\d{1,3}(?:\.\d+)*)\b/i;
const LOCATION_FILLER =
  /\b(?:(?:happen|discuss|cover|talk|mention|contain)(?:e?s|ed|ing)?|read|written|around)\b/gi;
/** In "Summarize the termination clause", only "termination" is likely to be in the text. */
const PART_NOUNS = /\b(?:clause|section|provision|chapter|part)s?\b(?! \d)/gi;

const SAYS_ABOUT = /^what do(?:es)? (.{1,300}) say (?:about|on|regarding) (.+)/i;
const ACCORDING_TO = /^according to ([^,]{1,300}), (.+)/i;

/** Decides from its wording how a question finds its evidence. */
export function classifyRequest(question: string, documents: DocumentName[]): ClassifiedRequest {
  const spelled = findSpelledNames(normalizeQuestion(question), documents);
  // File names are removed first, because "Page 2 summary.pdf" asks for neither.
  const text = spelled.remainder;
  const request =
    parseRowCountRequest(text, documents) ??
    parseLocationRequest(text, documents) ??
    parseSectionRequest(text, documents) ??
    parseComparisonRequest(text, documents, spelled.documentIds.length) ??
    parseSummaryRequest(text, documents) ??
    parseSearchRequest(text, documents);
  const documentIds = new Set([...spelled.documentIds, ...request.documentIds]);
  return { ...request, documentIds: [...documentIds] };
}

/** Returns what `question` is about, or null when it asks for whole documents or pages. */
export function extractTopic(question: string, documents: DocumentName[]): string | null {
  const request = classifyRequest(question, documents);
  if (request.kind === 'search') return request.query;
  return 'topic' in request ? request.topic : null;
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
  const { location, remainder } = parsed;
  const scope = parseScope(remainder, documents);
  const isTimeOfDay = location.mayBeTimeOfDay && scope.topic !== null && !SPEECH_VERB.test(text);
  return isTimeOfDay ? null : { kind: 'location', location, ...scope };
}

/** With a topic the words may be a name, as in "Do you accept Section 8 vouchers?". */
function parseSectionRequest(text: string, documents: DocumentName[]): SectionRequest | null {
  const [phrase, sectionNumber] = SECTION_PHRASE.exec(text) ?? [];
  if (phrase === undefined) return null;
  const { documentIds, topic } = parseScope(text.replace(phrase, ' '), documents);
  return topic === null ? { kind: 'section', documentIds, sectionNumber } : null;
}

/** Reads what is left of a question once its page, time or section is taken out. */
function parseScope(
  text: string,
  documents: DocumentName[],
): Pick<LocationRequest, 'documentIds' | 'topic'> {
  const subject = text.replace(SUMMARY_PHRASES, ' ').replace(LOCATION_FILLER, ' ');
  const { documentIds, remainder } = findNamedDocuments(subject, documents);
  return { documentIds, topic: hasTopic(remainder) ? remainder : null };
}

function parseSummaryRequest(text: string, documents: DocumentName[]): ClassifiedRequest | null {
  const subject = text.replace(SUMMARY_PHRASES, ',');
  if (subject === text) return null;

  const named = findNamedDocuments(subject, documents);
  // A topic, such as "the French Revolution", is graded like a question.
  if (hasTopic(named.remainder)) {
    return {
      kind: 'search',
      documentIds: [],
      query: removeStylePhrases(subject).replace(PART_NOUNS, ''),
    };
  }
  const documentIds =
    named.documentIds.length > 0 ? named.documentIds : findDocumentIdsByFormat(subject, documents);
  const genreNoun = splitWords(subject).find(
    (word) => isGenreNoun(word) && !isPluralDocumentNoun(word),
  );
  return { kind: 'summary', documentIds, genreNoun: genreNoun ?? null };
}

function parseSearchRequest(text: string, documents: DocumentName[]): SearchRequest {
  const [, speaker, topic] = SAYS_ABOUT.exec(text) ?? ACCORDING_TO.exec(text) ?? [];
  const named = speaker === undefined ? null : findNamedDocuments(speaker, documents);
  return named && !hasTopic(named.remainder)
    ? { kind: 'search', documentIds: named.documentIds, query: topic }
    : { kind: 'search', documentIds: [], query: removeStylePhrases(text) };
}
