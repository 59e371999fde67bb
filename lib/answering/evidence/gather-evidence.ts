import type { ClassifiedRequest } from '@/lib/answering/requests/classify-request';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { isTableRow } from '@/lib/text/split-lines';

import { listPassages, type Abstention, type Evidence } from './evidence';
import { gatherComparisonEvidence } from './gather-comparison-evidence';
import { gatherLocationEvidence } from './gather-location-evidence';
import { gatherSearchEvidence } from './gather-search-evidence';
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
    case 'rowCount':
      return preventCounting(await gatherSearchEvidence(run, run.question));
  }
}

/** A model that sees some rows of a table counts those, so matching rows are quoted instead. */
function preventCounting(evidence: Evidence | Abstention): Evidence | Abstention {
  if (evidence.kind === 'abstention') return evidence;
  return { ...evidence, isQuoteOnly: isTableRow(listPassages(evidence)[0].text) };
}
