import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/use-action';

import { Button } from './button';
import { NameField } from './name-field';
import { Sheet } from './sheet';

interface RenameSheetProps {
  title: string;
  currentName: string;
  maxLength: number;
  onRename: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function RenameSheet(props: RenameSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}

function RenameForm({ currentName, maxLength, onRename, onClose }: RenameSheetProps): ReactElement {
  const [name, setName] = useState(currentName);
  const isBlank = name.trim() === '';
  const saveAction = useAction(async () => {
    if (isBlank) return;
    await onRename(name);
    onClose();
  }, 'The name wasn’t saved');

  return (
    <>
      <NameField
        selectTextOnFocus
        value={name}
        maxLength={maxLength}
        isInvalid={isBlank}
        onChangeText={setName}
        onSubmitEditing={saveAction.run}
      />
      <Button
        label="Save"
        isDisabled={isBlank}
        isBusy={saveAction.isPending}
        onPress={saveAction.run}
      />
    </>
  );
}
