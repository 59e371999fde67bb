import { parseArgs } from 'node:util';

import { createIncomingFile } from '@/dev/node/node-file-store';
import { askQuestion } from '@/lib/answering/ask-question';
import type { QuestionRequest } from '@/lib/answering/question-request';
import { listDocuments } from '@/lib/database/document-repository';
import { importFiles } from '@/lib/importing/import-files';
import { createLibrary } from '@/lib/libraries/library-operations';
import type { Runtime } from '@/lib/runtime/runtime';
import { formatAnswerWithSources } from '@/lib/threads/format-markdown';
import { getRunDetail } from '@/lib/threads/get-run-detail';
import { ANSWER_MODES, type AnswerMessage, type RunDetail } from '@/lib/threads/message';

import { runScript, UsageError } from './support/run-script';
import { runWithTemporaryRuntime } from './support/run-with-temporary-runtime';

const USAGE = `Usage: npm run -s ask -- [--json] [--mode ${ANSWER_MODES.join('|')}] --question TEXT [--question TEXT...] FILE...`;

interface AnsweredQuestion {
  answer: AnswerMessage;
  detail: RunDetail;
}

/** Reports each file that could not be imported on stderr. Returns the library's identifier. */
async function importLibrary(runtime: Runtime, filePaths: string[]): Promise<string> {
  const library = await createLibrary(runtime, { name: 'Temporary', storageMode: 'local' });
  if (library.kind === 'failure') throw new Error(`createLibrary failed: ${library.reason}`);

  const files = filePaths.map((filePath) => createIncomingFile(filePath));
  for (const { fileName, ...result } of await importFiles(runtime, library.value.id, files)) {
    const reason = result.kind === 'refused' ? result.reason : result.kind;
    if (reason !== 'queued') console.error(`${fileName} was not imported: ${reason}`);
  }
  await runtime.importQueue.waitUntilIdle();

  const documents = await listDocuments(runtime.database, library.value.id);
  for (const { fileName, error } of documents) {
    if (error) console.error(`${fileName} was not imported: ${error}`);
  }
  if (documents.every(({ error }) => error)) throw new UsageError('No FILE could be imported');
  return library.value.id;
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
    const threadId = runtime.services.createUuid();
    for (const question of values.question) {
      const answered = await answerQuestion(runtime, { libraryId, threadId, question, mode });
      console.log(values.json ? formatJson(answered) : formatReport(question, answered));
    }
  });
});
