import { useRuntime } from '@/contexts/runtime-context';
import { useServices } from '@/contexts/services-context';
import { importFiles } from '@/lib/importing/import-files';
import type { IncomingFile } from '@/lib/services/file-store';

import { describeRejectedImports } from './describe-rejected-imports';
import { showToast } from './show-toast';
import { useAction, type Action } from './use-action';
import { useAppNavigation } from './use-app-navigation';

/** Returns a function that imports files, explains the rejected ones and opens Plans at the limit. */
export function useImportFiles(): (libraryId: string, files: IncomingFile[]) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useAppNavigation();

  return async (libraryId, files) => {
    const results = await importFiles(runtime, libraryId, files);
    const rejections = results.filter((result) => result.kind !== 'queued');
    if (rejections.length > 0) showToast(describeRejectedImports(rejections));
    if (rejections.some((result) => result.kind === 'documentLimit')) {
      navigation.navigate('Plans', { reason: 'documentLimit' });
    }
  };
}

/** Opens the system picker and imports the chosen files into a library. */
export function usePickFiles(): Action<[libraryId: string]> {
  const { filePicker } = useServices();
  const importPickedFiles = useImportFiles();
  return useAction(
    async (libraryId: string) => importPickedFiles(libraryId, await filePicker.pickFiles()),
    'The files weren’t imported',
  );
}
