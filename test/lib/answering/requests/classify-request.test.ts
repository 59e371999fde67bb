import { classifyRequest, extractTopic } from '@/lib/answering/requests/classify-request';

const DOCUMENTS = [
  { id: 'lease', fileName: 'Lease agreement.pdf', format: 'pdf' },
  { id: 'addendum', fileName: 'Addendum scan.jpg', format: 'image' },
  { id: 'lecture3', fileName: 'Lecture 3.m4a', format: 'audio' },
  { id: 'lecture4', fileName: 'Lecture 4.m4a', format: 'audio' },
  { id: 'warranty', fileName: 'Warranty.pdf', format: 'pdf' },
  { id: 'oldWarranty', fileName: 'Page 2 of Warranty.pdf', format: 'pdf' },
  { id: 'orders', fileName: 'orders_2026.csv', format: 'csv' },
] as const;

function classifyQuestion(question: string) {
  return classifyRequest(question, [...DOCUMENTS]);
}

it.each([
  ['Summarize this library', []],
  ['summarise', []],
  ['tl;dr', []],
  ['Can you sum it up?', []],
  ['What is this about?', []],
  ["what's in these files", []],
  ['What are the main points?', []],
  ['What is the main argument?', []],
  ['What are the key findings?', []],
  ['List the key takeaways', []],
  ['What files do I have?', []],
  ['give me the 5 main points', []],
  ['What does this document say?', []],
  ['Give me a short summary in 3 bullet points', []],
  ['Fasse das Dokument zusammen', []],
  ['总结一下这个文档', []],
  ['Summarize Lecture 4.m4a', ['lecture4']],
  ['summarize lecture 3 please', ['lecture3']],
  ['Overview of my lease', ['lease']],
  ['lease summary', ['lease']],
  ['Summarize the recordings', ['lecture3', 'lecture4']],
  ['Summarize Page 2 of Warranty.pdf', ['oldWarranty']],
])('takes "%s" as a summary of %j', (question, documentIds) => {
  expect(classifyQuestion(question)).toMatchObject({ kind: 'summary', documentIds });
});

it.each([
  'Summarize the French Revolution',
  'When is the summary judgment hearing?',
  'What is in the box?',
  'What is the difference between mitosis and meiosis?',
  'What was revenue in 2019 compared to 2018?',
  'Did the tenant agree to return the documents?',
  'Can I store files in different folders?',
  'How long does each lecture last?',
  'Is there a 10 minute grace period?',
  'Is the fee due at 10:00 p.m.?',
  'Does the pool open at 9:00?',
  'Who signed the lease?',
])('searches every document for "%s"', (question) => {
  expect(classifyQuestion(question)).toMatchObject({ kind: 'search', documentIds: [] });
});

it.each([
  'What does the lease say about repairs?',
  'What does “Lease agreement” say about repairs?',
  'what does lease agreement.pdf say about repairs?',
])('searches one document for the topic of "%s"', (question) => {
  expect(classifyQuestion(question)).toEqual({
    kind: 'search',
    documentIds: ['lease'],
    query: 'repairs?',
  });
});

it.each([
  ['What is a word processor?', 'What is a word processor?'],
  ['Explain the late fee in two sentences', 'Explain the late fee'],
])('searches "%s" as "%s"', (question, expectedQuery) => {
  expect(extractTopic(question, [])?.trim()).toBe(expectedQuery);
});

it.each([
  ['Compare the notice periods', [], 'notice periods'],
  ['Compare the rent in the lease and the addendum', ['lease', 'addendum'], 'rent'],
  ['How do the contracts differ on liability?', [], 'liability'],
  ['Do my files agree on the rent?', [], 'rent'],
  ['What does each document say about pets?', [], 'pets'],
  ['Compare all fees', [], 'fees'],
  ['Compare the two warranties', [], 'warranties'],
])('takes "%s" as a comparison of %j on %s', (question, documentIds, topic) => {
  expect(classifyQuestion(question)).toEqual({
    kind: 'comparison',
    documentIds,
    topic: expect.stringContaining(topic),
  });
});

it.each([
  ['Compare these documents', []],
  ['What are the differences between the three contracts?', []],
  ['lecture 3 vs lecture 4', ['lecture3', 'lecture4']],
])('takes "%s" as a comparison of %j with no topic', (question, documentIds) => {
  expect(classifyQuestion(question)).toEqual({ kind: 'comparison', documentIds, topic: null });
});

it.each([
  ['What is on slide four?', { unit: 'page', start: 4, end: 4 }],
  ['summarize pp. 10–12', { unit: 'page', start: 10, end: 12 }],
  ['the 3rd page', { unit: 'page', start: 3, end: 3 }],
  ['Summarize the last two pages', { unit: 'page', start: 0, end: 1, isFromEnd: true }],
  ['What happens at minute 40?', { unit: 'second', start: 2400, end: 2460 }],
  ['recap the first 10 minutes', { unit: 'second', start: 0, end: 600, isFromEnd: false }],
  ['What did she say at 1:02:30?', { unit: 'second', start: 3730, end: 3770 }],
])('finds the location in "%s"', (question, location) => {
  expect(classifyQuestion(question)).toMatchObject({ kind: 'location', location, topic: null });
});

it.each([
  ['How many rows does the orders table have?', false],
  ['row count', false],
  ['How many rows are overdue?', true],
])('takes "%s" as a row count with hasCondition %s', (question, hasCondition) => {
  expect(classifyQuestion(question)).toMatchObject({ kind: 'rowCount', hasCondition });
});

it('limits a search to the document that follows "according to"', () => {
  expect(classifyQuestion('According to the addendum, what is the rent?')).toEqual({
    kind: 'search',
    documentIds: ['addendum'],
    query: 'what is the rent?',
  });
});
