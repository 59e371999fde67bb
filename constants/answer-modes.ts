import type { AnswerMode } from '@/lib/threads/message';

export const ANSWER_MODE_TEXT: Record<AnswerMode, { label: string; description: string }> = {
  standard: { label: 'Standard', description: 'Quickest. Best for a date, a clause or a value.' },
  deepThink: { label: 'Deep Think', description: 'Splits your question and reads twice as much.' },
  maximum: { label: 'Maximum', description: 'Reads the most, and takes the longest.' },
};
