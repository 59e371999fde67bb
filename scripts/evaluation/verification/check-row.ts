import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { Lexicon } from '@/lib/lexicon/lexicon';
import { loadVocabulary } from '@/lib/verification/alignment/vocabulary';
import { checkClaims } from '@/lib/verification/check-claims';
import type { SentenceResult } from '@/lib/verification/check-sentence';
import { parseSentence } from '@/lib/verification/parsing/parse-sentence';

function createPassage(text: string, ordinal: number): LabeledPassage {
  return {
    label: `S${ordinal + 1}`,
    text,
    ordinal,
    startOffset: 0,
    endOffset: text.length,
    chunkId: '',
    documentId: '',
    sha256: '',
    fileName: '',
    format: 'text',
    page: null,
    startSec: null,
    endSec: null,
    heading: null,
    tableHeader: null,
    hasLowConfidence: false,
  };
}

/** Runs the deterministic checks on a sentence that cites all of `passageTexts`. */
export async function checkRow(
  lexicon: Lexicon,
  passageTexts: string[],
  text: string,
): Promise<SentenceResult> {
  const passages = passageTexts.map(createPassage);
  const vocabulary = await loadVocabulary(lexicon, parseSentence(text).terms);
  const claim = { text, labels: passages.map(({ label }) => label) };
  const [result] = await checkClaims([claim], '', { passages, vocabulary });
  return result;
}
