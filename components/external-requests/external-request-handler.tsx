import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { useServices } from '@/contexts/services-context';
import { showFailureToast } from '@/hooks/show-failure-toast';
import { showToast } from '@/hooks/show-toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useImportFiles } from '@/hooks/use-import-files';
import { useLinkRunner } from '@/hooks/use-link-runner';
import { useTargetSelection } from '@/hooks/use-target-selection';
import { MAX_QUESTION_LENGTH } from '@/lib/answering/question-request';
import { formatNumber } from '@/lib/formatting/format-quantity';
import { parseLink, type Link, type LinkFailureReason } from '@/lib/links/parse-link';
import type { IncomingFile } from '@/lib/services/file-store';
import type { ExternalRequest } from '@/lib/services/interface-services';

import { LibraryPromptSheet } from './library-prompt-sheet';

const LINK_FAILURE_MESSAGES: Record<LinkFailureReason, string> = {
  malformedLink: 'Ibid doesn’t recognize it. Shortcuts, in Settings, lists the links that work.',
  textTooLong: `Its text is over ${formatNumber(MAX_QUESTION_LENGTH)} characters. Shorten it and try again.`,
};

/** Shared files choose their library as `ibid://import` does. */
const IMPORT_LINK: Link = {
  action: 'import',
  queryText: null,
  libraryReference: null,
  documentReference: null,
};

/** Acts on links and shared files, one at a time, in their order of arrival. */
export function ExternalRequestHandler(): ReactElement | null {
  const { externalRequests, fileStore } = useServices();
  const navigation = useAppNavigation();
  const runLink = useLinkRunner();
  const importFiles = useImportFiles();
  const { prompt, selectTarget } = useTargetSelection();
  // iOS delivers each shared file as its own request. One choice of library covers all of them.
  const pendingFilesRef = useRef<IncomingFile[]>([]);

  async function openLink(url: string): Promise<void> {
    const result = parseLink(url);
    if (result.kind === 'failure') {
      const message = LINK_FAILURE_MESSAGES[result.reason];
      return showToast({ icon: 'link-off', title: 'That link didn’t work', message });
    }
    if (result.value === null) return;
    const target = await selectTarget(result.value);
    if (target) runLink(result.value, target);
  }

  async function importPendingFiles(): Promise<void> {
    if (pendingFilesRef.current.length === 0) return;
    const target = await selectTarget(IMPORT_LINK);
    const files = pendingFilesRef.current.splice(0);
    if (target) {
      navigation.navigate('Library', { libraryId: target.library.id, screen: 'Documents' });
      await importFiles(target.library.id, files);
    } else {
      await Promise.all(files.map((file) => fileStore.releaseIncomingFile(file)));
      showToast({
        icon: 'info-outline',
        title: 'Nothing was imported',
        message: 'Share again when you’re ready.',
      });
    }
  }

  const enqueueRequest = useEffectEvent((request: ExternalRequest, mutex: Mutex) => {
    if (request.kind === 'sharedFiles') pendingFilesRef.current.push(...request.files);
    mutex
      .runExclusive(() => (request.kind === 'link' ? openLink(request.url) : importPendingFiles()))
      .catch((error: unknown) => showFailureToast('Ibid couldn’t open that', error));
  });

  useEffect(() => {
    const mutex = new Mutex();
    return externalRequests.subscribeToRequests((request) => enqueueRequest(request, mutex));
  }, [externalRequests]);

  return prompt && <LibraryPromptSheet key={prompt.id} prompt={prompt} />;
}
