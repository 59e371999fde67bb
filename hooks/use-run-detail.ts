import { getRunDetail } from '@/lib/threads/get-run-detail';
import { getAnswer } from '@/lib/threads/list-messages';
import type { AnswerMessage, RunDetail } from '@/lib/threads/message';

import { useLiveQuery, type LiveQuery } from './use-live-query';

export interface AnswerWithDetail {
  answer: AnswerMessage;
  detail: RunDetail;
}

/** The data is null when the answer was deleted or never finished. */
export function useRunDetail(messageId: string): LiveQuery<AnswerWithDetail | null> {
  return useLiveQuery({
    key: ['runDetail', messageId],
    topics: ['threads', 'documents'],
    async load(runtime) {
      const answer = await getAnswer(runtime, messageId);
      const detail = await getRunDetail(runtime, messageId);
      return answer && detail && { answer, detail };
    },
  });
}
