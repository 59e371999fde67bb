export interface Location {
  unit: 'page' | 'second';
  /** Inclusive. With `isFromEnd`, both are distances back from the last page or second. */
  start: number;
  end: number;
  isFromEnd: boolean;
  /** True for "at 10:30". */
  mayBeTimeOfDay?: boolean;
}

interface ParsedLocation {
  location: Location;
  /** The question without the words that gave the location. */
  remainder: string;
}

const SECONDS_PER_MINUTE = 60;
// A moment in a recording is read with the speech around it.
const TIMESTAMP_MARGIN_SEC = 20;

const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

const NUMBER = String.raw`(\d{1,5}|${CARDINALS.join('|')})`;
const RANGE = String.raw`${NUMBER}(?:\s?(?:-|–|to|through|and)\s?${NUMBER})?\b`;
const PAGE = '(?:page|slide)';

const LOCATION_RULES: [pattern: string, parse: (groups: string[]) => Location][] = [
  [
    String.raw`\b(?:${PAGE}s?|pg\.?|pp?\.|seite|página|folie)\s?(?:number |no\.? |#)?${RANGE}`,
    ([start, end = start]) => createLocation('page', parseNumber(start), parseNumber(end)),
  ],
  [
    String.raw`\b(${ORDINALS.join('|')}|\d{1,5}(?:st|nd|rd|th)) ${PAGE}\b`,
    ([ordinal]) => createLocation('page', parseNumber(ordinal), parseNumber(ordinal)),
  ],
  [
    String.raw`\b(first|last|final) (?:${NUMBER} )?${PAGE}s?\b`,
    ([edge, count = '1']) =>
      edge === 'first'
        ? createLocation('page', 1, parseNumber(count))
        : { ...createLocation('page', 0, parseNumber(count) - 1), isFromEnd: true },
  ],
  [
    String.raw`\b(first|last|final) ${NUMBER} minutes\b`,
    ([edge, count]) => ({ ...createMinuteRange('0', count), isFromEnd: edge !== 'first' }),
  ],
  [String.raw`\bminutes? ${RANGE}`, ([start, end]) => createMinuteRange(start, end)],
  [
    String.raw`\b${NUMBER}(?:[- ]minute mark\b| minutes in(?:to\b|\W*$))`,
    ([minute]) => createMinuteRange(minute),
  ],
  [
    String.raw`\b(?:at|around) ((?:\d{1,2}:){1,2}\d\d)(?![\d:]|\s?[ap]\.?m\b)`,
    ([timestamp]) => {
      const timeSec = timestamp
        .split(':')
        .reduce((total, part) => total * SECONDS_PER_MINUTE + Number(part), 0);
      const [start, end] = [timeSec - TIMESTAMP_MARGIN_SEC, timeSec + TIMESTAMP_MARGIN_SEC];
      return { ...createLocation('second', start, end), mayBeTimeOfDay: true };
    },
  ],
];

/** Finds "page 12", "slides 4 to 6", "the last page", "minute 40" or "at 12:40" in a question. */
export function parseLocation(question: string): ParsedLocation | null {
  for (const [pattern, parse] of LOCATION_RULES) {
    const match = new RegExp(pattern, 'i').exec(question);
    if (!match) continue;
    const groups = match.slice(1).map((group) => group?.toLowerCase());
    return { location: parse(groups), remainder: question.replace(match[0], ' ') };
  }
  return null;
}

function createLocation(unit: Location['unit'], first: number, second: number): Location {
  return { unit, start: Math.min(first, second), end: Math.max(first, second), isFromEnd: false };
}

function createMinuteRange(start: string, end?: string): Location {
  const startMinute = parseNumber(start);
  const endMinute = end === undefined ? startMinute + 1 : parseNumber(end);
  return createLocation('second', startMinute * SECONDS_PER_MINUTE, endMinute * SECONDS_PER_MINUTE);
}

function parseNumber(word: string): number {
  const wordIndex = Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word));
  return wordIndex < 0 ? Number.parseInt(word, 10) : wordIndex + 1;
}
