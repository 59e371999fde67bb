import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDocumentFacts } from '@/components/documents/document-text';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useAction } from '@/hooks/use-action';
import { isRecording } from '@/lib/extraction/file-format';
import { formatPageLabel, formatTimestamp } from '@/lib/threads/format-location';
import type { OpenedSource } from '@/lib/viewing/open-source';

import { PageView } from './page-view';
import { RecordingView } from './recording-view';
import { TextView } from './text-view';

const VIEW_SEGMENTS = [
  { value: 'page', label: 'Page' },
  { value: 'text', label: 'Text' },
] as const;

interface SourceContentProps {
  source: OpenedSource;
  label: string | null;
}

export function SourceContent({ source, label }: SourceContentProps): ReactElement {
  const { shareSheet } = useServices();
  const [pageNumber, setPageNumber] = useState(source.focus.pageNumber);
  const shareAction = useAction(
    () => shareSheet.shareStoredFile(source.document),
    'The file wasn’t shared',
  );
  return (
    <>
      <Header
        dismissal="close"
        title={source.document.fileName}
        subtitle={describePosition(source, pageNumber)}
        actions={<IconButton icon="ios-share" label="Share file" onPress={shareAction.run} />}
      />
      <SourceBody source={source} label={label} onPageNumberChange={setPageNumber} />
    </>
  );
}

function SourceBody({
  source,
  label,
  onPageNumberChange,
}: SourceContentProps & { onPageNumberChange: (pageNumber: number | null) => void }): ReactElement {
  const [view, setView] = useState<'page' | 'text'>('page');
  const { fileUri } = source;
  const { format } = source.document;
  const textView = <TextView source={source} onPageNumberChange={onPageNumberChange} />;

  function selectView(newView: 'page' | 'text'): void {
    setView(newView);
    onPageNumberChange(source.focus.pageNumber);
  }

  if (fileUri === null) {
    return (
      <>
        <View style={styles.toolbar}>
          <Notice
            tone="warning"
            icon="history"
            message="This file has been edited since. This is the text that the answer cited."
          />
        </View>
        {textView}
      </>
    );
  }
  if (isRecording(format)) return <RecordingView source={source} fileUri={fileUri} />;
  if (format !== 'pdf' && format !== 'image') return textView;
  return (
    <>
      <View style={styles.toolbar}>
        <SegmentedControl
          label="View"
          segments={VIEW_SEGMENTS}
          selectedValue={view}
          onSelect={selectView}
        />
      </View>
      {view === 'text' ? (
        textView
      ) : (
        <PageView
          source={source}
          fileUri={fileUri}
          label={label}
          onPageNumberChange={onPageNumberChange}
        />
      )}
    </>
  );
}

function describePosition(
  { document, timeRange, storedPageCount }: OpenedSource,
  pageNumber: number | null,
): string {
  if (timeRange)
    return `${formatTimestamp(timeRange.startSec)} to ${formatTimestamp(timeRange.endSec)}`;
  const isSingleImage = document.format === 'image' && storedPageCount === 1;
  if (pageNumber === null || isSingleImage) return formatDocumentFacts(document);
  return `${formatPageLabel(document.format, pageNumber)} of ${storedPageCount}`;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
