import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Column } from './layout';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

/** The large heading of Settings and the screens that it opens. */
export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactElement {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}
