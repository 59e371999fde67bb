import { verifyTestAnswer } from './verify-test-answer';

describe('checks for an addition', () => {
  it.each([
    ['"only" before the subject', 'Members can use the pool.', 'Only members can use the pool.'],
    [
      '"only" before one item of a list',
      'The warranty covers parts and labor.',
      'The warranty covers only parts.',
    ],
    [
      'a phrase from a sentence about another subject',
      'The city gave $9,000 to the club. The club hopes for a new roof.',
      'The city gave $9,000 to the club for a new roof.',
    ],
  ])('reject %s', async (_, passage, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(reasons).toContain('addedClaim');
  });

  it.each([
    ['"only" for "reserved"', 'The pool is reserved for members.', 'The pool is only for members.'],
    [
      '"only" for a prohibition with an exception',
      'Tenant shall not sublet without consent.',
      'Tenant may sublet only with consent.',
    ],
    ['"only" before a value', 'The fee is $5.', 'The fee is only $5.'],
    [
      'a phrase from a sentence that refers back',
      'The pool is heated. It is on the roof.',
      'The pool is heated and on the roof.',
    ],
  ])('accept %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });
});
