import { importFiles } from '@/lib/importing/import-files';
import { createLibrary } from '@/lib/libraries/library-operations';
import { resolveLink } from '@/lib/links/resolve-link';
import { purchasePlan } from '@/lib/plans/purchases';
import { createTestRuntime } from '@/test/support/create-test-context';
import { createIncomingTestFile } from '@/test/support/import-test-files';

/** Each entry of `libraries` is a library name followed by its file names. */
async function createResolver(...libraries: string[][]) {
  const { runtime } = await createTestRuntime();
  await purchasePlan(runtime, 'lifetime');
  const libraryIds = [];
  for (const [name, ...fileNames] of libraries) {
    const result = await createLibrary(runtime, { name, storageMode: 'local' });
    if (result.kind === 'failure') throw new Error(`createLibrary failed: ${result.reason}`);
    const files = fileNames.map((fileName, index) =>
      createIncomingTestFile(fileName, `Text number ${index}.`),
    );
    await importFiles(runtime, result.value.id, files);
    libraryIds.push(result.value.id);
  }
  function resolveNames(libraryReference: string | null, documentReference: string | null = null) {
    return resolveLink(runtime, { libraryReference, documentReference });
  }
  return { resolveNames, libraryIds };
}

describe('library', () => {
  test('reports that no library exists', async () => {
    const { resolveNames } = await createResolver();

    expect(await resolveNames('Home')).toEqual({ kind: 'noLibraries' });
  });

  test('uses the only library when the link names none', async () => {
    const { resolveNames } = await createResolver(['Home']);

    expect(await resolveNames(null)).toHaveProperty('target.library.name', 'Home');
  });

  test('is ambiguous when the link names none of several', async () => {
    const { resolveNames } = await createResolver(['Home'], ['Work']);

    expect(await resolveNames(null)).toMatchObject({ kind: 'ambiguous', targets: [{}, {}] });
  });

  test('matches an identifier', async () => {
    const { resolveNames, libraryIds } = await createResolver(['Home'], ['Work']);

    expect(await resolveNames(libraryIds[1])).toHaveProperty('target.library.name', 'Work');
  });

  test('ignores case, accents, apostrophes and separators in a name', async () => {
    const { resolveNames } = await createResolver(['Home'], ['Zoë’s tax-return']);

    const resolution = await resolveNames("zoe's  TAX return");

    expect(resolution).toHaveProperty('target.library.name', 'Zoë’s tax-return');
  });

  test('prefers the exact spelling', async () => {
    const { resolveNames } = await createResolver(['Resume'], ['Résumé']);

    expect(await resolveNames('Résumé')).toHaveProperty('target.library.name', 'Résumé');
  });

  test('is ambiguous between libraries of the same name', async () => {
    const { resolveNames } = await createResolver(['Home'], ['Home'], ['Work']);

    expect(await resolveNames('Home')).toMatchObject({ kind: 'ambiguous', targets: [{}, {}] });
  });

  test('never substitutes the only library for an unknown one', async () => {
    const { resolveNames } = await createResolver(['Homework']);

    expect(await resolveNames('Home')).toMatchObject({
      kind: 'unknownLibrary',
      targets: [{ library: { name: 'Homework' } }],
    });
  });
});

describe('document', () => {
  test('selects the library that holds it', async () => {
    const { resolveNames } = await createResolver(['Home', 'Lease.txt'], ['Work', 'Notes.txt']);

    expect(await resolveNames(null, 'Notes.txt')).toHaveProperty('target.library.name', 'Work');
  });

  test('matches a file name without its extension', async () => {
    const { resolveNames } = await createResolver(['Home', 'house_rules.txt', 'Lease.txt']);

    expect(await resolveNames('Home', 'House rules')).toMatchObject({
      target: { documents: [{ fileName: 'house_rules.txt' }] },
    });
  });

  test('returns every document that matches', async () => {
    const { resolveNames } = await createResolver(['Home', 'Lease.txt', 'Lease.md', 'Rules.txt']);

    expect(await resolveNames('Home', 'lease')).toHaveProperty('target.documents.length', 2);
  });

  test('is unknown when only another library holds it', async () => {
    const { resolveNames } = await createResolver(['Home', 'Lease.txt'], ['Work', 'Notes.txt']);

    expect(await resolveNames('Home', 'Notes.txt')).toEqual({ kind: 'unknownDocument' });
  });

  test('treats a path as an unknown name', async () => {
    const { resolveNames } = await createResolver(['Home', 'Lease.txt']);
    const { uri } = createIncomingTestFile('Lease.txt', 'Not imported.');

    expect(await resolveNames('Home', uri)).toEqual({ kind: 'unknownDocument' });
  });
});
