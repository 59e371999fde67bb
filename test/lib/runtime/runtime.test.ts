import { renameSync } from 'node:fs';
import path from 'node:path';

import { createNodeServices } from '@/dev/node/create-node-services';
import { listLibraries } from '@/lib/libraries/library-operations';
import { getEntitlement } from '@/lib/plans/entitlement';
import { refreshRuntime, stopRuntime } from '@/lib/runtime/runtime';
import { createTestServices, launchRuntime } from '@/test/support/create-test-context';
import { createIncomingTestFile } from '@/test/support/import-test-files';
import { createLibraryRuntime, relaunchRuntime } from '@/test/support/library-runtime';
import { createTemporaryDirectory } from '@/test/support/temporary-directory';

const files = { 'a.txt': 'A note.' };

describe('startRuntime', () => {
  it('deletes the files that no document refers to, and only those', async () => {
    const { runtime, services, documents } = await createLibraryRuntime({ files });
    await services.fileStore.copyIncomingFile(createIncomingTestFile('b.txt', 'B.'), 'orphan.txt');

    await relaunchRuntime(runtime);

    expect(await services.fileStore.listFiles()).toEqual([documents[0].filePath]);
  });

  it('opens the files after the document directory has moved', async () => {
    const { runtime, options, rootDirectory, documents } = await createLibraryRuntime({ files });
    await stopRuntime(runtime);
    const movedDirectory = path.join(createTemporaryDirectory(), 'moved');
    renameSync(rootDirectory, movedDirectory);

    const { services } = await launchRuntime(createNodeServices(movedDirectory, options));

    const bytes = await services.fileStore.readBytes(documents[0].filePath);
    expect(new TextDecoder().decode(bytes)).toBe(files['a.txt']);
  });

  it('starts even when its clean-up fails', async () => {
    const { runtime, services, library } = await createLibraryRuntime({ files });
    jest.spyOn(services.fileStore, 'deleteTemporaryFiles').mockRejectedValue(new Error('EIO'));
    jest.spyOn(services.fileStore, 'listFiles').mockRejectedValue(new Error('EIO'));

    expect(await listLibraries(await relaunchRuntime(runtime))).toEqual([library]);
  });
});

describe('refreshRuntime', () => {
  it('leaves temporary files alone, because the picker returns through the foreground', async () => {
    const { services } = createTestServices();
    const deleteSpy = jest.spyOn(services.fileStore, 'deleteTemporaryFiles');
    const runtime = await launchRuntime(services);
    expect(deleteSpy).toHaveBeenCalledTimes(1);

    await refreshRuntime(runtime);

    expect(deleteSpy).toHaveBeenCalledTimes(1);
  });

  it('reads the plan from the store', async () => {
    const { runtime, services } = await createLibraryRuntime();
    jest
      .spyOn(services.billing, 'getCurrentEntitlement')
      .mockResolvedValue({ kind: 'success', value: { plan: 'proYearly', validUntil: null } });

    await refreshRuntime(runtime);

    expect(await getEntitlement(runtime.database)).toMatchObject({ plan: 'proYearly' });
  });
});
