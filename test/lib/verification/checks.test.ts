import { verifyTestAnswer } from './verify-test-answer';

const LEASE = `Either party may end the lease with at least sixty (60) days' written notice.
Landlord pays for water. Tenant pays for electricity. Tenant shall not sublet the apartment.
Tenant shall notify Landlord of any leak. Tenant may keep a cat if Tenant pays a deposit.
The deductible is $1,000 for fire and $500 for theft. The room is 12.5 m long.
Tenant shall not paint the walls without written consent. Parking costs $40 per month.
The rate rose from 4.2% to 5.1%. Guests may stay for up to 14 days.`;

const TABLE = `Model | Weight | Min temperature | Max temperature | Wi-Fi
Ridge 300 | 3.6 kg | −40 °C | 60 °C | No
Ridge 600 | 7.8 kg | −20 °C | 45 °C | Yes`;

describe('checks on prose', () => {
  it.each([
    "Either party can end the lease with 60 days' written notice.",
    "You must give 60 days' written notice to end the lease.",
    'Water is paid for by the landlord.',
    'Subletting the apartment is prohibited.',
    'For theft, the deductible is $500.',
    'The tenant may paint the walls with written consent.',
    'Guests cannot stay for more than 14 days.',
    'The rate increased to 5.1%.',
    'Guests may stay for 14 days at most.',
    'Tenant cannot paint the walls without written consent.',
  ])('support %j', async (sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [LEASE]);

    expect(reasons).toEqual([]);
  });

  it.each([
    ['noEvidence', 'Bananas are yellow.'],
    ['lowCoverage', 'Electricity meters need yearly safety inspections.'],
    ['quantityNotFound', 'The room is 2.5 m long.'],
    ['quantityNotFound', 'The room is 12.5 ft long.'],
    ['quantityNotFound', 'Parking costs $40 per week.'],
    ['nameNotFound', 'Tenant shall notify Acme of any leak.'],
    ['quantityMismatch', 'The deductible for theft is $1,000.'],
    ['termSwapped', 'The tenant pays for water.'],
    ['termSwapped', 'Electricity is paid for by the landlord.'],
    ['negationMismatch', 'Tenant shall sublet the apartment.'],
    ['negationMismatch', 'Sublet the apartment.'],
    ['negationMismatch', 'The tenant may paint the walls without written consent.'],
    ['modalityMismatch', 'Tenant may notify Landlord of any leak.'],
    ['modalityMismatch', "You must end the lease with 60 days' written notice."],
    ['comparatorMismatch', 'Guests may stay for at least 14 days.'],
    ['conditionDropped', 'Tenant may keep a cat.'],
    ['antonymMismatch', 'The rate fell from 4.2% to 5.1%.'],
    ['wordReplaced', 'Tenant may keep a dog if Tenant pays a deposit.'],
    ['addedClaim', 'Landlord pays for water and furniture.'],
    ['roleReversed', 'The landlord must notify the tenant of any leak.'],
    ['roleReversed', 'The rate went from 5.1% to 4.2%.'],
  ])('report %s for %j', async (expectedReason, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [LEASE]);

    expect(reasons).toContain(expectedReason);
  });

  it('quote the words that failed', async () => {
    const { sentences } = await verifyTestAnswer('Guests may stay for up to 72 hours. [S1]', [
      LEASE,
    ]);

    expect(sentences[0].check).toHaveProperty('findings.0', {
      reason: 'quantityNotFound',
      excerpt: '72 hours',
    });
  });

  it.each([
    ['a negated list item', 'Residents may not:\n• Smoke on the balcony.', 'Smoke on the balcony.'],
    ['a question answered with No', 'Can I bring a dog? No. Call us.', 'You can bring a dog.'],
    ['a field set to No', 'Pets allowed: No', 'Pets are allowed.'],
    ['another count', 'Take two tablets with food.', 'Take one tablet with food.'],
    ['another frequency', 'Take 5 mg twice a day.', 'Take 5 mg once daily.'],
    ['another unit prefix', 'The output is 5 mW.', 'The output is 5 MW.'],
    ['a dropped unit exponent', 'The area is 25 m².', 'The area is 25 m.'],
    ['another address', 'Write to help@example.com for sales.', 'Write to sales@example.com.'],
    ['a weaker quantifier', 'Some items can be returned.', 'All items can be returned.'],
    ['the rest of a copied fragment', 'If rent is late, Tenant owes $75.', 'Tenant owes $75.'],
    ['a trailing "only"', 'Smoking is permitted on the terrace only.', 'Smoking is permitted.'],
    ['an opening "only"', 'Only residents may use the gym.', 'Anyone may use the gym.'],
    ['a restricted subject', 'Members who joined early get a locker.', 'Members get a locker.'],
    ['a condition after "once"', 'Once the fee is paid, the key is issued.', 'The key is issued.'],
    ['a mere possibility', 'The drug can cause headaches.', 'The drug will cause headaches.'],
    [
      'a noun without the modifier',
      'Return the form by June 3.',
      'Return the signed form by June 3.',
    ],
    ['the opposite transfer', 'Acme paid $500 to Borel.', 'Acme received $500 from Borel.'],
    [
      'the opposite comparison',
      'Steel is heavier than tin.',
      'The report says tin is heavier than steel.',
    ],
    ['the opposite particle', 'Turn the switch off first.', 'Turn the switch on first.'],
    ['a demand for both', 'Bring a passport and a visa.', 'Bring a passport or a visa.'],
    ['a value without a limit', 'Payment is due on June 3.', 'Payment is due after June 3.'],
    ['another fraction', 'The dose is ½ tablet.', 'The dose is ¼ tablet.'],
    [
      'another subject',
      'Rent is $900. The deposit is refundable.',
      'Rent is $900 and is refundable.',
    ],
    [
      'another person',
      'Luis does the tiles and Karen does the wiring.',
      'Luis is doing the wiring.',
    ],
    ['the opposite voice', 'The insurer pays the clinic.', 'The insurer is paid by the clinic.'],
    [
      'the opposite direction',
      'The trust lent the charity $500.',
      'The charity lent $500 to the trust.',
    ],
    ['a question with no reply', 'Is the pool heated? Ask at the desk.', 'The pool is heated.'],
    [
      'a list under a negative title',
      'Not covered\n• Flood damage\n• Mold',
      'Flood damage is covered.',
    ],
  ])('find no support in %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('unverified');
  });
});

describe('checks on tables', () => {
  it.each([
    'The Ridge 600 weighs 7.8 kg.',
    'The minimum temperature of the Ridge 300 is −40 °C.',
    'The Ridge 300 has no Wi-Fi.',
    'Ridge 600 | 7.8 kg | −20 °C | 45 °C | Yes',
    'Model: Ridge 300, Weight: 3.6 kg, Min temperature: −40 °C, Max temperature: 60 °C, Wi-Fi: No.',
  ])('support %j', async (sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [TABLE]);

    expect(reasons).toEqual([]);
  });

  it.each([
    ['quantityNotFound', 'The minimum temperature of the Ridge 300 is 40 °C.'],
    ['tableCellMismatch', 'The Ridge 600 weighs 3.6 kg.'],
    ['tableCellMismatch', 'The minimum temperature of the Ridge 600 is 45 °C.'],
    ['tableCellMismatch', 'The Ridge 300 has Wi-Fi.'],
    ['addedClaim', 'The Ridge 300 is the heaviest model.'],
  ])('report %s for %j', async (expectedReason, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [TABLE]);

    expect(reasons).toContain(expectedReason);
  });

  it.each([
    ['Revenue from valves was $500 in 2025.', 'verified'],
    ['Revenue from valves was $500 in 2024.', 'unverified'],
  ])(
    'apply a merged header cell to each of its columns for %j',
    async (sentence, expectedStatus) => {
      const table =
        'Item | 2025 |  | 2024\n | Units | Revenue | Units | Revenue\nValves | 10 | $500 | 8 | $400';

      expect((await verifyTestAnswer(`${sentence} [S1]`, [table])).status).toBe(expectedStatus);
    },
  );

  it.each([
    ['The price of the valve is $22.50.', 'verified'],
    ['The price of the valve is $4.00.', 'unverified'],
  ])('read the columns from tableHeader for %j', async (sentence, expectedStatus) => {
    const passage = { tableHeader: 'Item | Price | Tax', text: 'Valve | $22.50 | $4.00' };

    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe(expectedStatus);
  });
});

describe('checks on the named source', () => {
  const passages = [
    { fileName: 'Lease agreement.pdf', page: 2, heading: 'Payments', text: 'The rent is $1,800.' },
    { fileName: 'Addendum scan.jpg', page: null, text: 'The rent is $1,950.' },
    { fileName: 'AX-200 datasheet.pdf', page: 4, text: 'The warranty lasts 24 months.' },
  ];

  it.each([
    'The addendum says the rent is $1,950. [S2]',
    'According to page 2 of the lease, the rent is $1,800. [S1]',
    'The Payments section states that the rent is $1,800. [S1]',
    'In AX-200 datasheet.pdf, the warranty lasts 24 months. [S3]',
    'The AX-200 warranty lasts 24 months. [S3]',
    'The lease says the rent is $1,800, but the addendum says $1,950. [S1][S2]',
  ])('support %j', async (rawText) => {
    expect((await verifyTestAnswer(rawText, passages)).reasons).toEqual([]);
  });

  it.each([
    ['sourceMismatch', 'The addendum says the rent is $1,800. [S1]'],
    ['sourceMismatch', 'In Lease agreement.pdf, the rent is $1,950. [S2]'],
    ['sourceMismatch', 'On page 4, the rent is $1,800. [S1]'],
    ['quantityNotFound', 'The rent is $1,950 in the lease and $1,800 in the addendum. [S1][S2]'],
  ])('report %s for %j', async (expectedReason, rawText) => {
    expect((await verifyTestAnswer(rawText, passages)).reasons).toContain(expectedReason);
  });
});

describe('checks against the question', () => {
  const passage = `The security deposit is $1,800. No animals are allowed. Guests may use the pool.
Notice must be delivered by hand. Either party may terminate with 60 days' written notice.`;

  it.each([
    ['What is the pet deposit?', 'The security deposit is $1,800.', 'questionMismatch'],
    ['What is the pet deposit?', 'The deposit is $1,800.', 'questionMismatch'],
    ['What is the pet deposit?', 'The pet deposit is $1,800.', 'wordReplaced'],
    ['Can I have a dog?', 'Yes. No animals are allowed.', 'answerMismatch'],
    ['Can guests use the pool?', 'No. Guests may use the pool.', 'answerMismatch'],
    ['Is the deposit $900?', 'Yes, the security deposit is $1,800.', 'answerMismatch'],
    ['Can I have a dog?', 'Yes.', 'noEvidence'],
  ])('reject for %j the answer %j', async (question, sentence, expectedReason) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [passage], { question });

    expect(reasons).toContain(expectedReason);
  });

  it.each([
    ['What is the deposit amount?', 'The security deposit is $1,800.'],
    ["What is the apartment's deposit?", 'The security deposit is $1,800.'],
    ['Can I have a dog?', 'No. No animals are allowed.'],
    ['Are animals prohibited?', 'Yes. No animals are allowed.'],
    ['Can I send it by email?', 'No. Notice must be delivered by hand.'],
    [
      'What is the termination notice period?',
      "Either party may terminate with 60 days' written notice.",
    ],
  ])('accept for %j the answer %j', async (question, sentence) => {
    expect((await verifyTestAnswer(`${sentence} [S1]`, [passage], { question })).reasons).toEqual(
      [],
    );
  });
});
