import { createFailure, MISBEHAVIORS } from '@/test/fakes/fake-local-model';

import { createChat, listCitedPages } from './create-chat';
import { createOrdersCsv, createReport, LATE_FEE_CLAUSE } from './test-documents';

describe('without a model', () => {
  it.each(['notSupported', 'disabled', 'downloading'] as const)(
    'quotes the best sentence when the status is %s',
    async (status) => {
      const { getAnswerTo, model } = await createChat();
      model.status = status;

      const answer = await getAnswerTo('What is the late fee?', { mode: 'deepThink' });

      expect(answer.text).toContain(`“${LATE_FEE_CLAUSE}” [S1]`);
      expect(answer).toMatchObject({ route: 'none', verification: 'notChecked' });
      expect(model.requests).toEqual([]);
    },
  );

  it('quotes a clause and not the heading that matches the question', async () => {
    const { getAnswerTo, model } = await createChat();
    model.status = 'notSupported';

    expect((await getAnswerTo('security deposit')).text).toBe(
      '“Tenant shall pay a security deposit of $2,400.00 on signing.” [S1]',
    );
  });

  it('quotes the sentence with the requested value first', async () => {
    const { getAnswerTo, model } = await createChat({
      'Lease.txt':
        'Rent will not increase. Rent is payable by transfer. From the first day of March, the monthly rent for the apartment is $1,850.00.',
    });
    model.status = 'notSupported';

    expect((await getAnswerTo('What is my rent?')).text).toMatch(/^“From the first day/);
  });

  it('quotes the value of each document when they differ', async () => {
    const { getAnswerTo, model } = await createChat({
      'Lease.txt': 'Tenant shall pay rent of $1,800 per month. Rent is payable by transfer.',
      'Addendum.txt': 'Effective June 1, 2026, the monthly rent is increased to $1,950.',
    });
    model.status = 'notSupported';

    const { text } = await getAnswerTo('What is my rent?');

    expect(text.match(/\$1,\d+/g)?.sort()).toEqual(['$1,800', '$1,950']);
  });

  it.each([
    ['What is the security deposit?', []],
    ['What is the cleaning deposit?', [{ kind: 'weakSupport' }]],
  ])('quotes for "%s" with warnings %j', async (question, warnings) => {
    const { getAnswerTo, model } = await createChat({
      'Lease.md': '# Deposit\n\nThe security deposit is $2,000.',
    });
    model.status = 'notSupported';

    expect(await getAnswerTo(question)).toMatchObject({
      warnings,
      detail: { retrievalQuality: 'strong' },
    });
  });

  it('quotes a clause and not its capitalized heading in plain text', async () => {
    const { getAnswerTo, model } = await createChat({
      'Terms.txt':
        '2. GOVERNING LAW\n\nThis agreement is governed by the law of England and Wales.',
    });
    model.status = 'notSupported';

    expect((await getAnswerTo('What is the governing law?')).text).toMatch(/^“This agreement/);
  });

  it('quotes the items of a list with the sentence that introduces them', async () => {
    const note = 'Bring these to the appointment:\n• Passport\n• Two photos';
    const { getAnswerTo, model } = await createChat({ 'Visa.txt': note });
    model.status = 'notSupported';

    expect((await getAnswerTo('What do I bring to the appointment?')).text).toBe(`“${note}” [S1]`);
  });

  it('quotes the header above a table row', async () => {
    const { getAnswerTo, model } = await createChat({ 'Orders.csv': createOrdersCsv(200) });
    model.status = 'notSupported';

    const { text } = await getAnswerTo('What is the price of order A1150?');

    expect(text.split('\n').slice(0, 2)).toEqual([
      '“Order | Customer | Price | Status” [S1]',
      '“A1150 | Customer 150 | $450.50 | overdue” [S1]',
    ]);
  });

  it('quotes a summary from the first page to the last', async () => {
    const { getAnswerTo, model } = await createChat({ 'Report.pdf': await createReport(30) });
    model.status = 'notSupported';

    expect(listCitedPages(await getAnswerTo('Summarize it'))).toEqual(
      expect.arrayContaining([1, 16, 30]),
    );
  });

  it('quotes each document of a comparison', async () => {
    const { getAnswerTo, model } = await createChat({
      'AX.txt': 'The warranty lasts 24 months.',
      'Flow.txt': 'The warranty ends after 18 months.',
    });
    model.status = 'notSupported';

    expect((await getAnswerTo('Compare the warranty')).text.split('\n')).toEqual([
      'AX.txt',
      '“The warranty lasts 24 months.” [S1]',
      'Flow.txt',
      '“The warranty ends after 18 months.” [S2]',
    ]);
  });
});

describe('when the model fails', () => {
  it.each([
    ['timeout', createFailure('timeout')],
    ['refused', createFailure('refused')],
    ['rateLimited', createFailure('rateLimited')],
    ['unavailable', createFailure('unavailable')],
    ['unsupportedLanguage', createFailure('unsupportedLanguage')],
    ['refused', "I'm sorry, but I can't assist with that request."],
    ['refused', 'Sorry. I cannot help with legal matters.'],
    ['emptyOutput', MISBEHAVIORS.emptyOutput],
  ])('quotes the passages and gives the reason %s', async (reason, reply) => {
    const { getAnswerTo, model } = await createChat();
    model.queueReplies('answer', reply);

    const answer = await getAnswerTo('What is the late fee?');

    expect(answer.text).toContain(`“${LATE_FEE_CLAUSE}” [S1]`);
    expect(answer).toMatchObject({ status: 'complete', route: 'none', verification: 'notChecked' });
    expect(answer.warnings).toContainEqual({ kind: 'modelFailed', reason });
  });

  it('makes no call when the window cannot hold one passage', async () => {
    const { getAnswerTo, model } = await createChat();
    model.contextSize = 256;

    const { warnings } = await getAnswerTo('What is the late fee?');

    expect(warnings).toContainEqual({ kind: 'modelFailed', reason: 'overflow' });
    expect(model.requests).toEqual([]);
  });
});
