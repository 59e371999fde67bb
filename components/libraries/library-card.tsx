import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Library } from '@/lib/libraries/library';

import { LibraryMenu } from './library-menu';
import {
  formatDocumentCount,
  formatIndexState,
  INDEX_STATE_BADGES,
  STORAGE_MODE_BADGES,
} from './library-text';

export function LibraryCard({ library }: { library: Library }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View>
      <Card
        accent="brand"
        style={styles.card}
        onPress={() => navigation.navigate('Library', { libraryId: library.id })}
      >
        <View style={styles.titleRow}>
          <ListRow
            icon="folder"
            title={library.name}
            titleVariant="title"
            maxTitleLines={2}
            subtitle={formatDocumentCount(library)}
          />
        </View>
        <Row style={layoutStyles.wrap}>
          <Badge {...INDEX_STATE_BADGES[library.indexState]} label={formatIndexState(library)} />
          <Badge {...STORAGE_MODE_BADGES[library.storageMode]} />
        </Row>
        {library.indexState === 'building' && (
          <ProgressBar
            label="Building the index"
            fraction={1 - library.pendingDocumentCount / library.documentCount}
          />
        )}
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <View style={styles.menu}>
        <LibraryMenu library={library} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  titleRow: { paddingRight: SPACING.xxl },
  menu: { position: 'absolute', top: SPACING.lg, right: SPACING.xs },
});
