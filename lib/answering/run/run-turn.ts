import type { AnswerOptions, AskResult } from '@/lib/answering/question-request';
import { subscribeToAbort } from '@/lib/async/abort';
import { updateThread } from '@/lib/database/thread-repository';
import { spendMaximumUse } from '@/lib/plans/maximum-usage';
import type { AppContext } from '@/lib/runtime/app-context';
import { recordRun } from '@/lib/telemetry/record-run';
import { getAnswer } from '@/lib/threads/list-messages';
import { storeMessage, type MessageRecord } from '@/lib/threads/store-message';
import type { StoredMessage } from '@/lib/threads/stored-answer';

import { createAnswerRun, type PendingTurn } from './answer-run';
import { createMessageRecord } from './create-message-record';
import { draftAnswer } from './draft-answer';

/** Runs the pipeline for one question. It writes no message. */
export async function runTurn(
  context: AppContext,
  turn: PendingTurn,
  options: AnswerOptions,
): Promise<MessageRecord> {
  const abortController = new AbortController();
  const unsubscribe = subscribeToAbort(options.signal, () => abortController.abort());
  try {
    const run = await createAnswerRun(context, turn, { ...options, abortController });
    return createMessageRecord(run, await draftAnswer(run), turn.answerMessage);
  } finally {
    unsubscribe();
  }
}

/** Does nothing when the thread was deleted during the run. */
export function saveAnswer(context: AppContext, record: MessageRecord): Promise<void> {
  const { threadId, createdAt } = record.message;
  const updatedAt = getTimestampNotBefore(context, createdAt);
  return context.database.runTransaction(async (transaction) => {
    const hasThread = await updateThread(transaction, threadId, { updatedAt });
    if (hasThread) await storeMessage(transaction, record);
  });
}

/** Counts a saved answer toward Maximum uses and telemetry, and returns it. */
export async function finishTurn(
  context: AppContext,
  { message, runDetail }: MessageRecord,
): Promise<AskResult> {
  if (message.mode === 'maximum' && isWrittenAnswer(message)) await spendMaximumUse(context);
  if (runDetail && message.status === 'complete') {
    await recordRun(context, { route: message.route, timingsMs: runDetail.timingsMs });
  }
  const answer = await getAnswer(context, message.id);
  return answer
    ? { kind: 'answered', message: answer }
    : { kind: 'rejected', reason: 'threadDeleted' };
}

export function isWrittenAnswer({ status, route, content }: StoredMessage): boolean {
  return status === 'complete' && route !== 'none' && content.abstention === null;
}

/** Messages are ordered by time, which must not run backwards when the phone's clock is set back. */
export function getTimestampNotBefore(context: AppContext, earliestTimestamp = ''): string {
  const timestamp = context.services.clock.getCurrentDate().toISOString();
  return timestamp > earliestTimestamp ? timestamp : earliestTimestamp;
}
