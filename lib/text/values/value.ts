import type { TextSpan } from '@/lib/text/text-span';

export interface NumberValue extends TextSpan {
  kind: 'number';
  /** As written, with its sign: 1.5 for "1.5 million". */
  amount: number;
  /** 1,000,000 for "1.5 million"; otherwise 1. */
  scale: number;
  /** A canonical name from `units.ts`. */
  unit: string | null;
  /** The digits or number words alone. */
  numeralSpan: TextSpan;
}

export interface TimeValue extends TextSpan {
  kind: 'time';
  /** Seconds on a 12-hour dial. */
  dialSeconds: number;
  /** Null when the text does not say. */
  isAfternoon: boolean | null;
}

/** A part that the text omits is null. */
export interface DateValue extends TextSpan {
  kind: 'date';
  year: number | null;
  month: number;
  day: number | null;
  /** True for "3/1/2026", where `month` and `day` may be the other way round. */
  isAmbiguous: boolean;
}

export interface WeekdayValue extends TextSpan {
  kind: 'weekday';
  /** In lower case. */
  name: string;
}

export type Value = NumberValue | TimeValue | DateValue | WeekdayValue;

// Enough for any written amount, and few enough to absorb the rounding error of 1.1 × 1e6.
const SIGNIFICANT_DIGIT_COUNT = 15;

export function scaleAmount(amount: number, scale: number): number {
  return scale === 1 ? amount : Number((amount * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Two values have the same key exactly when they differ in formatting alone. */
export function getValueKey(value: Value): string {
  switch (value.kind) {
    case 'number':
      return `number ${scaleAmount(value.amount, value.scale)} ${value.unit}`;
    case 'time':
      return `time ${value.dialSeconds} ${value.isAfternoon}`;
    case 'weekday':
      return value.name;
    case 'date':
      return `date ${value.year} ${value.month} ${value.day} ${value.isAmbiguous}`;
  }
}
