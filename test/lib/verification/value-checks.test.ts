import { verifyTestAnswer } from './verify-test-answer';

describe('checks on values', () => {
  it.each([
    ['one end of a range', 'Delivery takes 5 to 10 days.', 'Delivery takes 5 days.'],
    [
      'part of a compound duration',
      'The trip takes 2 hours 30 minutes.',
      'The trip takes 30 minutes.',
    ],
    ['part of a mixed fraction', 'Add 1 1/2 cups of flour.', 'Add 1/2 cups of flour.'],
    ['one digit group', 'The price is 12 500 €.', 'The price is 500 €.'],
    ['another exponent', 'The rate is 3×10⁻⁹.', 'The rate is 3×10⁹.'],
    ['a dropped half', 'The term is two and a half years.', 'The term is two years.'],
    ['one branch of a formula', 'The fee is 5% or $50, whichever is greater.', 'The fee is $50.'],
    ['a difference stated as the result', 'Rent increased by $50.', 'Rent increased to $50.'],
    ['a difference stated as the amount', 'Rent increased by $50.', 'The rent is $50.'],
    ['days for business days', 'Reply within 10 business days.', 'Reply within 10 days.'],
    ['an added frequency', 'The fee is $50.', 'The monthly fee is $50.'],
    [
      'excluding for including',
      'The total is £894 including VAT.',
      'The total is £894 excluding VAT.',
    ],
    [
      'without for with',
      'Adults take one 250 mg tablet every day with food.',
      'Adults take the tablet without food.',
    ],
    [
      'a typical value as the end of a range',
      'Parameter | Min | Typ | Max\nVoltage | 2 V | 5 V | 6 V',
      'The voltage is from 2 V to 5 V.',
    ],
    [
      'a denial from another column',
      'Service | In-network | Out-of-network\nAcupuncture | $45 | Not covered',
      'Acupuncture is not covered in-network.',
    ],
  ])('reject %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('unverified');
  });

  it.each([
    [
      'the upper end of a range as a limit',
      'Delivery takes 5-10 days.',
      'Delivery takes up to 10 days.',
    ],
    [
      'working days for business days',
      'Reply within 10 business days.',
      'Reply within 10 working days.',
    ],
    [
      'a parameter whose name has "limit"',
      'Parameter | Min | Max\nCurrent limit | 2.4 A | 3.9 A',
      'The minimum current limit is 2.4 A.',
    ],
  ])('accept %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });
});

describe('checks for a deadline', () => {
  it('reject the issue date as the due date', async () => {
    const { reasons } = await verifyTestAnswer('The invoice is due on 3 May 2026. [S1]', [
      'Invoice dated 3 May 2026\nPayment is due on 2 June 2026.',
    ]);

    expect(reasons).toContain('antonymMismatch');
  });

  it('reject a reversed bound before "the first"', async () => {
    const { reasons } = await verifyTestAnswer(
      'Downgrades are permitted within the first 6 months. [S1]',
      ['Downgrades are permitted after the first 6 months.'],
    );

    expect(reasons).toContain('comparatorMismatch');
  });
});
