import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { ROUTE_BADGES } from '@/components/answers/answer-badges';
import { StageMeters } from '@/components/answers/stage-meters';
import { Card } from '@/components/ui/card';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Meter } from '@/components/ui/meter';
import { Section } from '@/components/ui/section';
import { StatTile } from '@/components/ui/stat-tile';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { formatNumber, formatSeconds } from '@/lib/formatting/format-quantity';
import type { TelemetrySummary } from '@/lib/telemetry/telemetry-summary';

import { DailyRunsChart } from './daily-runs-chart';

const ROUTES = [
  { route: 'onDevice', color: 'brand' },
  { route: 'cloud', color: 'cloud' },
  { route: 'none', color: 'textMuted' },
] as const;

export function TelemetryCharts({ summary }: { summary: TelemetrySummary }): ReactElement {
  const { runCount, routeCounts, medianDurationsMs, dailyRunCounts } = summary;
  return (
    <Column>
      <HeadlineTiles runCount={runCount} medianTotalMs={medianDurationsMs.total} />
      <DailyRunsChart days={dailyRunCounts} />
      <Card>
        <Section label="Typical time per stage">
          <StageMeters timingsMs={medianDurationsMs} />
        </Section>
      </Card>
      <Card>
        <Section label="Routes">
          {ROUTES.map(({ route, color }) => (
            <Meter
              key={route}
              label={ROUTE_BADGES[route].label}
              color={color}
              valueText={formatNumber(routeCounts[route])}
              fraction={routeCounts[route] / runCount}
            />
          ))}
        </Section>
      </Card>
    </Column>
  );
}

interface HeadlineTilesProps {
  runCount: number;
  medianTotalMs: number;
}

function HeadlineTiles({ runCount, medianTotalMs }: HeadlineTilesProps): ReactElement {
  const tileStyle: ViewStyle = useIsCompactLayout() ? { width: '100%' } : layoutStyles.fill;
  return (
    <Row gap="md" style={layoutStyles.wrap}>
      <Row style={tileStyle}>
        <StatTile
          value={formatNumber(runCount)}
          label={runCount === 1 ? 'question' : 'questions'}
        />
      </Row>
      <Row style={tileStyle}>
        <StatTile value={formatSeconds(medianTotalMs)} label="typical answer" />
      </Row>
    </Row>
  );
}
