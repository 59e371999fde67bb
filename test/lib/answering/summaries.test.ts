import { createFailure } from '@/test/fakes/fake-local-model';
import { RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';

import { createChat, listCitedFileNames, listCitedPages } from './create-chat';
import { createLectureTranscriber } from './lecture-transcriber';
import {
  createManual,
  createReport,
  LEASE,
  listNumbers,
  PARKING_RULES,
  REPORT_CONCLUSION,
} from './test-documents';

const FILES = { 'Lease.md': LEASE, 'Rules.md': PARKING_RULES };

describe('a summary of a 30-page report', () => {
  const createReportChat = async () => createChat({ 'Report.pdf': await createReport(30) });

  it('cites its start, its middle and the conclusion at its end, in order', async () => {
    const { getAnswerTo } = await createReportChat();

    const answer = await getAnswerTo('Summarize it');

    const pages = listCitedPages(answer);
    expect(pages).toEqual([...pages].sort((first, second) => first - second));
    expect(new Set(pages.map((page) => Math.ceil(page / 6)))).toEqual(new Set([1, 2, 3, 4, 5]));
    expect(answer.text).toContain(REPORT_CONCLUSION);
    expect(answer).toMatchObject({ verification: 'verified', detail: { modelCallCount: 2 } });
  });

  it.each([
    ['standard', 10, false],
    ['deepThink', 30, true],
  ] as const)('states its coverage in %s', async (mode, readCount, isComplete) => {
    const { getAnswerTo } = await createReportChat();

    const { coverage } = await getAnswerTo('What are the key points?', { mode });

    expect(coverage).toEqual({ unit: 'page', readCount, totalCount: 30, isComplete });
  });

  it('quotes the sections that the model skips', async () => {
    const { getAnswerTo, model } = await createReportChat();
    model.queueReplies('summary', `${REPORT_CONCLUSION} [S10]`);

    const { blocks } = await getAnswerTo('Summarize it');

    const kinds = blocks.map(({ kind }) => kind).filter((kind) => kind !== 'rangeHeading');
    expect(kinds).toEqual(['quote', 'quote', 'quote', 'quote', 'paragraph']);
  });

  it('does not abstain when the model declines', async () => {
    const { getAnswerTo, model } = await createReportChat();
    model.queueReplies('summary', 'NOT_FOUND');

    expect((await getAnswerTo('Summarize it')).text).toContain(`“${REPORT_CONCLUSION}”`);
  });
});

describe('a summary in Maximum', () => {
  const MANUAL_FILES = { 'Manual.txt': createManual(40) };

  it('reads everything in batches, with progress', async () => {
    const { getAnswerTo, model } = await createChat(MANUAL_FILES);
    const batchNumbers = new Set<number>();

    const { coverage } = await getAnswerTo('Summarize Manual.txt', {
      mode: 'maximum',
      onProgress: ({ reading }) => reading && batchNumbers.add(reading.batchNumber),
    });

    expect(coverage?.isComplete).toBe(true);
    expect([...batchNumbers]).toEqual(listNumbers(model.takeInputs('summary').length));
  });

  it('continues after one refused batch, and does not claim full coverage', async () => {
    const { getAnswerTo, model } = await createChat(MANUAL_FILES);
    model.queueReplies('summary', createFailure('refused'));

    expect(await getAnswerTo('Summarize Manual.txt', { mode: 'maximum' })).toMatchObject({
      route: 'onDevice',
      coverage: { isComplete: false },
    });
  });
});

it('spends no passage of a partial summary on the references', async () => {
  const paper = `## Method\n\n${createManual(12)}\n\n## References\n\n${createManual(6).replaceAll('pump', 'Zanzibar')}`;
  const { getAnswerTo, model } = await createChat({ 'Paper.md': paper });

  await getAnswerTo('Summarize the paper');

  expect(model.takeInputs('summary')[0]).not.toContain('Zanzibar');
});

it('divides a recording by time and states its minutes', async () => {
  const services = { transcriber: createLectureTranscriber(20) };
  const { getAnswerTo } = await createChat(
    { 'Biology.mp3': RECORDING_BYTES, ...FILES },
    { services },
  );

  const { blocks, coverage } = await getAnswerTo('summarize the recording', { mode: 'maximum' });

  expect(blocks[0]).toMatchObject({ kind: 'rangeHeading', unit: 'second', start: 0 });
  expect(coverage).toEqual({ unit: 'minute', readCount: 20, totalCount: 20, isComplete: true });
});

describe('the documents of a summary', () => {
  it.each([
    ['Summarize this library', ['Lease.md', 'Rules.md']],
    ['Summarize these documents', ['Lease.md', 'Rules.md']],
    ['Summarize Rules.md', ['Rules.md']],
    ['can you give me a quick overview of the lease', ['Lease.md']],
  ])('for "%s" are %j', async (question, expectedNames) => {
    const { getAnswerTo } = await createChat(FILES);

    expect(listCitedFileNames(await getAnswerTo(question))).toEqual(expectedNames);
  });

  it('are those last cited for "Summarize it"', async () => {
    const { getAnswerTo } = await createChat(FILES);
    await getAnswerTo('Where can guests park?');

    expect(listCitedFileNames(await getAnswerTo('Summarize it'))).toEqual(['Rules.md']);
  });

  it('are counted when the library has more than the mode reads', async () => {
    const notes = listNumbers(12).map((day) => [`Day ${day}.txt`, `We walked ${day} km today.`]);
    const { getAnswerTo } = await createChat(Object.fromEntries(notes));

    const { coverage } = await getAnswerTo('Summarize this library');

    expect(coverage).toEqual({
      unit: 'document',
      readCount: 10,
      totalCount: 12,
      isComplete: false,
    });
  });
});

describe('a summary of a topic', () => {
  it.each(['Summarize the French Revolution', 'Summarize Slides.pdf'])(
    'abstains for "%s"',
    async (question) => {
      const { getAnswerTo } = await createChat();

      expect(await getAnswerTo(question)).toMatchObject({
        route: 'none',
        abstention: { reason: 'noMatch' },
      });
    },
  );

  it('is answered like a question when the files cover it', async () => {
    const { getAnswerTo } = await createChat();

    const { text } = await getAnswerTo('Summarize the security deposit in two sentences');

    expect(text).toContain('$2,400.00');
  });
});

describe('a quoted summary of a reference manual', () => {
  async function summarizeManual() {
    const rows = listNumbers(40).map(
      (line) => `| ${line} | Posting amount field of ledger ${line} |`,
    );
    const tables = listNumbers(12).map((screen) =>
      [
        `## Account Balance Display Screen ${screen}`,
        '',
        '| Line | Field |',
        '|---|---|',
        ...rows,
      ].join('\n'),
    );
    const { getAnswerTo, model } = await createChat({
      'Manual.md': [
        '# Changes',
        'The retention reference was changed to reflect the available years. '.repeat(12),
        '# Scope',
        'This manual describes the screens of the account system.',
        ...tables,
      ].join('\n\n'),
    });
    model.status = 'notSupported';
    return (await getAnswerTo('Summarize it')).text;
  }

  it('has its statement of purpose', async () => {
    expect(await summarizeManual()).toContain('This manual describes the screens');
  });

  it('has the titles of tables instead of their rows', async () => {
    const text = await summarizeManual();

    expect(text).toContain('Account Balance Display Screen');
    expect(text).not.toContain('Posting amount');
  });
});
