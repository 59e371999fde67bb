import type { ComparisonRequest } from './classified-request';
import { findNamedDocuments, type DocumentName } from './find-named-documents';
import { hasTopic, isDocumentNoun, isPluralDocumentNoun, removeWords } from './request-words';

const COMPARISON_COMMAND = /^(?:compare|contrast|(?:a )?comparison)\b|^how do.* compare\W*$/i;
const COMPARISON_WORDS =
  /\b(?:compar(?:es?|ed|ison)|contrast|differ(?:s|ent|ences?)?|(?:dis)?agree|contradict\w*|conflicts?|versus|vs)\b/gi;
const QUANTIFIERS = String.raw`(?:(?:the|my|these|those|both|all|each|every|two|three|four|five|\d) )`;
/** "of the three pumps" names the documents. In "the two warranties", only the count is noise. */
const DOCUMENT_GROUP = new RegExp(
  String.raw`\b(?:of|in|for|between|across|among) (?!(?:the|my) (?!${QUANTIFIERS}))${QUANTIFIERS}+\w+|\b(?:between|across|among|both|each|every|two|three|four|five)\b`,
  'gi',
);
/** Captures a word that, if it means documents, makes them the things that are compared. */
const COMPARED_NOUNS = new RegExp(
  String.raw`(\w+) (?:differ|(?:dis)?agree|contradict|conflict|compare)|(?:between|across|among) ${QUANTIFIERS}*(\w+)`,
  'gi',
);
const EACH_DOCUMENT = /\b(?:(?:in|under|from) each (\w+)|each (\w+) say)/i;

/**
 * Returns null unless documents are what is compared: "the difference between mitosis and meiosis"
 * is an ordinary question. `spelledCount` file names were already removed from `text`.
 */
export function parseComparisonRequest(
  text: string,
  documents: DocumentName[],
  spelledCount: number,
): ComparisonRequest | null {
  const subject = text.replace(COMPARISON_WORDS, ',');
  const isPerDocument = isDocumentNoun(EACH_DOCUMENT.exec(text)?.slice(1).join('') ?? '');
  if (subject === text && !isPerDocument) return null;

  // One matching phrase is more likely the topic: "Compare the warranty" beside "Warranty.pdf".
  const named = findNamedDocuments(subject, documents);
  const namesDocuments = spelledCount + named.documentIds.length > 1;
  const mentionsDocuments = [...text.matchAll(COMPARED_NOUNS)].some((match) =>
    isPluralDocumentNoun(match[1] ?? match[2]),
  );
  if (!(COMPARISON_COMMAND.test(text) || isPerDocument || namesDocuments || mentionsDocuments)) {
    return null;
  }
  const remainder = namesDocuments ? named.remainder : subject;
  const topic = removeWords(remainder.replace(DOCUMENT_GROUP, ' '), isPluralDocumentNoun);
  return {
    kind: 'comparison',
    documentIds: namesDocuments ? named.documentIds : [],
    topic: hasTopic(topic) ? topic : null,
  };
}
