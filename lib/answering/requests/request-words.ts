import { tokenizeText } from '@/lib/indexing/tokenize';
import { createWordSet } from '@/lib/text/create-word-set';

/** Words that say how to answer, and nothing about the subject. */
const STYLE_WORDS = createWordSet(`again anything brief briefly clarify clearer clearly come concise
  continue detail detailed details easier elaborate else entire everything exactly example examples
  expand explain explanation further give go kindly let like little ll long longer make mean meant
  more need now ok okay overall plainly please pls provide quick quickly re really repeat rephrase
  reword rewrite said say says shorter simple simpler simplify simply sure tell thanks understand ve
  want whats whole write`);

const STYLE_PHRASES = new RegExp(
  [
    String.raw`\b(?:in|as|under) (?:\d+|a few|a|one|two|three|four|five|ten) (?:short |single |bullet )?(?:sentence|word|bullet|point|paragraph|line)s?\b(?! (?!please)\w)`,
    String.raw`\b(?:simple|simpler|plain|other|lay\S*) (?:terms|words|language|english)\b`,
    String.raw`\bbullet(?:s| points?| list)\b|\bas a list\b|\bshow me\b|\bi don['’]?t(?: get)?\b`,
    String.raw`\blike i(?:['’]?m| am) (?:5|five)\b|\beli5\b|\bhigh.level\b|\ba bit\b`,
  ].join('|'),
  'gi',
);

/** Nouns for any file. */
const FILE_NOUNS = createWordSet(`attachment content doc document file library source text
  thing dokument documento archivo fichier`);

/** Nouns for a kind of file, which may also be words of its text. */
const GENRE_NOUNS = createWordSet(`agreement article audio book brochure contract csv datasheet deck
  essay guide handbook image interview lease lecture letter manual meeting nda note paper pdf photo
  picture podcast presentation recording report scan sheet slide speech spreadsheet study table talk
  transcript video workbook`);

const FILE_EXTENSION = /\w\.[a-z][a-z\d]{1,3}\b/i;

export function isFileNoun(word: string): boolean {
  return FILE_NOUNS.has(getSingular(word));
}

export function isGenreNoun(word: string): boolean {
  return GENRE_NOUNS.has(getSingular(word));
}

export function isDocumentNoun(word: string): boolean {
  return isFileNoun(word) || isGenreNoun(word);
}

export function isPluralDocumentNoun(word: string): boolean {
  return isDocumentNoun(word) && getSingular(word) !== word.toLowerCase();
}

export function isStyleWord(word: string): boolean {
  return STYLE_WORDS.has(word);
}

export function getSingular(word: string): string {
  return word.toLowerCase().replace(/s$/, '');
}

export function removeStylePhrases(text: string): string {
  return text.replace(STYLE_PHRASES, ' ');
}

/** The terms of `text` that name a subject: not stop words, style words or nouns for a file. */
export function listSubjectTerms(text: string): string[] {
  const isFiller = (word: string): boolean => isStyleWord(word) || isFileNoun(word);
  return tokenizeText(removeWords(removeStylePhrases(text), isFiller));
}

/** True when `text` names a subject besides the thread's documents. Another file is one. */
export function hasTopic(text: string): boolean {
  return FILE_EXTENSION.test(text) || listSubjectTerms(removeWords(text, isGenreNoun)).length > 0;
}

/** `isRemoved` receives each word in lower case. */
export function removeWords(text: string, isRemoved: (word: string) => boolean): string {
  return text.replace(/[a-z\u00c0-\u024f]+/gi, (word) =>
    isRemoved(word.toLowerCase()) ? '' : word,
  );
}
