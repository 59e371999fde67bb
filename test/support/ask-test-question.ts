import { randomUUID } from 'node:crypto';

import { askQuestion } from '@/lib/answering/ask-question';
import { readSpanText } from '@/lib/database/page-repository';
import type { AppContext } from '@/lib/runtime/app-context';
import { getAnswer } from '@/lib/threads/list-messages';

/** Asks in Standard mode, in a new thread unless `threadId` is given, and returns the answer. */
export async function askTestQuestion(
  context: AppContext,
  libraryId: string,
  question: string,
  threadId: string = randomUUID(),
) {
  const result = await askQuestion(context, { libraryId, threadId, question, mode: 'standard' });
  if (result.kind === 'rejected') throw new Error(`askQuestion was rejected with ${result.reason}`);
  if (result.error !== undefined) throw result.error;
  return result.message;
}

/** The text that the answer's first citation opens now. Null once its source is deleted. */
export async function readCitedText(context: AppContext, messageId: string) {
  const { source } = (await getAnswer(context, messageId))!.citations[0];
  return source && readSpanText(context.database, source);
}
