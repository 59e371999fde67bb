import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Hero } from '@/components/ui/hero';
import { ListRow } from '@/components/ui/list-row';

export function WelcomeContent(): ReactElement {
  return (
    <>
      <Hero
        icon="logo"
        title={'Ask your\nown files.'}
        titleVariant="hero"
        message="Ibid answers from your documents and shows the passage behind every sentence."
      />
      <ListRow
        icon="lock"
        title="Stays on this phone"
        subtitle="Nothing leaves unless you allow it."
      />
      <ListRow
        icon="flight"
        title="Works with no connection"
        subtitle="Reading, searching and writing."
      />
      <ListRow icon="key-off" title="No account, no API key" subtitle="Import a file and ask." />
      <Card accent="brand">
        <ListRow
          title="On-device model"
          subtitle="This phone can write answers."
          trailing={<Badge label="Ready" tone="success" icon="check" />}
        />
      </Card>
    </>
  );
}
