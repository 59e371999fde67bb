import { formatListNumber } from './format-list-number';

export const BULLET = '•';
/** Word has 9 list levels and OpenDocument has 10. */
export const MAX_LIST_LEVEL_COUNT = 10;

export interface ListLevel {
  startValue: number;
  /** See `formatListNumber`. */
  numberFormat: string;
  /** `%1` stands for the number of the first level, as in "%1.%2.". */
  template: string;
  /** Legal numbering writes the numbers of all levels with digits. */
  isLegal?: boolean;
}

/** Office files store list definitions, not the numbers that readers see and cite. */
export interface ListCounter {
  levels: (ListLevel | undefined)[];
  /** The current number at each level. Lists that continue one another share this array. */
  values: (number | undefined)[];
  /** By level index, the number that the next item takes instead of counting on. */
  restartValues: Map<number, number>;
}

export function createListCounter(
  levels: ListCounter['levels'],
  values: ListCounter['values'] = [],
): ListCounter {
  return { levels, values, restartValues: new Map() };
}

/** Counts one item at `levelIndex` and returns its marker, such as "2.1." or "(a)". */
export function advanceListCounter(counter: ListCounter, levelIndex: number): string {
  const { levels, values, restartValues } = counter;
  const level = levels[levelIndex];
  if (!level) return '';

  for (let index = 0; index < levelIndex; index += 1) values[index] ??= levels[index]?.startValue;
  values[levelIndex] =
    restartValues.get(levelIndex) ?? (values[levelIndex] ?? level.startValue - 1) + 1;
  restartValues.delete(levelIndex);
  values.length = levelIndex + 1;

  if (level.numberFormat === 'bullet') return BULLET;
  return level.template.replace(/%(\d+)/g, (_, levelNumber: string) => {
    const index = Number(levelNumber) - 1;
    const numberFormat = level.isLegal ? 'decimal' : (levels[index]?.numberFormat ?? 'decimal');
    return formatListNumber(values[index] ?? 1, numberFormat);
  });
}
