import { createStandInModel } from '@/dev/stand-ins/stand-in-model';
import { createStandInOptionsStore, type StandInOptions } from '@/dev/stand-ins/stand-in-options';
import { buildPrompt } from '@/lib/answering/prompts/build-prompt';
import type { PromptKind } from '@/lib/answering/prompts/instructions';
import type { GenerationRequest } from '@/lib/services/local-model';
import { buildEntailmentPrompt } from '@/lib/verification/entailment-prompt';
import { createLabeledPassages } from '@/test/support/create-labeled-passages';

const PASSAGES = createLabeledPassages([
  'Deposit\n4.1 The security deposit is $900. It earns no interest.',
  'Item | Price | Stock\nKettle | $30 | 4\nToaster | $45 | 9',
  'Parameter | Value\nMaximum flow | 200 L/min',
  'The operating income of Lumo was $3.6 million in 2018.',
  'Smoking is prohibited indoors. Landlord inspects the smoke alarms every October.',
]);

function createPrompt(question: string, kind: PromptKind = 'answer') {
  return buildPrompt({ kind, question, history: [] }, kind === 'split' ? [] : PASSAGES);
}

function generateText(request: Partial<GenerationRequest>, options: Partial<StandInOptions> = {}) {
  const prompt = createPrompt('How much is the deposit?');
  const model = createStandInModel(createStandInOptionsStore(options));
  return model.generateText({ prompt, maxOutputTokens: 400, timeoutMs: 1000, ...request });
}

it.each<[PromptKind, string, string]>([
  ['answer', 'How much is the deposit?', 'The security deposit is $900. [S1]'],
  ['answer', 'What is the price of the toaster?', 'Item: Toaster, Price: $45. [S2]'],
  ['answer', 'What is the pet deposit?', 'NOT_FOUND'],
  ['answer', 'What is the price of gold?', 'NOT_FOUND'],
  ['answer', 'What is the maximum flow?', 'Maximum flow: 200 L/min. [S3]'],
  ['answer', 'What was the operating income of Vesta?', 'NOT_FOUND'],
  ['answer', 'What was the operating income in 2021?', 'NOT_FOUND'],
  ['answer', 'What is the phone number of the landlord?', 'NOT_FOUND'],
  ['answer', 'Can I smoke?', 'Smoking is prohibited indoors. [S5]'],
  ['selection', 'Is the kettle in stock?', 'S2'],
  ['split', 'What is the rent and when is it due?', 'What is the rent?\nWhen is it due?'],
])('replies to the %s prompt "%s" with %j', async (kind, question, value) => {
  expect(await generateText({ prompt: createPrompt(question, kind) })).toEqual({
    kind: 'success',
    value,
  });
});

it('streams cumulative text until it is aborted', async () => {
  const controller = new AbortController();
  const texts: string[] = [];
  function recordText(text: string) {
    if (texts.push(text) === 2) controller.abort();
  }

  const result = await generateText({ signal: controller.signal, onText: recordText });

  expect(texts).toEqual(['The', 'The security']);
  expect(result).toEqual({ kind: 'failure', reason: 'cancelled' });
});

it.each<[Partial<StandInOptions>, string]>([
  [{ contextSize: 512 }, 'overflow'],
  [{ modelStatus: 'downloading' }, 'unavailable'],
])('fails with options %j', async (options, reason) => {
  expect(await generateText({}, options)).toEqual({ kind: 'failure', reason });
});

it('times out the entailment request with shouldTimeOutVerification', async () => {
  const prompt = buildEntailmentPrompt('Why?', [{ claim: 'A.', evidence: 'A.' }]);

  const result = await generateText({ prompt }, { shouldTimeOutVerification: true });

  expect(result).toEqual({ kind: 'failure', reason: 'timeout' });
});

it('appends an unsupported sentence with shouldInventSentence', async () => {
  expect(await generateText({}, { shouldInventSentence: true })).toMatchObject({
    value: 'The security deposit is $900. [S1] This applies for up to 973 hours. [S1]',
  });
});
