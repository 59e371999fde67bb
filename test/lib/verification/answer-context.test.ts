import { verifyTestAnswer } from './verify-test-answer';

describe('checks on short answers', () => {
  it.each([
    [
      'a bare value of something else',
      'The rent is $900. The deposit is $1,800.',
      'What is the rent?',
      '$1,800',
    ],
    [
      'the value of another case',
      'The deductible is $1,000 for fire and $500 for theft.',
      'What is the deductible for theft?',
      'The deductible is $1,000.',
    ],
    [
      'the value of another column',
      'Parameter | Typ | Max\nCurrent | 2 A | 3 A',
      'What is the maximum current?',
      'The current is 2 A.',
    ],
    [
      'the other party',
      'Landlord pays for water. Tenant pays for gas.',
      'Who pays for water?',
      'The Tenant.',
    ],
  ])('reject %s', async (_, passage, question, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage], { question });

    expect(status).toBe('unverified');
  });

  it.each([
    [
      'the asked value',
      'The rent is $900. The deposit is $1,800.',
      'What is the rent?',
      'It is $900.',
    ],
    [
      'the asked party',
      'Landlord pays for water. Tenant pays for gas.',
      'Who pays for water?',
      'The Landlord.',
    ],
  ])('accept %s', async (_, passage, question, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage], { question });

    expect(status).toBe('verified');
  });
});

describe('checks on an opening Yes or No', () => {
  it.each([
    [
      'Yes before a dash and a denial',
      'No animals are allowed.',
      'Can I have a dog?',
      'Yes—no animals are allowed.',
    ],
    [
      'a synonym of Yes before a denial',
      'No animals are allowed.',
      'Can I have a dog?',
      'Sure, no animals are allowed.',
    ],
    [
      'Yes without content',
      'No animals are allowed. You can use the pool.',
      'Can I have a dog?',
      'Yes, you can.',
    ],
    [
      'Yes about something else',
      'Cats are allowed. Dogs are not allowed.',
      'Can I have a dog?',
      'Yes, cats are allowed.',
    ],
    [
      'Yes for an amount over the limit',
      'Guests may stay up to 14 days.',
      'Can guests stay 20 days?',
      'Yes, guests may stay up to 14 days.',
    ],
    [
      'No for an amount within the limit',
      'Guests may stay up to 14 days.',
      'Can guests stay 10 days?',
      'No, guests may stay up to 14 days.',
    ],
    ['No before a permission', 'Pets are allowed.', 'Can I have a dog?', 'No. Pets are allowed.'],
  ])('reject %s', async (_, passage, question, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage], { question });

    expect(status).toBe('unverified');
  });

  it.each([
    [
      'Yes before a broader permission',
      'Pets are allowed.',
      'Can I have a dog?',
      'Yes, pets are allowed.',
    ],
    [
      'No for an amount over the limit',
      'Guests may stay up to 14 days.',
      'Can guests stay 20 days?',
      'No, guests may stay up to 14 days.',
    ],
  ])('accept %s', async (_, passage, question, sentence) => {
    const { status } = await verifyTestAnswer(`${sentence} [S1]`, [passage], { question });

    expect(status).toBe('verified');
  });
});
