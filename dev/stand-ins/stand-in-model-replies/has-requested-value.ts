export const REASON_REQUEST = /^why|\breasons?\b/i;

const NUMBER = String.raw`(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w{3,5}ty)\b)`;
const DURATION = String.raw`${NUMBER}\S{0,3}[ -](?:\w+ )?(?:second|minute|hour|day|night|week|month|year)`;
const VALUE_PATTERNS: [question: RegExp, value: RegExp][] = [
  [
    /\bhow (?:long|soon|much (?:notice|time))|\b(?:period|duration)s?\b/i,
    new RegExp(DURATION, 'i'),
  ],
  [/\bhow much|\b(?:fees?|cost|price|rent|salary|deposit|charge)\W*$/i, /[$€£¥] ?\d|\d ?[€%]/],
  [/\bhow (?:many|old|far|big)|\b(?:number|percent\w*)\b/i, new RegExp(NUMBER, 'i')],
  [/\bhow often/i, /\b(?:every|each|per|once|twice)\b|(?:dai|week|month|year|annual)ly/i],
  [
    /^when|\bwhat (?:time|year|day|date)|\b(?:deadline|hours)\b/i,
    new RegExp(
      String.raw`\b\d{4}\b|\d:\d\d|\d(?:st|nd|rd|th)\b|[A-Z][a-z]+(?:day| \d{1,2}\b)|(?:st|th) day|${DURATION}`,
    ),
  ],
  [/^who/i, /[A-Z][a-z]+ [A-Z]/],
  [
    REASON_REQUEST,
    /\b(?:because|so that|in order to|due to|driven by|result of|since|reason|to (?:prevent|avoid|keep))\b/i,
  ],
];

/** True when `question` asks for a kind of value, such as a date, and `text` has one. */
export function hasRequestedValue(question: string, text: string): boolean {
  return VALUE_PATTERNS.find(([pattern]) => pattern.test(question))?.[1].test(text) ?? false;
}
