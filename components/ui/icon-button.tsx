import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { BORDER_WIDTH, RADIUS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { layoutStyles } from './layout';
import { RaisedPressable } from './raised-pressable';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'solid';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  iconSize,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const controlProps = { onPress, disabled: isDisabled, 'aria-label': label };

  if (variant === 'solid') {
    return (
      <RaisedPressable
        {...controlProps}
        shadowColor="primaryShadow"
        borderRadius={RADIUS.control}
        surfaceStyle={[layoutStyles.center, styles.solid, { backgroundColor: colors.primary }]}
      >
        <Icon name={icon} size={iconSize} color="onPrimary" />
      </RaisedPressable>
    );
  }

  const isOutlined = variant === 'outline';
  return (
    <Touchable
      {...controlProps}
      style={[layoutStyles.center, isOutlined && [styles.outline, { borderColor: colors.primary }]]}
    >
      <Icon name={icon} size={iconSize} color={isOutlined ? 'primary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  solid: { width: 48, height: 48 },
  outline: { width: 56, borderWidth: BORDER_WIDTH.regular, borderRadius: RADIUS.control },
});
