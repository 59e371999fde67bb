import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';

interface StatTileProps {
  value: string;
  label: string;
}

/** A large figure with its unit. Tiles in a Row share its width. */
export function StatTile({ value, label }: StatTileProps): ReactElement {
  return (
    <Card accessible aria-label={`${value} ${label}`} style={styles.tile}>
      <AppText variant="figure">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, alignSelf: 'stretch' },
});
