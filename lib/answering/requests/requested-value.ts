import { tokenizeText } from '@/lib/indexing/tokenize';

interface ValueKind {
  question: RegExp;
  value: RegExp;
  /** False when words can also answer: "When is it due?" by "On signing". */
  isRequired: boolean;
}

export const REASON_REQUEST = /^why|\breasons?\b/i;

const NUMBER = String.raw`(?:\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|[mb]illion|half|once|twice)s?\b)`;
const DURATION = String.raw`${NUMBER}[^\s%]{0,3}[ -]?(?:\w+ )?(?:second|minute|hour|day|night|week|month|year|decade|centur)`;
const MONEY = String.raw`[$€£¥] ?\d|\d ?[€%]|\b(?:free|dollars|euros|percent|[mb]illion)\b`;
const NUMBER_CELL = String.raw`\| \(?[\d.,]+\)?(?: \||\n|$)`;
const DATE = String.raw`\b\d{4}\b|\d:\d\d|\d(?:st|nd|rd|th)\b|[A-Z][a-z]+(?:day| \d{1,2}\b)|(?:st|th) day`;

/** The first kind whose `question` matches applies. */
const VALUE_KINDS: ValueKind[] = [
  {
    question: /\b(?:tele)?phone number|\bfax\b/i,
    value: /\d{3}[ .)-]{0,2}\d{3}/,
    isRequired: true,
  },
  { question: /\be-?mail address/i, value: /\w@\w/, isRequired: true },
  {
    question: /\bhow long (?:do|does|did|will|must|can|should)\b/i,
    value: new RegExp(`${DURATION}|until|as long as|perpetu|indefinite|forever`, 'i'),
    isRequired: true,
  },
  {
    question: /\bhow (?:long|soon|much (?:notice|time))|\b(?:period|duration)s?\b/i,
    value: new RegExp(DURATION, 'i'),
    isRequired: false,
  },
  {
    question: /^how much (?:is|are|was|were)\b/i,
    value: new RegExp(String.raw`${MONEY}|${NUMBER_CELL}|\d[.,]\d|\d{3}`),
    isRequired: true,
  },
  {
    question: /^when|\bwhat (?:time|year|day|date)|\b(?:deadline|hours)\b/i,
    value: new RegExp(`${DATE}|${DURATION}`),
    isRequired: false,
  },
  {
    question: /\bhow much|\b(?:fees?|cost|price|rent|salary|deposit|charge)\W*$/i,
    value: new RegExp(MONEY),
    isRequired: false,
  },
  { question: /\bhow (?:many|old|far|big)\b/i, value: new RegExp(NUMBER, 'i'), isRequired: true },
  { question: /\b(?:number|percent\w*)\b/i, value: new RegExp(NUMBER, 'i'), isRequired: false },
  {
    question: /\bhow often/i,
    value: /\b(?:every|each|per|once|twice)\b|(?:dai|week|month|year|annual)ly/i,
    isRequired: false,
  },
  { question: /^who/i, value: /\b[A-Z][a-z]+ [A-Z][a-z]+\b(?! \d)/, isRequired: false },
  {
    question: REASON_REQUEST,
    value:
      /\b(?:because|so that|in order to|due to|driven by|result of|since|reason|to (?:prevent|avoid|keep))\b/i,
    isRequired: false,
  },
];

/** "rent of $1,850", "rent is $1,850", "Rent: $1,850", "rent rises to $1,950", `(“Landlord”)`. */
const NAMED_VALUES =
  /(\w+)(?::| is(?: now)?| of| are| was| (?:will|shall) be| (?:is )?\w+(?:s|ed) to) [$€£¥]?\d|\((?:the )?["“]([\w ]+)["”]\)/g;

/** True when `question` asks for a kind of value, such as a date, and `text` has one. */
export function hasRequestedValue(question: string, text: string): boolean {
  return findValueKind(question)?.value.test(text) ?? false;
}

/** True when only a kind of value can answer `question`, and `text` has none. */
export function lacksRequiredValue(question: string, text: string): boolean {
  const kind = findValueKind(question);
  return kind !== undefined && kind.isRequired && !kind.value.test(text);
}

/** True when `text` gives the value or the definition of one of `terms`. */
export function hasValueOfTerm(terms: string[], text: string): boolean {
  const names = Array.from(text.matchAll(NAMED_VALUES), (match) => match[1] ?? match[2]);
  return tokenizeText(names.join(' ')).some((term) => terms.includes(term));
}

function findValueKind(question: string): ValueKind | undefined {
  return VALUE_KINDS.find((kind) => kind.question.test(question.trim()));
}
