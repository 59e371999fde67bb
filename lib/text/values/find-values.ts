import { intersectSpans } from '@/lib/text/text-span';

import { findDates, findWeekdays } from './find-dates';
import { findNumbers } from './find-numbers';
import { findTimes } from './find-times';
import type { Value } from './value';

/** Returns the times, dates and numbers of `text` in order. Their spans never overlap. */
export function findValues(text: string): Value[] {
  let values: Value[] = findTimes(text);
  for (const candidates of [findDates(text), findWeekdays(text), findNumbers(text)]) {
    const earlierValues = values;
    values = values.concat(
      candidates.filter(
        (candidate) => !earlierValues.some((value) => intersectSpans(value, candidate)),
      ),
    );
  }
  return values.sort((first, second) => first.startOffset - second.startOffset);
}
