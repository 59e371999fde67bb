import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Row({ gap = 'sm', style, ...viewProps }: LayoutProps): ReactElement {
  return <View style={[layoutStyles.row, { gap: SPACING[gap] }, style]} {...viewProps} />;
}

export function Column({ gap = 'md', style, ...viewProps }: LayoutProps): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={{ height: BORDER_WIDTH.regular, backgroundColor: colors.outline }} />;
}

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between', flexWrap: 'wrap' },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
});
