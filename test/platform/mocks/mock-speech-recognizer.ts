import { waitUntil } from '@/test/support/wait-until';

import { MockEmitter } from './mock-emitter';

/** A word's text, start and end, in milliseconds. */
type TimedWord = [string, number, number];

export class MockSpeechRecognizer extends MockEmitter {
  getSupportedLocales = jest.fn(async () => ({
    locales: ['de-DE', 'en-GB', 'en-US'],
    installedLocales: ['en-GB', 'en-US'],
  }));
  androidTriggerOfflineModelDownload = jest.fn(() => new Promise(() => {}));
  requestMicrophonePermissionsAsync = jest.fn(async () => ({ granted: true }));
  start = jest.fn();
  stop = jest.fn();
  abort = jest.fn(() => this.emitError('aborted'));

  waitForStart(startCount = 1) {
    return waitUntil(() => this.start.mock.calls.length >= startCount);
  }

  emitInterimResult(transcript: string) {
    this.events.emit('result', { isFinal: false, results: [{ transcript, segments: [] }] });
  }

  emitFinalResult(transcript: string, words: TimedWord[] = []) {
    const segments = words.map(([segment, startTimeMillis, endTimeMillis]) => ({
      segment,
      startTimeMillis,
      endTimeMillis,
    }));
    this.events.emit('result', { isFinal: true, results: [{ transcript, segments }] });
  }

  emitError(error: string) {
    this.events.emit('error', { error });
    this.emitEnd();
  }

  emitEnd() {
    this.events.emit('end');
  }
}
