import { findMessage, listPrecedingMessages } from '@/lib/database/message-repository';
import { findThread } from '@/lib/database/thread-repository';
import type { AppContext } from '@/lib/runtime/app-context';
import type { MessageRecord } from '@/lib/threads/store-message';
import type { StoredMessage } from '@/lib/threads/stored-answer';

import type { AnswerOptions, AskResult } from './question-request';
import type { PendingTurn } from './run/answer-run';
import { runExclusively } from './run/run-exclusively';
import { finishTurn, isWrittenAnswer, runTurn, saveAnswer } from './run/run-turn';

interface AnswerReference {
  threadId: string;
  messageId: string;
}

/**
 * Answers the same question again and replaces the answer in place. The earlier answer stays
 * stored until a new one is ready, so that Stop, a failure or a crash loses nothing.
 */
export async function retryAnswer(
  context: AppContext,
  reference: AnswerReference,
  options: AnswerOptions = {},
): Promise<AskResult> {
  const turn = await loadTurn(context, reference);
  if (!turn) return { kind: 'rejected', reason: 'threadDeleted' };

  const { id: answerId, threadId, mode } = turn.answerMessage;
  return runExclusively(context, { threadId, answerId, mode }, async () => {
    const record = await runTurn(context, turn, options);
    if (isWorseAnswer(record, turn.answerMessage)) {
      return { kind: 'rejected', reason: 'retryFailed' };
    }
    await saveAnswer(context, record);
    return finishTurn(context, record);
  });
}

async function loadTurn(
  { database }: AppContext,
  { threadId, messageId }: AnswerReference,
): Promise<PendingTurn | null> {
  const thread = await findThread(database, threadId);
  const answerMessage = await findMessage(database, messageId);
  if (!thread || answerMessage?.threadId !== threadId || answerMessage.role === 'user') return null;
  const [questionMessage] = await listPrecedingMessages(database, answerMessage, 1);
  return { thread, questionMessage, answerMessage };
}

function isWorseAnswer({ message }: MessageRecord, earlierMessage: StoredMessage): boolean {
  if (earlierMessage.status !== 'complete') return false;
  const isQuoted = message.route === 'none' && message.content.abstention === null;
  return message.status !== 'complete' || (isQuoted && isWrittenAnswer(earlierMessage));
}
