import { Mutex } from 'async-mutex';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import type { TimerSource } from '@/lib/services/clock';
import type { Result } from '@/lib/services/result';
import type {
  DictationRequest,
  SpeechFailureReason,
  Transcriber,
  TranscriptionRequest,
  TranscriptSegment,
} from '@/lib/services/transcriber';
import { getAudioDecoderModule } from '@/modules/audio-decoder';
import { runWithTemporaryFile } from '@/platform/files/file-system';
import { convertPathToUri } from '@/platform/files/paths';
import { getErrorCode } from '@/platform/get-error-code';

import { createSegments, joinTranscripts } from './create-segments';
import { recognizeSpeech } from './recognize-speech';
import { selectOnDeviceLocale, type OperatingSystem } from './select-on-device-locale';

// The one rate that expo-speech-recognition documents for files on both platforms.
const SAMPLE_RATE = 16_000;

type SpeechResult<Value> = Result<Value, SpeechFailureReason>;

export function createPhoneTranscriber(system: OperatingSystem, clock: TimerSource): Transcriber {
  // Imports and voice input share one recognizer, and starting it destroys a running recognition.
  const recognizerMutex = new Mutex();

  function runOnDevice<Value>(
    operation: (localeTag: string) => Promise<SpeechResult<Value>>,
  ): Promise<SpeechResult<Value>> {
    return recognizerMutex
      .runExclusive(async (): Promise<SpeechResult<Value>> => {
        const locale = await selectOnDeviceLocale(system);
        if (locale.kind === 'failure') return locale;
        // The library requires this permission for files too.
        const { granted } = await recognizer.requestMicrophonePermissionsAsync();
        if (!granted) return { kind: 'failure', reason: 'speechPermissionDenied' };
        return operation(locale.value);
      })
      .catch(convertError);
  }

  return {
    getDurationSec: (fileUri) =>
      getAudioDecoderModule()
        .getDurationSec(fileUri)
        .then((value) => ({ kind: 'success', value }), convertError),
    transcribeWindow: (request) =>
      runOnDevice((localeTag) => transcribeWindow(clock, localeTag, request)),
    transcribeMicrophone: (request) =>
      runOnDevice((localeTag) => transcribeMicrophone(clock, localeTag, request)),
  };
}

function transcribeWindow(
  clock: TimerSource,
  localeTag: string,
  { fileUri, startSec, endSec, signal }: TranscriptionRequest,
): Promise<SpeechResult<TranscriptSegment[]>> {
  return runWithTemporaryFile('window.wav', async (wavPath) => {
    const uri = convertPathToUri(wavPath);
    const decoder = getAudioDecoderModule();
    const frameCount = await decoder.decodeToWav(fileUri, uri, startSec, endSec, SAMPLE_RATE);
    if (frameCount === 0) return { kind: 'success', value: [] };

    const { utterances, failureReason } = await recognizeSpeech(clock, {
      localeTag,
      audioSource: { uri, sampleRate: SAMPLE_RATE, audioChannels: 1 },
      stopSignal: signal,
    });
    if (failureReason || signal.aborted) {
      return { kind: 'failure', reason: failureReason ?? 'transcriptionFailed' };
    }
    return { kind: 'success', value: createSegments(utterances, { startSec, endSec }) };
  });
}

async function transcribeMicrophone(
  clock: TimerSource,
  localeTag: string,
  { stopSignal, onText }: DictationRequest,
): Promise<SpeechResult<string>> {
  const { utterances, failureReason } = await recognizeSpeech(clock, {
    localeTag,
    stopSignal,
    onUtterances: (currentUtterances) => onText(joinTranscripts(currentUtterances)),
  });
  // Words that were spoken before an interruption, such as a phone call, are kept.
  if (failureReason && utterances.length === 0 && !stopSignal.aborted) {
    return { kind: 'failure', reason: failureReason };
  }
  return { kind: 'success', value: joinTranscripts(utterances) };
}

function convertError(error: unknown): SpeechResult<never> {
  const hasNoAudio = getErrorCode(error) === 'ERR_NO_AUDIO_TRACK';
  return { kind: 'failure', reason: hasNoAudio ? 'noAudioTrack' : 'transcriptionFailed' };
}
