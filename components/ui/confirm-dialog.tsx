import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import { registerOverlay } from '@/stores/overlay-store';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { SheetTitle } from './sheet';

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
  useEffect(() => registerOverlay(), []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.container}
      >
        <Card role="alertdialog" aria-label={title} accent={tone} style={styles.card}>
          <ScrollView contentContainerStyle={styles.content}>
            <SheetTitle>{title}</SheetTitle>
            <AppText>{message}</AppText>
            <Button label={confirmLabel} tone={tone} isBusy={isBusy} onPress={onConfirm} />
            <Button label="Cancel" variant="text" onPress={onCancel} />
          </ScrollView>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { width: '88%', maxWidth: 400, maxHeight: '90%', alignSelf: 'center' },
  card: { padding: 0, flexShrink: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
});
