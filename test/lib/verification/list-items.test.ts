import { verifyTestAnswer } from './verify-test-answer';

describe('a list under a prohibition', () => {
  it.each([
    [
      'a later unmarked item',
      'Tenant shall not:\nSmoke indoors.\nKeep pets.',
      'Tenant may keep pets.',
    ],
    [
      'an item after an item of two sentences',
      'Tenant shall not:\n(a) smoke. This includes vaping.\n(b) keep pets.',
      'Tenant may keep pets.',
    ],
    [
      'an item after a semicolon',
      'Tenant shall not: (a) smoke indoors; (b) keep pets; or (c) paint.',
      'Tenant may keep pets.',
    ],
    [
      'an item whose introduction has no colon',
      'The following items are prohibited.\n• Candles\n• Heaters',
      'Heaters are allowed.',
    ],
  ])('prohibits %s', async (_, passage, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(reasons).toContain('negationMismatch');
  });

  it.each([
    [
      'a blank line',
      'Tenant shall not:\nSmoke indoors.\nKeep pets.\n\nLandlord pays for water.',
      'The landlord pays for water.',
    ],
    [
      'a complete sentence',
      'Tenant shall not:\nSmoke indoors.\nThe rent is $900 per month.',
      'Rent is $900 per month.',
    ],
    [
      'the next numbered section',
      '7. Tenant shall not:\n(a) keep pets.\n8. Landlord pays for water.',
      'The landlord pays for water.',
    ],
    [
      'a capitalized word after a semicolon',
      'Tenant shall not (a) smoke or (b) keep pets; Landlord pays for water.',
      'The landlord pays for water.',
    ],
  ])('ends at %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });
});
