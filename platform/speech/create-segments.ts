import type { TranscriptSegment } from '@/lib/services/transcriber';

import type { Utterance } from './recognize-speech';

interface TimeWindow {
  startSec: number;
  endSec: number;
}

/** Converts utterances, whose times count from the start of `window`, to times in the file. */
export function createSegments(utterances: Utterance[], window: TimeWindow): TranscriptSegment[] {
  if (utterances.every((utterance) => hasWordTimes(utterance, window))) {
    return utterances.flatMap((utterance) => createTimedSegments(utterance, window));
  }
  return [{ text: joinTranscripts(utterances), startSec: window.startSec, endSec: window.endSec }];
}

export function joinTranscripts(utterances: Utterance[]): string {
  return utterances.map((utterance) => utterance.transcript.trim()).join(' ');
}

/** Android reports no word times below API level 34, and does not document their origin. */
function hasWordTimes({ segments }: Utterance, { startSec, endSec }: TimeWindow): boolean {
  const durationMs = (endSec - startSec) * 1000;
  return segments.length > 0 && segments.every((word) => word.startTimeMillis <= durationMs);
}

function createTimedSegments(utterance: Utterance, window: TimeWindow): TranscriptSegment[] {
  const words = utterance.segments.map((word) => ({
    text: word.segment.trim(),
    startSec: window.startSec + word.startTimeMillis / 1000,
    endSec: Math.min(window.startSec + word.endTimeMillis / 1000, window.endSec),
  }));
  const wordText = words.map((word) => word.text).join('');
  if (removeWhitespace(wordText) === removeWhitespace(utterance.transcript)) return words;

  // Only the transcript has the punctuation and number formatting, which outrank word times.
  const { endSec } = words[words.length - 1];
  return [{ text: utterance.transcript.trim(), startSec: words[0].startSec, endSec }];
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}
