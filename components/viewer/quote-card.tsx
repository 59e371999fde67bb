import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CitationChip } from '@/components/sources/citation-chip';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { layoutStyles } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';
import { useLiveQuery } from '@/hooks/use-live-query';
import { readSpanText } from '@/lib/database/page-repository';
import type { OpenedSource } from '@/lib/viewing/open-source';

/** Repeats the highlighted text below the page, at a readable size and for screen readers. */
export function QuoteCard({
  source,
  label,
}: {
  source: OpenedSource;
  label: string | null;
}): ReactElement | null {
  const isCompact = useIsCompactLayout();
  const span = source.supportSpan ?? source.passageSpan;
  const text = useLiveQuery({
    key: ['spanText', source.revision, span],
    topics: [],
    load: async ({ database }) => span && readSpanText(database, { ...source.revision, ...span }),
  }).data;
  if (!text) return null;

  return (
    <Card accent="brand" accessible aria-label={`Highlighted: ${text}`} style={styles.card}>
      {label !== null && <CitationChip label={label} />}
      <AppText variant="caption" numberOfLines={isCompact ? 2 : 4} style={layoutStyles.fill}>
        “{text.replaceAll('\n', ' ')}”
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
  },
});
