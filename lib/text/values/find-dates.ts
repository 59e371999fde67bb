import { getMatchSpan } from '@/lib/text/text-span';

import type { DateValue, WeekdayValue } from './value';

const MONTH_NAMES = `January February March April May June July August September October November
  December`.split(/\s+/);
const MONTH_PREFIXES = MONTH_NAMES.map((name) => name.slice(0, 3).toLowerCase());

const MONTH_PATTERN = new RegExp(
  `\\b(?:${MONTH_NAMES.join('|')}|sept|${MONTH_PREFIXES.join('|')})\\b`,
  'gi',
);
const DAY_BEFORE_PATTERN = /\b([0-3]?\d)(?:st|nd|rd|th)?(?: day)?(?: of)?[ -]$/;
const DAY_AFTER_PATTERN = /^\.? (?:the )?([0-3]?\d)(?:st|nd|rd|th)?(?![\w%]|[.,:]\d)/;
const YEAR_PATTERN = /^(?:[.,]? |-| of )([12]\d{3})(?!\d)/;
const MONTH_PREPOSITION_PATTERN = /\b(?:in|of|by|until|from|to|and|through|since|for|each) $/i;
const NUMERIC_DATE_PATTERN = /\b(?:(\d{4})-(\d\d)-(\d\d)|(\d\d?)([./])(\d\d?)\5(\d{4}))(?!\d)/g;

const WEEKDAY_PATTERN = /\b((?:mon|tues|wednes|thurs|fri|satur|sun)day)s?\b/gi;

// Longer than the day or year next to a month name.
const CONTEXT_LENGTH = 16;
const MONTH_COUNT = 12;

function readNamedDate(text: string, match: RegExpExecArray): DateValue | null {
  const [name] = match;
  let { startOffset, endOffset } = getMatchSpan(match);
  const isFullName = MONTH_NAMES.includes(name);
  const textBefore = text.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset);
  const endsSentence = isFullName && text[endOffset] === '.';
  const textAfter = endsSentence ? '' : text.slice(endOffset, endOffset + CONTEXT_LENGTH * 2);

  const dayAfter = DAY_AFTER_PATTERN.exec(textAfter);
  const dayBefore = dayAfter ? null : DAY_BEFORE_PATTERN.exec(textBefore);
  const year = YEAR_PATTERN.exec(textAfter.slice(dayAfter?.[0].length ?? 0));
  const day = dayAfter ?? dayBefore;
  startOffset -= dayBefore?.[0].length ?? 0;
  endOffset += (dayAfter?.[0].length ?? 0) + (year?.[0].length ?? 0);

  const isVerb = name === 'may' || name === 'MAY' || name === 'march';
  const isMonthAlone = isFullName && (name !== 'May' || MONTH_PREPOSITION_PATTERN.test(textBefore));
  if (!year && (day ? isVerb : !isMonthAlone)) return null;
  return {
    kind: 'date',
    year: year && Number(year[1]),
    month: MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1,
    day: day && Number(day[1]),
    isAmbiguous: false,
    startOffset,
    endOffset,
  };
}

function readNumericDate(match: RegExpExecArray): DateValue {
  const [isoYear, isoMonth, isoDay, first, , second, year] = match.slice(1).map(Number);
  const span = getMatchSpan(match);
  if (match[1]) {
    return {
      kind: 'date',
      year: isoYear,
      month: isoMonth,
      day: isoDay,
      isAmbiguous: false,
      ...span,
    };
  }
  const isDayFirst = match[5] === '.' || first > MONTH_COUNT;
  const [month, day] = isDayFirst ? [second, first] : [first, second];
  const isAmbiguous = !isDayFirst && day <= MONTH_COUNT && day !== month;
  return { kind: 'date', year, month, day, isAmbiguous, ...span };
}

export function findWeekdays(text: string): WeekdayValue[] {
  return Array.from(text.matchAll(WEEKDAY_PATTERN), (match) => ({
    kind: 'weekday',
    name: match[1].toLowerCase(),
    ...getMatchSpan(match),
  }));
}

/** Finds dates with an English month name, and numeric dates with a four-digit year. */
export function findDates(text: string): DateValue[] {
  return [
    ...Array.from(text.matchAll(MONTH_PATTERN)).flatMap(
      (match) => readNamedDate(text, match) ?? [],
    ),
    ...Array.from(text.matchAll(NUMERIC_DATE_PATTERN), readNumericDate),
  ];
}
