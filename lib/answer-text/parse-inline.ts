import type { TextSpan } from '@/lib/text/text-span';

import type { LabeledPassage } from './labeled-passage';

export interface LabelMark {
  labels: string[];
  /** The position in the plain text at which the model wrote the labels. */
  offset: number;
}

export interface InlineText {
  text: string;
  emphasisSpans: TextSpan[];
  labelMarks: LabelMark[];
}

const LABEL_LIST = String.raw`(?:(?:[Ss]ources?|[Pp]assages?|[Ss]ee):? )?(?:S|Source |s)\d+(?:(?: ?[,;&–-] ?| and | )S?\d+)*`;
const LOCATION = String.raw`(?:[,:] (?:[Pp]age|[Ss]lide|p\.) ?\d+)?`;
const BRACKETED_LABELS = String.raw`[\[(【（]\^? ?${LABEL_LIST}${LOCATION} ?[\])】）]`;
const LABEL_GROUP = String.raw`(?:[\[(]${BRACKETED_LABELS}[\])]|${BRACKETED_LABELS})`;
const LABEL_RUN = `${LABEL_GROUP}(?:(?:, ?| and | )?${LABEL_GROUP})*`;

const MARKUP_PATTERN = new RegExp(`(${LABEL_RUN})|\`([^\`]+)\`|\`+|\\*+|_+|#{2,}`, 'g');
const LOCATION_PATTERN = new RegExp(LOCATION, 'g');
const LABEL_RANGE_PATTERN = /(\d+)(?: ?[–-] ?S?(\d+))?/g;
const LABEL_RUN_PATTERN = new RegExp(`(${LABEL_RUN})`, 'g');

/** A label used as a noun would leave "According to, the rent is due". */
const LABEL_AS_SUBJECT_PATTERN = new RegExp(
  `(^|[.!?] (?:${LABEL_RUN} )?)(?:(?:According to|As stated in|Based on|In|Per) (?:passage )?(${LABEL_RUN}),?|(?:Passage )?(${LABEL_RUN}) (?:says|states)(?: that)?) (\\S)(\\S*)`,
  'g',
);
const LABEL_AS_OBJECT_PATTERN = new RegExp(
  `,? (?:according to|as (?:stated|shown|noted|described) in) (?:passage )?(?=${LABEL_GROUP})`,
  'g',
);

const WORD_CHARACTER_PATTERN = /[A-Za-z\d]/;
const ATTACHED_PUNCTUATION_PATTERN = /^(?:[.,;:!?)](?!\w)|[。，；！？])/;
const OPERATOR_CONTEXT_PATTERN = /[\w)] \*{1,2} [\d($]|\d\*+\d|\w\*\w| \* /;

// Enough preceding text to tell a copied "[S2]" from a citation.
const LITERAL_CONTEXT_LENGTH = 6;

function rewriteLabelPhrases(line: string): string {
  return line
    .replace(LABEL_AS_OBJECT_PATTERN, ' ')
    .replace(
      LABEL_AS_SUBJECT_PATTERN,
      (
        _,
        prefix: string,
        objectLabels: string,
        subjectLabels: string,
        initial: string,
        rest: string,
      ) => `${prefix}${initial.toUpperCase()}${rest} ${objectLabels ?? subjectLabels}`,
    );
}

/** Returns the labels of the `passages` that `labelRun` names, singly or in a range such as S1-S3. */
function listLabels(labelRun: string, passages: LabeledPassage[]): string[] {
  const matches = labelRun.replace(LOCATION_PATTERN, '').matchAll(LABEL_RANGE_PATTERN);
  return Array.from(matches).flatMap(([, first, last = first]) =>
    passages
      .map(({ label }) => label)
      .filter(
        (label) =>
          Number(label.slice(1)) >= Number(first) && Number(label.slice(1)) <= Number(last),
      ),
  );
}

function isSourceText(fragment: string, passages: LabeledPassage[]): boolean {
  return passages.some((passage) => passage.text.includes(fragment));
}

function isCopiedLabel(line: string, match: RegExpExecArray, passages: LabeledPassage[]): boolean {
  const textBefore = line.slice(Math.max(0, match.index - LITERAL_CONTEXT_LENGTH), match.index);
  return textBefore !== '' && isSourceText(textBefore + match[0], passages);
}

/** True for the markers in `2**16`, `a * b`, `snake_case` and a passage's own `**kwargs`. */
function isLiteralMarker(
  line: string,
  match: RegExpExecArray,
  passages: LabeledPassage[],
): boolean {
  const [marker] = match;
  const textBefore = line.slice(0, match.index);
  const textAfter = line.slice(match.index + marker.length);
  const wordBefore = /\w*$/.exec(textBefore.slice(-LITERAL_CONTEXT_LENGTH))?.[0] ?? '';
  const wordAfter = /^\w*/.exec(textAfter)?.[0] ?? '';

  if ((wordBefore || wordAfter) && isSourceText(wordBefore + marker + wordAfter, passages))
    return true;
  if (marker.startsWith('_')) return wordBefore !== '' && wordAfter !== '';
  return (
    marker.startsWith('*') &&
    OPERATOR_CONTEXT_PATTERN.test(textBefore.slice(-2) + marker + textAfter.slice(0, 2))
  );
}

/** Joins the text on both sides of removed markup without a doubled space or period. */
function appendText(text: string, addition: string): string {
  const trimmedAddition = addition.trimStart();
  if (text === '') return trimmedAddition;
  if (!ATTACHED_PUNCTUATION_PATTERN.test(trimmedAddition)) {
    return text + (text.endsWith(' ') ? trimmedAddition : addition);
  }
  const trimmedText = text.trimEnd();
  const repeatsPeriod = /[.!?]$/.test(trimmedText) && trimmedAddition.startsWith('.');
  return trimmedText + trimmedAddition.slice(repeatsPeriod ? 1 : 0);
}

/** Separates a line into plain text, emphasis and citation labels. Code keeps its other markers. */
export function parseInline(
  rawLine: string,
  passages: LabeledPassage[],
  isCode: boolean,
): InlineText {
  const line = rewriteLabelPhrases(rawLine.replace(/[ \t]+/g, ' '));
  const emphasisSpans: TextSpan[] = [];
  const labelMarks: LabelMark[] = [];
  let text = '';
  let readOffset = 0;
  let emphasisOffset: number | null = null;

  for (const match of line.matchAll(isCode ? LABEL_RUN_PATTERN : MARKUP_PATTERN)) {
    const [markup, labelRun, code] = match;
    const isLiteral = labelRun ? isCopiedLabel : isLiteralMarker;
    if (!code && isLiteral(line, match, passages)) continue;

    text = appendText(text, line.slice(readOffset, match.index));
    readOffset = match.index + markup.length;
    if (labelRun) {
      labelMarks.push({
        labels: listLabels(labelRun, passages),
        offset: text.trimEnd().length,
      });
      if (WORD_CHARACTER_PATTERN.test(line.charAt(readOffset))) text = appendText(text, ' ');
    } else if (code) {
      text += code;
    } else if (/^[*_]/.test(markup)) {
      if (emphasisOffset !== null)
        emphasisSpans.push({ startOffset: emphasisOffset, endOffset: text.length });
      emphasisOffset = emphasisOffset === null ? text.length : null;
    }
  }
  return { text: appendText(text, line.slice(readOffset)).trimEnd(), emphasisSpans, labelMarks };
}
