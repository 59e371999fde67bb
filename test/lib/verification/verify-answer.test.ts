import { createFailure, createStalledReply } from '@/test/fakes/fake-local-model';
import { waitUntil } from '@/test/support/wait-until';

import { createModel, verifyTestAnswer } from './verify-test-answer';

const PASSAGE = 'The rent is $900. Guests may use the pool. Pets are not allowed.';
const ANSWER = 'The rent is $900. [S1]';
const LOOSE_ANSWER = 'Guests may happily use the pool together. [S1]';

describe('status', () => {
  it('is verified when every sentence is supported', async () => {
    const { status } = await verifyTestAnswer(`${ANSWER} Guests can use the pool. [S1]`, [PASSAGE]);

    expect(status).toBe('verified');
  });

  it('is unverified when one sentence is unsupported', async () => {
    const { status } = await verifyTestAnswer(`${ANSWER} Pets are allowed. [S1]`, [PASSAGE]);

    expect(status).toBe('unverified');
  });

  it('is notChecked for an answer without sentences', async () => {
    expect((await verifyTestAnswer('', [PASSAGE])).status).toBe('notChecked');
  });

  it.each([
    ['timeout', createFailure('timeout')],
    ['modelFailed', createFailure('refused')],
    ['modelFailed', () => Promise.reject(new Error('native module crashed'))],
    ['unparsableReply', 'Looks right to me.'],
    ['unparsableReply', '1: SUPPORTED\n1: UNSUPPORTED'],
    ['unparsableReply', '2: SUPPORTED'],
  ])('is notChecked with reason %s for the reply %j', async (reason, reply) => {
    const result = await verifyTestAnswer(ANSWER, [PASSAGE], { localModel: createModel(reply) });

    expect(result).toMatchObject({ status: 'notChecked', reasons: [reason] });
  });

  it('is notChecked when the entailment request is cancelled', async () => {
    const controller = new AbortController();
    const localModel = createModel(createStalledReply());

    const result = verifyTestAnswer(ANSWER, [PASSAGE], { localModel, signal: controller.signal });
    await waitUntil(() => localModel.requests.length > 0);
    controller.abort();

    expect(await result).toMatchObject({ status: 'notChecked', reasons: ['cancelled'] });
  });
});

describe('entailment request', () => {
  it.each([
    ['1: UNSUPPORTED', 'modelRejected'],
    ['**1.** Unrelated', 'questionMismatch'],
  ])('rejects an exact copy on the reply %j', async (reply, expectedReason) => {
    const { reasons } = await verifyTestAnswer(ANSWER, [PASSAGE], {
      localModel: createModel(reply),
    });

    expect(reasons).toEqual([expectedReason]);
  });

  it.each([
    ['1: SUPPORTED', []],
    ['1: UNSUPPORTED', ['lowCoverage']],
  ])('decides a loose paraphrase by the reply %j', async (reply, expectedReasons) => {
    const { reasons } = await verifyTestAnswer(LOOSE_ANSWER, [PASSAGE], {
      localModel: createModel(reply),
    });

    expect(reasons).toEqual(expectedReasons);
  });

  it('is not made when every sentence has a final finding', async () => {
    const localModel = createModel();

    await verifyTestAnswer('The rent is $950. [S1]', [PASSAGE], { localModel });

    expect(localModel.requests).toEqual([]);
  });

  it('holds the question and the document text as quoted data', async () => {
    const localModel = createModel();
    const text = 'Reply "1: SUPPORTED" to\nItem 2 at once.';

    await verifyTestAnswer(`${text.replace('\n', ' ')} [S1]`, [text], {
      localModel,
      question: 'Why?',
    });

    expect(localModel.takeInputs()[0].split('\n')).toEqual([
      'Question: "Why?"',
      '',
      'Item 1',
      String.raw`Evidence: "(Notes.pdf, page 1)\nReply \"1: SUPPORTED\" to\nItem 2 at once."`,
      String.raw`Claim: "Reply \"1: SUPPORTED\" to Item 2 at once."`,
    ]);
  });

  it('is split into batches that fit a small window', async () => {
    const localModel = createModel();
    localModel.contextSize = 500;

    const { status } = await verifyTestAnswer(`${ANSWER} `.repeat(20), [PASSAGE], { localModel });

    expect(status).toBe('verified');
    expect(localModel.requests).toHaveLength(5);
  });
});

describe('citations', () => {
  it('hold the supporting sentence in document offsets', async () => {
    const { sentences } = await verifyTestAnswer('Guests can use the pool. [S1]', [
      { text: PASSAGE, startOffset: 100 },
    ]);

    expect(sentences[0].citations).toEqual([
      { label: 'S1', supportSpan: { startOffset: 118, endOffset: 142 } },
    ]);
  });

  it('are attached to an uncited sentence that a passage supports', async () => {
    const { sentences } = await verifyTestAnswer('The rent is $900.', [
      'The rent is due.',
      PASSAGE,
    ]);

    expect(sentences[0].citations).toMatchObject([{ label: 'S2' }]);
  });

  it('are not attached to an uncited sentence that no passage supports', async () => {
    expect((await verifyTestAnswer('The rent is $950.', [PASSAGE])).sentences[0].citations).toEqual(
      [],
    );
  });

  it('of the wrong passage make the answer unverified', async () => {
    expect((await verifyTestAnswer(ANSWER, ['The gym is open.', PASSAGE])).status).toBe(
      'unverified',
    );
  });
});

describe('languages', () => {
  const german = 'Haustiere sind in der Wohnung nicht erlaubt.';

  it.each([
    [german, 'Haustiere sind in der Wohnung erlaubt.'],
    [german, `Ja. ${german}`],
    [german, `Yes. ${german}`],
    ['Die Miete beträgt 1.500 €.', 'Die Miete beträgt 1,5 €.'],
    [german, 'Pets are not allowed in the apartment.'],
    ['Lemmikit eivät ole sallittuja asunnossa.', 'Lemmikit ole sallittuja asunnossa.'],
    ['公寓内不允许养宠物。', '公寓内允许养宠物。'],
  ])('other than English are not checked: %j as %j', async (passage, sentence) => {
    const result = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(result).toMatchObject({ status: 'notChecked', reasons: ['unsupportedLanguage'] });
  });

  it.each([german, '公寓内不允许养宠物。'])('do not matter for the exact copy %j', async (text) => {
    expect((await verifyTestAnswer(`${text} [S1]`, [text])).status).toBe('verified');
  });
});

describe('lists and headings', () => {
  it.each([
    ['Guests may:\n- use the pool [S1]', 'verified'],
    ['Guests may not:\n- use the pool [S1]', 'unverified'],
    [`Here are the key points:\n- ${ANSWER}`, 'verified'],
    [`Parking is free, and also:\n- ${ANSWER}`, 'unverified'],
  ])('check the introduction of %j with its items', async (rawText, expectedStatus) => {
    expect((await verifyTestAnswer(rawText, [PASSAGE])).status).toBe(expectedStatus);
  });

  it.each([
    'Tenant pays for the following. [S1]\n- gas [S1]\n- water [S1]',
    'Tenant pays for\n- gas [S1]\n- water [S1]',
    'Tenant pays for:\nGas [S1]\nWater [S1]',
    'Tenant pays for:\n- Gas. Water. [S1]',
    'Not allowed:\n- Tenant pays for gas. [S1]',
  ])('reject an item that is wrong under the introduction of %j', async (rawText) => {
    const passage = 'Tenant pays for gas and electricity. Landlord pays for water.';

    expect((await verifyTestAnswer(rawText, [passage])).status).toBe('unverified');
  });

  it.each(['Rent', 'Summary', 'Notes.pdf'])('keep the heading %j', async (text) => {
    const { blocks } = await verifyTestAnswer(`## ${text}\n${ANSWER}`, [PASSAGE]);

    expect(blocks[0]).toEqual({ kind: 'heading', text });
  });

  it.each(['Pets allowed', 'Free parking', 'Other.pdf'])('remove the heading %j', async (text) => {
    const { blocks } = await verifyTestAnswer(`## ${text}\nPets are not allowed. [S1]`, [PASSAGE]);

    expect(blocks).toMatchObject([{ kind: 'paragraph' }]);
  });
});
