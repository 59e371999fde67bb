import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon } from './icon';
import { layoutStyles, Row } from './layout';

const BADGE_TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'textMuted' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  cloud: { background: 'cloudContainer', foreground: 'cloud' },
  success: { background: 'success', foreground: 'onBright' },
  warning: { background: 'warning', foreground: 'onBright' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_TONES;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = BADGE_TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="badge" color={foreground} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
