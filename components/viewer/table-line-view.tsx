import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { SourceHighlight } from '@/lib/viewing/open-source';
import { splitIntoCells, type SourceLine } from '@/lib/viewing/source-lines';

import { HighlightedText } from './highlighted-text';

const MIN_COLUMN_WIDTH = 92;

/** A grid row, or, when the columns do not fit the screen, a record of labelled values. */
export function TableLineView({
  line,
  highlight,
}: {
  line: SourceLine;
  highlight: SourceHighlight;
}): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const cells = splitIntoCells(line);
  const isHeader = line.kind === 'tableHeader';
  const isGrid = cells.length * MIN_COLUMN_WIDTH * fontScale <= width;
  const textProps = {
    highlight,
    variant: isHeader || !isGrid ? 'captionStrong' : 'caption',
  } as const;

  return (
    <View
      style={[
        styles.row,
        { borderBottomColor: colors.outline },
        isHeader && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {cells.map((cell, index) =>
        isGrid ? (
          <HighlightedText key={index} content={cell} style={styles.gridCell} {...textProps} />
        ) : (
          cell.text.trim() !== '' && (
            <View key={index} style={styles.recordCell}>
              {!isHeader && Boolean(line.columnNames[index]) && (
                <AppText variant="caption" color="textMuted">
                  {line.columnNames[index]}
                </AppText>
              )}
              <HighlightedText content={cell} {...textProps} />
            </View>
          )
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderBottomWidth: 1,
  },
  gridCell: { flex: 1 },
  recordCell: { minWidth: '31%', maxWidth: '100%' },
});
