import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { createDeleteAction, OverflowMenu, type MenuAction } from '@/components/ui/overflow-menu';
import { RenameSheet } from '@/components/ui/rename-sheet';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDriveName } from '@/hooks/use-drive-name';
import { useLibraryFailureReporter } from '@/hooks/use-library-failure-reporter';
import { usePlanUsage } from '@/hooks/use-plan-usage';
import { changeStorageMode } from '@/lib/drive/change-storage-mode';
import { deleteLibrary } from '@/lib/importing/deletion';
import { MAX_LIBRARY_NAME_LENGTH, type Library } from '@/lib/libraries/library';
import { renameLibrary } from '@/lib/libraries/library-operations';

interface LibraryDialogProps {
  library: Library;
  onClose: () => void;
}

export function LibraryMenu({ library }: { library: Library }): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const hasCloudDrive = usePlanUsage().data?.limits.hasCloudDrive;
  const [overlay, setOverlay] = useState<'rename' | 'storageMode' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function requestCloudDrive(): void {
    if (hasCloudDrive) setOverlay('storageMode');
    else navigation.navigate('Plans', { reason: 'cloudDriveLimit' });
  }

  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'edit', onPress: () => setOverlay('rename') },
    library.storageMode === 'local'
      ? { label: 'Use cloud drive', icon: 'cloud', onPress: requestCloudDrive }
      : { label: 'Make Local Only', icon: 'lock', onPress: () => setOverlay('storageMode') },
    createDeleteAction(() => setOverlay('delete')),
  ];

  return (
    <>
      <OverflowMenu label={`Options for ${library.name}`} actions={actions} />
      {overlay === 'rename' && (
        <RenameSheet
          title="Rename library"
          currentName={library.name}
          maxLength={MAX_LIBRARY_NAME_LENGTH}
          onRename={(name) => renameLibrary(runtime, library.id, name)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'storageMode' && <StorageModeDialog library={library} onClose={closeOverlay} />}
      {overlay === 'delete' && <DeleteLibraryDialog library={library} onClose={closeOverlay} />}
    </>
  );
}

function StorageModeDialog({ library, onClose }: LibraryDialogProps): ReactElement {
  const runtime = useRuntime();
  const driveName = useDriveName();
  const reportFailure = useLibraryFailureReporter();
  // Fixed at mount, so that the text does not flip while the change is being applied.
  const [isMovingToDrive] = useState(library.storageMode === 'local');

  const changeAction = useAction(async () => {
    const result = await changeStorageMode(
      runtime,
      library.id,
      isMovingToDrive ? 'cloudDrive' : 'local',
    );
    onClose();
    if (result.kind === 'failure') reportFailure(result.reason);
  }, 'The storage wasn’t changed');

  const dialogProps = {
    isBusy: changeAction.isPending,
    onConfirm: changeAction.run,
    onCancel: onClose,
  };
  return isMovingToDrive ? (
    <ConfirmDialog
      {...dialogProps}
      tone="cloud"
      title="Copy to your drive?"
      message={`The files and threads in “${library.name}” will be copied to ${driveName}, so they will leave this phone. The search index stays here.`}
      confirmLabel="Copy to drive"
    />
  ) : (
    <ConfirmDialog
      {...dialogProps}
      tone="primary"
      title="Make it Local Only?"
      message={`“${library.name}” stays on this phone, and the copies Ibid made in ${driveName} are removed. Local Only libraries aren’t in this phone’s cloud backup.`}
      confirmLabel="Make Local Only"
    />
  );
}

function DeleteLibraryDialog({ library, onClose }: LibraryDialogProps): ReactElement {
  const runtime = useRuntime();
  const driveName = useDriveName();
  const deleteAction = useAction(
    () => deleteLibrary(runtime, library.id),
    'The library wasn’t deleted',
  );
  const locations =
    library.storageMode === 'local' ? 'this phone' : `this phone and from ${driveName}`;
  return (
    <ConfirmDialog
      title="Delete this library?"
      message={`“${library.name}”, its documents and its threads will be erased from ${locations}. The files you imported from aren’t touched. This can’t be undone.`}
      confirmLabel="Delete library"
      isBusy={deleteAction.isPending}
      onConfirm={deleteAction.run}
      onCancel={onClose}
    />
  );
}
