import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATION_MS, SPACING } from '@/constants/theme';
import { useOverlay } from '@/hooks/use-overlay';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { SheetTitle } from './sheet';

const MAX_HEIGHT_FRACTION = 0.8;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  tone?: 'error' | 'primary' | 'cloud';
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A dialog that is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  tone = 'error',
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  // A percentage would resolve against Paper's content-sized wrapper on iOS.
  const maxHeight = MAX_HEIGHT_FRACTION * useWindowDimensions().height;

  // A confirmed operation cannot be cancelled.
  function dismissUnlessBusy(): void {
    if (!isBusy) onCancel();
  }

  useOverlay(dismissUnlessBusy);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={dismissUnlessBusy}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.container}
      >
        <Animated.View entering={FadeIn.duration(DURATION_MS.press)}>
          <Card
            role="alertdialog"
            aria-label={title}
            accent={tone}
            style={[styles.card, { maxHeight }]}
          >
            <ScrollView contentContainerStyle={styles.content}>
              <SheetTitle>{title}</SheetTitle>
              <AppText>{message}</AppText>
              <Button label={confirmLabel} tone={tone} isBusy={isBusy} onPress={onConfirm} />
              <Button label="Cancel" variant="text" isDisabled={isBusy} onPress={onCancel} />
            </ScrollView>
          </Card>
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { width: '88%', maxWidth: 400, alignSelf: 'center' },
  card: { padding: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
