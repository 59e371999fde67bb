import type { ReactElement } from 'react';

import type { Segment } from '@/components/ui/segmented-control';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { CloudAvailability } from '@/lib/services/cloud-writer';
import type { CloudPolicy } from '@/lib/settings/settings';

import { ChoiceSection } from './choice-section';

const POLICY_SEGMENTS: Segment<CloudPolicy>[] = [
  { value: 'ask', label: 'Ask every time' },
  { value: 'never', label: 'Never' },
];

export function CloudPolicySection({ cloudPolicy }: { cloudPolicy: CloudPolicy }): ReactElement {
  const updateSettings = useUpdateSettings();
  const { data: availability } = useLiveQuery({
    key: ['cloudAvailability'],
    topics: [],
    load: ({ services }) => services.cloudWriter.getAvailability(),
  });
  return (
    <ChoiceSection
      label="Private cloud"
      segments={POLICY_SEGMENTS}
      selectedValue={cloudPolicy}
      description={describePolicy(cloudPolicy, availability)}
      onSelect={(policy) => updateSettings({ cloudPolicy: policy })}
    />
  );
}

function describePolicy(policy: CloudPolicy, availability: CloudAvailability | undefined): string {
  if (policy === 'never') {
    return 'Every answer is written on this phone, even in threads where you allowed the cloud.';
  }
  if (availability === 'unsupported') {
    return 'This phone’s system has no private cloud, so every answer is written on the phone.';
  }
  return 'Offered only when a question needs more evidence than this phone can read at once.';
}
