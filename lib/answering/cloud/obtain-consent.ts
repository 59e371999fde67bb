import type { CloudConsentRequest, ConsentChoice } from '@/lib/answering/question-request';
import type { AnswerRun } from '@/lib/answering/run/answer-run';
import { subscribeToAbort } from '@/lib/async/abort';
import { updateThread } from '@/lib/database/thread-repository';

/** Shows the consent sheet. Returns true when the user approves sending this one request. */
export async function obtainConsent(
  run: AnswerRun,
  request: CloudConsentRequest,
): Promise<boolean> {
  run.reportProgress({ stage: 'awaitingConsent' });
  const choice = await waitForChoice(run, request);
  if (choice === 'notNow') run.warnings.push({ kind: 'cloudNotUsed', reason: 'declined' });
  if (choice === 'alwaysForThread') {
    await updateThread(run.context.database, run.thread.id, { cloudAlways: true });
    run.context.events.emit('dataChanged', 'threads');
  }
  return choice === 'justOnce' || choice === 'alwaysForThread';
}

/** Returns null when the run is stopped while the sheet is open. */
function waitForChoice(
  run: AnswerRun,
  request: CloudConsentRequest,
): Promise<ConsentChoice | null> {
  return new Promise((resolve, reject) => {
    subscribeToAbort(run.abortController.signal, () => resolve(null));
    if (!run.requestCloudConsent || run.abortController.signal.aborted) resolve(null);
    else run.requestCloudConsent(request).then(resolve, reject);
  });
}
