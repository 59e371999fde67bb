import fc from 'fast-check';

import { gradeRetrieval } from '@/lib/retrieval/grade-retrieval';
import { importTestFiles } from '@/test/support/import-test-files';

import { createSearchableLibrary, LEASE_FILES } from './create-searchable-library';

/** About 200 chunks that each mention a valve. */
const LONG_MANUAL = Array.from(
  { length: 2500 },
  (_, index) => `Step ${index} is to inspect the valve and record the reading.`,
).join('\n\n');

describe('scores', () => {
  it('averages the keyword score and the cosine', async () => {
    const { runRetrieval } = await createSearchableLibrary();

    const [best] = (await runRetrieval('What is the late fee?')).passages;

    expect(best.score).toBeCloseTo(0.5 * best.keywordScore + 0.5 * best.semanticScore);
  });

  it.each([
    [0.349, 'none'],
    [0.35, 'weak'],
    [0.599, 'weak'],
    [0.6, 'strong'],
  ])('grades a best score of %d as %s', (bestScore, expectedQuality) => {
    expect(gradeRetrieval(bestScore)).toBe(expectedQuality);
  });

  it('returns `limit` passages, best first', async () => {
    const { runRetrieval } = await createSearchableLibrary({ 'manual.txt': LONG_MANUAL });

    const { passages } = await runRetrieval('valve step 7', { limit: 24 });

    const scores = passages.map((passage) => passage.score);
    expect(scores).toHaveLength(24);
    expect(scores).toEqual([...scores].sort((first, second) => second - first));
  });
});

describe('matching', () => {
  it.each([
    ['the words of the document', 'When is the security deposit returned?', 'e.txt'],
    ['a synonym', 'Can I have a dog?', 'c.txt'],
    ['a typo', 'how much is the depsoit', 'e.txt'],
  ])('finds a clause by %s', async (_, question, expectedFileName) => {
    const { runRetrieval } = await createSearchableLibrary();

    const { passages, quality } = await runRetrieval(question);

    expect(passages[0].fileName).toBe(expectedFileName);
    expect(quality).not.toBe('none');
  });

  it.each([
    ['What is the fee?', '$300.00 due by 10:00 p.m.'],
    ['3.3 V', 'The output is 3.3V.'],
    ['25 uA', 'Quiescent current is 25 µA.'],
    ['Wie lang ist die Kündigungsfrist?', 'Die Kündigung ist mit drei Monaten Vorlauf möglich.'],
    ['押金是多少？', '租客应支付押金三千元。'],
  ])('matches "%s" with "%s"', async (question, text) => {
    const { runRetrieval } = await createSearchableLibrary({ 'note.txt': text });

    expect((await runRetrieval(question)).quality).not.toBe('none');
  });

  it('tells similar part numbers apart', async () => {
    const { runRetrieval } = await createSearchableLibrary({
      'first.txt': 'The TPS7S02-Q1 draws 40 nA.',
      'second.txt': 'The TPS7A02-Q1 draws 25 nA.',
    });

    expect((await runRetrieval('TPS7A02-Q1')).passages[0].fileName).toBe('second.txt');
  });

  it('finds the one relevant chunk after hundreds that share a word with the question', async () => {
    const { runRetrieval } = await createSearchableLibrary({
      'manual.txt': `${LONG_MANUAL}\n\nThe valve has a guarantee of two years.`,
    });

    const { passages } = await runRetrieval('What is the warranty on the valve?');

    expect(passages[0].text).toContain('two years');
  });

  it('finds a word in a file that was imported after the word was last searched for', async () => {
    const { runtime, libraryId, runRetrieval } = await createSearchableLibrary({
      'a.txt': 'No pets.',
    });
    await runRetrieval('balcony');

    await importTestFiles(runtime, libraryId, { 'b.txt': 'The balcony faces south.' });

    expect((await runRetrieval('balcony')).quality).toBe('strong');
  });

  it('finds a chunk by its file name', async () => {
    const { runRetrieval } = await createSearchableLibrary({
      'dryer.txt': 'The warranty lasts one year.',
      'dishwasher.txt': 'The warranty lasts two years.',
    });

    expect((await runRetrieval('dishwasher warranty')).passages[0].text).toContain('two years');
  });
});

describe('abstention', () => {
  it.each(['What is the capital of France?', 'capital of peru', 'How do I bake sourdough bread?'])(
    'grades "%s" as none',
    async (question) => {
      const { runRetrieval } = await createSearchableLibrary();

      expect((await runRetrieval(question)).quality).toBe('none');
    },
  );

  it('still returns the closest passages', async () => {
    const { runRetrieval } = await createSearchableLibrary();

    expect((await runRetrieval('Why is the sky blue?')).passages).toHaveLength(5);
  });

  it('finds nothing in an empty library', async () => {
    const { runRetrieval } = await createSearchableLibrary({});

    expect(await runRetrieval('rent')).toEqual({ passages: [], bestScore: 0, quality: 'none' });
  });

  it('treats any text as words to search for, never as query syntax', async () => {
    const { runRetrieval } = await createSearchableLibrary();
    const examples = ["what's", '"', 'a OR', 'NEAR(', '*', '🐶🏠', 'tokens:x', 'constructor', '\0'];

    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (question) => {
        expect(Math.abs((await runRetrieval(question)).bestScore)).toBeLessThanOrEqual(1);
      }),
      { examples: examples.map((example): [string] => [example]) },
    );
  });
});

describe('in a thread', () => {
  it('prefers the topic of the previous question', async () => {
    const { runRetrieval } = await createSearchableLibrary({
      'a.txt': 'Quiet hours start at ten in the evening.',
      'b.txt': 'The late fee is $75.00. It starts on the sixth day of the month.',
    });

    const { passages } = await runRetrieval('When does it start?', {
      previousQuestions: ['What is the late fee?'],
    });

    expect(passages[0].fileName).toBe('b.txt');
  });

  it('still grades an unrelated question as none', async () => {
    const { runRetrieval } = await createSearchableLibrary();

    const { quality } = await runRetrieval('Who wrote Hamlet?', {
      previousQuestions: [LEASE_FILES['a.txt'], LEASE_FILES['b.txt']],
    });

    expect(quality).toBe('none');
  });

  it('scores the last answer’s passage although no keyword finds it', async () => {
    const { runRetrieval } = await createSearchableLibrary({
      'manual.txt': LONG_MANUAL,
      'menu.txt': 'We serve soup, salad and cheese.',
    });
    const candidateSpans = (await runRetrieval('soup', { limit: 1 })).passages;

    const { passages } = await runRetrieval('spicy', { candidateSpans });

    expect(passages[0]).toMatchObject({ fileName: 'menu.txt', keywordScore: 0 });
  });
});

describe('limited to documents', () => {
  it('returns no passage of another document, even one that the last answer cited', async () => {
    const { runRetrieval, documents } = await createSearchableLibrary();
    const candidateSpans = (await runRetrieval('late fee')).passages;
    const documentIds = [documents[0].id, documents[2].id];

    const { passages } = await runRetrieval('late fee', { documentIds, candidateSpans });

    expect(passages.map((passage) => passage.fileName).sort()).toEqual(['a.txt', 'c.txt']);
  });

  it('scores a document as it would in a library of its own', async () => {
    const files = { 'note.txt': 'The valve opens at 3 bar.' };
    const alone = await createSearchableLibrary(files);
    const mixed = await createSearchableLibrary({ ...files, 'manual.txt': LONG_MANUAL });
    const question = 'At what pressure does the relief valve leak?';

    const { bestScore } = await mixed.runRetrieval(question, {
      documentIds: [mixed.documents[0].id],
    });

    expect(bestScore).toBe((await alone.runRetrieval(question)).bestScore);
  });

  it('finds nothing when no document is chosen', async () => {
    const { runRetrieval } = await createSearchableLibrary();

    expect((await runRetrieval('rent', { documentIds: [] })).passages).toEqual([]);
  });
});
