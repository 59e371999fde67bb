import { suggestQuestions } from '@/lib/answering/suggest-questions';

import { createChat } from './create-chat';
import { createOrdersCsv, LEASE, PARKING_RULES } from './test-documents';

it('suggests nothing for a library without a searchable document', async () => {
  const { runtime, library } = await createChat({ 'Blank.txt': ' ' });

  expect(await suggestQuestions(runtime, { libraryId: library.id, documentIds: null })).toEqual([]);
});

it('suggests the headings of the selected documents only', async () => {
  const files = { 'Lease.md': LEASE, 'Rules.md': PARKING_RULES };
  const { runtime, library, documents } = await createChat(files);

  const scope = { libraryId: library.id, documentIds: [documents[0].id] };

  expect(await suggestQuestions(runtime, scope)).toEqual([
    'What does “Lease” say about security deposit?',
    expect.stringContaining('“Lease”'),
    expect.stringContaining('“Lease”'),
  ]);
});

it.each([
  ['headings', { 'Lease.md': LEASE, 'Rules.md': PARKING_RULES }],
  ['no headings', { 'Orders.csv': createOrdersCsv(50), 'Notiz.txt': 'Die Miete beträgt 900 €.' }],
  ['request words in file names', { 'Page 9 vs. summary.md': LEASE, 'How many rows.txt': 'Hi.' }],
])('suggests only questions that get a cited answer, with %s', async (_description, files) => {
  const { runtime, library, getAnswerTo } = await createChat(files);

  const questions = await suggestQuestions(runtime, { libraryId: library.id, documentIds: null });

  expect(questions.length).toBeGreaterThan(1);
  for (const question of questions) {
    expect((await getAnswerTo(question, { threadId: question })).citations).not.toEqual([]);
  }
});
