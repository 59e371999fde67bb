import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Divider, layoutStyles, Row } from '@/components/ui/layout';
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
        {LOCAL_DATA_KINDS.map((dataKind) => (
          <Row key={dataKind}>
            <Icon name="check-circle" size={22} color="successText" />
            <AppText style={layoutStyles.fill}>{dataKind}</AppText>
          </Row>
        ))}
        <Divider />
        <AppText variant="caption" color="textMuted">
          Local Only libraries are left out of your phone’s cloud backup, so keep your original
          files.
        </AppText>
      </Section>
    </Card>
  );
}
