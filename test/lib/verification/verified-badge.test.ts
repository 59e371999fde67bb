import { createChat } from '@/test/lib/answering/create-chat';

const LEASE = `# Lease

The rent is ~~$900~~ $950. The deposit is $1,800. It is refundable.`;

describe('askQuestion with a model that accepts every sentence', () => {
  it.each([
    ['verified', 'The rent is $950. [S1]'],
    ['unverified', 'The rent is $900. [S1]'],
    ['unverified', '$1,800 [S1]'],
    ['unverified', 'The rent is $950. [S1] It is refundable. [S1]'],
  ])('returns %s for the reply %j', async (expectedStatus, reply) => {
    const { model, getAnswerTo } = await createChat({ 'Lease.md': LEASE });
    model.queueReplies('answer', reply);
    model.queueReplies('entailment', (verdicts) => verdicts.replace(/: \w+/g, '. Yes'));

    const answer = await getAnswerTo('What is the rent?');

    expect(answer.verification).toBe(expectedStatus);
  });
});
