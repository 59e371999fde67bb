import { Asset } from 'expo-asset';
import Constants from 'expo-constants';

import { SAMPLE_LIBRARY } from '@/dev/samples/sample-library';
import { describeRejectedImports } from '@/hooks/describe-rejected-imports';
import { showToast } from '@/hooks/show-toast';
import { importFiles } from '@/lib/importing/import-files';
import { createLibrary, listLibraries } from '@/lib/libraries/library-operations';
import type { Runtime } from '@/lib/runtime/runtime';
import type { IncomingFile } from '@/lib/services/file-store';

/** Imports the samples through the ordinary pipeline, so the plan's limits apply. */
export async function loadSampleLibrary(runtime: Runtime): Promise<void> {
  const creation = await createLibrary(runtime, {
    name: SAMPLE_LIBRARY.name,
    storageMode: 'local',
  });
  const [library] = creation.kind === 'success' ? [creation.value] : await listLibraries(runtime);
  const files = await Promise.all(SAMPLE_LIBRARY.fileNames.map(fetchSampleFile));
  const results = await importFiles(runtime, library.id, files);
  const rejections = results.filter((result) => result.kind !== 'queued');
  if (rejections.length > 0) showToast(describeRejectedImports(rejections));
}

async function fetchSampleFile(fileName: string): Promise<IncomingFile> {
  const urlPath = `/samples/${encodeURIComponent(fileName)}`;
  if (process.env.EXPO_OS === 'web') return { uri: urlPath, fileName, byteCount: null };

  // A development build downloads the sample from the dev server.
  const asset = await Asset.fromURI(
    `http://${Constants.expoConfig?.hostUri}${urlPath}`,
  ).downloadAsync();
  return { uri: asset.localUri ?? asset.uri, fileName, byteCount: null };
}
