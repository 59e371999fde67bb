import { buildPrompt } from '@/lib/answering/prompts/build-prompt';
import { fitTemplate } from '@/lib/answering/prompts/fit-prompts';
import { MAX_SUB_QUESTION_COUNT } from '@/lib/answering/prompts/instructions';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { generateText } from '@/lib/answering/run/generate-text';
import { listCitedDocumentIds, type Turn } from '@/lib/answering/run/load-history';

const OUTPUT_TOKEN_COUNT = 128;
const MAX_SUB_QUESTION_LENGTH = 200;
const LINE_PREFIX = /^(?:[-*•\s]|\d+[.)]|(?:sub-?)?question\s?\d*:)+/i;

/** Returns no sub-questions in Standard, without a model, or when the model fails. */
export async function splitQuestion(run: AnswerRun, history: Turn[]): Promise<string[]> {
  if (run.mode === 'standard' || !run.isModelReady) return [];
  const { template, maxOutputTokens, freeTokenCount } = await fitTemplate(
    run.context.services.localModel,
    { kind: 'split', question: run.question, history },
    { outputTokenCount: OUTPUT_TOKEN_COUNT },
  );
  if (freeTokenCount < 0) return [];

  run.promptDocumentIds = listCitedDocumentIds(history);
  run.reportProgress({ stage: 'splitting' });
  const result = await generateText(run, { prompt: buildPrompt(template, []), maxOutputTokens });
  const subQuestions = result.kind === 'success' ? parseSubQuestions(result.value) : [];
  run.reportProgress({ stage: 'searching', subQuestions });
  return subQuestions;
}

/** Keeps only the lines that are questions: small models add preambles and answers. */
function parseSubQuestions(reply: string): string[] {
  const questions = reply
    .split('\n')
    .map((line) => line.replaceAll('**', '').replace(LINE_PREFIX, '').trim())
    .filter((line) => /.[?？؟]$/.test(line) && line.length <= MAX_SUB_QUESTION_LENGTH);
  return [...new Set(questions)].slice(0, MAX_SUB_QUESTION_COUNT);
}
