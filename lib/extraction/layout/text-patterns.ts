const BULLET = '[•◦▪▫■□●○◆❖►▶➢➤✓✔‣·*–—-]';
const ORDINAL = '(?:\\d{1,3}|[a-zA-Z]|[ivx]{1,5}|[IVX]{1,5})';
const ENUMERATOR = `(?:\\(?${ORDINAL}\\)|${ORDINAL}\\.|\\[(?:\\d{1,3}|[x ])\\])`;
const SECTION_NUMBER = '\\d{1,2}(?:\\.\\d{1,2})+\\.?';

const LIST_MARKER = new RegExp(`^(?:${BULLET}|o|${ENUMERATOR})$`);
const LONE_SECTION_NUMBER = new RegExp(`^${SECTION_NUMBER}$`);
const LEADING_BULLET = new RegExp(`^(?:${BULLET} |•)`);
const LEADING_ENUMERATOR = new RegExp(`^(?:${ENUMERATOR}|${SECTION_NUMBER}) `);
const LEADING_LABEL = /^[^\s:]+(?: [^\s:]+){0,3}: /;
const OPEN_ENDING = /(?:[,&/]|[a-z]-| (?:an?|and|by|for|in|of|on|or|per|the|to|with))$/;
const CODE_ENDING = /(?:[{}]|\w\([^()]*\)[;:])$/;
const SENTENCE_END = /[.!?:;。！？：；؟]["'”’)\]]*$/;
const YEAR = /\b(?:19|20)\d\d\b/;
const NUMERIC_VALUE = /^[-+−–(<>≤≥±~$€£¥ ]*\d[\d .,:/'–-]*(?:[%)$€£¥*° ]*| ?[a-zA-Zµμ°Ω]{1,3})$/;

export function isListMarker(text: string): boolean {
  return LIST_MARKER.test(text);
}

/** "14.2" numbers a clause, but in a table it is a value, so it is not a list marker. */
export function isSectionNumber(text: string): boolean {
  return LONE_SECTION_NUMBER.test(text);
}

export function startsWithBullet(text: string): boolean {
  return LEADING_BULLET.test(text);
}

export function startsWithEnumerator(text: string): boolean {
  return LEADING_ENUMERATOR.test(text);
}

/** Matches "Due date: March 1". */
export function startsWithLabel(text: string): boolean {
  return LEADING_LABEL.test(text);
}

export function startsInLowerCase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-4));
}

/** A number, amount, date or range, with at most a short unit. */
export function isNumericValue(text: string): boolean {
  return NUMERIC_VALUE.test(text);
}

export function hasYear(text: string): boolean {
  return YEAR.test(text);
}

/** True when no phrase can end as `text` does. */
export function hasOpenEnding(text: string): boolean {
  return OPEN_ENDING.test(text.slice(-5));
}

/** Matches a brace, "run();" and "def run():". */
export function endsLikeCode(text: string): boolean {
  return '{};:'.includes(text.slice(-1)) && CODE_ENDING.test(text);
}
