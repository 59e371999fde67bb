import { SSF } from '@e965/xlsx';

/** A format code such as `$#,##0.00`, or the id of a built-in format. */
type NumberFormat = string | number;
export type NumberFormatter = (value: number) => string;

// Excel displays its two default date formats in the order of the device's region.
const REGIONAL_DATE_FORMAT = /^m\/d\/yy(?= h:mm$|$)/;
const SAMPLE_DATE = new Date(2033, 0, 2);
const SAMPLE_DATE_CODES: Record<string, string> = {
  '2033': 'yyyy',
  '01': 'mm',
  '1': 'm',
  '02': 'dd',
  '2': 'd',
};
const ISO_DATE_FORMAT = 'yyyy-mm-dd';
// The first group matches what is already literal. Excel also accepts the rest unescaped; SSF does not.
const DATE_LITERALS = /("[^"]*"|\[[^\]]*\]|[\\_*].)|[^ -~]|T|\.(?!0)/g;
const NUMBER_LITERALS = /("[^"]*"|\[[^\]]*\]|[\\_*].)|[^ -~]/g;
// Excel rounds the decimal value, so 1.005 shows as 1.01. Its binary form is just below the tie.
const TIE_BREAKING_FACTOR = 1 + 4 * Number.EPSILON;

/** Uses ISO 8601 in a region whose calendar or digits a format code cannot express. */
function getRegionalDateFormat(): string {
  const sample = SAMPLE_DATE.toLocaleDateString();
  const codes = (sample.match(/\d+/g) ?? []).flatMap((digits) => SAMPLE_DATE_CODES[digits] ?? []);
  const separator = /[-./]/.exec(sample)?.[0];
  return codes.length === 3 && separator ? codes.join(separator) : ISO_DATE_FORMAT;
}

function resolveNumberFormat(numberFormat: NumberFormat): NumberFormat {
  const formatCode =
    typeof numberFormat === 'string' ? numberFormat : SSF.get_table()[numberFormat];
  if (formatCode === undefined) return numberFormat;
  const literals = SSF.is_date(formatCode) ? DATE_LITERALS : NUMBER_LITERALS;
  return formatCode
    .replace(REGIONAL_DATE_FORMAT, getRegionalDateFormat)
    .replace(literals, (match: string, literal?: string) => literal ?? `\\${match}`);
}

/** The formatter returns a value as a spreadsheet program displays it. */
export function createNumberFormatter(
  numberFormat: NumberFormat,
  usesEpoch1904 = false,
): NumberFormatter {
  const resolvedFormat = resolveNumberFormat(numberFormat);
  const isGeneral = /^(general|@|)$/i.test(String(resolvedFormat));
  const options = { date1904: usesEpoch1904 };
  return (value) => {
    // General would shorten a 12-digit account number to 1.23457E+11.
    if (isGeneral && Number.isSafeInteger(value)) return String(value);
    const roundingInput = Number.isInteger(value) ? value : value * TIE_BREAKING_FACTOR;
    try {
      return SSF.format(isGeneral ? 'General' : resolvedFormat, roundingInput, options);
    } catch {
      // SSF rejects some regional format codes. A date must still not appear as its serial number.
      const isDate = SSF.is_date(String(resolvedFormat));
      return SSF.format(isDate ? ISO_DATE_FORMAT : 'General', value, options);
    }
  };
}
