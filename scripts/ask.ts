import { parseArgs } from 'node:util';

import { askQuestion } from '@/lib/answering/ask-question';
import type { QuestionRequest } from '@/lib/answering/question-request';
import { listSearchableDocumentIds } from '@/lib/database/chunk-repository';
import type { Runtime } from '@/lib/runtime/runtime';
import { formatAnswerWithSources } from '@/lib/threads/format-markdown';
import { getRunDetail } from '@/lib/threads/get-run-detail';
import { ANSWER_MODES, type AnswerMessage, type RunDetail } from '@/lib/threads/message';

import { importLibrary } from './support/import-library';
import { runScript, UsageError } from './support/run-script';
import { runWithTemporaryRuntime } from './support/run-with-temporary-runtime';

const USAGE = `Usage: npm run -s ask -- [--json] [--mode ${ANSWER_MODES.join('|')}] --question TEXT [--question TEXT...] FILE...`;

interface AnsweredQuestion {
  answer: AnswerMessage;
  detail: RunDetail;
}

async function answerQuestion(
  runtime: Runtime,
  request: QuestionRequest,
): Promise<AnsweredQuestion> {
  const result = await askQuestion(runtime, request);
  if (result.kind === 'rejected') throw new UsageError(`--question was rejected: ${result.reason}`);
  const detail = await getRunDetail(runtime, result.message.id);
  if (!detail) throw result.error;
  return { answer: result.message, detail };
}

function formatJson({ answer, detail }: AnsweredQuestion): string {
  return JSON.stringify({
    text: answer.text,
    abstained: answer.abstention !== null,
    route: answer.route,
    verification: answer.verification,
    retrievalQuality: detail.retrievalQuality,
    modelCallCount: detail.modelCallCount,
    citations: answer.citations.map(({ label }) => {
      const source = detail.passages.find((passage) => passage.label === label)?.source;
      return { label, fileName: source?.fileName, page: source?.page, passageText: source?.text };
    }),
  });
}

function formatReport(question: string, { answer, detail }: AnsweredQuestion): string {
  const facts = [
    `verification: ${answer.verification}`,
    `route: ${answer.route}`,
    `retrieval quality: ${detail.retrievalQuality}`,
    `model calls: ${detail.modelCallCount}`,
    ...answer.warnings.map(({ kind }) => `warning: ${kind}`),
  ];
  return `> ${question}\n\n${formatAnswerWithSources(answer)}\n\n(${facts.join(', ')})\n`;
}

runScript(async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: {
      json: { type: 'boolean', default: false },
      mode: { type: 'string', default: 'standard' },
      question: { type: 'string', multiple: true, default: [] },
    },
    allowPositionals: true,
  });
  const mode = ANSWER_MODES.find((name) => name === values.mode);
  if (!mode || values.question.length === 0 || filePaths.length === 0) throw new UsageError(USAGE);

  await runWithTemporaryRuntime(async (runtime) => {
    const libraryId = await importLibrary(runtime, filePaths);
    const documentIds = await listSearchableDocumentIds(runtime.database, libraryId);
    if (documentIds.length === 0) throw new UsageError('No FILE could be imported');

    const threadId = runtime.services.createUuid();
    for (const question of values.question) {
      const answered = await answerQuestion(runtime, { libraryId, threadId, question, mode });
      console.log(values.json ? formatJson(answered) : formatReport(question, answered));
    }
  });
});
