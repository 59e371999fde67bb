import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { StyledSpans } from '@/components/ui/styled-spans';
import { useColors } from '@/hooks/use-colors';
import { shiftSpan } from '@/lib/text/text-span';
import type { SourceHighlight } from '@/lib/viewing/open-source';

interface HighlightedTextProps extends AppTextProps {
  /** A line or a table cell, with its position in document offsets. */
  content: { text: string; startOffset: number };
  highlight: SourceHighlight;
}

/** Marks the cited passage, and its supporting sentence more strongly. */
export function HighlightedText({
  content,
  highlight: { passageSpan, supportSpan },
  ...textProps
}: HighlightedTextProps): ReactElement {
  const colors = useColors();
  const layers = [
    { span: passageSpan, backgroundColor: supportSpan ? colors.highlightSoft : colors.highlight },
    { span: supportSpan, backgroundColor: colors.highlight },
  ];
  const spans = layers.flatMap(({ span, backgroundColor }) =>
    span
      ? [
          {
            ...shiftSpan(span, -content.startOffset),
            style: { backgroundColor, color: colors.text },
          },
        ]
      : [],
  );
  return (
    <AppText selectable {...textProps}>
      <StyledSpans text={content.text} spans={spans} />
    </AppText>
  );
}
