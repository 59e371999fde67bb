import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useOverlay } from '@/hooks/use-overlay';

import { AppText } from './app-text';
import { Column, layoutStyles } from './layout';
import { MAX_CONTENT_WIDTH } from './screen';

interface SheetFrameProps {
  /** Called on a swipe down, a tap outside and Android's back button. */
  onClose: () => void;
  accent?: ColorName;
  /** A share of the screen. Without it the sheet fits its content. */
  height?: `${number}%`;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. Its content must scroll by itself. */
export function SheetFrame({
  onClose,
  accent = 'brand',
  height,
  children,
}: SheetFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useOverlay(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  // While the user is typing, a tap outside must not discard the text.
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          role="dialog"
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={styles.layer}
        >
          <BottomSheet
            accessible={false}
            enablePanDownToClose
            enableDynamicSizing={!height}
            snapPoints={height && [height]}
            topInset={insets.top + SPACING.lg}
            animationConfigs={{ duration: DURATION_MS.enter }}
            backdropComponent={(props) => (
              <SheetBackdrop {...props} onPress={handleBackdropPress} />
            )}
            backgroundStyle={[
              styles.background,
              { backgroundColor: colors.surface, borderTopColor: colors[accent] },
            ]}
            handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
            onClose={onClose}
          >
            {children}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

/** A titled, scrolling sheet. Keep text input state in a child: a Portal delays updates to props. */
export function Sheet({
  title,
  children,
  ...frameProps
}: SheetFrameProps & { title?: string }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column style={[sheetStyles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {title !== undefined && <SheetTitle>{title}</SheetTitle>}
          {children}
        </Column>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

export function SheetTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="sheetTitle" style={layoutStyles.shrink}>
      {children}
    </AppText>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes this sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      // Snapping to the current index leaves the decision to `onPress`.
      pressBehavior={0}
      style={[props.style, { backgroundColor: colors.scrim }]}
    />
  );
}

export const sheetStyles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopWidth: 4,
    borderRadius: 0,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
  },
  handle: { width: 40, marginTop: SPACING.xs },
});
