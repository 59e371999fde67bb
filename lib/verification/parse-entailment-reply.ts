export type Verdict = 'supported' | 'unsupported' | 'unrelated';

const MARKUP_PATTERN = /^\s*[-•] |[*`"#]/gm;
const ITEM_NOUN_PATTERN = /\b(?:item|claim) (?=\d)/g;
const PREAMBLE_PATTERN = /^(?:(?:sure[,!.] )?here (?:is|are) [a-z ]+|verdicts?|results?):$/;
const INLINE_ITEM_PATTERN = /[,;]? (?=\d+[:.)] ?(?:(?:un|not )?supported|unrelated|yes|no)\b)/g;
const PREFIX_PATTERN = /^(?:[[(]?(\d+)[\s:.)\]—–-]*)?(?:(?:verdict|answer): ?)?/;
const NUMBER_LINE_PATTERN = /^(\d+[:.)]?) *\n/gm;

const VERDICT_PATTERNS: [Verdict, RegExp][] = [
  // "Yes" with more words can be an echo of a claim or an answer to the question.
  ['supported', /^(?:yes\.?$|(?:yes, )?supported(?:$|\.|: | [(—–-]| because ))/],
  ['unsupported', /^(?:no\.?$|(?:no, )?(?:un|not[ _]|partially )supported\b)/],
  ['unrelated', /^unrelated\b/],
];

/** Words with which an explanation can retract the verdict before it. */
const RETRACTION_PATTERN =
  /\b(?:no|not|none|cannot|false|but|however|although|though|except|if|only|part\w*|mostly|maybe|probably|contradict\w*|incorrect|wrong|un(?:supported|related|clear|sure))\b|n['’]t|\?/;

function splitItemLines(reply: string): string[] {
  return reply
    .toLowerCase()
    .replace(MARKUP_PATTERN, '')
    .replace(ITEM_NOUN_PATTERN, '')
    .replace(NUMBER_LINE_PATTERN, '$1 ')
    .replace(INLINE_ITEM_PATTERN, '\n')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !PREAMBLE_PATTERN.test(line));
}

function parseVerdict(line: string, itemNumber: number): Verdict | null {
  const [prefix = '', statedNumber = itemNumber] = PREFIX_PATTERN.exec(line) ?? [];
  if (Number(statedNumber) !== itemNumber) return null;
  const text = line.slice(prefix.length);
  const verdict = VERDICT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  return verdict === 'supported' && RETRACTION_PATTERN.test(text) ? null : verdict;
}

/** Returns null unless `reply` holds exactly one unambiguous verdict per item, in order. */
export function parseEntailmentReply(reply: string, itemCount: number): Verdict[] | null {
  const lines = splitItemLines(reply);
  const verdicts = lines.flatMap((line, index) => parseVerdict(line, index + 1) ?? []);
  return lines.length === itemCount && verdicts.length === itemCount ? verdicts : null;
}
