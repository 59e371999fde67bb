import { CJK_RANGES } from '@/lib/extraction/layout/writing-systems';
import type { TranscriptSegment } from '@/lib/services/transcriber';

import type { TimeRange } from './plan-windows';

const WORD = new RegExp(`[${CJK_RANGES}]|[^\\s${CJK_RANGES}]+`, 'g');
const PUNCTUATION = /[.,;:!?"“”]/g;

/** Its own range is interpolated when `segment` holds several words. */
export interface TimedWord extends TimeRange {
  text: string;
  /** Omits case and punctuation, on which two windows often disagree. */
  comparisonKey: string;
  segment: TimeRange;
}

export function splitIntoWords(segment: TranscriptSegment): TimedWord[] {
  const texts = segment.text.match(WORD) ?? [];
  const wordDurationSec = (segment.endSec - segment.startSec) / texts.length;
  return texts.map((text, index) => ({
    text,
    comparisonKey: text.toLowerCase().replace(PUNCTUATION, ''),
    segment,
    startSec: segment.startSec + index * wordDurationSec,
    endSec: segment.startSec + (index + 1) * wordDurationSec,
  }));
}
