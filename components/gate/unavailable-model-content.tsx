import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CheckList } from '@/components/ui/check-list';
import { Hero } from '@/components/ui/hero';
import { Icon } from '@/components/ui/icon';
import { Divider, layoutStyles, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';

import { describeUnavailableModel, type UnavailableStatus } from './model-status-text';

const WORKING_FEATURES = [
  'Importing files',
  'Building the search index',
  'Keyword search',
  'Browsing citations',
];

export function UnavailableModelContent({ status }: { status: UnavailableStatus }): ReactElement {
  const { platform } = useServices().appInfo;
  return (
    <>
      <Hero
        icon={status === 'downloading' ? 'downloading' : 'memory'}
        accent="warning"
        {...describeUnavailableModel(status, platform)}
      />
      <Card accent="brand">
        <Section label="What still works">
          <CheckList items={WORKING_FEATURES} />
          <Divider />
          <Row accessible aria-label="Not available: written answers and summaries">
            <Icon
              name={status === 'notSupported' ? 'block' : 'pause-circle-outline'}
              size={22}
              color="textMuted"
            />
            <AppText color="textMuted" style={layoutStyles.fill}>
              Written answers and summaries
            </AppText>
          </Row>
        </Section>
      </Card>
    </>
  );
}
