import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SegmentedControl, type Segment } from '@/components/ui/segmented-control';

interface ChoiceSectionProps<Value extends string> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  /** Explains `selectedValue`. */
  description: string;
  onSelect: (value: Value) => void;
}

export function ChoiceSection<Value extends string>({
  description,
  ...controlProps
}: ChoiceSectionProps<Value>): ReactElement {
  return (
    <Section label={controlProps.label}>
      <Card>
        <SegmentedControl {...controlProps} />
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </Card>
    </Section>
  );
}
