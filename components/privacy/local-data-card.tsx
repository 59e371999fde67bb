import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CheckList } from '@/components/ui/check-list';
import { Divider } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';

const LOCAL_DATA_KINDS = [
  'Your files, scans and recordings',
  'Their text and the search index',
  'Your questions and answers',
  'Your settings and telemetry',
];

export function LocalDataCard(): ReactElement {
  return (
    <Card accent="brand">
      <Section label="What stays on this phone">
        <CheckList items={LOCAL_DATA_KINDS} />
        <Divider />
        <AppText variant="caption" color="textMuted">
          Local Only libraries are left out of your phone’s cloud backup, so keep your original
          files.
        </AppText>
      </Section>
    </Card>
  );
}
