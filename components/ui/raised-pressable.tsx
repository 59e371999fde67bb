import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS, MIN_TOUCH_SIZE, SHADOW_OFFSET, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { playPressHaptic } from './haptics';
import type { TouchableProps } from './touchable';

interface RaisedPressableProps extends TouchableProps {
  shadowColor: ColorName;
  borderRadius: number;
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface that moves into its hard shadow while pressed. `withTiming` obeys Reduce Motion. */
export function RaisedPressable({
  shadowColor,
  borderRadius,
  surfaceStyle,
  onPress,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const colors = useColors();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { translateY: offset.get() }],
  }));

  function animateOffset(targetOffset: number): void {
    offset.set(withTiming(targetOffset, { duration: DURATION_MS.press }));
  }

  function handlePress(): void {
    playPressHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onPressIn={() => animateOffset(SHADOW_OFFSET)}
      onPressOut={() => animateOffset(0)}
      {...pressableProps}
    >
      <View style={[styles.shadow, { borderRadius, backgroundColor: colors[shadowColor] }]} />
      <Animated.View style={[styles.surface, { borderRadius }, surfaceStyle, offsetStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    top: SHADOW_OFFSET,
    left: SHADOW_OFFSET,
    right: -SHADOW_OFFSET,
    bottom: -SHADOW_OFFSET,
  },
  surface: { minHeight: MIN_TOUCH_SIZE },
});
