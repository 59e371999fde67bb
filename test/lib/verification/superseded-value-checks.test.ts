import { verifyTestAnswer } from './verify-test-answer';

describe('checks for a superseded value', () => {
  it.each([
    ['"was" and "now"', 'The rent was $900 and is now $950.', 'The rent is $900.'],
    [
      '"was", with "now" in the next sentence',
      'The rent was $900. It is now $950.',
      'The rent is $900.',
    ],
    ['"was" in parentheses', 'Rent: $950 (was $900)', 'The rent is $900.'],
    [
      '"originally"',
      'The deadline, originally May 1, has been extended to June 1.',
      'The deadline is May 1.',
    ],
    [
      '"moved from"',
      'The meeting was moved from March 3 to March 10.',
      'The meeting is on March 3.',
    ],
  ])('reject the old value after %s', async (_, passage, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(reasons).toContain('quantityMismatch');
  });

  it.each([
    ['the current value', 'The rent was $900 and is now $950.', 'The rent is $950.'],
    ['the old value in the past tense', 'The rent was $900 and is now $950.', 'The rent was $900.'],
    [
      'a value that has yet to change',
      'The rent will be raised from $900 to $950.',
      'The rent is $900.',
    ],
    [
      'a past value that nothing replaces',
      'The deposit was $900. The rent is $950.',
      'The deposit is $900.',
    ],
  ])('accept %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });
});
