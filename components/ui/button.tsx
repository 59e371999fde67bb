import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { BORDER_WIDTH, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { Icon } from './icon';
import { layoutStyles } from './layout';
import { RaisedPressable } from './raised-pressable';
import { Touchable } from './touchable';

export const BUTTON_HEIGHT = 52;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'outline' | 'text';
  tone?: 'primary' | 'cloud' | 'error';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'solid', tone = 'primary', isDisabled, isBusy, style } = props;
  const colors = useColors();
  const controlProps = {
    onPress,
    disabled: isDisabled || isBusy,
    'aria-label': label,
    'aria-busy': isBusy,
  };

  if (variant === 'solid') {
    const backgroundColor = colors[isDisabled ? 'outline' : tone];
    return (
      <RaisedPressable
        {...controlProps}
        style={style}
        shadowColor={isDisabled ? 'transparent' : `${tone}Shadow`}
        borderRadius={RADIUS.control}
        surfaceStyle={[styles.content, styles.box, { backgroundColor }]}
      >
        <ButtonContent {...props} color={isDisabled ? 'textMuted' : 'onPrimary'} />
      </RaisedPressable>
    );
  }

  const outlineStyle = [styles.box, styles.outline, { borderColor: colors[tone] }];
  return (
    <Touchable
      {...controlProps}
      style={[styles.content, variant === 'outline' && outlineStyle, style]}
    >
      <ButtonContent {...props} color={tone} />
    </Touchable>
  );
}

function ButtonContent({
  label,
  icon,
  isBusy,
  color,
}: ButtonProps & { color: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <>
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant="button"
        color={color}
        style={[layoutStyles.shrink, layoutStyles.centerText]}
      >
        {label}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  box: { minHeight: BUTTON_HEIGHT, paddingVertical: SPACING.sm },
  outline: { borderWidth: BORDER_WIDTH.regular, borderRadius: RADIUS.control },
});
