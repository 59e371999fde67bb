import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { BORDER_WIDTH, formatHardShadow, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { RaisedPressable } from './raised-pressable';
import { Touchable } from './touchable';

interface CardProps extends AccessibilityProps {
  /** Gives the main object on a screen a heavy border and a hard shadow in this color. */
  accent?: ColorName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ accent, onPress, style, ...contentProps }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: colors[accent ?? 'outline'],
      borderWidth: accent ? BORDER_WIDTH.heavy : BORDER_WIDTH.regular,
    },
    style,
  ];

  if (!onPress) {
    const shadowStyle = accent && { boxShadow: formatHardShadow(colors[accent]) };
    return <View style={[cardStyle, shadowStyle]} {...contentProps} />;
  }
  if (!accent) return <Touchable onPress={onPress} style={cardStyle} {...contentProps} />;
  return (
    <RaisedPressable
      onPress={onPress}
      shadowColor={accent}
      borderRadius={RADIUS.card}
      surfaceStyle={cardStyle}
      {...contentProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm, borderRadius: RADIUS.card },
});
