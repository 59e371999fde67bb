import type { AnswerRun } from '@/lib/answering/run/answer-run';
import type { DocumentSpan } from '@/lib/documents/document';

import { createAbstention, createEvidence, type Abstention, type Evidence } from './evidence';
import { findPassagesAtSpans } from './search-documents';

/** "Ask about this passage": the user overrides the first abstention gate, so support is weak. */
export async function gatherChosenEvidence(
  run: AnswerRun,
  span: DocumentSpan,
): Promise<Evidence | Abstention> {
  const passages = await findPassagesAtSpans(run, [span]);
  if (passages.length === 0) return createAbstention('noMatch');
  return createEvidence({
    task: 'answer',
    sections: [{ heading: null, passages }],
    query: run.question,
    quality: 'weak',
  });
}
