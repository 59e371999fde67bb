import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { MAX_CHROME_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { AppText } from './app-text';
import { layoutStyles, Row } from './layout';
import { Touchable } from './touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** A short note after the label, such as "3 left". */
  detail?: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const textColor = isSelected ? 'background' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.detail ? `${segment.label}, ${segment.detail}` : segment.label}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <Row
              gap="xs"
              style={[
                layoutStyles.center,
                styles.thumb,
                isSelected && { backgroundColor: colors.text },
              ]}
            >
              <AppText
                variant="badge"
                color={textColor}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {segment.label}
              </AppText>
              {segment.detail !== undefined && (
                <AppText
                  variant="captionStrong"
                  maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                  color={isSelected ? 'background' : 'text'}
                  style={styles.detail}
                >
                  {segment.detail}
                </AppText>
              )}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, padding: 3 },
  thumb: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.badge },
  detail: { fontSize: 11, lineHeight: 14 },
});
