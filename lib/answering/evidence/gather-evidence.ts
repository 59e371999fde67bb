import type { ClassifiedRequest } from '@/lib/answering/requests/classified-request';
import type { AnswerRun } from '@/lib/answering/run/answer-run';

import type { Abstention, Evidence } from './evidence';
import { gatherComparisonEvidence } from './gather-comparison-evidence';
import { gatherLocationEvidence } from './gather-location-evidence';
import { gatherSearchEvidence } from './gather-search-evidence';
import { gatherSectionEvidence } from './gather-section-evidence';
import { gatherSummaryEvidence, selectSummaryDocuments } from './gather-summary-evidence';

/** A request that does not apply to the thread's documents is searched like any question. */
export async function gatherEvidence(
  run: AnswerRun,
  request: ClassifiedRequest,
): Promise<Evidence | Abstention> {
  switch (request.kind) {
    case 'search':
      return gatherSearchEvidence(run, request.query);
    case 'summary':
      return gatherSummaryEvidence(run, await selectSummaryDocuments(run, request));
    case 'comparison':
      return gatherComparisonEvidence(run, request);
    case 'location':
      return (
        (await gatherLocationEvidence(run, request)) ?? gatherSearchEvidence(run, run.question)
      );
    case 'section':
      return (
        (await gatherSectionEvidence(run, request.sectionNumber)) ??
        gatherSearchEvidence(run, run.question)
      );
    case 'rowCount':
      return gatherSearchEvidence(run, run.question);
  }
}
