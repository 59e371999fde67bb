import { retrievePassages, type RetrievalRequest } from '@/lib/retrieval/retrieve-passages';
import { createTestRuntime, type TestSetup } from '@/test/support/create-test-context';
import { createTestLibrary, type TestFiles } from '@/test/support/import-test-files';

/** One clause a file, so that a file name identifies a passage. */
export const LEASE_FILES = {
  'a.txt':
    'The term commences on March 1, 2025. Either party may terminate with 60 days of notice.',
  'b.txt': 'Monthly rent is $1,850.00. A late fee of $75.00 applies after the fifth day.',
  'c.txt': 'No animals may be kept on the premises. Smoking is prohibited in all rooms.',
  'd.txt': 'The landlord pays for capital improvements. The tenant replaces light bulbs.',
  'e.txt': 'The security deposit is returned within 21 days. Cancellation forfeits half of it.',
};

export async function createSearchableLibrary(files: TestFiles = LEASE_FILES, setup?: TestSetup) {
  const { runtime } = await createTestRuntime(setup);
  const { library, documents } = await createTestLibrary(runtime, files);
  const libraryId = library.id;
  const runRetrieval = (question: string, overrides: Partial<RetrievalRequest> = {}) =>
    retrievePassages(runtime, { libraryId, question, limit: 6, ...overrides });
  return { runtime, libraryId, documents, runRetrieval };
}
