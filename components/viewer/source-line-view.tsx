import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { Divider, layoutStyles, Row } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { TEXT_STYLES } from '@/constants/typography';
import { formatPageLabel, formatTimestamp } from '@/lib/threads/format-location';
import type { OpenedSource } from '@/lib/viewing/open-source';
import type { SourceLine } from '@/lib/viewing/source-lines';

import { HighlightedText } from './highlighted-text';
import { TableLineView } from './table-line-view';

const TEXT_PROPS = {
  heading: {
    role: 'heading',
    variant: 'title',
    style: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  },
  paragraph: { variant: 'reading', style: { paddingVertical: 6 } },
  code: { variant: 'code', style: { minHeight: TEXT_STYLES.code.lineHeight } },
  runningHeader: { variant: 'caption', color: 'textMuted', style: { paddingVertical: SPACING.xs } },
} satisfies Record<string, AppTextProps>;

interface SourceLineViewProps {
  line: SourceLine;
  source: OpenedSource;
  onSeek?: (timeSec: number) => void;
}

export function SourceLineView(props: SourceLineViewProps): ReactElement {
  const { line, source } = props;
  return (
    <View>
      {line.isFirstOnPage && line.pageNumber !== null && source.storedPageCount > 1 && (
        <Row style={styles.pageBreak}>
          <SectionLabel>{formatPageLabel(source.document.format, line.pageNumber)}</SectionLabel>
          <View style={layoutStyles.fill}>
            <Divider />
          </View>
        </Row>
      )}
      <LineContent {...props} />
    </View>
  );
}

function LineContent({ line, source, onSeek }: SourceLineViewProps): ReactElement {
  const { kind, startSec } = line;
  if (kind === 'tableHeader' || kind === 'tableRow')
    return <TableLineView line={line} highlight={source} />;
  if (startSec === undefined)
    return <HighlightedText content={line} highlight={source} {...TEXT_PROPS[kind]} />;

  const timestamp = formatTimestamp(startSec);
  return (
    <Row style={styles.transcriptLine}>
      <Touchable
        aria-label={`Play from ${timestamp}`}
        disabled={!onSeek}
        onPress={() => onSeek?.(startSec)}
      >
        <AppText variant="captionStrong" color="primary" style={styles.timestamp}>
          {timestamp}
        </AppText>
      </Touchable>
      <HighlightedText
        content={line}
        highlight={source}
        variant="reading"
        color={source.passageSpan ? 'textMuted' : 'text'}
        style={layoutStyles.fill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pageBreak: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  transcriptLine: { alignItems: 'flex-start', paddingBottom: SPACING.md },
  timestamp: { lineHeight: TEXT_STYLES.reading.lineHeight },
});
