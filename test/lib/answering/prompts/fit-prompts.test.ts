import fc from 'fast-check';

import { buildPrompt, type PromptTemplate } from '@/lib/answering/prompts/build-prompt';
import { fitPrompts } from '@/lib/answering/prompts/fit-prompts';
import { countPromptTokens, estimateTokenCount } from '@/lib/answering/token-budget';
import { FakeLocalModel } from '@/test/fakes/fake-local-model';
import { createLabeledPassages } from '@/test/support/create-labeled-passages';

const TEMPLATE: PromptTemplate = { kind: 'answer', question: 'Why?', history: [] };
const LIMITS = { outputTokenCount: 400, maxBatchCount: 1 };
const SCRIPT_SAMPLES = [
  'The rent is due. ',
  '租金每月支付。',
  'Аренда ',
  'الإيجار ',
  '🐶',
  '1 | 2\n',
];

function createTextArbitrary(maxLength: number) {
  return fc
    .tuple(fc.constantFrom(...SCRIPT_SAMPLES), fc.integer({ min: 1, max: maxLength }))
    .map(([sample, length]) => sample.repeat(Math.ceil(length / sample.length)));
}

async function listFittedLabels(texts: string[]) {
  const content = { template: TEMPLATE, passages: createLabeledPassages(texts) };
  const { batches } = await fitPrompts(new FakeLocalModel(), content, LIMITS);
  return batches.flat().map(({ label }) => label);
}

it.each([
  ['abcdef', 2],
  ['déjà “vu”', 3],
  ['租金每月', 4],
  ['abc租金', 3],
])('estimates "%s" as %i tokens', (text, expectedCount) => {
  expect(estimateTokenCount(text)).toBe(expectedCount);
});

it('leaves out the least important passages', async () => {
  expect(await listFittedLabels(Array(5).fill('租'.repeat(1000)))).toEqual(['S1', 'S2', 'S3']);
});

it('skips a passage that exceeds the window by itself', async () => {
  expect(await listFittedLabels(['租'.repeat(5000), 'Short.'])).toEqual(['S2']);
});

it('fits every prompt and its output into any window, for any thread and script', async () => {
  const scenario = fc.record({
    contextSize: fc.integer({ min: 256, max: 16_384 }),
    outputTokenCount: fc.constantFrom(64, 400, 1024),
    maxBatchCount: fc.constantFrom(1, 3, Infinity),
    hasTokenizer: fc.boolean(),
    question: createTextArbitrary(4000),
    subQuestions: fc.array(createTextArbitrary(200), { maxLength: 3 }),
    history: fc.array(
      fc.record({ question: createTextArbitrary(4000), answerText: createTextArbitrary(3000) }),
      { maxLength: 30 },
    ),
    texts: fc.array(createTextArbitrary(3000), { maxLength: 24, size: 'max' }),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async ({ contextSize, hasTokenizer, texts, ...fields }) => {
      const model = new FakeLocalModel();
      model.contextSize = contextSize;
      if (hasTokenizer) model.countTokens = async (text) => Math.ceil(Buffer.byteLength(text) / 2);
      const content = {
        template: { ...TEMPLATE, ...fields },
        passages: createLabeledPassages(texts),
      };

      const { template, batches, maxOutputTokens } = await fitPrompts(model, content, fields);

      expect(batches.length).toBeLessThanOrEqual(fields.maxBatchCount);
      for (const batch of batches) {
        const tokenCount = await countPromptTokens(model, buildPrompt(template, batch));
        expect(tokenCount + maxOutputTokens).toBeLessThanOrEqual(contextSize);
      }
    }),
  );
});
