import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { RenameSheet } from '@/components/ui/rename-sheet';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import type { Thread } from '@/lib/threads/thread';
import { MAX_THREAD_TITLE_LENGTH } from '@/lib/threads/thread-title';
import { deleteThread, renameThread } from '@/lib/threads/thread-operations';
import { stopAnswerRun } from '@/stores/answer-run-store';

interface ThreadDialogProps {
  thread: Thread;
  onClose: () => void;
}

export function RenameThreadSheet({ thread, onClose }: ThreadDialogProps): ReactElement {
  const runtime = useRuntime();
  return (
    <RenameSheet
      title="Rename thread"
      currentName={thread.title}
      maxLength={MAX_THREAD_TITLE_LENGTH}
      onRename={(title) => renameThread(runtime, thread.id, title)}
      onClose={onClose}
    />
  );
}

export function DeleteThreadDialog({
  thread,
  onClose,
  onDeleted,
}: ThreadDialogProps & { onDeleted?: () => void }): ReactElement {
  const runtime = useRuntime();
  const deleteAction = useAction(async () => {
    stopAnswerRun(thread.id);
    await deleteThread(runtime, thread.id);
    onClose();
    onDeleted?.();
  }, 'The thread wasn’t deleted');

  return (
    <ConfirmDialog
      title="Delete this thread?"
      message={`“${thread.title}” and its answers will be erased. Your documents stay. This can’t be undone.`}
      confirmLabel="Delete thread"
      isBusy={deleteAction.isPending}
      onConfirm={deleteAction.run}
      onCancel={onClose}
    />
  );
}
