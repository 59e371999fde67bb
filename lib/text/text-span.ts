/** A half-open range of UTF-16 code units. */
export interface TextSpan {
  startOffset: number;
  endOffset: number;
}

export function sliceSpan(text: string, span: TextSpan): string {
  return text.slice(span.startOffset, span.endOffset);
}

export function shiftSpan(span: TextSpan, distance: number): TextSpan {
  return { startOffset: span.startOffset + distance, endOffset: span.endOffset + distance };
}

/** Returns null when the spans share no code unit. */
export function intersectSpans(first: TextSpan, second: TextSpan): TextSpan | null {
  const startOffset = Math.max(first.startOffset, second.startOffset);
  const endOffset = Math.min(first.endOffset, second.endOffset);
  return startOffset < endOffset ? { startOffset, endOffset } : null;
}

/** Shrinks `span` to exclude leading and trailing whitespace of `text`. */
export function trimSpan(text: string, span: TextSpan): TextSpan {
  const content = sliceSpan(text, span).trimStart();
  const startOffset = span.endOffset - content.length;
  return { startOffset, endOffset: startOffset + content.trimEnd().length };
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { startOffset: match.index, endOffset: match.index + match[0].length };
}

/** Joins spans that overlap or touch, and returns them in order. */
export function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  const sortedSpans = [...spans].sort((first, second) => first.startOffset - second.startOffset);
  for (const { startOffset, endOffset } of sortedSpans) {
    const lastSpan = mergedSpans[mergedSpans.length - 1];
    if (lastSpan && startOffset <= lastSpan.endOffset) {
      lastSpan.endOffset = Math.max(lastSpan.endOffset, endOffset);
    } else {
      mergedSpans.push({ startOffset, endOffset });
    }
  }
  return mergedSpans;
}
