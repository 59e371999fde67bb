import { hasRequestedValue, lacksRequiredValue } from '@/lib/answering/requests/requested-value';

it.each([
  ['When do I get it back?', 'It is returned within 21 days.', true],
  ['When do I get it back?', 'It earns interest at 1.5% a year.', false],
  ['How long is the notice period?', 'Give sixty (60) days of notice.', true],
  ['How many keys are there?', 'Each party keeps its keys.', false],
])('hasRequestedValue("%s", "%s") is %s', (question, text, expected) => {
  expect(hasRequestedValue(question, text)).toBe(expected);
});

it.each([
  ['What is the phone number?', 'Call the office within 7 days.', true],
  ['What is the phone number?', 'Call 555-0142.', false],
  ['How long does it last?', 'It lasts until the project ends.', false],
  ['When is it due?', 'It is due on signing.', false],
])('lacksRequiredValue("%s", "%s") is %s', (question, text, expected) => {
  expect(lacksRequiredValue(question, text)).toBe(expected);
});
