import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

/** Replaces the charts until a run has been recorded. */
export function TelemetryIntro({ isRecording }: { isRecording: boolean }): ReactElement {
  return (
    <>
      <Card accent="brand">
        {isRecording ? (
          <ListRow
            title="No questions yet"
            titleVariant="title"
            subtitle="Ask one, and its timings appear here."
            trailing={<Badge label="On" tone="success" icon="check" />}
          />
        ) : (
          <ListRow
            title="Nothing is recorded"
            titleVariant="title"
            subtitle="Turn it on to time your answers."
            trailing={<Badge label="Off" />}
          />
        )}
      </Card>
      <Section label="What you’ll see">
        <ListRow icon="bar-chart" title="Questions a day" subtitle="Over the last two weeks." />
        <ListRow icon="timer" title="Time per stage" subtitle="Searching, writing and checking." />
        <ListRow icon="alt-route" title="Routes" subtitle="Where each answer was written." />
      </Section>
    </>
  );
}
