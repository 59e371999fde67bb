import type {
  Finding,
  NotCheckedReason,
  UnsupportedReason,
} from '@/lib/verification/sentence-check';

/** Each clause completes "This sentence isn't backed by its source: …". `subject` is the excerpt. */
const FINDING_CLAUSES: Record<UnsupportedReason, (subject: string) => string> = {
  noEvidence: () => 'no passage says this',
  lowCoverage: () => 'much of it isn’t in the passage',
  quantityNotFound: (subject) => `${subject} isn’t in the passage`,
  nameNotFound: (subject) => `${subject} isn’t in the passage`,
  addedClaim: (subject) => `${subject} isn’t in the passage`,
  quantityMismatch: (subject) => `the passage gives ${subject} for something else`,
  nameMismatch: (subject) => `the passage doesn’t say this about ${subject}`,
  tableCellMismatch: (subject) => `${subject} is from another row or column`,
  termSwapped: (subject) => `the passage doesn’t say this about ${subject}`,
  wordReplaced: (subject) => `the passage has other words in place of ${subject}`,
  negationMismatch: () => 'the passage may say the opposite',
  antonymMismatch: () => 'the passage may say the opposite',
  modalityMismatch: () => 'the passage differs on whether this is required or allowed',
  comparatorMismatch: () => 'the passage sets the limit differently',
  conditionDropped: () => 'it leaves out a condition in the passage',
  roleReversed: () => 'the passage has it the other way around',
  sourceMismatch: () => 'it names a different source from the one that says this',
  questionMismatch: () => 'the passage is about something other than what you asked',
  answerMismatch: () => 'its yes or no doesn’t follow from the passage',
  modelRejected: () => 'a second reading didn’t confirm it',
};

export const NOT_CHECKED_MESSAGES: Record<NotCheckedReason, string> = {
  timeout: 'The check ran out of time.',
  cancelled: 'You stopped the answer before it was checked.',
  modelFailed: 'The model couldn’t run the check.',
  unparsableReply: 'The check gave no clear result.',
  unsupportedLanguage: 'Ibid can’t check sentences in this language.',
  quoted: 'Quoted word for word from the file.',
};

export function describeFinding({ reason, excerpt }: Finding): string {
  return FINDING_CLAUSES[reason](excerpt === null ? 'part of it' : `“${excerpt}”`);
}
