import { formatSummaryRequest } from '@/lib/formatting/format-summary-request';
import type { Link, LinkAction } from '@/lib/links/parse-link';
import type { LinkTarget } from '@/lib/links/resolve-link';

import { showToast } from './show-toast';
import { useAppNavigation } from './use-app-navigation';
import { usePickFiles } from './use-import-files';
import { useStartThread } from './use-start-thread';

const READING_ACTIONS: LinkAction[] = ['ask', 'search', 'summarize'];

/** Returns a function that performs a link's action on its resolved target. */
export function useLinkRunner(): (link: Link, target: LinkTarget) => void {
  const navigation = useAppNavigation();
  const startThread = useStartThread();
  const pickFiles = usePickFiles();

  function openLibrary(libraryId: string): void {
    navigation.navigate('Library', { libraryId, screen: 'Documents' });
  }

  return ({ action, queryText }, { library, documents }) => {
    const libraryId = library.id;
    if (library.documentCount === 0 && READING_ACTIONS.includes(action)) {
      showToast({
        icon: 'note-add',
        title: 'This library is empty',
        message: 'Import a file first.',
      });
      return openLibrary(libraryId);
    }

    switch (action) {
      case 'ask':
        return startThread({ libraryId, question: queryText ?? undefined, isFromLink: true });
      case 'search':
        return navigation.navigate('Search', { libraryId, query: queryText ?? undefined });
      case 'summarize':
        return startThread({
          libraryId,
          documentIds: documents?.map((document) => document.id),
          question: formatSummaryRequest(documents),
          isFromLink: true,
        });
      case 'import':
        openLibrary(libraryId);
        return void pickFiles.run(libraryId);
      case 'library':
        return openLibrary(libraryId);
    }
  };
}
