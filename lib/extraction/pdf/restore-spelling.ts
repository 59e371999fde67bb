import { splitWhere } from '@/lib/extraction/layout/split-where';
import type { TextRun } from '@/lib/extraction/layout/text-run';
import { hasRightToLeftLetter } from '@/lib/extraction/layout/writing-systems';

import { AnnotationMode, OPS, type PDFPageProxy } from './pdfjs';

const ARABIC_WORDS = /[\u0620-\u065f\u066e-\u06d3]+/g;
const SPACED_CHARACTERS = /^\S(?: \S)+$/;
const SPACED_WORD = /^[A-Za-z\u00c0-\uffef](?: [A-Za-z\u00c0-\uffef]){3}(?: \S)*$/;

/** A `showText` operand is a glyph or a kerning distance. */
type TextOperand = { unicode: string } | number;

/** Returns the text of each glyph in each drawn string. */
async function readGlyphStrings(page: PDFPageProxy): Promise<string[][]> {
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  const operandLists: TextOperand[][] = argsArray
    .filter((_, index) => fnArray[index] === OPS.showText)
    .map(([operands]) => operands);
  return operandLists.map((operands) =>
    operands.flatMap((operand) => (typeof operand === 'number' ? [] : operand.unicode)),
  );
}

/** pdf.js reverses right-to-left text by character, which also reverses the letters of a ligature. */
function restoreLigatures(runs: TextRun[], glyphStrings: string[][]): TextRun[] {
  const words = glyphStrings.flatMap((glyphs) =>
    splitWhere(
      [...glyphs].reverse(),
      (previous, glyph) => !hasRightToLeftLetter(previous) || !hasRightToLeftLetter(glyph),
    ),
  );
  const reverseLetters = (glyph: string): string => [...glyph].reverse().join('');
  const spellings = new Map(
    words.map((glyphs) => [glyphs.map(reverseLetters).join(''), glyphs.join('')]),
  );
  return runs.map((run) => ({
    ...run,
    text: run.text.replace(ARABIC_WORDS, (word) => spellings.get(word) ?? word),
  }));
}

/** pdf.js reads letter spacing as word spacing: "T O T A L D U E". */
function restoreWordSpaces(runs: TextRun[], glyphStrings: string[][]): TextRun[] {
  const drawnText = glyphStrings.flat().join('');
  const drawnCharacters = drawnText.match(/\S ?/g) ?? [];
  const unspacedText = drawnText.replace(/\s/g, '');
  let searchOffset = 0;
  return runs.map((run) => {
    const characters = run.text.replace(/ /g, '');
    const startOffset = unspacedText.indexOf(characters, searchOffset);
    if (startOffset < 0) return run;
    searchOffset = startOffset + characters.length;
    if (!SPACED_CHARACTERS.test(run.text)) return run;
    return { ...run, text: drawnCharacters.slice(startOffset, searchOffset).join('').trim() };
  });
}

/** Corrects two faults of pdf.js's text content from the glyphs that the page draws. */
export async function restoreSpelling(page: PDFPageProxy, runs: TextRun[]): Promise<TextRun[]> {
  if (!runs.some(({ text }) => SPACED_WORD.test(text) || hasRightToLeftLetter(text))) return runs;
  const glyphStrings = await readGlyphStrings(page);
  return restoreLigatures(restoreWordSpaces(runs, glyphStrings), glyphStrings);
}
