import { askQuestion } from '@/lib/answering/ask-question';
import type { AnswerOptions, QuestionRequest } from '@/lib/answering/question-request';
import type { Plan } from '@/lib/services/billing';
import type { Services } from '@/lib/services/services';
import { getRunDetail } from '@/lib/threads/get-run-detail';
import type { AnswerMessage } from '@/lib/threads/message';
import { FakeLocalModel } from '@/test/fakes/fake-local-model';
import type { TestFiles } from '@/test/support/import-test-files';
import { createLibraryRuntime } from '@/test/support/library-runtime';

import { LEASE } from './test-documents';

type AskOverrides = Partial<QuestionRequest> & AnswerOptions;

/** A library, a FakeLocalModel and one thread to ask in. */
export async function createChat(
  files: TestFiles = { 'Lease.md': LEASE },
  setup: { plan?: Plan; services?: Partial<Services> } = {},
) {
  const model = new FakeLocalModel();
  const services = { localModel: model, ...setup.services };
  const environment = await createLibraryRuntime({ ...setup, files, services });
  const { runtime, library } = environment;
  const threadId = runtime.services.createUuid();

  function submitQuestion(question: string, overrides: AskOverrides = {}) {
    const request = { libraryId: library.id, threadId, question, mode: 'standard' as const };
    return askQuestion(runtime, { ...request, ...overrides }, overrides);
  }

  /** Returns the saved answer with its run detail. Throws on a rejection or an exception. */
  async function getAnswerTo(question: string, overrides: AskOverrides = {}) {
    const result = await submitQuestion(question, overrides);
    if (result.kind === 'rejected') throw new Error(`question was rejected: ${result.reason}`);
    if (result.error) throw result.error;
    return { ...result.message, detail: (await getRunDetail(runtime, result.message.id))! };
  }

  return { ...environment, model, threadId, submitQuestion, getAnswerTo };
}

export function listCitedFileNames({ citations }: AnswerMessage) {
  return [...new Set(citations.map(({ source }) => source?.fileName))].sort();
}

export function listCitedPages({ citations }: AnswerMessage) {
  return [...new Set(citations.map(({ source }) => source!.page!))];
}
