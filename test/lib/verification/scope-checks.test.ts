import { verifyTestAnswer } from './verify-test-answer';

describe('checks for a dropped restriction', () => {
  it.each([
    ['the group that a rule is for', 'Shipping is free for members.', 'Shipping is free.'],
    ['an opening restriction', 'For members, shipping is free.', 'Shipping is free.'],
    [
      'most of a restriction',
      'Parking is free for guests staying overnight.',
      'Parking is free for guests.',
    ],
    ['the group that a price is for', 'Admission is $5 for children.', 'Admission is $5.'],
    ['the end of a rate', 'The rate is 2.9% until March 31, 2026.', 'The rate is 2.9%.'],
    ['the end of a prohibition', 'Do not drive until the sedative wears off.', 'Do not drive.'],
    [
      'the location of a permission',
      'Smoking is allowed in designated areas.',
      'Smoking is allowed.',
    ],
    ['the deadline of a permission', 'You may cancel within 14 days.', 'You may cancel.'],
    ['a final "only"', 'Candles are allowed outdoors only.', 'Candles are allowed.'],
  ])('reject a sentence without %s', async (_, passage, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(reasons).toContain('conditionDropped');
  });

  it.each([
    [
      'a restriction that becomes the subject',
      'Shipping is free for members.',
      'Members get free shipping.',
    ],
    [
      'one of several listed groups',
      'Admission is free for children and students.',
      'Admission is free for students.',
    ],
    [
      'a sentence without the topic of the document',
      'Tenant may keep one cat in the apartment.',
      'Tenant may keep one cat.',
    ],
    ['a shortened subject', 'Rent for unit 27 is $135.', 'The rent is $135.'],
    [
      'the notice period of a permission',
      "Either party may terminate for convenience by giving 60 days' notice.",
      'The termination notice period is 60 days.',
    ],
  ])('accept %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });

  it('accept a restriction that the question supplies', async () => {
    const { status } = await verifyTestAnswer(
      'Admission is $5. [S1]',
      ['Admission is $5 for children.'],
      { question: 'How much is admission for kids?' },
    );

    expect(status).toBe('verified');
  });
});
