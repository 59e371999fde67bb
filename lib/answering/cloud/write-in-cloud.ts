import type { EvidencePassage } from '@/lib/answering/evidence/evidence';
import { buildPrompt, type PromptTemplate } from '@/lib/answering/prompts/build-prompt';
import { fitPrompts } from '@/lib/answering/prompts/fit-prompts';
import type { CloudConsentRequest } from '@/lib/answering/question-request';
import { checkIfStopped, type AnswerRun } from '@/lib/answering/run/answer-run';
import { listCitedDocumentIds } from '@/lib/answering/run/load-history';
import { formatPromptText } from '@/lib/answering/token-budget';
import { interpretReply } from '@/lib/answering/writing/interpret-reply';
import type { WritingJob, WritingResult } from '@/lib/answering/writing/writing-job';
import { runWithTimeout } from '@/lib/async/run-with-timeout';
import { insertCloudRequest } from '@/lib/database/cloud-request-repository';
import { findThread } from '@/lib/database/thread-repository';
import type { CloudFailureReason } from '@/lib/services/cloud-writer';
import type { Prompt } from '@/lib/services/local-model';
import type { Result } from '@/lib/services/result';
import { getSettings } from '@/lib/settings/settings';

import { obtainConsent } from './obtain-consent';
import { selectRoute, type RouteDecision } from './select-route';

/** Built once, so that the consent sheet, the log and the request describe the same text. */
interface CloudPayload {
  template: PromptTemplate;
  passages: EvidencePassage[];
  /** Of the passages, and of the earlier answers that the prompt repeats. */
  documentIds: string[];
  prompt: Prompt;
  disclosure: CloudConsentRequest;
}

const CLOUD_TIMEOUT_MS = 20_000;
// The documented window. Asking the service for it could use the network before consent.
const CLOUD_LIMITS = { contextSize: 32_000, outputTokenCount: 2_000, maxBatchCount: 1 };

/** Returns null when the answer has to be written on the device, with a warning that says why. */
export async function writeInCloud(
  run: AnswerRun,
  job: WritingJob,
  { isOverWindow }: { isOverWindow: boolean },
): Promise<WritingResult | null> {
  const route = await decideRoute(run, isOverWindow);
  if (route === 'onDevice') return null;

  const payload = await createPayload(run, job);
  if (payload.passages.length === 0) return null;
  const needsConsent = route === 'requestConsent';
  if (needsConsent && !(await obtainConsent(run, payload.disclosure))) return null;

  // The policy, the approval, the network and the documents may have changed since the first check.
  const currentRoute = await decideRoute(run, isOverWindow);
  const isPermitted = currentRoute === 'cloud' || (needsConsent && currentRoute !== 'onDevice');
  if (!isPermitted || (await checkIfStopped(run))) return null;

  await logRequest(run, payload);
  return interpretResponse(run, payload, await sendRequest(run, payload));
}

async function decideRoute(run: AnswerRun, isOverWindow: boolean): Promise<RouteDecision['kind']> {
  const { database, services } = run.context;
  const decision = selectRoute({
    mode: run.mode,
    isOverWindow,
    canRequestConsent: run.requestCloudConsent !== undefined,
    cloudPolicy: (await getSettings(run.context)).cloudPolicy,
    availability: await services.cloudWriter.getAvailability(),
    isOnline: await services.networkMonitor.isOnline(),
    hasThreadApproval: (await findThread(database, run.thread.id))?.cloudAlways ?? false,
  });
  if (decision.kind === 'onDevice' && decision.obstacle) {
    run.warnings.push({ kind: 'cloudNotUsed', reason: decision.obstacle });
  }
  return decision.kind;
}

async function createPayload(run: AnswerRun, job: WritingJob): Promise<CloudPayload> {
  const { template, batches } = await fitPrompts(
    run.context.services.localModel,
    job,
    CLOUD_LIMITS,
  );
  const passages = batches.flat();
  const prompt = buildPrompt(template, passages);
  const sentText = formatPromptText(prompt);
  const disclosure = { passageCount: passages.length, characterCount: sentText.length, sentText };
  const documentIds = [
    ...passages.map(({ documentId }) => documentId),
    ...listCitedDocumentIds(job.evidence.history),
  ];
  return { template, passages, documentIds, prompt, disclosure };
}

/** Written before the request, so that the Privacy screen lists it even after a crash. */
async function logRequest(
  run: AnswerRun,
  { documentIds, disclosure }: CloudPayload,
): Promise<void> {
  const { database, events, services } = run.context;
  await database.runTransaction((transaction) =>
    insertCloudRequest(transaction, {
      id: services.createUuid(),
      threadId: run.thread.id,
      sentAt: services.clock.getCurrentDate().toISOString(),
      passageCount: disclosure.passageCount,
      characterCount: disclosure.characterCount,
      documentIds,
    }),
  );
  run.sentChars = disclosure.characterCount;
  events.emit('dataChanged', 'cloudRequests');
}

async function sendRequest(
  run: AnswerRun,
  { prompt }: CloudPayload,
): Promise<Result<string, CloudFailureReason | 'timeout'>> {
  const { clock, cloudWriter } = run.context.services;
  run.reportProgress({ stage: 'writing', route: 'cloud' });
  run.modelCallCount++;
  const response = await runWithTimeout(
    { clock, timeoutMs: CLOUD_TIMEOUT_MS, signal: run.abortController.signal },
    (signal) => cloudWriter.writeAnswer(prompt, signal),
  );
  return response.kind === 'success' ? response.value : response;
}

function interpretResponse(
  run: AnswerRun,
  payload: CloudPayload,
  response: Result<string, CloudFailureReason | 'timeout'>,
): WritingResult | null {
  const reply = response.kind === 'success' ? interpretReply(response.value, payload) : response;
  const readPassages = payload.passages;
  if (reply.kind === 'success') {
    return { route: 'cloud', blocks: reply.value, readPassages, failureReason: null };
  }
  if (reply.reason === 'declined' || reply.reason === 'cancelled') {
    return { route: 'cloud', blocks: [], readPassages, failureReason: reply.reason };
  }
  const reason = reply.reason === 'emptyOutput' ? 'refused' : reply.reason;
  run.warnings.push({ kind: 'cloudNotUsed', reason });
  run.reportProgress({ route: 'onDevice' });
  return null;
}
