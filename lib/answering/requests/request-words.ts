import { tokenizeText } from '@/lib/indexing/tokenize';
import { createWordSet } from '@/lib/text/create-word-set';

/** Words that say how to answer, and nothing about the subject. */
const STYLE_WORDS =
  createWordSet(`again anything brief briefly bullet bullets clarify clearer clearly
  come concise continue detail detailed details easier elaborate eli else english entire everything
  exactly example examples expand explain explanation full further give go important key kindly let
  like list little ll long longer m main make mean meant more need now ok okay overall plain plainly
  please pls point points provide quick quickly re really repeat rephrase reword rewrite said say
  says short shorter show simple simpler simplify simply sure tell thanks ve want way whats whole
  words write`);

const STYLE_PHRASES = new RegExp(
  [
    String.raw`\b(?:\d+|an?|one|two|three|four|five|ten|few) (?:\w+ )?(?:sentence|word|bullet|point|paragraph|line)s?\b`,
    String.raw`\bin (?:simple|simpler|plain|other|lay\S*) (?:terms|language)\b`,
    String.raw`\blike i(?:['’]?m| am) (?:5|five)\b|\beli5\b|\bhigh.level\b|\ba bit\b`,
  ].join('|'),
  'gi',
);

/** Nouns for any file. */
const FILE_NOUNS = createWordSet(`attachment content doc document file library material source text
  thing dokument documento archivo fichier`);

/** Nouns for a kind of file, which may also be words of its text. */
const GENRE_NOUNS = createWordSet(`agreement article audio book brochure contract csv datasheet deck
  essay guide handbook image interview lease lecture letter manual meeting nda note paper pdf photo
  picture podcast presentation recording report scan sheet slide speech spreadsheet study table talk
  transcript video workbook`);

export function isFileNoun(word: string): boolean {
  return FILE_NOUNS.has(getSingular(word));
}

export function isGenreNoun(word: string): boolean {
  return GENRE_NOUNS.has(getSingular(word));
}

export function isDocumentNoun(word: string): boolean {
  return isFileNoun(word) || isGenreNoun(word);
}

export function getSingular(word: string): string {
  return word.toLowerCase().replace(/s$/, '');
}

/** The terms of `text` that name a subject: not stop words, style words or nouns for a file. */
export function listSubjectTerms(text: string): string[] {
  const subject = text
    .replace(STYLE_PHRASES, ' ')
    .replace(/[a-z]+/gi, (word) =>
      STYLE_WORDS.has(word.toLowerCase()) || isFileNoun(word) ? '' : word,
    );
  return tokenizeText(subject);
}

/** True when `text` names a subject besides the documents themselves. */
export function hasTopic(text: string): boolean {
  const remainder = text.replace(/[a-z]+/gi, (word) => (isGenreNoun(word) ? '' : word));
  return listSubjectTerms(remainder).length > 0;
}
