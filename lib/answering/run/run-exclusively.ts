import type { AskResult } from '@/lib/answering/question-request';
import type { AppContext } from '@/lib/runtime/app-context';
import { claimThread } from '@/lib/threads/active-answers';
import type { AnswerMode } from '@/lib/threads/message';

import { reserveMaximumUse } from './reserve-maximum-use';

/** Runs `operation` as the thread's only run, with a Maximum use in reserve if `mode` needs one. */
export async function runExclusively(
  context: AppContext,
  claim: { threadId: string; answerId: string; mode: AnswerMode },
  operation: () => Promise<AskResult>,
): Promise<AskResult> {
  const releaseThread = claimThread(context.database, claim);
  if (!releaseThread) return { kind: 'rejected', reason: 'threadBusy' };

  let releaseMaximumUse: (() => void) | null = null;
  try {
    if (claim.mode === 'maximum') {
      releaseMaximumUse = await reserveMaximumUse(context);
      if (!releaseMaximumUse) return { kind: 'rejected', reason: 'maximumLimitReached' };
    }
    return await operation();
  } finally {
    releaseMaximumUse?.();
    releaseThread();
    context.events.emit('dataChanged', 'threads');
  }
}
