const TRAILING_PARTIAL_WORD = /\s+\S{0,20}$|[\ud800-\udbff]$/;

/** Collapses whitespace, and cuts at a word boundary with an ellipsis if over `maxLength`. */
export function shortenText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) return line;
  return `${line.slice(0, maxLength - 1).replace(TRAILING_PARTIAL_WORD, '')}…`;
}
