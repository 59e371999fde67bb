import type { ReactElement } from 'react';

import { formatLibraryFacts } from '@/components/libraries/library-text';
import { NewLibrarySheet } from '@/components/libraries/new-library-sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { LibraryPrompt } from '@/hooks/use-target-selection';
import type { Library } from '@/lib/libraries/library';
import type { LinkAction } from '@/lib/links/parse-link';
import { quoteReference } from '@/lib/links/quote-reference';

const PROMPT_TITLES: Record<LinkAction, string> = {
  ask: 'Ask which library?',
  search: 'Search which library?',
  summarize: 'Summarize which library?',
  import: 'Add to which library?',
  library: 'Open which library?',
};

export function LibraryPromptSheet({ prompt }: { prompt: LibraryPrompt }): ReactElement {
  const { link, targets, isLibraryUnknown, resolvePrompt } = prompt;
  const cancelPrompt = (): void => resolvePrompt(null);

  if (targets.length === 0) {
    return (
      <NewLibrarySheet
        onCreated={(library) => resolvePrompt({ library, documents: null })}
        onClose={cancelPrompt}
      />
    );
  }
  return (
    <Sheet
      title={link.documentReference === null ? PROMPT_TITLES[link.action] : 'From which library?'}
      onClose={cancelPrompt}
    >
      {link.queryText !== null && (
        <AppText color="textMuted" numberOfLines={3}>
          “{link.queryText}”
        </AppText>
      )}
      {isLibraryUnknown && (
        <Notice
          tone="warning"
          message={`You have no library named ${quoteReference(link.libraryReference)}.`}
        />
      )}
      {targets.map((target) => (
        <LibraryOption
          key={target.library.id}
          library={target.library}
          onPress={() => resolvePrompt(target)}
        />
      ))}
      <Button label="Cancel" variant="text" onPress={cancelPrompt} />
    </Sheet>
  );
}

function LibraryOption({
  library,
  onPress,
}: {
  library: Library;
  onPress: () => void;
}): ReactElement {
  const subtitle = formatLibraryFacts(library);
  return (
    <Card aria-label={`${library.name}, ${subtitle}`} onPress={onPress}>
      <ListRow
        icon="folder"
        title={library.name}
        subtitle={subtitle}
        trailing={<Icon name="chevron-right" color="textMuted" />}
      />
    </Card>
  );
}
