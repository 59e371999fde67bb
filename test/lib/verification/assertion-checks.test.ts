import { verifyTestAnswer } from './verify-test-answer';

describe('checks for text that a passage does not assert', () => {
  it.each([
    ['a struck-through sentence', '~~The rent is $900.~~ The rent is $950.', 'The rent is $900.'],
    ['a struck-through value', 'The rent is ~~$900~~ $950.', 'The rent is $900.'],
    ['an unchecked option', '☐ Pets are allowed\n☑ Smoking is prohibited', 'Pets are allowed.'],
    ['an option before an unchecked box', 'Pets allowed ☐', 'Pets are allowed.'],
    ['a condition stated as a fact', 'If the rent is $900, the fee is $45.', 'The rent is $900.'],
    ['an example', 'Example: The rent is $900.', 'The rent is $900.'],
    ['an allegation', 'Omar alleges that the driver was drunk.', 'The driver was drunk.'],
    ['a refused action', 'Acme refused to pay the invoice.', 'Acme paid the invoice.'],
    ['an intention', 'The trust plans to open a shelter.', 'The trust opened a shelter.'],
    ['a quoted question', 'She asked, "Is the pool heated?" Nobody knew.', 'The pool is heated.'],
    [
      'a question that its reply evades',
      'Is parking free? Parking is outside.',
      'Parking is free.',
    ],
    ['a copied question', 'Is parking free? No. It costs $40.', 'Is parking free?'],
    [
      'a sentence under a negated title',
      'Not covered\nDamage caused by flood.',
      'Damage caused by flood is covered.',
    ],
  ])('reject %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('unverified');
  });

  it.each([
    [
      'the value that replaces a struck-through one',
      'The rent is ~~$900~~ $950.',
      'The rent is $950.',
    ],
    [
      'a lettered item of a list',
      'Whereas:\n(B) The parties share data.',
      '(B) The parties share data.',
    ],
    ['a checked option', '☑ Pets are allowed\n☐ Smoking is allowed', 'Pets are allowed.'],
    [
      'an allegation stated as one',
      'Omar alleges that the driver was drunk.',
      'Omar alleged that the driver was drunk.',
    ],
  ])('accept %s', async (_, passage, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage]);

    expect(status).toBe('verified');
  });
});

describe('a passage that starts inside a sentence or a list', () => {
  it.each([
    ['pets are allowed in the building. Rent is due monthly.', 'Pets are allowed in the building.'],
    ['• Keep pets\n• Smoke on the balcony', 'You may smoke on the balcony.'],
  ])('%j does not support %j', async (text, sentence) => {
    const { reasons } = await verifyTestAnswer(`${sentence} [S1]`, [{ text, startOffset: 700 }]);

    expect(reasons).toEqual(['conditionDropped']);
  });

  it('supports its complete sentences', async () => {
    const passage = { text: 'sublet the apartment. Rent is due monthly.', startOffset: 700 };

    const { status } = await verifyTestAnswer('Rent is due monthly. [S1]', [passage]);

    expect(status).toBe('verified');
  });
});
