import { listDocuments } from '@/lib/database/document-repository';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { RESERVED_BYTE_COUNT } from '@/lib/importing/disk-space';
import { importFiles } from '@/lib/importing/import-files';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import {
  createIncomingTestFile,
  createTestLibrary,
  importTestFiles,
} from '@/test/support/import-test-files';
import { createLibraryRuntime, createNumberedFiles } from '@/test/support/library-runtime';

const RENT_TEXT = 'The rent is $1,800.';

describe('accepted files', () => {
  it('stores a file with its format, size and hash, and makes it ready', async () => {
    const { documents, library } = await createLibraryRuntime({ files: { 'a.txt': 'abc' } });

    expect(documents).toMatchObject([
      {
        fileName: 'a.txt',
        format: 'text',
        byteCount: 3,
        sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
        status: 'ready',
        error: null,
      },
    ]);
    expect(library.indexState).toBe('ready');
  });

  it('numbers different files whose names differ only in letter case or not at all', async () => {
    const { runtime, library } = await createLibraryRuntime({ files: { 'sheet.txt': 'One.' } });

    await importTestFiles(runtime, library.id, { 'sheet.txt': 'Two.', 'Sheet.TXT': 'Three.' });

    const documents = await listDocuments(runtime.database, library.id);
    const fileNames = documents.map((document) => document.fileName);
    expect(fileNames).toEqual(['sheet.txt', 'sheet (2).txt', 'Sheet (3).TXT']);
  });

  it('takes only the extension of a file name into the stored path', async () => {
    const { documents } = await createLibraryRuntime({ files: { '../my lease.TXT': RENT_TEXT } });

    expect(documents[0].filePath).toMatch(/^[0-9a-f-]{36}\.txt$/);
  });
});

describe('duplicates', () => {
  it('rejects the same content under another name and names the existing document', async () => {
    const { runtime, library } = await createLibraryRuntime({ files: { 'a.txt': RENT_TEXT } });

    const results = await importTestFiles(runtime, library.id, { 'b.txt': RENT_TEXT });

    expect(results).toEqual([{ kind: 'duplicate', fileName: 'b.txt', existingFileName: 'a.txt' }]);
    expect(await runtime.services.fileStore.listFiles()).toHaveLength(1);
  });

  it('accepts the same content in another library', async () => {
    const { runtime } = await createLibraryRuntime({ files: { 'a.txt': RENT_TEXT } });

    const { documents } = await createTestLibrary(runtime, { 'a.txt': RENT_TEXT });

    expect(documents).toMatchObject([{ status: 'ready' }]);
  });

  it('keeps one document when two imports of a file run concurrently', async () => {
    const { runtime, library } = await createLibraryRuntime();
    const importFile = () => importTestFiles(runtime, library.id, { 'a.txt': RENT_TEXT });

    const results = (await Promise.all([importFile(), importFile()])).flat();

    expect(results.map((result) => result.kind).sort()).toEqual(['duplicate', 'queued']);
  });
});

describe('input limits', () => {
  it.each([
    ['Lease.pages', 10, { kind: 'refused', reason: 'exportToPdfFirst' }],
    ['log.txt', 50_000_001, { kind: 'tooLarge', maxByteCount: INPUT_LIMITS.maxPlainTextBytes }],
    ['atlas.pdf', 200_000_001, { kind: 'tooLarge', maxByteCount: INPUT_LIMITS.maxDocumentBytes }],
    ['talk.mp4', 4_000_000_001, { kind: 'tooLarge', maxByteCount: INPUT_LIMITS.maxRecordingBytes }],
  ])('rejects %s of %d bytes without copying it', async (fileName, byteCount, expectedResult) => {
    const { runtime, library, services } = await createLibraryRuntime();
    const copySpy = jest.spyOn(services.fileStore, 'copyIncomingFile');

    const results = await importFiles(runtime, library.id, [{ uri: '', fileName, byteCount }]);

    expect(results).toMatchObject([expectedResult]);
    expect(copySpy).not.toHaveBeenCalled();
  });

  it('checks the size after the copy when the provider reports none', async () => {
    const { runtime, library, services } = await createLibraryRuntime();
    jest.spyOn(services.fileStore, 'getByteCount').mockResolvedValue(50_000_001);
    const file = { ...createIncomingTestFile('log.txt', RENT_TEXT), byteCount: null };

    const results = await importFiles(runtime, library.id, [file]);

    expect(results).toMatchObject([{ kind: 'tooLarge' }]);
    expect(await services.fileStore.listFiles()).toEqual([]);
  });
});

describe('plan limit', () => {
  it('imports a batch up to the limit and names the rest', async () => {
    const { runtime, library } = await createLibraryRuntime({ plan: 'free' });

    const results = await importTestFiles(runtime, library.id, createNumberedFiles(7));

    expect(results.filter((result) => result.kind !== 'queued')).toEqual([
      { kind: 'documentLimit', fileName: 'note-6.txt' },
      { kind: 'documentLimit', fileName: 'note-7.txt' },
    ]);
  });

  it('holds when imports run concurrently', async () => {
    const { runtime, library, services } = await createLibraryRuntime({ plan: 'free' });
    const entries = Object.entries(createNumberedFiles(9));

    await Promise.all(
      entries.map(([name, text]) => importTestFiles(runtime, library.id, { [name]: text })),
    );

    expect(await listDocuments(runtime.database, library.id)).toHaveLength(5);
    expect(await services.fileStore.listFiles()).toHaveLength(5);
  });

  it('reports a duplicate, not the limit, when both apply', async () => {
    const files = createNumberedFiles(5);
    const { runtime, library } = await createLibraryRuntime({ plan: 'free', files });

    const results = await importTestFiles(runtime, library.id, createNumberedFiles(1));

    expect(results).toMatchObject([{ kind: 'duplicate' }]);
  });

  it('counts the documents of every library after a downgrade', async () => {
    const { runtime, library, options } = await createLibraryRuntime();
    await createTestLibrary(runtime, createNumberedFiles(6));
    options.setState({ storePlan: 'free' });
    await refreshEntitlement(runtime);

    const results = await importTestFiles(runtime, library.id, { 'a.txt': RENT_TEXT });

    expect(results).toMatchObject([{ kind: 'documentLimit' }]);
  });
});

describe('copy failures', () => {
  it('rejects a file that does not fit on the disk', async () => {
    const { runtime, library, services } = await createLibraryRuntime();
    jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(RESERVED_BYTE_COUNT + 1);

    const results = await importTestFiles(runtime, library.id, { 'a.txt': RENT_TEXT });

    expect(results).toEqual([{ kind: 'diskFull', fileName: 'a.txt' }]);
    expect(await listDocuments(runtime.database, library.id)).toEqual([]);
  });

  it('recognizes a full disk behind a localized error message', async () => {
    const { runtime, library, services } = await createLibraryRuntime();
    jest.spyOn(services.fileStore, 'copyIncomingFile').mockImplementation(async () => {
      jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(0);
      throw new Error('Nicht genügend Speicherplatz');
    });

    const results = await importTestFiles(runtime, library.id, { 'a.txt': RENT_TEXT });

    expect(results).toMatchObject([{ kind: 'diskFull' }]);
  });

  it('continues a batch past each kind of rejection and releases every picker copy', async () => {
    const { runtime, library, services } = await createLibraryRuntime();
    const releaseSpy = jest.spyOn(services.fileStore, 'releaseIncomingFile');
    const validFile = createIncomingTestFile('a.txt', RENT_TEXT);
    const missingFile = { ...validFile, uri: `${validFile.uri}-missing` };
    const files = [missingFile, createIncomingTestFile('b.key', 'PK'), validFile, validFile];

    const results = await importFiles(runtime, library.id, files);

    const kinds = results.map((result) => result.kind);
    expect(kinds).toEqual(['unreadable', 'refused', 'queued', 'duplicate']);
    expect(releaseSpy.mock.calls.flat()).toEqual(files);
  });
});
