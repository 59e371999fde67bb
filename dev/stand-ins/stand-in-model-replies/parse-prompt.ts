import { INSTRUCTIONS, type PromptKind } from '@/lib/answering/prompts/instructions';
import type { Prompt } from '@/lib/services/local-model';

export interface PromptPassage {
  label: string;
  fileName: string;
  section: string;
  text: string;
}

export interface ParsedPrompt {
  kind: PromptKind;
  question: string;
  /** Oldest first. */
  earlierQuestions: string[];
  earlierAnswers: string[];
  subQuestions: string[];
  sentenceLimit: number;
  passages: PromptPassage[];
}

const PASSAGES = /^\[(S\d+)\] File: ([^;\n]*)([^\n]*)((?:\n>[^\n]*)+)/gm;

/** Reads back what `buildPrompt` wrote. */
export function parsePrompt({ instructions, input }: Prompt): ParsedPrompt {
  const readField = (name: string): string[] =>
    Array.from(input.matchAll(new RegExp(`^${name}: (.+)`, 'gm')), ([, value]) => value);
  const kinds = Object.keys(INSTRUCTIONS) as PromptKind[];
  return {
    kind: kinds.find((kind) => INSTRUCTIONS[kind] === instructions) ?? 'answer',
    question: readField('Question')[0] ?? '',
    earlierQuestions: readField('Earlier question'),
    earlierAnswers: readField('Earlier answer'),
    subQuestions: readField('Part of the question'),
    sentenceLimit: Number(readField('Sentence limit')[0] ?? 1),
    passages: Array.from(input.matchAll(PASSAGES), ([, label, fileName, details, body]) => ({
      label,
      fileName,
      section: details.split('; Section: ')[1] ?? '',
      text: body.replace(/\n> ?/g, '\n').slice(1),
    })),
  };
}
