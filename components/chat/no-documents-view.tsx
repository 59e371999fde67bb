import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Hero } from '@/components/ui/hero';
import { ScreenBody } from '@/components/ui/screen';
import { usePickFiles } from '@/hooks/use-import-files';
import type { Library } from '@/lib/libraries/library';

/** A new thread in a library that has nothing to search yet. It suggests no questions. */
export function NoDocumentsView({ library }: { library: Library }): ReactElement {
  const pickAction = usePickFiles();
  if (library.pendingDocumentCount > 0) {
    return (
      <ScreenBody>
        <Hero
          icon="hourglass-top"
          title="Reading your files"
          message="You can ask as soon as the first one is ready."
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      <Hero
        icon="note-add"
        title="Nothing to ask about yet"
        message="Ibid answers only from your own files. Import one to begin."
      />
      <Button
        label="Import files"
        icon="add"
        isBusy={pickAction.isPending}
        onPress={() => pickAction.run(library.id)}
      />
    </ScreenBody>
  );
}
