import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

/** Replaces the products for an owner of Lifetime, who has nothing left to buy. */
export function IncludedFeatures(): ReactElement {
  return (
    <Section label="Yours for good">
      <ListRow
        icon="all-inclusive"
        title="No document limit"
        subtitle="As many as this phone can hold."
      />
      <ListRow icon="bolt" title="Maximum every day" subtitle="As often as you need it." />
      <ListRow
        icon="cloud"
        iconTone="cloud"
        title="Cloud drive storage"
        subtitle="For the libraries you choose."
      />
    </Section>
  );
}
