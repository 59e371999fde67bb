import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/link-button';
import { SPACING } from '@/constants/theme';
import type { Citation } from '@/lib/threads/message';

import { SourceRow } from './source-row';

const COLLAPSED_ROW_COUNT = 3;

interface SourceListProps {
  citations: Citation[];
  onOpen: (citationIndex: number) => void;
}

/** The source rows at the bottom of a card. */
export function SourceList({ citations, onOpen }: SourceListProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (citations.length === 0) return null;

  // "1 more" would take as much space as the row that it hides.
  const isCollapsed = !isExpanded && citations.length > COLLAPSED_ROW_COUNT + 1;
  const visibleCitations = isCollapsed ? citations.slice(0, COLLAPSED_ROW_COUNT) : citations;
  return (
    <View style={styles.list}>
      <Divider />
      {visibleCitations.map((citation, index) => (
        <SourceRow key={citation.label} {...citation} onPress={() => onOpen(index)} />
      ))}
      {isCollapsed && (
        <LinkButton
          label={`${citations.length - COLLAPSED_ROW_COUNT} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row's touch area replaces the card's gap.
  list: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
