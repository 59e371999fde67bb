import { verifyTestAnswer } from './verify-test-answer';

describe('checks on sentences that join two statements', () => {
  it.each([
    [
      'the predicate of another subject',
      'The tray is dishwasher safe, but the water tank must be washed by hand.',
      'The water tank is safe for the dishwasher.',
    ],
    [
      'the wrong antecedent',
      'The rent is $900. The deposit is $1,800. It is refundable.',
      'The rent is refundable.',
    ],
    [
      'an added cause',
      'Acme acquired Telmark. Headcount rose to 3,900.',
      'Headcount rose to 3,900 because Acme acquired Telmark.',
    ],
  ])('reject %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('unverified');
  });

  it.each([
    [
      'the right antecedent',
      'The rent is $900. The deposit is $1,800. It is refundable.',
      'The deposit is refundable.',
    ],
  ])('accept %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });
});

describe('an opening pronoun', () => {
  const passages = [
    'The rent is $900 and is due monthly.',
    'The deposit is $1,800. It is refundable.',
  ];

  it('is rejected after a sentence about something else', async () => {
    const { reasons } = await verifyTestAnswer(
      'The rent is $900. [S1] It is refundable. [S2]',
      passages,
    );

    expect(reasons).toEqual(['termSwapped']);
  });

  it.each([
    'The deposit is $1,800. [S2] It is refundable. [S2]',
    'The rent is $900. [S1] It is due monthly. [S1]',
  ])('is accepted in %j', async (rawText) => {
    expect((await verifyTestAnswer(rawText, passages)).status).toBe('verified');
  });
});
