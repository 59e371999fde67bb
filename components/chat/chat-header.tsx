import { useState, type ReactElement } from 'react';

import { DeleteThreadDialog, RenameThreadSheet } from '@/components/threads/thread-dialogs';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { createDeleteAction, OverflowMenu, type MenuAction } from '@/components/ui/overflow-menu';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useExportThread } from '@/hooks/use-export-thread';
import type { LibraryDocument } from '@/lib/documents/document';
import { formatCount } from '@/lib/formatting/format-quantity';
import type { Thread } from '@/lib/threads/thread';
import { withdrawCloudApproval } from '@/lib/threads/thread-operations';

import { SourcesSheet } from './sources-sheet';

interface ChatHeaderProps {
  libraryName: string;
  thread: Thread | null;
  documents: LibraryDocument[];
  documentIds: string[] | null;
  onChangeDocumentIds: (documentIds: string[] | null) => void;
}

export function ChatHeader({
  libraryName,
  thread,
  documents,
  documentIds,
  onChangeDocumentIds,
}: ChatHeaderProps): ReactElement {
  const [isChoosingSources, setIsChoosingSources] = useState(false);
  return (
    <>
      <Header
        title={thread?.title ?? 'New thread'}
        subtitle={`${libraryName} · ${describeScope(documents, documentIds)}`}
        actions={
          <>
            {documents.length > 0 && (
              <IconButton
                icon="filter-list"
                label="Choose sources"
                onPress={() => setIsChoosingSources(true)}
              />
            )}
            {thread && <ThreadMenu thread={thread} />}
          </>
        }
      />
      {isChoosingSources && (
        <SourcesSheet
          purpose="scope"
          documents={documents}
          initialDocumentIds={documentIds}
          onConfirm={(selection) => onChangeDocumentIds(selection.documentIds)}
          onClose={() => setIsChoosingSources(false)}
        />
      )}
    </>
  );
}

function ThreadMenu({ thread }: { thread: Thread }): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const exportAction = useExportThread();
  const withdrawAction = useAction(
    () => withdrawCloudApproval(runtime, thread.id),
    'The approval wasn’t withdrawn',
  );
  const [overlay, setOverlay] = useState<'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const withdrawMenuAction: MenuAction = {
    label: 'Ask before cloud use',
    icon: 'cloud-off',
    onPress: withdrawAction.run,
  };
  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'edit', onPress: () => setOverlay('rename') },
    { label: 'Export as Markdown', icon: 'ios-share', onPress: () => exportAction.run(thread) },
    ...(thread.cloudAlways ? [withdrawMenuAction] : []),
    createDeleteAction(() => setOverlay('delete')),
  ];

  return (
    <>
      <OverflowMenu label="Thread options" actions={actions} />
      {overlay === 'rename' && <RenameThreadSheet thread={thread} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteThreadDialog
          thread={thread}
          onClose={closeOverlay}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}

function describeScope(documents: LibraryDocument[], documentIds: string[] | null): string {
  if (documents.length === 0) return 'No documents yet';
  const total = formatCount(documents.length, 'document');
  if (documentIds)
    return `${documents.filter(({ id }) => documentIds.includes(id)).length} of ${total}`;
  return documents.length > 1 ? `All ${total}` : total;
}
