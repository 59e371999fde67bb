import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY } from '@/constants/theme';

import { playPressHaptic } from './haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A flat control of at least the minimum touch size, which dims while pressed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  function handlePress(): void {
    playPressHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
        style,
        pressed && { opacity: OPACITY.pressed },
        pressableProps.disabled && { opacity: OPACITY.disabled },
      ]}
      {...pressableProps}
    />
  );
}
