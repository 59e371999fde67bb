import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INDEX_STATE_BADGES } from '@/components/libraries/library-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/link-button';
import { QueryView } from '@/components/ui/query-view';
import { ScreenFooter } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SPACING } from '@/constants/theme';
import { useDocuments } from '@/hooks/use-documents';
import { usePickFiles } from '@/hooks/use-import-files';
import { useRebuildIndex } from '@/hooks/use-rebuild-index';
import { useStartThread } from '@/hooks/use-start-thread';
import type { LibraryDocument } from '@/lib/documents/document';
import type { Library } from '@/lib/libraries/library';

import { DeleteDocumentDialog } from './delete-document-dialog';
import { DocumentRow } from './document-row';
import { DriveNotice } from './drive-notice';
import { ImportGuidance } from './import-guidance';
import { RebuildPrompt } from './rebuild-prompt';

interface LibraryProps {
  library: Library;
}

export function DocumentsTab({ library }: LibraryProps): ReactElement {
  const documentsQuery = useDocuments(library.id);
  const [documentToDelete, setDocumentToDelete] = useState<LibraryDocument | null>(null);

  return (
    <View style={layoutStyles.fill}>
      <QueryView query={documentsQuery}>
        {(documents) =>
          documents.length === 0 ? (
            <ImportGuidance />
          ) : (
            <ScreenList
              data={documents}
              keyExtractor={(document) => document.id}
              ListHeaderComponent={<IndexStatus library={library} />}
              renderItem={({ item }) => (
                <DocumentRow document={item} onDelete={setDocumentToDelete} />
              )}
            />
          )
        }
      </QueryView>
      <DocumentsFooter library={library} />
      {documentToDelete && (
        <DeleteDocumentDialog
          document={documentToDelete}
          storageMode={library.storageMode}
          onClose={() => setDocumentToDelete(null)}
        />
      )}
    </View>
  );
}

function IndexStatus({ library }: LibraryProps): ReactElement {
  const rebuildAction = useRebuildIndex(library.id);
  const badge = INDEX_STATE_BADGES[library.indexState];
  return (
    <Column gap="sm" style={styles.indexStatus}>
      {library.indexState === 'stale' && <RebuildPrompt libraryId={library.id} />}
      {library.storageMode === 'cloudDrive' && <DriveNotice libraryId={library.id} />}
      <Row style={layoutStyles.spaceBetween}>
        <View accessible role="status" aria-label={`Index: ${badge.label}`}>
          <Badge {...badge} />
        </View>
        <LinkButton
          label="Rebuild index"
          disabled={rebuildAction.isPending}
          onPress={rebuildAction.run}
        />
      </Row>
    </Column>
  );
}

function DocumentsFooter({ library }: LibraryProps): ReactElement {
  const pickAction = usePickFiles();
  const startThread = useStartThread();
  const importProps = {
    icon: 'add',
    isBusy: pickAction.isPending,
    onPress: () => pickAction.run(library.id),
  } as const;

  return (
    <ScreenFooter>
      {library.documentCount === 0 ? (
        <Button label="Import files" {...importProps} />
      ) : (
        <Row gap="md" style={layoutStyles.wrap}>
          <Button label="Import" variant="outline" style={styles.footerButton} {...importProps} />
          <Button
            label="Ask"
            icon="chat"
            style={styles.footerButton}
            onPress={() => startThread({ libraryId: library.id })}
          />
        </Row>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  indexStatus: { paddingBottom: SPACING.xs },
  footerButton: { flexGrow: 1, minWidth: '45%' },
});
