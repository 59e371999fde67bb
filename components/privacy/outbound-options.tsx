import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useServices } from '@/contexts/services-context';
import { useDriveName } from '@/hooks/use-drive-name';

/** The features that can send data off the phone. Android has no private cloud. */
export function OutboundOptions(): ReactElement {
  const { platform } = useServices().appInfo;
  const driveName = useDriveName();
  return (
    <Section label="Unless you choose">
      {platform === 'ios' && (
        <ListRow
          icon="cloud-upload"
          iconTone="cloud"
          title="The private cloud"
          subtitle="Apple’s Private Cloud Compute can write a long answer. Ibid asks first."
        />
      )}
      <ListRow
        icon="cloud"
        iconTone="cloud"
        title="Cloud drive storage"
        subtitle={`Copies files and threads to ${driveName}.`}
      />
    </Section>
  );
}
