import { cleanAnswer } from '@/lib/answer-text/clean-answer';
import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';
import type { TextBlock } from '@/lib/answer-text/text-block';
import type { ExtractedPage } from '@/lib/documents/page';
import type { Chunk, EmbeddedChunk } from '@/lib/indexing/chunk';
import { indexPages } from '@/lib/indexing/index-pages';
import type { AppContext } from '@/lib/runtime/app-context';
import { verifyAnswer, type VerifiedAnswer } from '@/lib/verification/verify-answer';

import { extractFromMemory } from './extract-from-memory';
import { createParityServices, PARITY_LEXICON } from './parity-services';

export interface ParityInput {
  files: { fileName: string; bytes: number[] }[];
  /** Each answer cites the first chunk of the file named `fileName` as S1. */
  answers: { fileName: string; question: string; rawText: string }[];
  /** The output of OCR and of transcription. */
  recognizedText: string;
}

export interface ParityOutput {
  documents: Record<string, { pages: ExtractedPage[]; chunks: EmbeddedChunk[] }>;
  answers: VerifiedAnswer<TextBlock>[];
}

function createPassage(fileName: string, chunk: Chunk): LabeledPassage {
  const identifiers = { documentId: fileName, sha256: '', chunkId: fileName, ordinal: 0 };
  return { ...chunk, ...identifiers, fileName, format: 'text', label: 'S1' };
}

/** Runs extraction, chunking, embedding, cleanup and verification on the current engine. */
export async function runParityWorkload(input: ParityInput): Promise<ParityOutput> {
  const services = createParityServices(input.recognizedText);
  const output: ParityOutput = { documents: {}, answers: [] };
  for (const { fileName, bytes } of input.files) {
    const steps = await extractFromMemory(fileName, Uint8Array.from(bytes), { services });
    const pages = steps.map(({ page }) => page);
    const chunks: EmbeddedChunk[] = [];
    for await (const batch of indexPages(PARITY_LEXICON, fileName, pages)) chunks.push(...batch);
    output.documents[fileName] = { pages, chunks };
  }

  const context = { lexicon: PARITY_LEXICON, services } as AppContext;
  for (const { fileName, question, rawText } of input.answers) {
    const passages = [createPassage(fileName, output.documents[fileName].chunks[0].chunk)];
    const blocks = cleanAnswer(rawText, { scaffoldTexts: [], passages, isStreaming: false });
    output.answers.push(await verifyAnswer(context, { question, blocks, passages }));
  }
  return output;
}
