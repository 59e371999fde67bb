import { useRuntime } from '@/contexts/runtime-context';
import { askQuestion } from '@/lib/answering/ask-question';
import type { QuestionRequest } from '@/lib/answering/question-request';

import { useThreadMode } from './use-answer-mode';
import { useAnswerRunner } from './use-answer-runner';

export type ThreadScope = Pick<QuestionRequest, 'libraryId' | 'threadId' | 'documentIds'>;

/** Resolves to false when no answer was saved. */
export type QuestionHandler = (
  request: Pick<QuestionRequest, 'question' | 'documentIds' | 'chosenPassage'>,
) => Promise<boolean>;

/** Returns a function that asks in the thread's selected mode. */
export function useAskQuestion({ libraryId, threadId, documentIds }: ThreadScope): QuestionHandler {
  const runtime = useRuntime();
  const runAnswer = useAnswerRunner();
  const mode = useThreadMode(threadId);
  return (request) =>
    runAnswer(threadId, (options) =>
      askQuestion(runtime, { libraryId, threadId, documentIds, mode, ...request }, options),
    );
}
