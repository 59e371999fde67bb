import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import type { SpeechFailureReason } from '@/lib/services/transcriber';

import { showToast } from './show-toast';

const FAILURE_MESSAGES: Record<SpeechFailureReason, string> = {
  speechPermissionDenied: 'Allow the microphone and speech recognition for Ibid in Settings.',
  speechLanguageMissing:
    'This phone doesn’t have its offline speech language yet. Connect to Wi-Fi and try again.',
  speechUnavailable:
    'This phone can’t recognize speech by itself, and Ibid never sends audio elsewhere.',
  noAudioTrack: 'The microphone gave no sound. Try again.',
  transcriptionFailed: 'Try again, or type your question.',
};

interface Dictation {
  isListening: boolean;
  /** `onText` receives the cumulative transcript. */
  startListening: (onText: (text: string) => void) => Promise<void>;
  stopListening: () => void;
}

export function useDictation(): Dictation {
  const { transcriber } = useServices();
  const [controller, setController] = useState<AbortController | null>(null);

  useEffect(() => () => controller?.abort(), [controller]);

  async function startListening(onText: (text: string) => void): Promise<void> {
    const newController = new AbortController();
    setController(newController);
    const result = await transcriber.transcribeMicrophone({
      stopSignal: newController.signal,
      onText,
    });
    setController(null);
    if (result.kind === 'success') onText(result.value);
    else
      showToast({
        icon: 'mic-off',
        title: 'Voice input didn’t work',
        message: FAILURE_MESSAGES[result.reason],
      });
  }

  return {
    isListening: controller !== null,
    startListening,
    stopListening: () => controller?.abort(),
  };
}
