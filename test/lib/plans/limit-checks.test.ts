import { deleteAllData, deleteDocument } from '@/lib/importing/deletion';
import { importFiles } from '@/lib/importing/import-files';
import { createLibrary } from '@/lib/libraries/library-operations';
import { refreshEntitlement } from '@/lib/plans/entitlement';
import { canAddDocument, canAddLibrary, canUseCloudDrive } from '@/lib/plans/limit-checks';
import { spendMaximumUse } from '@/lib/plans/maximum-usage';
import { getPlanLimits } from '@/lib/plans/plan-limits';
import { getPlanUsage } from '@/lib/plans/plan-usage';
import type { Plan } from '@/lib/services/billing';
import { askTestQuestion } from '@/test/support/ask-test-question';
import { createTestRuntime } from '@/test/support/create-test-context';
import { createIncomingTestFile, createTestLibrary } from '@/test/support/import-test-files';
import { createNumberedFiles } from '@/test/support/library-runtime';

async function createRuntimeOnPlan(plan: Plan) {
  const { runtime, options } = await createTestRuntime();
  async function changePlan(storePlan: Plan) {
    options.setState({ storePlan });
    await refreshEntitlement(runtime);
  }
  await changePlan(plan);
  return { runtime, changePlan };
}

test.each([
  ['free', 5],
  ['proMonthly', 1_000],
  ['proYearly', 1_000],
  ['lifetime', Infinity],
] as const)('limits %s to %d documents', (plan, expectedCount) => {
  expect(getPlanLimits(plan).maxDocumentCount).toBe(expectedCount);
});

test.each([
  ['free', 1],
  ['proMonthly', 10],
  ['proYearly', 10],
  ['lifetime', 20],
] as const)('limits %s to %d libraries', async (plan, expectedCount) => {
  const { runtime } = await createRuntimeOnPlan(plan);

  for (let index = 0; index <= expectedCount; index++) {
    await createLibrary(runtime, { name: `Library ${index}`, storageMode: 'local' });
  }

  expect((await getPlanUsage(runtime)).libraryCount).toBe(expectedCount);
});

test.each([
  ['free', false],
  ['proMonthly', true],
  ['proYearly', true],
  ['lifetime', true],
] as const)('canUseCloudDrive on %s is %s', async (plan, isExpected) => {
  const { runtime } = await createRuntimeOnPlan(plan);

  expect(await canUseCloudDrive(runtime.database)).toBe(isExpected);
});

test('imports a batch up to the limit and names the rest', async () => {
  const { runtime } = await createRuntimeOnPlan('free');
  const { library } = await createTestLibrary(runtime, createNumberedFiles(4));
  const files = ['a.txt', 'b.txt', 'c.txt'].map((name) => createIncomingTestFile(name, name));

  expect(await importFiles(runtime, library.id, files)).toMatchObject([
    { kind: 'queued', fileName: 'a.txt' },
    { kind: 'documentLimit', fileName: 'b.txt' },
    { kind: 'documentLimit', fileName: 'c.txt' },
  ]);
});

test('keeps the plan after Delete all data', async () => {
  const { runtime } = await createRuntimeOnPlan('lifetime');

  await deleteAllData(runtime);

  expect((await getPlanUsage(runtime)).plan).toBe('lifetime');
});

test('keeps spent Maximum uses after Delete all data', async () => {
  const { runtime } = await createRuntimeOnPlan('free');
  await spendMaximumUse(runtime);

  await deleteAllData(runtime);

  expect((await getPlanUsage(runtime)).remainingMaximumUses).toBe(2);
});

describe('after a downgrade to Free with 6 documents in 2 libraries', () => {
  async function createDowngradedRuntime() {
    const { runtime, changePlan } = await createRuntimeOnPlan('proMonthly');
    const { documents } = await createTestLibrary(runtime, createNumberedFiles(3));
    const { library } = await createTestLibrary(runtime, {
      ...createNumberedFiles(2),
      'lease.txt': 'The monthly rent is $1,800.',
    });
    await changePlan('free');
    return { runtime, documents, secondLibrary: library };
  }

  test('answers from the sixth document', async () => {
    const { runtime, secondLibrary } = await createDowngradedRuntime();

    const answer = await askTestQuestion(runtime, secondLibrary.id, 'What is the monthly rent?');

    expect(answer.text).toContain('$1,800');
  });

  test('blocks a new library', async () => {
    const { runtime } = await createDowngradedRuntime();

    expect(await canAddLibrary(runtime.database)).toBe(false);
  });

  test('blocks imports while 5 documents remain across libraries', async () => {
    const { runtime, documents } = await createDowngradedRuntime();

    await deleteDocument(runtime, documents[0].id);

    expect(await canAddDocument(runtime.database)).toBe(false);
  });

  test('allows imports once 4 documents remain', async () => {
    const { runtime, documents } = await createDowngradedRuntime();

    await deleteDocument(runtime, documents[0].id);
    await deleteDocument(runtime, documents[1].id);

    expect(await canAddDocument(runtime.database)).toBe(true);
  });
});
