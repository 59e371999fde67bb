import { assertNotAborted } from '@/lib/async/abort';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { ExtractionRequest, ExtractionStep } from '@/lib/extraction/extractor';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { buildPage, type LineDraft } from '@/lib/extraction/page-builder';
import type { Transcriber, TranscriptionRequest } from '@/lib/services/transcriber';

import { groupIntoSentences, joinWords } from './group-into-sentences';
import { planWindows } from './plan-windows';
import { splitIntoWords, type TimedWord } from './timed-word';
import { joinWindows, splitWindow, type WindowTranscript } from './window-overlap';

async function readDurationSec(transcriber: Transcriber, fileUri: string): Promise<number> {
  const result = await transcriber.getDurationSec(fileUri);
  if (result.kind === 'failure') throw new ExtractionError(result.reason);
  if (result.value > INPUT_LIMITS.maxRecordingSec) throw new ExtractionError('recordingTooLong');
  if (result.value > 0) return result.value;
  throw new ExtractionError('noAudioTrack');
}

async function transcribeWords(
  transcriber: Transcriber,
  request: TranscriptionRequest,
): Promise<TimedWord[]> {
  assertNotAborted(request.signal);
  const result = await transcriber.transcribeWindow(request);
  assertNotAborted(request.signal);
  if (result.kind === 'failure') throw new ExtractionError(result.reason);
  return result.value.flatMap(splitIntoWords);
}

function roundToMilliseconds(timeSec: number): number {
  return Math.round(timeSec * 1000) / 1000;
}

function createTranscriptLine(words: TimedWord[]): LineDraft {
  return {
    kind: 'paragraph',
    text: joinWords(words).text,
    startSec: roundToMilliseconds(words[0].startSec),
    endSec: roundToMilliseconds(words[words.length - 1].endSec),
  };
}

/** Yields one page per window. A sentence that reaches into the next window moves to that page. */
export async function* extractRecordingPages({
  services: { fileStore, transcriber },
  filePath,
  startPageIndex,
  signal,
}: ExtractionRequest): AsyncGenerator<ExtractionStep> {
  const fileUri = await fileStore.getFileUri(filePath);
  const durationSec = await readDurationSec(transcriber, fileUri);
  const windows = planWindows(durationSec);
  if (startPageIndex >= windows.length) return;

  let previous: WindowTranscript = { words: [], carryIndex: 0 };
  // A resumed import repeats one window to recover the words that it carried over.
  for (let index = Math.max(startPageIndex - 1, 0); index < windows.length; index++) {
    const words = await transcribeWords(transcriber, { ...windows[index], fileUri, signal });
    const current = splitWindow(words, windows[index], windows[index + 1]);
    const sentences = groupIntoSentences(joinWindows(previous, current));
    previous = current;
    if (index < startPageIndex) continue;

    const page = buildPage(sentences.map(createTranscriptLine));
    yield { page, progress: (index + 1) / windows.length, durationSec };
  }
}
