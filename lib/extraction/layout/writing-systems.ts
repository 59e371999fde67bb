/** Chinese and Japanese characters and punctuation: one em wide, with no spaces between words. */
export const CJK_RANGES = '\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uff60';

const CJK_CHARACTER = new RegExp(`[${CJK_RANGES}]`);
const CJK_CHARACTERS = new RegExp(`[${CJK_RANGES}]`, 'g');
// Hebrew and Arabic letters. Arabic-Indic digits run left to right.
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05f2\u0620-\u065f\u066e-\u06ef\u06fa-\u07bf]/;
const LEFT_TO_RIGHT_CHARACTER = /[0-9A-Za-z\u00c0-\u052f\u0660-\u0669\u06f0-\u06f9]/;
// Hebrew, Arabic, the Indic scripts, Thai, Japanese, Chinese and Korean.
const CASELESS_LETTER = /[\u05d0-\u109f\u3040-\u9fff\uac00-\ud7af]/;

export function isCaselessLetter(character: string): boolean {
  return CASELESS_LETTER.test(character);
}

export function isCjk(character: string): boolean {
  return CJK_CHARACTER.test(character);
}

export function countCjkCharacters(text: string): number {
  return text.match(CJK_CHARACTERS)?.length ?? 0;
}

export function hasRightToLeftLetter(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

export function hasLeftToRightCharacter(text: string): boolean {
  return LEFT_TO_RIGHT_CHARACTER.test(text);
}

/** Returns the text that belongs between two consecutive words. */
export function getWordSeparator(previousText: string, nextText: string): string {
  return isCjk(previousText.slice(-1)) || isCjk(nextText.charAt(0)) ? '' : ' ';
}
