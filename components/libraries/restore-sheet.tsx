import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { LoadingView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/contexts/runtime-context';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/use-action';
import { useColors } from '@/hooks/use-colors';
import { useDriveName } from '@/hooks/use-drive-name';
import { useLibraryFailureReporter } from '@/hooks/use-library-failure-reporter';
import { useLiveQuery } from '@/hooks/use-live-query';
import {
  listRestorableLibraries,
  restoreLibrary,
  type RestorableLibrary,
} from '@/lib/drive/restore-library';
import { formatNameList } from '@/lib/formatting/format-name-list';
import { formatCount } from '@/lib/formatting/format-quantity';

interface RestoreSheetProps {
  onClose: () => void;
}

export function RestoreSheet({ onClose }: RestoreSheetProps): ReactElement {
  return (
    <Sheet title="Restore from drive" accent="cloud" onClose={onClose}>
      <RestorableLibraries onClose={onClose} />
    </Sheet>
  );
}

function RestorableLibraries({ onClose }: RestoreSheetProps): ReactElement {
  const driveName = useDriveName();
  const query = useLiveQuery({
    key: ['restorableLibraries'],
    topics: [],
    load: listRestorableLibraries,
  });

  if (query.isFetching) return <LoadingView />;
  if (query.data?.kind !== 'success') {
    return (
      <>
        <Notice
          tone="warning"
          icon="cloud-off"
          message={`Ibid can’t reach ${driveName}. Check it and try again.`}
        />
        <Button label="Try again" variant="outline" tone="cloud" onPress={query.refetch} />
      </>
    );
  }
  if (query.data.value.length === 0) {
    return (
      <Notice
        icon="cloud-done"
        message={`There is no library in ${driveName} that isn’t already on this phone.`}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">
        Choose a library to bring back, with its files and threads.
      </AppText>
      {query.data.value.map((library) => (
        <RestorableLibraryRow key={library.id} library={library} onClose={onClose} />
      ))}
    </>
  );
}

function RestorableLibraryRow({
  library,
  onClose,
}: RestoreSheetProps & { library: RestorableLibrary }): ReactElement {
  const runtime = useRuntime();
  const colors = useColors();
  const reportFailure = useLibraryFailureReporter();

  const restoreAction = useAction(async () => {
    const result = await restoreLibrary(runtime, library.id);
    onClose();
    if (result.kind === 'failure') return reportFailure(result.reason);

    const { skippedFileNames, skippedThreadCount } = result.value;
    const skippedItems = [...skippedFileNames];
    if (skippedThreadCount > 0) skippedItems.unshift(formatCount(skippedThreadCount, 'thread'));
    const message =
      skippedItems.length > 0
        ? `Ibid couldn’t read ${formatNameList(skippedItems)} yet.`
        : 'Ibid is rebuilding its search index.';
    showToast({ icon: 'cloud-done', title: `${library.name} is back`, message });
  }, 'The library wasn’t restored');

  // For a library that is already on this phone, the counts cover only what it lacks.
  const qualifier = library.isOnPhone ? 'new ' : '';
  return (
    <Card aria-busy={restoreAction.isPending} onPress={restoreAction.run}>
      <ListRow
        icon="folder"
        iconTone="cloud"
        title={library.name}
        subtitle={`${formatCount(library.documentCount, `${qualifier}document`)} · ${formatCount(library.threadCount, `${qualifier}thread`)}`}
        trailing={
          restoreAction.isPending ? (
            <ActivityIndicator color={colors.cloud} />
          ) : (
            <Icon name="cloud-download" color="cloud" />
          )
        }
      />
    </Card>
  );
}
