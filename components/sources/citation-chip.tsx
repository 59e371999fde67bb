import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_SIZE, OPACITY, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const CHIP_HEIGHT = 20;

interface CitationChipProps {
  label: string;
  isDeleted?: boolean;
}

export function CitationChip({ label, isDeleted }: CitationChipProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[isDeleted ? 'outline' : 'citation'] }]}>
      <AppText
        variant="label"
        color={isDeleted ? 'text' : 'onBright'}
        style={[styles.label, isDeleted && styles.deletedLabel]}
      >
        {label}
      </AppText>
    </View>
  );
}

/** A chip inside running text. Without `onPress`, as while streaming, it is inert. */
export function InlineCitationChip({
  onPress,
  ...chipProps
}: CitationChipProps & { onPress?: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Source ${chipProps.label}${chipProps.isDeleted ? ', deleted' : ''}`}
      disabled={!onPress}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={({ pressed }) => [styles.inline, pressed && { opacity: OPACITY.pressed }]}
    >
      <CitationChip {...chipProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: 28,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  label: { letterSpacing: 0 },
  deletedLabel: { textDecorationLine: 'line-through' },
  // The bottom edge of an inline view is on the text baseline.
  inline: { transform: [{ translateY: 4 }] },
});
