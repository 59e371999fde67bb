import Papa from 'papaparse';

// In order of priority. The comma is last because it also occurs in numbers and in prose.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 50;

/** Counts the adjacent rows that have equally many fields, and the rows that are split at all. */
function scoreDelimiter(sample: string, delimiter: string): number {
  if (!sample.includes(delimiter)) return -Infinity;
  const { data: rows, errors } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: true,
  });
  const splitRowCount = rows.filter((row) => row.length > 1).length;
  const alignedRowCount = rows.filter(
    (row, index) => row.length > 1 && row.length === rows[index - 1]?.length,
  ).length;
  const invalidQuoteCount = errors.filter(({ code }) => code === 'InvalidQuotes').length;
  return splitRowCount + alignedRowCount - invalidQuoteCount;
}

/** Papa Parse's own guess fails on a title above the header and on decimal commas. */
export function detectDelimiter(sample: string): string {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  return bestScore === -Infinity ? ',' : DELIMITERS[scores.indexOf(bestScore)];
}
