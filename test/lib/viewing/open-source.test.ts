import { deleteDocument } from '@/lib/importing/deletion';
import { searchLibrary } from '@/lib/retrieval/search-library';
import { openSource } from '@/lib/viewing/open-source';
import { createLeaseFiles } from '@/test/fixtures/lease';
import { createLibraryRuntime } from '@/test/support/library-runtime';

async function createTarget() {
  const { runtime, library } = await createLibraryRuntime({ files: await createLeaseFiles() });
  const [{ passage, sentenceSpan }] = await searchLibrary(runtime, {
    libraryId: library.id,
    query: 'animals',
  });
  return { runtime, target: { ...passage, passageSpan: passage, supportSpan: sentenceSpan } };
}

test('focuses the page of the supporting sentence when the passage starts on an earlier page', async () => {
  const { runtime, target } = await createTarget();

  const source = await openSource(runtime, {
    ...target,
    passageSpan: { ...target.passageSpan, startOffset: 0 },
  });

  expect(source?.focus.pageNumber).toBe(3);
});

test('returns null after the document is deleted', async () => {
  const { runtime, target } = await createTarget();
  await deleteDocument(runtime, target.documentId);

  expect(await openSource(runtime, target)).toBeNull();
});
