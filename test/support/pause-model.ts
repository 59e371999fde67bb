import { act } from '@testing-library/react-native';

import { subscribeToAbort } from '@/lib/async/abort';
import type { GenerationRequest, LocalModel } from '@/lib/services/local-model';

/** Holds the model's next request until `resumeModel` is called or the request is aborted. */
export function pauseModel(localModel: LocalModel) {
  const { generateText } = localModel;
  let heldRequest: GenerationRequest | undefined;
  let resumeModel = () => {};
  const resumed = new Promise<void>((resolve) => (resumeModel = resolve));

  jest.spyOn(localModel, 'generateText').mockImplementationOnce(async (request) => {
    heldRequest = request;
    subscribeToAbort(request.signal, resumeModel);
    await resumed;
    return generateText(request);
  });

  return {
    resumeModel,
    streamText: (text: string) => act(async () => heldRequest?.onText?.(text)),
  };
}
