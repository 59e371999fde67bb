import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { layoutStyles } from './layout';

export type IconTileTone = 'primary' | 'cloud' | 'error';

interface IconTileProps {
  icon: IconName;
  tone?: IconTileTone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[layoutStyles.center, styles.tile, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: RADIUS.control },
});
