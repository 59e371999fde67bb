import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { MAX_CHROME_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

export function LibraryTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  return (
    <View role="tablist" style={layoutStyles.row}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const underlineStyle = isSelected
          ? { height: 4, backgroundColor: colors.brand }
          : { height: BORDER_WIDTH.regular, backgroundColor: colors.outline };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={[layoutStyles.row, styles.tab]}
          >
            <Icon
              name={route.name === 'Documents' ? 'description' : 'forum'}
              size={20}
              color={color}
            />
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.label}
            >
              {route.name}
            </AppText>
            <View style={[styles.underline, underlineStyle]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: 48, justifyContent: 'center', gap: SPACING.sm },
  label: { fontSize: 13 },
  underline: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
