import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { FONT_FAMILY } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

export interface TextFieldProps extends TextInputProps {
  /** Read by screen readers. */
  label: string;
  isInvalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isInvalid,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.text;
  const borderColor = isInvalid ? colors.error : validBorderColor;
  return (
    <View style={[styles.frame, { borderColor, backgroundColor: colors.surface }]}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: BORDER_WIDTH.regular,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    // A multiline field grows to about five lines, then scrolls.
    maxHeight: 124,
    padding: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
});
