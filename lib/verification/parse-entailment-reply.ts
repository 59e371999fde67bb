export type Verdict = 'supported' | 'unsupported' | 'unrelated';

const VERDICT_LINE_PATTERN = /^(?:(?:item )?(\d+) ?[:.)-] ?)?(supported|unsupported|unrelated)\.?$/;

/** Returns null unless the reply is exactly one verdict per item, in order. Markdown is ignored. */
export function parseEntailmentReply(reply: string, itemCount: number): Verdict[] | null {
  const lines = reply
    .toLowerCase()
    .split('\n')
    .map((line) => line.replace(/^\s*- |[*`]/g, '').trim())
    .filter(Boolean);
  const verdicts = lines.flatMap((line, index) => {
    const match = VERDICT_LINE_PATTERN.exec(line);
    // The verdict of a single item needs no number.
    const isInOrder = match?.[1] ? Number(match[1]) === index + 1 : itemCount === 1;
    return match && isInOrder ? (match[2] as Verdict) : [];
  });
  return lines.length === itemCount && verdicts.length === itemCount ? verdicts : null;
}
