import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { NameField } from '@/components/ui/name-field';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useDriveName } from '@/hooks/use-drive-name';
import { useLibraryFailureReporter } from '@/hooks/use-library-failure-reporter';
import { usePlanUsage } from '@/hooks/use-plan-usage';
import { MAX_LIBRARY_NAME_LENGTH, type Library, type StorageMode } from '@/lib/libraries/library';
import { createLibrary } from '@/lib/libraries/library-operations';
import { setDraft, useDraft } from '@/stores/draft-store';

const NAME_DRAFT_KEY = 'newLibraryName';

interface NewLibrarySheetProps {
  onCreated: (library: Library) => void;
  /** Not called after `onCreated`. */
  onClose: () => void;
}

export function NewLibrarySheet(props: NewLibrarySheetProps): ReactElement {
  return (
    <Sheet title="New library" onClose={props.onClose}>
      <NewLibraryForm {...props} />
    </Sheet>
  );
}

function NewLibraryForm({ onCreated, onClose }: NewLibrarySheetProps): ReactElement {
  const runtime = useRuntime();
  const driveName = useDriveName();
  const reportFailure = useLibraryFailureReporter();
  const hasCloudDrive = usePlanUsage().data?.limits.hasCloudDrive;
  const name = useDraft(NAME_DRAFT_KEY);
  const [storageMode, setStorageMode] = useState<StorageMode>('local');
  const [isNameInvalid, setIsNameInvalid] = useState(false);

  function changeName(newName: string): void {
    setDraft(NAME_DRAFT_KEY, newName);
    setIsNameInvalid(false);
  }

  function selectCloudDrive(): void {
    if (hasCloudDrive) return setStorageMode('cloudDrive');
    onClose();
    reportFailure('cloudDriveLimit');
  }

  const createAction = useAction(async () => {
    const result = await createLibrary(runtime, { name, storageMode });
    if (result.kind === 'success') {
      changeName('');
      onCreated(result.value);
    } else if (result.reason === 'invalidName') {
      setIsNameInvalid(true);
    } else {
      if (result.reason !== 'driveUnavailable') onClose();
      reportFailure(result.reason);
    }
  }, 'The library wasn’t created');

  return (
    <>
      <NameField
        value={name}
        maxLength={MAX_LIBRARY_NAME_LENGTH}
        placeholder="Apartment, Biology, Work…"
        isInvalid={isNameInvalid}
        onChangeText={changeName}
      />
      <Section label="Where to keep it">
        <OptionRow
          role="radio"
          icon="lock"
          title="Local Only"
          subtitle="Stays on this phone, and out of its cloud backup."
          isSelected={storageMode === 'local'}
          onPress={() => setStorageMode('local')}
        />
        <OptionRow
          role="radio"
          icon="cloud"
          title="Cloud drive"
          subtitle={`A copy goes to ${driveName}.`}
          isSelected={storageMode === 'cloudDrive'}
          trailing={hasCloudDrive ? undefined : <Badge label="Pro" tone="cloud" />}
          onPress={selectCloudDrive}
        />
      </Section>
      <Button label="Create library" isBusy={createAction.isPending} onPress={createAction.run} />
    </>
  );
}
