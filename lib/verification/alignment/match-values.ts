import { getUnitDimension } from '@/lib/text/values/units';
import { scaleAmount, type DateValue, type NumberValue, type Value } from '@/lib/text/values/value';
import { isYear, PERIOD_KEYS } from '@/lib/verification/parsing/read-terms';
import { isValueTerm, type Statement, type ValueTerm } from '@/lib/verification/parsing/statement';

/** A value at one position in a passage. */
export interface Occurrence {
  term: ValueTerm;
  statement: Statement;
}

/** Values of one dimension can be mistaken for each other. */
export function getDimension(value: Value): string {
  if (value.kind !== 'number') return value.kind;
  if (isYear(value)) return 'date';
  return value.unit ? getUnitDimension(value.unit) : 'count';
}

function matchesAmount(
  claimed: NumberValue,
  source: NumberValue,
  { cell, text }: Statement,
): boolean {
  const amount = scaleAmount(claimed.amount, claimed.scale);
  const sourceAmounts = [source.scale, cell?.scale ?? source.scale].map((scale) =>
    scaleAmount(source.amount, scale),
  );
  // Accounts write a negative amount in parentheses.
  return (
    sourceAmounts.includes(amount) ||
    (cell !== null && text.includes('(') && sourceAmounts.includes(-amount))
  );
}

function matchesUnit(
  unit: string | null,
  source: NumberValue,
  { term, statement }: Occurrence,
): boolean {
  if (unit === null || unit === source.unit) return true;
  if (source.unit !== null) return unit === '°' && source.unit.startsWith('°');
  if (statement.cell?.units.length) return statement.cell.units.includes(unit);
  // "4 tablets" is not "4 mg", but "aged 12" is "12 years".
  return (
    statement.keys.has(unit) ||
    !statement.terms.some((other) => other.lead === term.key && !other.value)
  );
}

function matchesDate(claimed: DateValue, source: DateValue, { passage }: Statement): boolean {
  const hasYear =
    source.year === null
      ? passage.text.includes(String(claimed.year))
      : claimed.year === source.year;
  return (
    claimed.isAmbiguous === source.isAmbiguous &&
    claimed.month === source.month &&
    (claimed.day === null || claimed.day === source.day) &&
    (claimed.year === null || hasYear)
  );
}

/** A cell takes its rate from a label such as "Price per month". */
function getRate({ term, statement: { cell } }: Occurrence): string | undefined {
  const labelTerms = cell ? [...cell.columnTerms, ...cell.row[0].terms] : [];
  return term.rate ?? labelTerms.find(({ key }) => PERIOD_KEYS.has(key))?.key;
}

/** True when the source value states the claimed one. The claim may omit a unit or part of a date. */
export function matchesValue(claimTerm: ValueTerm, occurrence: Occurrence): boolean {
  const { term, statement } = occurrence;
  const claimed = claimTerm.value;
  const source = term.value;
  if (claimTerm.rate && claimTerm.rate !== (getRate(occurrence) ?? claimTerm.rate)) return false;

  switch (claimed.kind) {
    case 'number':
      if (source.kind === 'date') return claimed.unit === null && claimed.amount === source.year;
      return (
        source.kind === 'number' &&
        matchesAmount(claimed, source, statement) &&
        matchesUnit(claimed.unit, source, occurrence)
      );
    case 'date':
      return source.kind === 'date' && matchesDate(claimed, source, statement);
    case 'weekday':
      return claimTerm.key === term.key;
    case 'time':
      return (
        source.kind === 'time' &&
        claimed.dialSeconds === source.dialSeconds &&
        (claimed.isAfternoon ?? source.isAfternoon) === (source.isAfternoon ?? claimed.isAfternoon)
      );
  }
}

export function listOccurrences(statement: Statement, terms = statement.terms): Occurrence[] {
  return terms.filter(isValueTerm).map((term) => ({ term, statement }));
}

/** True for the 600 of a row "Ridge 600" or the 2024 of a column, but not for "600 W". */
export function isLabelValue(claimTerm: ValueTerm, statement: Statement): boolean {
  return listOccurrences(statement, statement.labelTerms).some(
    (occurrence) =>
      getDimension(occurrence.term.value) === getDimension(claimTerm.value) &&
      matchesValue(claimTerm, occurrence),
  );
}
