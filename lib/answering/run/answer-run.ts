import type { AnswerOptions } from '@/lib/answering/question-request';
import { getSourceDocuments } from '@/lib/database/source-text-repository';
import { findThread } from '@/lib/database/thread-repository';
import type { DocumentSpan, LibraryDocument } from '@/lib/documents/document';
import { listLibraryDocuments } from '@/lib/documents/list-library-documents';
import type { AppContext } from '@/lib/runtime/app-context';
import type { GenerationRequest, GenerationResult, LocalModel } from '@/lib/services/local-model';
import type { AnswerMode } from '@/lib/threads/message';
import type { StoredMessage, StoredWarning } from '@/lib/threads/stored-answer';
import type { Thread } from '@/lib/threads/thread';

import { loadHistory, type Turn } from './load-history';
import { createProgressTracker, type ProgressTracker } from './progress-tracker';

/** A saved question, and the message that receives its answer. */
export interface PendingTurn {
  thread: Thread;
  questionMessage: StoredMessage;
  answerMessage: StoredMessage;
}

/** The state that the steps of one answer share. */
export interface AnswerRun extends ProgressTracker {
  /** Its `localModel` counts calls, and makes none once the run has stopped. */
  context: AppContext;
  thread: Thread;
  question: string;
  mode: AnswerMode;
  chosenPassage: DocumentSpan | null;
  abortController: AbortController;
  requestCloudConsent: AnswerOptions['requestCloudConsent'];
  isModelReady: boolean;
  /** The thread's documents, including those that search cannot see yet. */
  selectedDocuments: LibraryDocument[];
  searchableDocuments: LibraryDocument[];
  history: Turn[];
  /** The documents whose text the run's prompts may contain. */
  promptDocumentIds: string[];
  warnings: StoredWarning[];
  modelCallCount: number;
  sentChars: number | null;
}

export async function createAnswerRun(
  context: AppContext,
  { thread, questionMessage, answerMessage }: PendingTurn,
  options: AnswerOptions & { abortController: AbortController },
): Promise<AnswerRun> {
  const { database, services } = context;
  const tracker = createProgressTracker(services.clock, options.onProgress);
  const documents = await listLibraryDocuments(database, thread.libraryId);
  const selectedDocuments = documents.filter(({ id }) => isSelected(thread, id));
  const searchableDocuments = selectedDocuments.filter(({ isSearchable }) => isSearchable);
  const localModel = replaceGenerateText(services.localModel, async (request) => {
    if (await checkIfStopped(run)) return { kind: 'failure', reason: 'cancelled' };
    run.modelCallCount++;
    return services.localModel.generateText(request);
  });
  const run: AnswerRun = {
    ...tracker,
    context: { ...context, services: { ...services, localModel } },
    thread,
    question: questionMessage.text,
    mode: answerMessage.mode,
    chosenPassage: answerMessage.content.chosenPassage,
    abortController: options.abortController,
    requestCloudConsent: options.requestCloudConsent,
    isModelReady: (await services.localModel.getStatus()) === 'ready',
    selectedDocuments,
    searchableDocuments,
    history: await loadHistory(database, questionMessage, listIds(searchableDocuments)),
    promptDocumentIds: [],
    warnings: listDocumentWarnings(selectedDocuments.filter(({ isSearchable }) => !isSearchable)),
    modelCallCount: 0,
    sentChars: null,
  };
  return run;
}

/**
 * Called before text goes to any model. Returns true after Stop, and itself stops a run whose
 * thread was deleted, or one of whose documents was deleted or deselected, since it began.
 */
export async function checkIfStopped(run: AnswerRun): Promise<boolean> {
  const { database } = run.context;
  const thread = await findThread(database, run.thread.id);
  const documents = await getSourceDocuments(database, run.promptDocumentIds);
  const isIntact =
    thread && run.promptDocumentIds.every((id) => documents.has(id) && isSelected(thread, id));
  if (!isIntact) run.abortController.abort();
  return run.abortController.signal.aborted;
}

export function listIds(documents: LibraryDocument[]): string[] {
  return documents.map(({ id }) => id);
}

function isSelected(thread: Thread, documentId: string): boolean {
  return thread.documentIds?.includes(documentId) ?? true;
}

function listDocumentWarnings(unsearchableDocuments: LibraryDocument[]): StoredWarning[] {
  const importing = unsearchableDocuments.filter(({ status }) => status !== 'failed');
  const failed = unsearchableDocuments.filter(({ status }) => status === 'failed');
  return [
    { kind: 'documentsImporting' as const, documentIds: listIds(importing) },
    { kind: 'documentsFailed' as const, documentIds: listIds(failed) },
  ].filter(({ documentIds }) => documentIds.length > 0);
}

function replaceGenerateText(
  model: LocalModel,
  generateText: (request: GenerationRequest) => Promise<GenerationResult>,
): LocalModel {
  return {
    getStatus: () => model.getStatus(),
    enableModel: () => model.enableModel(),
    getContextSize: () => model.getContextSize(),
    countTokens: (text) => model.countTokens(text),
    generateText,
  };
}
