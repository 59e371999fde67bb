import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { layoutStyles, Row } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/section';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/formatting/format-quantity';
import type { DailyRunCount } from '@/lib/telemetry/telemetry-summary';

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const DAY_FORMAT = 'MMM d';

export function DailyRunsChart({ days }: { days: DailyRunCount[] }): ReactElement {
  const colors = useColors();
  const maxRunCount = Math.max(1, ...days.map((day) => day.runCount));
  return (
    <Card accent="brand">
      <SectionLabel>{`Questions, last ${days.length} days`}</SectionLabel>
      <Row accessible role="img" aria-label={describeDays(days)} gap="xs" style={styles.bars}>
        {days.map(({ date, runCount }) => (
          <View
            key={date.getTime()}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (runCount / maxRunCount) * CHART_HEIGHT),
                backgroundColor: runCount > 0 ? colors.brand : colors.outline,
              },
            ]}
          />
        ))}
      </Row>
      <Row aria-hidden style={layoutStyles.spaceBetween}>
        <AppText variant="caption" color="textMuted">
          {format(days[0].date, DAY_FORMAT)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          Today
        </AppText>
      </Row>
    </Card>
  );
}

function describeDays(days: DailyRunCount[]): string {
  const descriptions = days
    .filter((day) => day.runCount > 0)
    .map((day) => `${formatCount(day.runCount, 'question')} on ${format(day.date, DAY_FORMAT)}`);
  return descriptions.join(', ') || 'No questions';
}

const styles = StyleSheet.create({
  bars: { height: CHART_HEIGHT, alignItems: 'flex-end' },
  bar: { flex: 1, borderTopLeftRadius: RADIUS.badge, borderTopRightRadius: RADIUS.badge },
});
