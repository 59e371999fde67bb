import { classifyFollowUp } from '@/lib/answering/requests/classify-follow-up';

const QUESTIONS_BY_KIND = {
  continuation: [
    'Why?',
    'how come',
    'Explain that more simply',
    'What does that mean?',
    'in plain English please',
    "I don't understand",
    'How much?',
    '为什么？',
  ],
  reference: [
    'When does it start?',
    'Can I send it by email?',
    'Where did he live?',
    'Is that refundable?',
    'Which one is cheaper?',
    'Can the landlord raise it?',
    'What happens if I pay it late?',
  ],
  ellipsis: ['What about cats?', 'and the deposit?', 'Any exceptions?'],
  standalone: [
    'What is the rent?',
    'Where is the key?',
    'Is there a rule that bans pets?',
    'What is the deposit and when is it refunded?',
    'Can the landlord enter when he wants?',
    'Who signed this contract?',
    'Is it allowed to smoke on the balcony?',
    'How much does it cost to replace a key?',
    'Android requirements',
    '🐶',
  ],
};

describe.each(Object.entries(QUESTIONS_BY_KIND))('%s', (expectedKind, questions) => {
  it.each(questions)('is the kind of "%s"', (question) => {
    expect(classifyFollowUp(question)).toBe(expectedKind);
  });
});
