import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { LinkButton } from '@/components/ui/link-button';
import { IconTile } from '@/components/ui/icon-tile';
import type { MenuAction } from '@/components/ui/overflow-menu';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SwipeableRow } from '@/components/ui/swipeable-row';
import { FORMAT_APPEARANCE } from '@/constants/file-formats';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime-context';
import { useServices } from '@/contexts/services-context';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/use-action';
import { useOpenSources } from '@/hooks/use-open-sources';
import { useStartThread } from '@/hooks/use-start-thread';
import type { ImportFailureReason, LibraryDocument } from '@/lib/documents/document';
import type { ListedDocument } from '@/lib/documents/list-library-documents';
import { formatSummaryRequest } from '@/lib/formatting/format-summary-request';
import { retryImport } from '@/lib/importing/retry-import';
import { useImportProgressStore } from '@/stores/import-progress-store';

import { describeImportFailure } from './describe-import-failure';
import { DOCUMENT_STATUS_BADGES, formatDocumentFacts } from './document-text';

interface DocumentRowProps {
  document: ListedDocument;
  onDelete: (document: LibraryDocument) => void;
}

export function DocumentRow({ document, onDelete }: DocumentRowProps): ReactElement {
  const openSources = useOpenSources();
  const startThread = useStartThread();
  const { id, libraryId, fileName, sha256, status, error, isSearchable } = document;
  const isInProgress =
    status === 'extracting' || status === 'transcribing' || status === 'indexing';

  function openDocument(): void {
    if (isSearchable)
      openSources([{ documentId: id, sha256, label: null, passageSpan: null, supportSpan: null }]);
    else
      showToast({
        icon: 'hourglass-empty',
        title: 'This file isn’t ready',
        message: error
          ? describeImportFailure(error, document.format)
          : 'It opens once Ibid has read it.',
      });
  }

  const readyActions: MenuAction[] = [
    { label: 'Open', icon: 'visibility', onPress: openDocument },
    {
      label: 'Ask about it',
      icon: 'chat',
      onPress: () => startThread({ libraryId, documentIds: [id] }),
    },
    {
      label: 'Summarize',
      icon: 'summarize',
      onPress: () =>
        startThread({ libraryId, documentIds: [id], question: formatSummaryRequest([document]) }),
    },
  ];

  return (
    <SwipeableRow
      itemId={id}
      itemName={fileName}
      actions={isSearchable ? readyActions : []}
      onPress={openDocument}
      onDelete={() => onDelete(document)}
      footer={
        isInProgress ? (
          <ImportProgress document={document} />
        ) : (
          error && <ImportFailure document={document} reason={error} onDelete={onDelete} />
        )
      }
    >
      <Row gap="md">
        <IconTile icon={FORMAT_APPEARANCE[document.format].icon} />
        <Column gap="xs" style={layoutStyles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {fileName}
          </AppText>
          <Row style={styles.facts}>
            <Badge {...DOCUMENT_STATUS_BADGES[status]} />
            <AppText variant="caption" color="textMuted">
              {formatDocumentFacts(document)}
            </AppText>
          </Row>
        </Column>
      </Row>
    </SwipeableRow>
  );
}

function ImportProgress({ document }: { document: LibraryDocument }): ReactElement {
  const progress = useImportProgressStore((progressById) => progressById[document.id]);
  return <ProgressBar label={`Importing ${document.fileName}`} fraction={progress ?? 0} />;
}

function ImportFailure({
  document,
  reason,
  onDelete,
}: DocumentRowProps & { reason: ImportFailureReason }): ReactElement {
  const runtime = useRuntime();
  const { openAppSettings } = useServices();
  const retryAction = useAction(
    () => retryImport(runtime, document.id),
    'The import didn’t restart',
  );
  const settingsAction = useAction(openAppSettings, 'Settings didn’t open');
  return (
    <View style={styles.failure}>
      <AppText variant="caption">
        {document.status === 'ready' && 'Not updated, so answers use the earlier version. '}
        {describeImportFailure(reason, document.format)}
      </AppText>
      <Row gap="xl" style={layoutStyles.wrap}>
        <LinkButton label="Retry" onPress={retryAction.run} />
        {reason === 'speechPermissionDenied' && (
          <LinkButton label="Open Settings" onPress={settingsAction.run} />
        )}
        <LinkButton label="Delete" color="error" onPress={() => onDelete(document)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexWrap: 'wrap', rowGap: SPACING.xs },
  // The links' touch area replaces the card's bottom padding.
  failure: { marginBottom: -SPACING.md },
});
