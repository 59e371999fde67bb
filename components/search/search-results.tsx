import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceCaption } from '@/components/sources/source-row';
import { createSourceTarget } from '@/components/sources/source-targets';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Hero } from '@/components/ui/hero';
import { QueryView } from '@/components/ui/query-view';
import { ScreenBody } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionLabel } from '@/components/ui/section';
import { StyledSpans } from '@/components/ui/styled-spans';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useOpenSources } from '@/hooks/use-open-sources';
import { formatCount } from '@/lib/formatting/format-quantity';
import type { SearchResult } from '@/lib/retrieval/passage';
import { searchLibrary } from '@/lib/retrieval/search-library';

interface SearchResultsProps {
  libraryId: string;
  query: string;
}

export function SearchResults({ libraryId, query }: SearchResultsProps): ReactElement {
  const resultsQuery = useLiveQuery({
    key: ['search', libraryId, query],
    topics: ['documents'],
    load: (runtime) => searchLibrary(runtime, { libraryId, query }),
    shouldKeepPreviousData: true,
  });
  return (
    <QueryView query={resultsQuery}>
      {(results) =>
        results.length > 0 ? (
          <ResultList results={results} />
        ) : (
          <ScreenBody>
            <Hero
              icon="search-off"
              title="No passages found"
              message="Check the spelling, or try fewer or other words."
            />
          </ScreenBody>
        )
      }
    </QueryView>
  );
}

function ResultList({ results }: { results: SearchResult[] }): ReactElement {
  const colors = useColors();
  const openSources = useOpenSources();
  const documentCount = new Set(results.map(({ passage }) => passage.documentId)).size;
  const targets = results.map(({ passage, sentenceSpan }) =>
    createSourceTarget(passage, null, sentenceSpan),
  );
  const matchStyle = { backgroundColor: colors.highlight };
  const listRef = useRef<FlashListRef<SearchResult>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [results]);

  return (
    <ScreenList
      ref={listRef}
      data={results}
      keyboardDismissMode="on-drag"
      keyExtractor={({ passage }) => passage.chunkId}
      ListHeaderComponent={
        <View aria-live="polite" style={styles.header}>
          <SectionLabel>{`${formatCount(results.length, 'passage')} in ${formatCount(documentCount, 'document')}`}</SectionLabel>
        </View>
      }
      renderItem={({ item, index }) => (
        <Card onPress={() => openSources(targets, index)}>
          <SourceCaption source={item.passage} />
          <AppText>
            <StyledSpans
              text={item.snippet}
              spans={item.matchSpans.map((span) => ({ ...span, style: matchStyle }))}
            />
          </AppText>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
