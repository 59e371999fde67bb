const STRIKETHROUGH_PATTERN = /~~[^~\s][^~\n]*~~/g;
const UNCHECKED_OPTION_PATTERN = /^[^☐☑☒|\n.]*☐$|(?:☐|^(?:[-*•] )?\[ \])[^☐☑☒|\n]*/gm;

/** Replaces struck-through text and unchecked options by spaces, which keeps all offsets. */
export function maskInactiveText(text: string): string {
  return [STRIKETHROUGH_PATTERN, UNCHECKED_OPTION_PATTERN].reduce(
    (maskedText, pattern) => maskedText.replace(pattern, (match) => ' '.repeat(match.length)),
    text,
  );
}
