import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'brand' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.ceil(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      <View style={{ flex: 1, width: `${percentage}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.badge, overflow: 'hidden' },
});
