import { createPasswordProtectedPdf, createPdf } from '@/test/fixtures/create-pdf';
import { createTestRuntime } from '@/test/support/create-test-context';
import { createTestLibrary } from '@/test/support/import-test-files';

test.each([
  ['has a password', createPasswordProtectedPdf, 'passwordProtected'],
  ['has only blank pages', () => createPdf([[], []]), 'noText'],
  ['is truncated', async () => (await createPdf([['Rent']])).slice(0, 100), 'corrupted'],
])('fails the import of a PDF that %s', async (_, createBytes, expectedReason) => {
  const { runtime } = await createTestRuntime();

  const { documents } = await createTestLibrary(runtime, { 'lease.pdf': await createBytes() });

  expect(documents).toMatchObject([{ status: 'failed', error: expectedReason }]);
});
