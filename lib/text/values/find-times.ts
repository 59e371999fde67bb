import { getMatchSpan } from '@/lib/text/text-span';

import type { TimeValue } from './value';

const TIME_PATTERN =
  /\b(?:(\d\d?(?:[:.]\d\d){0,2})\s?([ap])(?:\.m\b\.?|m\b)|(\d\d?(?::\d\d){1,2})(?!\d)|(?:12(?::00)? )?(noon|midnight)\b)/gi;

const DIAL_HOUR_COUNT = 12;

function readTime(match: RegExpExecArray): TimeValue {
  const [, digitsWithMeridiem, meridiem, digitsAlone, word] = match;
  const digits = digitsWithMeridiem ?? digitsAlone ?? '12';
  const [hours, minutes = 0, seconds = 0] = digits.split(/[:.]/).map(Number);

  let isAfternoon: boolean | null = null;
  if (word) isAfternoon = word.toLowerCase() === 'noon';
  else if (meridiem) isAfternoon = meridiem.toLowerCase() === 'p';
  else if (hours > DIAL_HOUR_COUNT || digits.startsWith('0'))
    isAfternoon = hours % 24 > DIAL_HOUR_COUNT;

  const dialSeconds = ((hours % DIAL_HOUR_COUNT) * 60 + minutes) * 60 + seconds;
  return { kind: 'time', dialSeconds, isAfternoon, ...getMatchSpan(match) };
}

export function findTimes(text: string): TimeValue[] {
  return Array.from(text.matchAll(TIME_PATTERN), readTime);
}
