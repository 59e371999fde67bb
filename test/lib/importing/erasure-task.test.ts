import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { listDocuments } from '@/lib/database/document-repository';
import { deleteDocument } from '@/lib/importing/deletion';
import { findMarker } from '@/test/support/find-marker';
import { importTestFiles } from '@/test/support/import-test-files';
import { createLibraryRuntime } from '@/test/support/library-runtime';

const stepArbitrary = fc.record({
  shouldDelete: fc.boolean(),
  documentIndex: fc.nat(100),
  wordCount: fc.constantFrom(5, 1_000, 4_000),
});

/** Consonants only, so the stemmer keeps the word whole. */
function createWord(seedText: string) {
  const bytes = createHash('sha256').update(seedText).digest().subarray(0, 14);
  return Array.from(bytes, (byte) => 'bcfghjkmnpqrvwxz'[byte % 16]).join('');
}

// Whether an FTS5 merge drops deleted terms depends on the segments that earlier writes left.
it('leaves no index term of a deleted document, whatever preceded the deletion', async () => {
  const { runtime, library, rootDirectory } = await createLibraryRuntime();
  const steps = fc.sample(stepArbitrary, { seed: 1, numRuns: 40 });

  for (const [stepIndex, { shouldDelete, documentIndex, wordCount }] of steps.entries()) {
    const documents = await listDocuments(runtime.database, library.id);
    if (shouldDelete && documents.length > 0) {
      const { id, fileName } = documents[documentIndex % documents.length];
      await deleteDocument(runtime, id);
      // FTS5 omits the prefix that a term shares with the previous one.
      expect(findMarker(rootDirectory, createWord(`${fileName} 0`).slice(5))).toEqual([]);
    } else {
      const fileName = `${stepIndex}.txt`;
      const words = Array.from({ length: wordCount }, (_, index) =>
        createWord(`${fileName} ${index}`),
      );
      await importTestFiles(runtime, library.id, { [fileName]: words.join(' ') });
    }
  }
});
