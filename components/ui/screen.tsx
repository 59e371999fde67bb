import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column, layoutStyles } from './layout';

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;

interface ScreenProps {
  /** Shrinks the content so that its footer stays above the keyboard. */
  shouldAvoidKeyboard?: boolean;
  children: ReactNode;
}

/** The root of every screen: a Header, then ScreenBody or a list, then an optional ScreenFooter. */
export function Screen({ shouldAvoidKeyboard = false, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={shouldAvoidKeyboard}
      // The keyboard covers the bottom inset, which must not be counted twice.
      keyboardVerticalOffset={-insets.bottom}
      style={[layoutStyles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[screenStyles.column, safeAreaStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={layoutStyles.fill}
      contentContainerStyle={screenStyles.content}
    >
      <Column gap="lg">{children}</Column>
    </ScrollView>
  );
}

interface ScreenFooterProps {
  hasDivider?: boolean;
  children: ReactNode;
}

export function ScreenFooter({ hasDivider, children }: ScreenFooterProps): ReactElement {
  const colors = useColors();
  const dividerStyle = { borderTopWidth: BORDER_WIDTH.regular, borderTopColor: colors.outline };
  return <Column style={[screenStyles.footer, hasDivider && dividerStyle]}>{children}</Column>;
}

export const screenStyles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
