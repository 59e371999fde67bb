import type { ReactElement, ReactNode } from 'react';

import { AppText } from './app-text';
import { Column } from './layout';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textMuted">
      {children}
    </AppText>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Column>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </Column>
  );
}
