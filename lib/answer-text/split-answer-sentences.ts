import { startsWithLowerCase } from '@/lib/text/split-lines';
import { splitSentences } from '@/lib/text/split-sentences';
import { intersectSpans, shiftSpan, sliceSpan, type TextSpan } from '@/lib/text/text-span';

import type { InlineText } from './parse-inline';
import type { AnswerSentence } from './text-block';

/** A label after a period ends the sentence even where an abbreviation makes that period ambiguous. */
function findSentenceSpans({ text, labelMarks }: InlineText): TextSpan[] {
  const boundaryOffsets = labelMarks
    .map(({ offset }) => offset)
    .filter(
      (offset) => text.startsWith('. ', offset - 1) && !startsWithLowerCase(text[offset + 1]),
    );
  return [0, ...boundaryOffsets].flatMap((startOffset, index) =>
    splitSentences(text.slice(startOffset, boundaryOffsets[index])).map((span) =>
      shiftSpan(span, startOffset),
    ),
  );
}

/** A label belongs to the sentence that it is in or follows.  */
export function splitAnswerSentences(line: InlineText): AnswerSentence[] {
  const spans = findSentenceSpans(line);
  return spans.map((span, index) => {
    const nextOffset = spans[index + 1]?.startOffset ?? Infinity;
    const labels = line.labelMarks
      .filter(({ offset }) => (index === 0 || offset > span.startOffset) && offset <= nextOffset)
      .flatMap((mark) => mark.labels);
    return {
      text: sliceSpan(line.text, span),
      emphasisSpans: line.emphasisSpans
        .flatMap((emphasisSpan) => intersectSpans(emphasisSpan, span) ?? [])
        .map((emphasisSpan) => shiftSpan(emphasisSpan, -span.startOffset)),
      citations: [...new Set(labels)].map((label) => ({ label, supportSpan: null })),
      check: null,
    };
  });
}
