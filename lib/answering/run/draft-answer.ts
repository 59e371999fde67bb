import { countRows } from '@/lib/answering/evidence/count-rows';
import { listPassages } from '@/lib/answering/evidence/evidence';
import { gatherChosenEvidence } from '@/lib/answering/evidence/gather-chosen-evidence';
import { gatherEvidence } from '@/lib/answering/evidence/gather-evidence';
import { preventAggregation } from '@/lib/answering/evidence/prevent-aggregation';
import { classifyRequest } from '@/lib/answering/requests/classify-request';
import { isSmallTalk } from '@/lib/answering/requests/is-small-talk';
import { writeAnswer } from '@/lib/answering/writing/write-answer';

import { createDraft, type AnswerDraft } from './answer-draft';
import type { AnswerRun } from './answer-run';
import { listCitedDocumentIds } from './load-history';

/** The pipeline: classify the question, gather its evidence, then abstain or write. */
export async function draftAnswer(run: AnswerRun): Promise<AnswerDraft> {
  run.reportProgress({ stage: 'searching' });
  if (isSmallTalk(run.question)) return createDraft({ abstentionReason: 'noQuestion' });

  const request = classifyRequest(run.question, run.selectedDocuments);
  if (request.documentIds.length > 0 && !run.chosenPassage) {
    run.searchableDocuments = run.searchableDocuments.filter(({ id }) =>
      request.documentIds.includes(id),
    );
  }
  if (run.searchableDocuments.length === 0) return createDraft({ abstentionReason: 'noDocuments' });

  const isRowCount = request.kind === 'rowCount' && !request.hasCondition;
  const rowCountDraft = isRowCount ? await countRows(run) : null;
  if (rowCountDraft) return rowCountDraft;

  const evidence = run.chosenPassage
    ? await gatherChosenEvidence(run, run.chosenPassage)
    : await gatherEvidence(run, request);
  if (run.abortController.signal.aborted) return createDraft({ status: 'cancelled' });
  if (evidence.kind === 'abstention') {
    return createDraft({ abstentionReason: evidence.reason, passages: evidence.closestPassages });
  }

  run.promptDocumentIds = [
    ...listPassages(evidence).map(({ documentId }) => documentId),
    ...listCitedDocumentIds(evidence.history),
  ];
  return writeAnswer(run, preventAggregation(evidence, run.question));
}
