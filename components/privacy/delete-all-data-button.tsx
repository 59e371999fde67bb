import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useRuntime } from '@/contexts/runtime-context';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { deleteAllData } from '@/lib/importing/deletion';
import { clearDrafts } from '@/stores/draft-store';

export function DeleteAllDataButton({ hasDriveCopies }: { hasDriveCopies: boolean }): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAction = useAction(async () => {
    await deleteAllData(runtime).finally(() => setIsConfirming(false));
    clearDrafts();
    navigation.reset({ routes: [{ name: 'Libraries' }] });
    showToast({ icon: 'check-circle', title: 'All data deleted' });
  }, 'Not everything was deleted');

  const location = hasDriveCopies
    ? 'on this phone, and Ibid’s copies in your drive'
    : 'on this phone';
  return (
    <>
      <Button
        label="Delete all data"
        icon="delete-forever"
        variant="outline"
        tone="error"
        isBusy={deleteAction.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete all data?"
          message={`This erases every library, document, thread and setting in Ibid ${location}. It can’t be undone. Your original files and your plan stay.`}
          confirmLabel="Delete everything"
          isBusy={deleteAction.isPending}
          onConfirm={deleteAction.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
