import { useRuntime } from '@/contexts/runtime-context';
import { retryAnswer } from '@/lib/answering/retry-answer';
import type { AnswerMessage } from '@/lib/threads/message';

import { useAnswerRunner } from './use-answer-runner';

export function useRetryAnswer({ id: messageId, threadId }: AnswerMessage): () => void {
  const runtime = useRuntime();
  const runAnswer = useAnswerRunner();
  return () =>
    void runAnswer(threadId, (options) => retryAnswer(runtime, { threadId, messageId }, options));
}
