import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Column, layoutStyles, Row } from './layout';
import { ProgressBar, type ProgressBarProps } from './progress-bar';

interface MeterProps extends ProgressBarProps {
  valueText: string;
}

/** A labelled bar with its value on the right. */
export function Meter({ valueText, ...barProps }: MeterProps): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="xs" style={layoutStyles.spaceBetween}>
        <AppText variant="captionStrong">{barProps.label}</AppText>
        <AppText variant="caption" color="textMuted">
          {valueText}
        </AppText>
      </Row>
      <ProgressBar {...barProps} />
    </Column>
  );
}
