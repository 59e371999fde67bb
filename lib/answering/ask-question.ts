import { upsertMessage } from '@/lib/database/message-repository';
import { findThread, insertThread, updateThread } from '@/lib/database/thread-repository';
import type { DocumentSpan } from '@/lib/documents/document';
import type { AppContext } from '@/lib/runtime/app-context';
import type { MessageRecord } from '@/lib/threads/store-message';
import type { StoredMessage } from '@/lib/threads/stored-answer';
import type { Thread } from '@/lib/threads/thread';
import { createThreadTitle } from '@/lib/threads/thread-title';

import {
  MAX_QUESTION_LENGTH,
  type AnswerOptions,
  type AskResult,
  type QuestionRequest,
} from './question-request';
import type { PendingTurn } from './run/answer-run';
import { runExclusively } from './run/run-exclusively';
import { finishTurn, getTimestampNotBefore, runTurn, saveAnswer } from './run/run-turn';

/** Saves the question at once, then its answer. Throws only when storage itself fails. */
export async function askQuestion(
  context: AppContext,
  request: QuestionRequest,
  options: AnswerOptions = {},
): Promise<AskResult> {
  // SQLite bindings end a string at its first NUL.
  const question = request.question.replaceAll('\0', '').trim();
  if (question === '') return { kind: 'rejected', reason: 'emptyQuestion' };
  if (question.length > MAX_QUESTION_LENGTH) return { kind: 'rejected', reason: 'questionTooLong' };

  const answerId = context.services.createUuid();
  return runExclusively(context, { ...request, answerId }, async () => {
    const turn = await startTurn(context, { ...request, question }, answerId);
    if (!turn) return { kind: 'rejected', reason: 'threadDeleted' };
    context.events.emit('dataChanged', 'threads');
    return answerTurn(context, turn, options);
  });
}

async function answerTurn(
  context: AppContext,
  turn: PendingTurn,
  options: AnswerOptions,
): Promise<AskResult> {
  let record: MessageRecord;
  try {
    record = await runTurn(context, turn, options);
    await saveAnswer(context, record);
  } catch (error) {
    return failTurn(context, turn, error);
  }
  return finishTurn(context, record);
}

async function failTurn(
  context: AppContext,
  turn: PendingTurn,
  error: unknown,
): Promise<AskResult> {
  const message: StoredMessage = { ...turn.answerMessage, status: 'failed' };
  const record = { message, citations: [], runDetail: null };
  await saveAnswer(context, record);
  const result = await finishTurn(context, record);
  return result.kind === 'answered' ? { ...result, error } : result;
}

/** Saves the question and a pending answer. Returns null when the library no longer exists. */
function startTurn(
  context: AppContext,
  request: QuestionRequest,
  answerId: string,
): Promise<PendingTurn | null> {
  return context.database.runTransaction(async (transaction) => {
    const storedThread = await findThread(transaction, request.threadId);
    const createdAt = getTimestampNotBefore(context, storedThread?.updatedAt);
    const thread = storedThread ?? createThread(request, createdAt);
    const isSaved = storedThread
      ? await updateThread(transaction, thread.id, { updatedAt: createdAt })
      : await insertThread(transaction, thread);
    if (!isSaved) return null;

    const questionMessage = createQuestionMessage(
      request,
      context.services.createUuid(),
      createdAt,
    );
    const answerMessage = createPendingAnswer(questionMessage, answerId, request.chosenPassage);
    await upsertMessage(transaction, questionMessage);
    await upsertMessage(transaction, answerMessage);
    return { thread, questionMessage, answerMessage };
  });
}

function createThread(request: QuestionRequest, updatedAt: string): Thread {
  return {
    id: request.threadId,
    libraryId: request.libraryId,
    title: createThreadTitle(request.question),
    cloudAlways: false,
    documentIds: request.documentIds ?? null,
    updatedAt,
  };
}

function createQuestionMessage(
  { threadId, question, mode }: QuestionRequest,
  id: string,
  createdAt: string,
): StoredMessage {
  return {
    id,
    threadId,
    role: 'user',
    text: question,
    mode,
    status: 'complete',
    route: 'none',
    verification: 'notChecked',
    content: { blocks: [], abstention: null, coverage: null, chosenPassage: null },
    createdAt,
  };
}

function createPendingAnswer(
  questionMessage: StoredMessage,
  id: string,
  span: DocumentSpan | undefined,
): StoredMessage {
  // Callers pass whole passages, whose text must not be stored.
  const chosenPassage = span && {
    documentId: span.documentId,
    sha256: span.sha256,
    startOffset: span.startOffset,
    endOffset: span.endOffset,
  };
  const content = { ...questionMessage.content, chosenPassage: chosenPassage ?? null };
  return { ...questionMessage, id, role: 'assistant', text: '', status: 'pending', content };
}
