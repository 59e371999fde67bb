import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useRebuildIndex } from '@/hooks/use-rebuild-index';

/** Shown only for a stale library. */
export function RebuildPrompt({ libraryId }: { libraryId: string }): ReactElement {
  const rebuildAction = useRebuildIndex(libraryId);
  return (
    <Notice
      tone="warning"
      icon="update"
      message="A file was edited in your drive. Rebuild the index to answer from the new version."
      onPress={rebuildAction.run}
    />
  );
}
