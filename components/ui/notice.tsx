import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon } from './icon';
import { layoutStyles, Row } from './layout';
import { Touchable } from './touchable';

const NOTICE_TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'textMuted' },
  warning: { background: 'warningContainer', foreground: 'warningText' },
  error: { background: 'errorContainer', foreground: 'error' },
  cloud: { background: 'cloudContainer', foreground: 'cloud' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface NoticeProps {
  message: string;
  tone?: keyof typeof NOTICE_TONES;
  icon?: IconName;
  onPress?: () => void;
}

export function Notice({
  message,
  tone = 'neutral',
  icon = 'info-outline',
  onPress,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = NOTICE_TONES[tone];
  const content = (
    <Row style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="caption" color={foreground} style={layoutStyles.fill}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-right" size={20} color={foreground} />}
    </Row>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.control },
});
