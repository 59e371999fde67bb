import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { FORMAT_APPEARANCE } from '@/constants/file-formats';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { DELETED_SOURCE_TEXT } from '@/lib/threads/format-answer-text';
import { formatLocation } from '@/lib/threads/format-location';
import type { Source } from '@/lib/threads/message';

import { CitationChip } from './citation-chip';

interface SourceRowProps {
  label: string | null;
  source: Source | null;
  onPress: () => void;
}

/** Names a passage's file and location, and opens it. */
export function SourceRow({ label, source, onPress }: SourceRowProps): ReactElement {
  if (!source) {
    return (
      <Row style={styles.deletedRow}>
        {label !== null && <CitationChip label={label} isDeleted />}
        <AppText variant="caption" color="textMuted">
          {DELETED_SOURCE_TEXT}
        </AppText>
      </Row>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <SourceCaption label={label} source={source} hasChevron />
    </Touchable>
  );
}

interface SourceCaptionProps {
  /** Without a label, the file's format icon takes the chip's position. */
  label?: string | null;
  source: Source;
  hasChevron?: boolean;
}

export function SourceCaption({ label, source, hasChevron }: SourceCaptionProps): ReactElement {
  return (
    <Row>
      {label ? (
        <CitationChip label={label} />
      ) : (
        <Icon name={FORMAT_APPEARANCE[source.format].icon} size={18} color="primary" />
      )}
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={layoutStyles.fill}
      >
        {source.fileName}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.location}>
        {formatLocation(source)}
      </AppText>
      {hasChevron && <Icon name="chevron-right" size={20} color="textMuted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  deletedRow: { minHeight: MIN_TOUCH_SIZE },
  location: { maxWidth: '32%' },
});
