import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { extractRecordingPages } from '@/lib/extraction/recording/extract-recording-pages';
import { planWindows, type TimeRange } from '@/lib/extraction/recording/plan-windows';
import type { Transcriber, TranscriptSegment } from '@/lib/services/transcriber';
import { listLineTexts } from '@/test/lib/extraction/layout/lay-out-test-pages';
import { runExtractor } from '@/test/lib/extraction/pdf/run-extractor';

const WORD_SEC = 0.4;

/** Distinct words, each after its pause. Every ninth word ends a sentence. */
function createSpeech(pausesSec: number[]) {
  let endSec = 0;
  return pausesSec.map((pauseSec, index) => {
    const startSec = endSec + pauseSec;
    endSec = startSec + WORD_SEC;
    return { text: `Word${index}${index % 9 === 8 ? '.' : ''}`, startSec, endSec };
  });
}

/** A recognizer mishears a word that the edge of its window cuts. */
function recognizeTimedWords(speech: TranscriptSegment[], { startSec, endSec }: TimeRange) {
  return speech
    .filter((word) => word.endSec > startSec && word.startSec < endSec)
    .map((word) =>
      word.startSec < startSec || word.endSec > endSec ? { ...word, text: 'uh' } : word,
    );
}

/** Android before version 14 reports one text for the whole window. */
function recognizeUntimedText(speech: TranscriptSegment[], { startSec, endSec }: TimeRange) {
  const words = recognizeTimedWords(speech, { startSec, endSec });
  return [{ text: words.map((word) => word.text).join(' '), startSec, endSec }];
}

function createTranscriber(
  speech: TranscriptSegment[],
  recognizeWindow = recognizeTimedWords,
): Transcriber {
  return {
    getDurationSec: async () => ({ kind: 'success', value: speech[speech.length - 1].endSec }),
    transcribeWindow: async (window) => ({
      kind: 'success',
      value: recognizeWindow(speech, window),
    }),
    transcribeMicrophone: jest.fn(),
  };
}

function transcribePages(transcriber: Transcriber, startPageIndex = 0) {
  return runExtractor(extractRecordingPages, new Uint8Array(), { transcriber, startPageIndex });
}

async function transcribeLines(transcriber: Transcriber) {
  return (await transcribePages(transcriber)).flatMap((page) => listLineTexts(page));
}

const STEADY_SPEECH = createSpeech(Array(360).fill(0.1));

test('plans windows of 30 to 55 seconds that cover the recording', () => {
  fc.assert(
    fc.property(fc.double({ min: 30, max: 1000, noNaN: true }), (durationSec) => {
      const windows = planWindows(durationSec);

      windows.forEach(({ startSec, endSec }, index) => {
        expect(endSec - startSec).toBeGreaterThanOrEqual(30);
        expect(endSec - startSec).toBeLessThanOrEqual(55);
        expect(startSec).toBeLessThanOrEqual(windows[index - 1]?.endSec ?? 0);
      });
      expect(windows.at(-1)?.endSec).toBe(durationSec);
    }),
    { seed: 1 },
  );
});

test.each([
  ['with word times', recognizeTimedWords],
  ['without word times', recognizeUntimedText],
])('loses and doubles no word at a window boundary %s', async (_, recognizeWindow) => {
  const arbitraryPauses = fc.array(fc.constantFrom(0, 0, 0.05, 0.1, 0.3, 2.5), {
    minLength: 1,
    maxLength: 400,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(arbitraryPauses.map(createSpeech), async (speech) => {
      const lines = await transcribeLines(createTranscriber(speech, recognizeWindow));

      expect(lines.join(' ')).toBe(speech.map((word) => word.text).join(' '));
    }),
    { seed: 1 },
  );
});

test('keeps the words of an overlap that only one window heard', async () => {
  const transcriber = createTranscriber(STEADY_SPEECH, (speech, { startSec, endSec }) =>
    speech.filter(
      (word) => word.startSec < endSec && (startSec === 0 || word.startSec >= startSec + 6),
    ),
  );

  expect((await transcribeLines(transcriber)).join(' ').split(' ')).toHaveLength(
    STEADY_SPEECH.length,
  );
});

test('keeps a sentence that crosses a window boundary on one line', async () => {
  const lines = await transcribeLines(createTranscriber(STEADY_SPEECH));

  expect(lines.map((line) => line.split(' ').length)).toEqual(Array(40).fill(9));
});

test('gives each line the time range of its words', async () => {
  const [page] = await transcribePages(createTranscriber(STEADY_SPEECH));

  expect(page.lines[1]).toMatchObject({ startSec: 4.6, endSec: 9 });
});

test('splits speech without punctuation into lines of sentence size', async () => {
  const speech = STEADY_SPEECH.map((word) => ({ ...word, text: word.text.replace('.', '') }));

  const lines = await transcribeLines(createTranscriber(speech));

  expect(Math.max(...lines.map((line) => line.split(' ').length))).toBeLessThanOrEqual(45);
});

test('resumes with the same pages as an uninterrupted run', async () => {
  const transcriber = createTranscriber(STEADY_SPEECH);

  expect(await transcribePages(transcriber, 2)).toEqual(
    (await transcribePages(transcriber)).slice(2),
  );
});

test('refuses a recording above the duration limit', async () => {
  const transcriber = createTranscriber(createSpeech([INPUT_LIMITS.maxRecordingSec]));

  await expect(transcribePages(transcriber)).rejects.toMatchObject({ reason: 'recordingTooLong' });
});

test('fails with the reason of a failed window', async () => {
  const transcriber = createTranscriber(STEADY_SPEECH);
  transcriber.transcribeWindow = async () => ({ kind: 'failure', reason: 'speechLanguageMissing' });

  await expect(transcribePages(transcriber)).rejects.toMatchObject({
    reason: 'speechLanguageMissing',
  });
});

describe('with the stand-in transcriber', () => {
  test('replays the sample recording sentence by sentence', async () => {
    const pages = await runExtractor(
      extractRecordingPages,
      readFileSync('dev/public/samples/Walkthrough.ogg'),
    );

    const script = readFileSync('dev/samples/sources/walkthrough.txt', 'utf8');
    expect(pages.flatMap((page) => listLineTexts(page))).toEqual(script.trim().split('\n'));
  });

  test('fails any other recording with speechUnavailable', async () => {
    const extraction = runExtractor(extractRecordingPages, Buffer.from('OggS'));

    await expect(extraction).rejects.toMatchObject({ reason: 'speechUnavailable' });
  });
});
