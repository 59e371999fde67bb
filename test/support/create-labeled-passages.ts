import type { LabeledPassage } from '@/lib/answer-text/labeled-passage';

export type PassageInput = string | (Partial<LabeledPassage> & { text: string });

/** Labels the passages S1, S2, … in order. */
export function createLabeledPassages(inputs: PassageInput[]): LabeledPassage[] {
  return inputs.map((input, index) => {
    const fields = typeof input === 'string' ? { text: input } : input;
    return {
      label: `S${index + 1}`,
      chunkId: `chunk-${index}`,
      ordinal: index,
      documentId: fields.fileName ?? 'document',
      sha256: 'sha256',
      fileName: 'Notes.pdf',
      format: 'pdf',
      page: 1,
      startSec: null,
      endSec: null,
      heading: null,
      tableHeader: null,
      hasLowConfidence: false,
      startOffset: 0,
      endOffset: (fields.startOffset ?? 0) + fields.text.length,
      ...fields,
    };
  });
}
