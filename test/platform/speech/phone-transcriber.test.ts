import { phone } from '@/test/platform/mocks/mock-phone';

import { createPhoneTranscriber } from '@/platform/speech/phone-transcriber';
import { END_TIMEOUT_MS, FILE_TIMEOUT_MS } from '@/platform/speech/recognize-speech';
import { FakeClock } from '@/test/fakes/fake-clock';
import { createCodedError } from '@/test/platform/mocks/mock-emitter';
import { listSandboxFiles } from '@/test/platform/mocks/mock-file-system';

function createSession() {
  const clock = new FakeClock();
  const transcriber = createPhoneTranscriber({ platform: 'ios', majorVersion: 26 }, clock);
  const controller = new AbortController();
  const { signal } = controller;
  const onText = jest.fn();
  return {
    clock,
    transcriber,
    controller,
    onText,
    recognizer: phone.speechRecognizer,
    transcribeWindow: () =>
      transcriber.transcribeWindow({ fileUri: 'file:///a.m4a', startSec: 60, endSec: 90, signal }),
    transcribeMicrophone: () => transcriber.transcribeMicrophone({ stopSignal: signal, onText }),
  };
}

async function startSession(methodName: 'transcribeWindow' | 'transcribeMicrophone') {
  const session = createSession();
  const result = session[methodName]();
  await session.recognizer.waitForStart();
  return { ...session, result };
}

describe.each(['transcribeWindow', 'transcribeMicrophone'] as const)('%s', (methodName) => {
  test('requires on-device recognition in the checked locale', async () => {
    const { recognizer } = await startSession(methodName);

    expect(recognizer.start.mock.calls).toMatchObject([
      [{ lang: 'en-US', requiresOnDeviceRecognition: true }],
    ]);
  });

  test('never starts when recognition could use a server', async () => {
    phone.speechSupport.supportsOnDeviceRecognition.mockResolvedValue(false);

    expect(await createSession()[methodName]()).toMatchObject({ reason: 'speechLanguageMissing' });
    expect(phone.speechRecognizer.start).not.toHaveBeenCalled();
  });

  test('fails without the microphone permission', async () => {
    phone.speechRecognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createSession()[methodName]()).toMatchObject({ reason: 'speechPermissionDenied' });
  });

  test.each([
    ['not-allowed', 'speechPermissionDenied'],
    ['language-not-supported', 'speechLanguageMissing'],
    ['service-not-allowed', 'speechUnavailable'],
    ['audio-capture', 'transcriptionFailed'],
    ['busy', 'transcriptionFailed'],
  ])('maps the error %s to %s', async (errorCode, reason) => {
    const { recognizer, result } = await startSession(methodName);

    recognizer.emitError(errorCode);

    expect(await result).toEqual({ kind: 'failure', reason });
  });
});

describe('a window of a recording', () => {
  test('joins the final results, with word times from the start of the file', async () => {
    const { recognizer, result } = await startSession('transcribeWindow');

    recognizer.emitInterimResult('Pray');
    recognizer.emitFinalResult('Pay.', [['Pay.', 500, 1000]]);
    recognizer.emitFinalResult(' Today.', [['Today.', 4000, 4500]]);
    recognizer.emitEnd();

    expect(await result).toHaveProperty('value', [
      { text: 'Pay.', startSec: 60.5, endSec: 61 },
      { text: 'Today.', startSec: 64, endSec: 64.5 },
    ]);
  });

  test("keeps the transcript's formatting when the words lack it", async () => {
    const { recognizer, result } = await startSession('transcribeWindow');

    recognizer.emitFinalResult('$5.', [
      ['five', 1000, 1500],
      ['dollars', 1500, 2000],
    ]);
    recognizer.emitEnd();

    expect(await result).toHaveProperty('value', [{ text: '$5.', startSec: 61, endSec: 62 }]);
  });

  test.each([
    ['missing', []],
    ['outside the window', [['Pay.', 9_000_000, 9_000_000]]],
  ])('spans the window when word times are %s', async (_description, words) => {
    const { recognizer, result } = await startSession('transcribeWindow');

    recognizer.emitFinalResult('Pay.', words as [string, number, number][]);
    recognizer.emitEnd();

    expect(await result).toHaveProperty('value', [{ text: 'Pay.', startSec: 60, endSec: 90 }]);
  });

  test('has no segments when it is silent', async () => {
    const { recognizer, result } = await startSession('transcribeWindow');

    recognizer.emitError('no-speech');

    expect(await result).toEqual({ kind: 'success', value: [] });
  });

  test('has no segments when it starts after the audio track ends', async () => {
    phone.audioDecoder.decodeToWav.mockResolvedValue(0);

    expect(await createSession().transcribeWindow()).toEqual({ kind: 'success', value: [] });
  });

  test('fails on abort instead of returning a partial transcript', async () => {
    const { recognizer, controller, result } = await startSession('transcribeWindow');
    recognizer.emitFinalResult('Pay.');

    controller.abort();

    expect(await result).toEqual({ kind: 'failure', reason: 'transcriptionFailed' });
  });

  test('fails when the recognizer stalls, instead of returning a partial transcript', async () => {
    const { recognizer, clock, result } = await startSession('transcribeWindow');
    recognizer.emitFinalResult('Pay.');

    clock.advanceTime(FILE_TIMEOUT_MS);

    expect(await result).toEqual({ kind: 'failure', reason: 'transcriptionFailed' });
  });

  test.each(['no-speech', 'audio-capture'])('deletes its WAV file after %s', async (errorCode) => {
    const { recognizer, result } = await startSession('transcribeWindow');
    expect(listSandboxFiles('')).toEqual(['window.wav']);

    recognizer.emitError(errorCode);
    await result;

    expect(listSandboxFiles('')).toEqual([]);
  });

  test('settles after an error that no end event follows', async () => {
    const { recognizer, clock, result } = await startSession('transcribeWindow');

    recognizer.events.emit('error', { error: 'not-allowed' });
    clock.advanceTime(END_TIMEOUT_MS);

    expect(await result).toMatchObject({ kind: 'failure' });
  });
});

describe('dictation', () => {
  test('reports cumulative text across utterances', async () => {
    const { recognizer, onText } = await startSession('transcribeMicrophone');

    recognizer.emitFinalResult('What is');
    recognizer.emitInterimResult(' the');
    recognizer.emitInterimResult(' the rent');

    expect(onText.mock.calls).toEqual([['What is'], ['What is the'], ['What is the rent']]);
  });

  test('includes the result that arrives after the stop', async () => {
    const { recognizer, controller, result } = await startSession('transcribeMicrophone');
    recognizer.stop.mockImplementation(() => {
      recognizer.emitFinalResult('What is the rent?');
      recognizer.emitEnd();
    });

    controller.abort();

    expect(await result).toEqual({ kind: 'success', value: 'What is the rent?' });
  });

  test('aborts a recognizer that ignores the stop', async () => {
    const { recognizer, controller, clock } = await startSession('transcribeMicrophone');

    controller.abort();
    clock.advanceTime(END_TIMEOUT_MS);

    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });

  test('keeps the words spoken before an interruption', async () => {
    const { recognizer, result } = await startSession('transcribeMicrophone');

    recognizer.emitInterimResult('What is');
    recognizer.emitError('interrupted');

    expect(await result).toEqual({ kind: 'success', value: 'What is' });
  });

  test('waits for a running window and receives none of its text', async () => {
    const { recognizer, transcribeMicrophone, onText } = await startSession('transcribeWindow');

    void transcribeMicrophone();
    await new Promise(setImmediate);
    expect(recognizer.start).toHaveBeenCalledTimes(1);
    recognizer.emitFinalResult('From the recording.');
    recognizer.emitEnd();
    await recognizer.waitForStart(2);

    expect(onText).not.toHaveBeenCalled();
  });
});

test.each([
  ['ERR_NO_AUDIO_TRACK', 'noAudioTrack'],
  ['ERR_UNEXPECTED', 'transcriptionFailed'],
])('getDurationSec maps %s to %s', async (code, reason) => {
  phone.audioDecoder.getDurationSec.mockRejectedValue(createCodedError(code));

  const result = await createSession().transcriber.getDurationSec('file:///a.mp4');

  expect(result).toEqual({ kind: 'failure', reason });
});
