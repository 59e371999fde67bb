import { DELETED_SOURCE_NOTICE } from '@/constants/answer-labels';
import { showToast } from '@/hooks/show-toast';
import { useOpenSources } from '@/hooks/use-open-sources';
import type { SentenceCitation } from '@/lib/answer-text/text-block';
import type { AnswerMessage } from '@/lib/threads/message';

import { listAnswerTargets } from './source-targets';

export type CitationHandler = (citation: SentenceCitation) => void;

export function useOpenCitation(answer: AnswerMessage): CitationHandler {
  const openSources = useOpenSources();
  return (citation) => {
    const targets = listAnswerTargets(answer, citation);
    const targetIndex = targets.findIndex((target) => target.label === citation.label);
    if (targetIndex >= 0) openSources(targets, targetIndex);
    else showToast(DELETED_SOURCE_NOTICE);
  };
}
