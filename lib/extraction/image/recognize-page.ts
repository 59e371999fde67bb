import { ExtractionError } from '@/lib/extraction/extraction-error';
import { splitRun } from '@/lib/extraction/layout/split-run';
import { getQuantile } from '@/lib/extraction/layout/statistics';
import type { PageContent, PageSize, TextRun } from '@/lib/extraction/layout/text-run';
import { countCjkCharacters } from '@/lib/extraction/layout/writing-systems';
import { normalizeWhitespace } from '@/lib/extraction/page-builder';
import type {
  RecognitionRequest,
  RecognizedLine,
  RecognizedPage,
  TextRecognizer,
} from '@/lib/services/text-recognizer';

import { estimateSkew, removeSkew } from './estimate-skew';
import { detectTextAngle, toUprightBox, type TextAngle } from './text-angle';

// The mean character width of a narrow typeface. It caps the size of a line whose box is tall
// only because the line is tilted.
const MIN_CHARACTER_WIDTH_EM = 0.4;
// A box's height depends on the line's ascenders and descenders, so smaller deviations from the
// page's median are noise.
const MIN_DISTINCT_SIZE_RATIO = 1.35;
const MAX_DISTINCT_SMALL_SIZE_RATIO = 0.45;

const MIN_SHORT_LINE_CONFIDENCE = 0.5;
const SHORT_NON_NUMBER = /^[ -/:-~]{1,3}$/;
const BORDER = /^[|_;{} ]+$/;
// Before a lower-case word, a bar is more often a misread "I" than the rule between two cells.
const VERTICAL_RULE = /((?:^| )\|(?: (?![a-z])|$))/;

export async function recognizePage(
  textRecognizer: TextRecognizer,
  request: RecognitionRequest,
): Promise<RecognizedPage> {
  const result = await textRecognizer.recognizePage(request);
  if (result.kind === 'failure') throw new ExtractionError(result.reason);
  return result.value;
}

/** Borders, specks and signatures are recognized as a few uncertain characters. Digits are kept. */
function isNoise({ text, confidence }: RecognizedLine): boolean {
  return (
    BORDER.test(text) || (confidence < MIN_SHORT_LINE_CONFIDENCE && SHORT_NON_NUMBER.test(text))
  );
}

function convertLine(
  { text, box, confidence }: RecognizedLine,
  page: PageSize,
  angle: TextAngle,
): TextRun {
  const { x, y, width, height } = toUprightBox(box, page, angle);
  const minWidthEm = (text.length + countCjkCharacters(text)) * MIN_CHARACTER_WIDTH_EM;
  return {
    text: normalizeWhitespace(text),
    left: x,
    right: x + width,
    centerY: y + height / 2,
    fontSize: Math.min(height, width / minWidthEm),
    angle,
    fontName: '',
    box,
    confidence,
  };
}

function splitAtRules(run: TextRun): TextRun[] {
  return splitRun(run, run.text.split(VERTICAL_RULE)).filter(
    ({ text }, index) => index % 2 === 0 && text !== '',
  );
}

/** Converts OCR lines to level runs with comparable font sizes. */
export function convertRecognizedLines(lines: RecognizedLine[], page: PageSize): TextRun[] {
  const angle = detectTextAngle(lines, page);
  const measuredRuns = lines
    .filter((line) => !isNoise(line))
    .map((line) => convertLine(line, page, angle))
    .filter((run) => run.text !== '' && run.fontSize > 0);
  const medianSize = getQuantile(
    measuredRuns.map((run) => run.fontSize),
    0.5,
  );
  const runs = measuredRuns.map((run) => {
    const ratio = run.fontSize / medianSize;
    const isDistinct = ratio >= MIN_DISTINCT_SIZE_RATIO || ratio <= MAX_DISTINCT_SMALL_SIZE_RATIO;
    return isDistinct ? run : { ...run, fontSize: medianSize };
  });
  const slope = estimateSkew(runs);
  return runs.map((run) => removeSkew(run, slope)).flatMap(splitAtRules);
}

export function convertRecognizedPage({ lines, aspectRatio }: RecognizedPage): PageContent {
  const size = { width: aspectRatio, height: 1 };
  return { ...size, runs: convertRecognizedLines(lines, size) };
}
