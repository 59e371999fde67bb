import type { LibraryDocument } from '@/lib/documents/document';
import type { FileFormat } from '@/lib/extraction/file-format';
import { isStopWord, splitWords, tokenizeText } from '@/lib/indexing/tokenize';

import { getSingular, isFileNoun, isGenreNoun, isStyleWord } from './request-words';

export type DocumentName = Pick<LibraryDocument, 'id' | 'fileName' | 'format'>;

interface NamedDocuments {
  documentIds: string[];
  /** The text without the words that named the documents. */
  remainder: string;
}

const FORMATS_BY_NOUNS: [nouns: string[], formats: FileFormat[]][] = [
  [
    ['recording', 'audio', 'video', 'podcast', 'lecture', 'meeting', 'interview', 'speech'],
    ['audio', 'video'],
  ],
  [
    ['slide', 'deck', 'presentation'],
    ['pptx', 'odp'],
  ],
  [
    ['spreadsheet', 'workbook', 'sheet', 'csv'],
    ['spreadsheet', 'csv'],
  ],
  [['image', 'photo', 'picture'], ['image']],
  [['pdf'], ['pdf']],
];

// Each phrase is compared with every file name, and a pasted text has hundreds.
const MAX_PHRASE_COUNT = 12;
const NAME_CHARACTER = /[\w-]/;

export function getBaseName(fileName: string): string {
  return fileName.replace(/(?<=.)\.\w{1,8}$/, '');
}

/** Finds file names that `text` spells out: with their extension, or in quotation marks. */
export function findSpelledNames(text: string, documents: DocumentName[]): NamedDocuments {
  let remainder = foldName(text);
  const spellings = documents
    .flatMap(({ id, fileName }) => listSpellings(foldName(fileName)).map((name) => ({ id, name })))
    .filter(({ name }) => remainder.includes(name))
    // Longest first, so that "old lease.pdf" is not taken for "lease.pdf".
    .sort((first, second) => second.name.length - first.name.length);

  const foundNames = new Set<string>();
  for (const { name } of spellings) {
    const offset = remainder.indexOf(name);
    if (offset < 0) continue;
    const neighbors = remainder.charAt(offset - 1) + remainder.charAt(offset + name.length);
    if (NAME_CHARACTER.test(neighbors)) continue;
    foundNames.add(name);
    remainder = remainder.replace(name, ' ');
  }
  const documentIds = spellings.filter(({ name }) => foundNames.has(name)).map(({ id }) => id);
  return { documentIds: [...new Set(documentIds)], remainder: foundNames.size ? remainder : text };
}

/** Also finds phrases made of the words of exactly one file name, such as "the lease". */
export function findNamedDocuments(text: string, documents: DocumentName[]): NamedDocuments {
  const spelled = findSpelledNames(text, documents);
  const documentIds = new Set(spelled.documentIds);
  let { remainder } = spelled;
  const names = documents.map(({ id, fileName }) => ({
    id,
    terms: tokenizeText(getBaseName(fileName)),
  }));
  for (const phrase of splitPhrases(remainder).slice(0, MAX_PHRASE_COUNT)) {
    const documentId = findDocumentIdByPhrase(phrase, names);
    if (documentId === null) continue;
    documentIds.add(documentId);
    remainder = remainder.replace(phrase, ' ');
  }
  return { documentIds: [...documentIds], remainder };
}

/** Finds the documents that `text` refers to by their kind, such as "the recording". */
export function findDocumentIdsByFormat(text: string, documents: DocumentName[]): string[] {
  const words = splitWords(text).map(getSingular);
  const formats = FORMATS_BY_NOUNS.flatMap(([nouns, nounFormats]) =>
    nouns.some((noun) => words.includes(noun)) ? nounFormats : [],
  );
  return documents.filter(({ format }) => formats.includes(format)).map(({ id }) => id);
}

/** A name without an extension, such as "notes", is also an ordinary word. */
function listSpellings(fileName: string): string[] {
  const baseName = getBaseName(fileName);
  return [`“${baseName}”`, `"${baseName}"`, ...(baseName === fileName ? [] : [fileName])];
}

function findDocumentIdByPhrase(
  phrase: string,
  names: { id: string; terms: string[] }[],
): string | null {
  const words = splitWords(phrase).filter((word) => !isFileNoun(word));
  // The second attempt lets "the pump manual" name "Pump.pdf".
  for (const nameWords of [words, words.filter((word) => !isGenreNoun(word))]) {
    const terms = tokenizeText(nameWords.join(' '));
    const matches = names.filter((name) => terms.every((term) => name.terms.includes(term)));
    if (terms.length > 0 && matches.length === 1) return matches[0].id;
  }
  return null;
}

/** Splits at punctuation, and at words that cannot be part of a name. */
function splitPhrases(text: string): string[] {
  const isSeparator = (word: string): boolean =>
    isStopWord(word) || isStyleWord(word) || word === 'between';
  return text
    .replace(/(?<![\w-])[a-z]+(?![\w-])/gi, (word) =>
      isSeparator(word.toLowerCase()) ? ',' : word,
    )
    .split(/[,;:?!'’"“”]|\.(?!\d)/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** File systems differ in how they compose accents. */
function foldName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
}
