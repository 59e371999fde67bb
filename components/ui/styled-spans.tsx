import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { intersectSpans, sliceSpan, type TextSpan } from '@/lib/text/text-span';

export interface StyledSpan extends TextSpan {
  style: TextStyle;
}

interface StyledSpansProps {
  text: string;
  /** May overlap each other and extend beyond `text`. A later span's style takes precedence. */
  spans: StyledSpan[];
}

/** Renders `text` inside a parent Text, with a style applied to each span. */
export function StyledSpans({ text, spans }: StyledSpansProps): ReactNode {
  const innerOffsets = spans
    .flatMap((span) => [span.startOffset, span.endOffset])
    .filter((offset) => offset > 0 && offset < text.length);
  const startOffsets = [...new Set([0, ...innerOffsets])].sort((first, second) => first - second);

  return startOffsets.map((startOffset, index) => {
    const segment = { startOffset, endOffset: startOffsets[index + 1] ?? text.length };
    const styles = spans.filter((span) => intersectSpans(span, segment)).map((span) => span.style);
    if (styles.length === 0) return sliceSpan(text, segment);
    return (
      <Text key={startOffset} style={styles}>
        {sliceSpan(text, segment)}
      </Text>
    );
  });
}
