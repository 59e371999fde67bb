import { sliceSpan } from '@/lib/text/text-span';
import { findValues } from '@/lib/text/values/find-values';

describe('findValues', () => {
  it.each([
    ['$1,850.00', { amount: 1850, unit: '$' }],
    ['1.850,50 €', { amount: 1850.5, unit: '€' }],
    ['$2.5M', { amount: 2.5, scale: 1e6, unit: '$' }],
    ['−40 °C', { amount: -40, unit: '°C' }],
    ['sixty (60) days', { amount: 60, unit: 'day' }],
    ['one hundred twenty hours', { amount: 120, unit: 'hour' }],
    ['five percent (5%)', { amount: 5, unit: '%' }],
    ['25 µA', { amount: 25, unit: 'uA' }],
    ['5 mW', { unit: 'mW' }],
    ['5 MW', { unit: 'MW' }],
    ['13.6 g/dL', { amount: 13.6, unit: 'g/dL' }],
    ['10:30 p.m.', { dialSeconds: 37_800, isAfternoon: true }],
    ['22:30', { dialSeconds: 37_800, isAfternoon: true }],
    ['March 1st, 2026', { year: 2026, month: 3, day: 1 }],
    ['14 May', { year: null, month: 5, day: 14 }],
    ['01.03.2026', { month: 3, day: 1, isAmbiguous: false }],
    ['3/1/2026', { isAmbiguous: true }],
  ])('reads %s as one value', (written, expectedValue) => {
    const text = `It is ${written} now`;

    const values = findValues(text).map((value) => ({ ...value, written: sliceSpan(text, value) }));

    expect(values).toMatchObject([{ ...expectedValue, written }]);
  });

  it.each(['70-99', '70 - 99', '70 –99'])('reads no sign in the range %s', (text) => {
    expect(findValues(text)).toMatchObject([{ amount: 70 }, { amount: 99 }]);
  });

  it.each(['code E1', 'the AX-200', 'Section 4.10', 'v1.2.3', 'no one may', 'a third party'])(
    'finds no value in %j',
    (text) => expect(findValues(text)).toEqual([]),
  );
});
