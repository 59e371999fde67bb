import { createWordSet } from './create-word-set';
import { isTableRow, splitLines, startsWithLowerCase } from './split-lines';
import { shiftSpan, sliceSpan, trimSpan, type TextSpan } from './text-span';

const TERMINATOR_PATTERN = /[.!?؟।]["'”’»)\]]*\s+|[。！？]+[”’」』）]*/g;
const LAST_WORD_PATTERN = /[^\s("'“‘[]*$/;
const FIRST_WORD_PATTERN = /^[A-Za-z]*/;
const INITIALS_PATTERN = /^(?:[A-Za-z]{1,2}\.)*[A-Za-z]$/;
const ENUMERATOR_PATTERN = /^(?:\d{1,3}(?:\.\d+)*|[A-Za-z]|[IVX]{2,4}|[ivx]{2,4})$/;
const NUMBER_START_PATTERN = /^[\d$€£#(]/;
const SINGLE_LETTER_UNIT_PATTERN = /\d\s°?[A-Za-z]$/;
const DAY_NUMBER_PATTERN = /^\d{1,2}$/;

// Longer than every abbreviation, so that each period costs constant time.
const CONTEXT_LENGTH = 16;

/** Never end a sentence. */
const LEADING_ABBREVIATIONS = createWordSet(`Mr Mrs Ms Dr Prof Rev Hon Gen Gov Sen Rep Sgt Col Lt
  Capt Mt Messrs Mme Sra e.g E.g i.e I.e cf vs v viz z.B d.h bzw ggf vgl inkl zzgl gem`);

/** End a sentence unless a number follows. */
const NUMBER_ABBREVIATIONS = createWordSet(`no nos nr fig figs eq sec sect art ch vol p pp para ref
  approx ca max min est ext tel abs apt ste jan feb mar apr jun jul aug sep sept oct nov dec`);

/** Like initials, these end a sentence only before a word that typically starts one. */
const TRAILING_ABBREVIATIONS = createWordSet(`inc ltd co corp jr sr st ave blvd rd dept univ bros
  al incl excl`);

const SENTENCE_STARTERS = createWordSet(`A An The This That These Those There It Its I We You He She
  They Our Your His Her Their If In On At For After Before When While Where What Who How Why But And
  However Also Then Each Every All Any No Not Either Both Do Please See Use Otherwise`);

/** Continue a time of day, as in "5 p.m. Friday". */
const TIME_QUALIFIERS = createWordSet(`Monday Tuesday Wednesday Thursday Friday Saturday Sunday Mon
  Tue Wed Thu Fri Sat Sun Eastern Central Mountain Pacific ET CT MT PT EST EDT CST CDT MST MDT PST PDT
  GMT UTC BST CET`);

/** Follow a German ordinal, as in "1. März". Names that English shares are ambiguous and omitted. */
const ORDINAL_NOUNS = createWordSet(`Januar Februar März Mai Juni Juli Oktober Dezember Jahrhundert
  Jahrhunderts Werktag Tag`);
const GERMAN_DAY_PATTERN = /\b(?:[Aa]m|vom|zum|dem|den|ab|bis) \d{1,2}$/;

/** Decides whether the period between `textBefore` and `textAfter` ends a sentence. */
function isFinalPeriod(textBefore: string, textAfter: string): boolean {
  const word = LAST_WORD_PATTERN.exec(textBefore)?.[0] ?? '';
  const lowerCaseWord = word.toLowerCase();
  const nextWord = FIRST_WORD_PATTERN.exec(textAfter)?.[0] ?? '';
  const isContinued = startsWithLowerCase(textAfter) || NUMBER_START_PATTERN.test(textAfter);

  if (LEADING_ABBREVIATIONS.has(word)) return false;
  if (word === textBefore.trimStart() && ENUMERATOR_PATTERN.test(word)) return false;
  if (NUMBER_ABBREVIATIONS.has(lowerCaseWord) || word === 'etc' || word.endsWith('.')) {
    return !isContinued;
  }
  if (lowerCaseWord.endsWith('a.m') || lowerCaseWord.endsWith('p.m')) {
    return !isContinued && nextWord !== '' && !TIME_QUALIFIERS.has(nextWord);
  }
  if (SINGLE_LETTER_UNIT_PATTERN.test(textBefore)) return !startsWithLowerCase(textAfter);
  if (TRAILING_ABBREVIATIONS.has(lowerCaseWord) || INITIALS_PATTERN.test(word)) {
    return SENTENCE_STARTERS.has(nextWord) && textAfter[nextWord.length] !== '.';
  }
  if (DAY_NUMBER_PATTERN.test(word)) {
    if (ORDINAL_NOUNS.has(textAfter.split(/[\s.,]/)[0])) return false;
    if (GERMAN_DAY_PATTERN.test(textBefore)) return false;
  }
  // An unlisted abbreviation ("sq. ft. of") is short; a transcript's sentence can start in lower case.
  return word.length > 3 || !startsWithLowerCase(textAfter);
}

function findSentenceEndOffsets(line: string): number[] {
  if (isTableRow(line.trim())) return [line.length];

  const endOffsets: number[] = [];
  let startOffset = 0;
  for (const match of line.matchAll(TERMINATOR_PATTERN)) {
    const endOffset = match.index + match[0].length;
    const textBefore = line.slice(Math.max(startOffset, match.index - CONTEXT_LENGTH), match.index);
    const textAfter = line.slice(endOffset, endOffset + CONTEXT_LENGTH);
    if (match[0][0] !== '.' || isFinalPeriod(textBefore, textAfter)) {
      endOffsets.push(endOffset);
      startOffset = endOffset;
    }
  }
  endOffsets.push(line.length);
  return endOffsets;
}

/**
 * Returns the trimmed spans of the sentences in `text`, in order. Together they hold every
 * character that is not whitespace. A heading, a list item's start or a table row is a boundary,
 * and a table row is never split.
 */
export function splitSentences(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const lineSpan of splitLines(text)) {
    const line = sliceSpan(text, lineSpan);
    let startOffset = 0;
    for (const endOffset of findSentenceEndOffsets(line)) {
      const span = trimSpan(line, { startOffset, endOffset });
      if (span.startOffset < span.endOffset) spans.push(shiftSpan(span, lineSpan.startOffset));
      startOffset = endOffset;
    }
  }
  return spans;
}
