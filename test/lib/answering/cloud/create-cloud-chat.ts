import { createStandInCloudWriter } from '@/dev/stand-ins/stand-in-cloud-writer';
import { createStandInOptionsStore } from '@/dev/stand-ins/stand-in-options';
import type { CloudConsentRequest, ConsentChoice } from '@/lib/answering/question-request';
import { createChat } from '@/test/lib/answering/create-chat';
import { createManual, MANUAL_QUESTION } from '@/test/lib/answering/test-documents';

/** A chat in which MANUAL_QUESTION exceeds the on-device window outside Standard. */
export async function createCloudChat() {
  const cloudWriter = createStandInCloudWriter(createStandInOptionsStore());
  const writeAnswer = jest.spyOn(cloudWriter, 'writeAnswer');
  const chat = await createChat({ 'Manual.txt': createManual(26) }, { services: { cloudWriter } });
  const consentRequests: CloudConsentRequest[] = [];

  /** A function as `choice` runs while the consent sheet is open. */
  function askWithChoice(
    choice: ConsentChoice | (() => Promise<ConsentChoice>),
    signal?: AbortSignal,
  ) {
    return chat.getAnswerTo(MANUAL_QUESTION, {
      mode: 'deepThink',
      signal,
      async requestCloudConsent(request) {
        consentRequests.push(request);
        return typeof choice === 'function' ? choice() : choice;
      },
    });
  }

  return { ...chat, writeAnswer, consentRequests, askWithChoice };
}
