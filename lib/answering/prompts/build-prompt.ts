import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { Prompt } from '@/lib/services/local-model';
import { formatLocation } from '@/lib/threads/format-location';
import { shortenText } from '@/lib/threads/shorten-text';

import { INSTRUCTIONS, type PromptKind } from './instructions';

/** Everything in a prompt but its passages. */
export interface PromptTemplate {
  kind: PromptKind;
  question: string;
  /** Oldest first. */
  history: { question: string; answerText: string }[];
  subQuestions?: string[];
  sentenceLimit?: number;
}

const MAX_NAME_LENGTH = 120;
const MAX_EARLIER_QUESTION_LENGTH = 200;
const MAX_EARLIER_ANSWER_LENGTH = 500;

const LABEL_LOOKALIKES = /[[(【]\s?(S\d{1,4}(?:[,;–\s-]{1,3}S?\d{1,4}){0,9})\s?[\])】]/gi;
const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/**
 * Only the app's own lines start at the margin: file text is quoted with ">", and every other value
 * is one line after its field name. So no text can pose as a passage header or as the question.
 */
export function buildPrompt(template: PromptTemplate, passages: LabeledPassage[]): Prompt {
  const { kind, question, history, subQuestions = [], sentenceLimit } = template;
  const fields = [
    ...history.flatMap((turn) => [
      formatField('Earlier question', turn.question, MAX_EARLIER_QUESTION_LENGTH),
      formatField('Earlier answer', turn.answerText, MAX_EARLIER_ANSWER_LENGTH),
    ]),
    ...subQuestions.map((subQuestion) => formatField('Part of the question', subQuestion)),
    formatField('Sentence limit', sentenceLimit?.toString()),
    formatField('Question', question),
  ];
  return {
    instructions: INSTRUCTIONS[kind],
    input: [...passages.map(formatPassage), fields.filter(Boolean).join('\n')].join('\n\n'),
  };
}

export function formatPassage(passage: LabeledPassage): string {
  const text = [passage.tableHeader, passage.text].filter(Boolean).join('\n');
  const lines = escapeLabels(text).split(LINE_BREAKS);
  return [formatPassageHeader(passage), ...lines.map((line) => `> ${line}`)].join('\n');
}

/** The prompt text that must never appear in an answer. */
export function listScaffoldTexts({ instructions, input }: Prompt): string[] {
  const ownLines = input.split('\n').filter((line) => /^(?!>|Earlier answer: )./.test(line));
  return [instructions, ...ownLines];
}

function formatPassageHeader(passage: LabeledPassage): string {
  const fields = [
    formatField('File', passage.fileName, MAX_NAME_LENGTH),
    formatLocation({ ...passage, heading: null }),
    formatField('Section', passage.heading, MAX_NAME_LENGTH),
  ];
  return `[${passage.label}] ${fields.filter(Boolean).join('; ')}`;
}

/** Returns "" for a missing or empty value. */
function formatField(name: string, value: string | null | undefined, maxLength = Infinity): string {
  return value ? `${name}: ${escapeLabels(shortenText(value, maxLength))}` : '';
}

/** Rewrites "[S2]" as “S2”, so that a model that copies it does not cite passage S2. */
function escapeLabels(text: string): string {
  return text.replace(LABEL_LOOKALIKES, '“$1”');
}
