import { importFiles } from '@/lib/importing/import-files';
import { ANSWER_MODES } from '@/lib/threads/message';
import { PausableTranscriber, RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';
import { createIncomingTestFile } from '@/test/support/import-test-files';

import { createChat } from './create-chat';
import { LATE_FEE_CLAUSE, LEASE } from './test-documents';

describe('the retrieval gate', () => {
  it.each(ANSWER_MODES)('abstains without a model call in %s', async (mode) => {
    const { getAnswerTo, model } = await createChat();

    expect(await getAnswerTo('What is the capital of France?', { mode })).toMatchObject({
      text: "Your files don't cover this",
      route: 'none',
      abstention: { reason: 'noMatch', searchedDocumentCount: 1 },
      citations: [],
    });
    expect(model.requests).toEqual([]);
  });

  it('abstains in an empty library', async () => {
    const { getAnswerTo } = await createChat({});

    expect((await getAnswerTo('Summarize this library')).abstention?.reason).toBe('noDocuments');
  });

  it('names a document whose import failed', async () => {
    const { getAnswerTo } = await createChat({ 'Lease.md': LEASE, 'Blank.txt': ' ' });

    expect((await getAnswerTo('Who won the World Cup?')).warnings).toEqual([
      { kind: 'documentsFailed', fileNames: ['Blank.txt'] },
    ]);
  });

  it('names a recording that is still transcribing', async () => {
    const transcriber = new PausableTranscriber();
    transcriber.pauseAtSec = 0;
    const { getAnswerTo, runtime, library } = await createChat(undefined, {
      services: { transcriber },
    });
    await importFiles(runtime, library.id, [
      createIncomingTestFile('Lecture.mp3', RECORDING_BYTES),
    ]);

    expect(await getAnswerTo('Summarize Lecture.mp3')).toMatchObject({
      abstention: { reason: 'noDocuments' },
      warnings: [{ kind: 'documentsImporting', fileNames: ['Lecture.mp3'] }],
    });
  });
});

describe('the model gate', () => {
  it.each([
    'NOT_FOUND',
    '**NOT_FOUND**',
    'Not found.',
    'NOT_FOUND\nTenant shall pay a security deposit of $2,400.00 on signing. [S1]',
    'The passages do not contain that information.',
    "I'm sorry, but I couldn't find a pet deposit in the documents.",
    'There is no information about a pet deposit. [S1]',
    'A pet deposit is not mentioned in the lease.',
    'The lease doesn’t mention a pet deposit. However, the security deposit is $2,400.00. [S1]',
    'Dazu steht nichts in den Unterlagen.',
  ])('abstains with route onDevice for the reply %j', async (reply) => {
    const { getAnswerTo, model } = await createChat();
    model.queueReplies('answer', reply);

    expect(await getAnswerTo('What is the pet deposit?')).toMatchObject({
      abstention: { reason: 'modelDeclined' },
      route: 'onDevice',
      verification: 'notChecked',
      blocks: [],
    });
  });

  it('keeps an answer whose second sentence declines another part', async () => {
    const { getAnswerTo, model } = await createChat();
    model.queueReplies('answer', `${LATE_FEE_CLAUSE} [S1] The passages do not mention interest.`);

    expect((await getAnswerTo('What is the late fee?')).text).toBe(`${LATE_FEE_CLAUSE} [S1]`);
  });

  it("does not take the document's own words for a decline", async () => {
    const policy = 'The company does not specify a dress code for remote staff.';
    const { getAnswerTo } = await createChat({ 'Policy.txt': policy });

    expect((await getAnswerTo('What is the dress code?')).text).toBe(`${policy} [S1]`);
  });
});

describe('Ask about this passage', () => {
  it('answers from the chosen passage alone, flagged as weak support', async () => {
    const { getAnswerTo, model } = await createChat();
    const question = 'Could my iguana Fernando come too?';
    const { detail } = await getAnswerTo(question);
    const closest = detail.passages.find(({ source }) => source?.text.includes('No animals'))!;
    model.queueReplies('answer', 'No animals may be kept on the premises. [S1]');

    const answer = await getAnswerTo(question, { chosenPassage: closest.source! });

    expect(answer.text).toBe('No animals may be kept on the premises. [S1]');
    expect(answer.warnings).toEqual([{ kind: 'weakSupport' }]);
    expect(answer.detail.passages).toHaveLength(1);
  });
});
