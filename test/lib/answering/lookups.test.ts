import { RECORDING_BYTES } from '@/test/fakes/pausable-transcriber';

import { createChat, listCitedPages } from './create-chat';
import { createLectureTranscriber } from './lecture-transcriber';
import { createOrdersCsv, createReport } from './test-documents';

describe('a location', () => {
  it.each([
    ['What is on page 12?', [12]],
    ['How many lamps are damaged on p. 3?', [3]],
    ['Summarize pages 4-6', [4, 5, 6]],
    ['what does the last page say', [30]],
  ])('in "%s" cites pages %j', async (question, expectedPages) => {
    const { getAnswerTo } = await createChat({ 'Report.pdf': await createReport(30) });

    expect(listCitedPages(await getAnswerTo(question))).toEqual(expectedPages);
  });

  it('abstains past the last page', async () => {
    const { getAnswerTo } = await createChat({ 'Report.pdf': await createReport(3) });

    expect((await getAnswerTo('What is on page 12?')).abstention?.reason).toBe('locationNotFound');
  });

  it('is searched as words when no document has pages', async () => {
    const note = 'The typo on page 12 was corrected in March.';
    const { getAnswerTo } = await createChat({ 'Errata.txt': note });

    expect((await getAnswerTo('When was the typo on page 12 corrected?')).text).toContain(note);
  });

  it('is searched as a time of day when no recording is that long', async () => {
    const agenda = 'The budget review starts at 14:30.';
    const files = { 'Biology.mp3': RECORDING_BYTES, 'Agenda.txt': agenda };
    const { getAnswerTo } = await createChat(files, {
      services: { transcriber: createLectureTranscriber(1) },
    });

    expect((await getAnswerTo('What happens at 14:30?')).text).toContain(agenda);
  });

  it('reads only the passages at a minute of a recording', async () => {
    const services = { transcriber: createLectureTranscriber(45) };
    const { getAnswerTo, model } = await createChat(
      { 'Biology.mp3': RECORDING_BYTES },
      { services },
    );

    await getAnswerTo('What is said at minute 40?');

    const [input] = model.takeInputs('summary');
    expect(input).toMatch(/step 481 .+step 492 /s);
    expect(input).not.toMatch(/step (?:460|510) /);
  });

  it('in a citation of a recording is the time of the cited sentence', async () => {
    const services = { transcriber: createLectureTranscriber(2) };
    const { getAnswerTo } = await createChat({ 'Biology.mp3': RECORDING_BYTES }, { services });

    const { citations } = await getAnswerTo('What does the membrane pump move in step 7?');

    expect(citations[0].source?.startSec).toBe(30);
  });
});

describe('a numbered section', () => {
  const CONTRACT = [
    '## 3. Rent',
    '3.1 The monthly rent is due on the first day.',
    '## 4. Deposit',
    '4.1 Tenant shall pay a deposit of $900 on signing.',
    '4.2 Landlord returns the deposit within 21 days.',
    '## 5. Vouchers',
    '5.1 Landlord accepts Section 4 housing vouchers.',
  ].join('\n\n');

  it.each([
    ['Summarize section 4', ['4.', '4.1', '4.2']],
    ['What does clause 4.2 say?', ['4.2']],
    ['what is chapter 5 about', ['5.', '5.1']],
  ])('is all that the model reads for "%s"', async (question, expectedNumbers) => {
    const { getAnswerTo, model } = await createChat({ 'Contract.md': CONTRACT });

    await getAnswerTo(question);

    expect(model.takeInputs('summary')[0].match(/(?<=^> )\S+/gm)).toEqual(expectedNumbers);
  });

  it('is searched as words when it is part of a topic', async () => {
    const { getAnswerTo } = await createChat({ 'Contract.md': CONTRACT });

    expect((await getAnswerTo('Are Section 4 vouchers accepted?')).text).toContain(
      'housing vouchers',
    );
  });
});

describe('a table', () => {
  it.each([200, 2000])('has its %i rows counted without a model', async (rowCount) => {
    const { getAnswerTo, model } = await createChat({ 'Orders.csv': createOrdersCsv(rowCount) });

    const { blocks } = await getAnswerTo('How many rows?');

    expect(blocks.slice(1)).toEqual([{ kind: 'rowCount', rowCount, label: 'S1' }]);
    expect(model.requests).toEqual([]);
  });

  it('has the same count with a title above its header and empty rows', async () => {
    const rows = createOrdersCsv(200).replace('\nA1100', '\n,,,\n\nA1100');
    const { getAnswerTo } = await createChat({
      'Orders.csv': `Orders 2026,,,\n,,,\n${rows}\n,,,\n`,
    });

    const { blocks } = await getAnswerTo('how many records are in the spreadsheet');

    expect(blocks.slice(1)).toEqual([{ kind: 'rowCount', rowCount: 200, label: 'S1' }]);
  });

  it.each([
    'How many rows are overdue?',
    'How many orders are there?',
    'Which order has the highest price?',
    'What is the total price of the orders?',
  ])('is not aggregated by the model from some of its rows: %s', async (question) => {
    const { getAnswerTo, model } = await createChat({ 'Orders.csv': createOrdersCsv(200) });

    expect((await getAnswerTo(question)).route).toBe('none');
    expect(model.requests).toEqual([]);
  });

  it('gives a cell from a row far below the header', async () => {
    const { getAnswerTo } = await createChat({ 'Orders.csv': createOrdersCsv(200) });

    expect(await getAnswerTo('What is the price of order A1150?')).toMatchObject({
      text: 'Order: A1150, Price: $450.50. [S1]',
      verification: 'verified',
    });
  });
});
