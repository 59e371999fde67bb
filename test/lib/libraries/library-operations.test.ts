import { createLibrary, listLibraries, renameLibrary } from '@/lib/libraries/library-operations';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { createTestContext, type TestSetup } from '@/test/support/create-test-context';
import { createLibraryRuntime } from '@/test/support/library-runtime';

async function createContext(options?: TestSetup['options']) {
  const { context } = await createTestContext({ options });
  await refreshEntitlement(context);
  return context;
}

describe('createLibrary', () => {
  it.each([
    ['  My\n flat ', 'My flat'],
    ["'; DROP TABLE libraries; --", "'; DROP TABLE libraries; --"],
    ['📚'.repeat(60), '📚'.repeat(60)],
  ])('stores %j as an empty library named %j', async (name, expectedName) => {
    const context = await createContext();

    const result = await createLibrary(context, { name, storageMode: 'local' });

    const [library] = await listLibraries(context);
    expect(library).toMatchObject({ name: expectedName, indexState: 'empty' });
    expect(result).toEqual({ kind: 'success', value: library });
  });

  it.each(['', ' \t ', 'a'.repeat(61)])('refuses the name %j', async (name) => {
    const result = await createLibrary(await createContext(), { name, storageMode: 'local' });

    expect(result).toEqual({ kind: 'failure', reason: 'invalidName' });
  });

  it('creates one library on Free when two are requested at once', async () => {
    const context = await createContext();
    const addLibrary = () => createLibrary(context, { name: 'A', storageMode: 'local' });

    const results = await Promise.all([addLibrary(), addLibrary()]);

    expect(results).toMatchObject([{ kind: 'success' }, { reason: 'libraryLimit' }]);
  });

  it.each([
    [{ storePlan: 'free' }, { reason: 'cloudDriveLimit' }],
    [{ storePlan: 'proMonthly', driveStatus: 'unavailable' }, { reason: 'driveUnavailable' }],
    [{ storePlan: 'proMonthly', driveStatus: 'notConnected' }, { kind: 'success' }],
  ] as const)('in the cloud drive with %j returns %j', async (options, expectedResult) => {
    const context = await createContext(options);

    const result = await createLibrary(context, { name: 'A', storageMode: 'cloudDrive' });

    expect(result).toMatchObject(expectedResult);
  });
});

it.each([
  [' Home ', 'Home'],
  ['', 'Apartment'],
])('renameLibrary with %j leaves the name %j', async (name, expectedName) => {
  const { runtime, library } = await createLibraryRuntime();

  await renameLibrary(runtime, library.id, name);

  expect(await listLibraries(runtime)).toMatchObject([{ name: expectedName }]);
});

it.each<[Record<string, string>, object]>([
  [{ 'a.txt': '' }, { indexState: 'error', documentCount: 1, readyDocumentCount: 0 }],
  [
    { 'a.txt': '', 'b.txt': 'B.' },
    { indexState: 'ready', documentCount: 2, readyDocumentCount: 1 },
  ],
])('a library of %j has the state %j', async (files, expectedState) => {
  const { library } = await createLibraryRuntime({ files });

  expect(library).toMatchObject(expectedState);
});
