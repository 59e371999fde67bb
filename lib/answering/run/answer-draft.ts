import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import type { RetrievalQuality } from '@/lib/retrieval/passage';
import type { AbstentionReason, AnswerMessage } from '@/lib/threads/message';

type AnswerField = 'status' | 'route' | 'verification' | 'blocks' | 'coverage';

/** A finished run that is not saved yet. Its labels are still those of the prompt. */
export interface AnswerDraft extends Pick<AnswerMessage, AnswerField> {
  abstentionReason: AbstentionReason | null;
  passages: EvidencePassage[];
  quality: RetrievalQuality;
  isRankedByScore: boolean;
}

/** The defaults describe a complete answer that no model wrote. */
export function createDraft(fields: Partial<AnswerDraft>): AnswerDraft {
  return {
    status: 'complete',
    route: 'none',
    verification: 'notChecked',
    blocks: [],
    coverage: null,
    abstentionReason: null,
    passages: [],
    quality: 'none',
    isRankedByScore: true,
    ...fields,
  };
}
