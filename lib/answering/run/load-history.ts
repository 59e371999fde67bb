import { classifyFollowUp } from '@/lib/answering/requests/classify-follow-up';
import { isSmallTalk } from '@/lib/answering/requests/is-small-talk';
import { listPrecedingMessages } from '@/lib/database/message-repository';
import type { SqlExecutor } from '@/lib/services/sqlite-driver';
import { listSentences } from '@/lib/threads/answer-blocks';
import type { AnswerMessage, Source } from '@/lib/threads/message';
import { resolveMessages } from '@/lib/threads/resolve-messages';
import type { StoredMessage } from '@/lib/threads/stored-answer';

export interface Turn {
  question: string;
  /** Only the supported sentences, whose text is known to come from `sources`. */
  answerText: string;
  sources: Source[];
  hasWeakSupport: boolean;
}

const MAX_TURN_COUNT = 10;

/**
 * Returns the turns of the topic that precedes `questionMessage`, oldest first: the last standalone
 * question and its answered follow-ups. It stops at a turn that cites a document outside
 * `documentIds`, so that text of a deleted or deselected document cannot reach a prompt.
 */
export async function loadHistory(
  executor: SqlExecutor,
  questionMessage: StoredMessage,
  documentIds: string[],
): Promise<Turn[]> {
  const storedMessages = await listPrecedingMessages(executor, questionMessage, 2 * MAX_TURN_COUNT);
  const messages = await resolveMessages(executor, storedMessages);
  const isContinuation = classifyFollowUp(questionMessage.text) === 'continuation';
  const turns: Turn[] = [];
  for (let index = messages.length - 1; index > 0; index -= 2) {
    const answer = messages[index];
    const question = messages[index - 1].text;
    if (answer.role !== 'assistant' || !citesOnly(answer, documentIds)) break;
    if (isSmallTalk(question)) continue;
    // "Why?" after an abstention does not refer to the answer before it.
    if (isContinuation && answer.abstention && turns.length === 0) break;
    if (answer.citations.length > 0) turns.unshift(createTurn(question, answer));
    if (classifyFollowUp(question) === 'standalone') break;
  }
  return turns;
}

export function listCitedDocumentIds(turns: Turn[]): string[] {
  return turns.flatMap(({ sources }) => sources.map(({ documentId }) => documentId));
}

function citesOnly(answer: AnswerMessage, documentIds: string[]): boolean {
  return answer.citations.every(({ source }) => source && documentIds.includes(source.documentId));
}

function createTurn(question: string, answer: AnswerMessage): Turn {
  return {
    question,
    answerText: listSentences(answer.blocks)
      .filter(({ check }) => check?.status === 'supported')
      .map(({ text }) => text)
      .join(' '),
    sources: answer.citations.flatMap(({ source }) => source ?? []),
    hasWeakSupport: answer.warnings.some(({ kind }) => kind === 'weakSupport'),
  };
}
