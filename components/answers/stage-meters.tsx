import type { ReactElement } from 'react';

import { Meter } from '@/components/ui/meter';
import { formatSeconds } from '@/lib/formatting/format-quantity';
import type { StageTimings } from '@/lib/threads/message';

const STAGES: { stage: keyof StageTimings; label: string }[] = [
  { stage: 'retrieve', label: 'Search' },
  { stage: 'generate', label: 'Write' },
  { stage: 'verify', label: 'Check' },
];

/** One bar per pipeline stage, sized by its share of the total time. */
export function StageMeters({ timingsMs }: { timingsMs: StageTimings }): ReactElement[] {
  const totalMs = Math.max(1, timingsMs.retrieve + timingsMs.generate + timingsMs.verify);
  return STAGES.map(({ stage, label }) => (
    <Meter
      key={stage}
      label={label}
      valueText={formatSeconds(timingsMs[stage])}
      fraction={timingsMs[stage] / totalMs}
    />
  ));
}
