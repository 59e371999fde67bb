import { writeEntailmentReply } from '@/dev/stand-ins/entailment-reply';
import {
  UNKNOWN_STEM_ENTRY,
  WORD_VECTOR_LENGTH,
  type Lexicon,
  type StemEntry,
} from '@/lib/lexicon/lexicon';
import type { Services } from '@/lib/services/services';

// Deterministic replacements for the native services and for SQLite, which the VM does not have.

function createStemEntry(stem: string): StemEntry {
  const vector = new Int8Array(WORD_VECTOR_LENGTH).map(
    (_, index) => stem.charCodeAt(index % stem.length) * (index + 1),
  );
  return { ...UNKNOWN_STEM_ENTRY, stemRank: 500 * stem.length, vector };
}

export const PARITY_LEXICON: Lexicon = {
  getEntries: async (stems) => new Map(Array.from(stems, (stem) => [stem, createStemEntry(stem)])),
  getRelatedStems: async (stems) => new Map(Array.from(stems, (stem) => [stem, []])),
  closeConnection: async () => {},
};

/** The recognizer and the transcriber both return `text`. */
export function createParityServices(
  text: string,
): Pick<Services, 'localModel' | 'textRecognizer' | 'transcriber'> {
  const line = { text, confidence: 0.9, box: { x: 0.1, y: 0.4, width: 0.8, height: 0.02 } };
  return {
    localModel: {
      getStatus: async () => 'ready',
      enableModel: async () => {},
      getContextSize: async () => 4_096,
      countTokens: async () => null,
      generateText: async ({ prompt }) => ({
        kind: 'success',
        value: writeEntailmentReply(prompt),
      }),
    },
    textRecognizer: {
      recognizePage: async () => ({
        kind: 'success',
        value: { aspectRatio: 0.75, pageCount: 1, lines: [line] },
      }),
    },
    transcriber: {
      getDurationSec: async () => ({ kind: 'success', value: 5 }),
      transcribeWindow: async () => ({
        kind: 'success',
        value: [{ text, startSec: 0, endSec: 5 }],
      }),
      transcribeMicrophone: async () => ({ kind: 'success', value: text }),
    },
  };
}
