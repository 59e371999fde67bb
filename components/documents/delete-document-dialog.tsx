import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useDriveName } from '@/hooks/use-drive-name';
import type { LibraryDocument } from '@/lib/documents/document';
import { deleteDocument } from '@/lib/importing/deletion';
import type { StorageMode } from '@/lib/libraries/library';

interface DeleteDocumentDialogProps {
  document: LibraryDocument;
  storageMode: StorageMode;
  onClose: () => void;
}

export function DeleteDocumentDialog({
  document,
  storageMode,
  onClose,
}: DeleteDocumentDialogProps): ReactElement {
  const runtime = useRuntime();
  const driveName = useDriveName();
  const deleteAction = useAction(async () => {
    await deleteDocument(runtime, document.id);
    onClose();
  }, 'The document wasn’t deleted');

  const locations =
    storageMode === 'local' ? 'this library' : `this library and its copy in ${driveName}`;
  return (
    <ConfirmDialog
      title="Delete this document?"
      message={`“${document.fileName}” and its text will be erased from ${locations}. Answers already written stay until you delete their thread.`}
      confirmLabel="Delete document"
      isBusy={deleteAction.isPending}
      onConfirm={deleteAction.run}
      onCancel={onClose}
    />
  );
}
