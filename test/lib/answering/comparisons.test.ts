import { MODE_LIMITS } from '@/lib/answering/mode-limits';
import { ANSWER_MODES } from '@/lib/threads/message';

import { createChat, listCitedFileNames } from './create-chat';
import { createManual, listNumbers } from './test-documents';

const DATASHEETS = {
  'AX.txt': listNumbers(150)
    .map((part) => `The warranty for part ${part} lasts 24 months from delivery.`)
    .join(' '),
  'Flow.txt': 'The housing is steel. The warranty ends after 18 months.',
  'Vortex.txt': 'The motor is quiet. The warranty is 12 months.',
};

it.each(ANSWER_MODES)(
  'cites each document in %s, though one has far more matches',
  async (mode) => {
    const { getAnswerTo } = await createChat(DATASHEETS);

    const answer = await getAnswerTo('Compare the warranty of the three pumps', { mode });

    expect(listCitedFileNames(answer)).toEqual(['AX.txt', 'Flow.txt', 'Vortex.txt']);
    expect(answer.detail.modelCallCount).toBeLessThanOrEqual(MODE_LIMITS[mode].maxModelCallCount);
  },
);

it('says where nothing was found', async () => {
  const { getAnswerTo } = await createChat({ ...DATASHEETS, 'Flyer.txt': 'Now in blue and red.' });

  const { text } = await getAnswerTo('Compare the warranty');

  expect(text).toContain('Flyer.txt\nNo passage on this was found.');
});

it('files each sentence under the document that it cites', async () => {
  const { getAnswerTo, model } = await createChat(DATASHEETS);
  const reply = 'The warranty is 12 months. [S2] The warranty ends after 18 months. [S1]';
  model.queueReplies('comparison', reply);

  const { text } = await getAnswerTo('Compare the warranty in Flow and Vortex');

  expect(text.split('\n')).toEqual([
    'Flow.txt',
    'The warranty ends after 18 months. [S1]',
    'Vortex.txt',
    'The warranty is 12 months. [S2]',
  ]);
});

it('quotes a strong match that the model leaves out, and is then Not Checked', async () => {
  const { getAnswerTo, model } = await createChat(DATASHEETS);
  model.queueReplies('comparison', 'The warranty ends after 18 months. [S1]');

  const { text, verification } = await getAnswerTo('Compare the warranty in Flow and Vortex');

  expect(text).toContain('Vortex.txt\n“The warranty is 12 months.” [S2]');
  expect(verification).toBe('notChecked');
});

it('abstains without a model call when no document covers the topic', async () => {
  const { getAnswerTo, model } = await createChat(DATASHEETS);

  const { abstention } = await getAnswerTo('Compare the French kings', { mode: 'deepThink' });

  expect(abstention?.reason).toBe('noMatch');
  expect(model.requests).toEqual([]);
});

it('takes the topic of the previous question for "Compare them"', async () => {
  const { getAnswerTo } = await createChat(DATASHEETS);
  await getAnswerTo('How long is the warranty?');

  const { text } = await getAnswerTo('Compare them');

  expect(text).toContain('Vortex.txt\nThe warranty is 12 months.');
});

it('compares whole documents for "Compare them" after a summary', async () => {
  const { getAnswerTo } = await createChat(DATASHEETS);
  await getAnswerTo('Summarize these documents');

  expect(listCitedFileNames(await getAnswerTo('Compare them'))).toHaveLength(3);
});

it('compares the sections that the documents share when no topic is given', async () => {
  const { getAnswerTo } = await createChat({
    'AX.md': '# AX\n\n## Color\n\nIt is blue.\n\n## Warranty\n\nThe warranty lasts 24 months.',
    'Flow.md': '# Flow\n\n## Warranty\n\nThe warranty is 18 months.\n\n## Noise\n\nIt is quiet.',
  });

  expect((await getAnswerTo('Compare these documents')).text.split('\n')).toEqual([
    'AX.md',
    'The warranty lasts 24 months. [S1]',
    'Flow.md',
    'The warranty is 18 months. [S2]',
  ]);
});

it('summarizes documents with no shared section within the call budget', async () => {
  const { getAnswerTo } = await createChat({ ...DATASHEETS, 'Manual.txt': createManual(60) });

  const answer = await getAnswerTo('Compare these documents', { mode: 'deepThink' });

  expect(listCitedFileNames(answer)).toHaveLength(4);
  expect(answer.detail.modelCallCount).toBeLessThanOrEqual(5);
});

it('states its coverage when there are more documents than passages', async () => {
  const files = listNumbers(8).map((id) => [`P${id}.txt`, `The warranty lasts ${id + 10} months.`]);
  const { getAnswerTo } = await createChat(Object.fromEntries(files));

  const { coverage } = await getAnswerTo('Compare the warranty');

  expect(coverage).toEqual({ unit: 'document', readCount: 6, totalCount: 8, isComplete: false });
});
