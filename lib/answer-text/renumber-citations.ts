import type { AnswerSentence } from './text-block';

interface RenumberedBlocks<Block> {
  blocks: Block[];
  /** Maps each cited label to its new label, in order of first use. */
  labelMap: Map<string, string>;
}

/** Renumbers citations by first use, from S1. Blocks without sentences are returned unchanged. */
export function renumberCitations<Block extends { kind: string; sentences?: AnswerSentence[] }>(
  blocks: Block[],
): RenumberedBlocks<Block> {
  const labelMap = new Map<string, string>();

  function renumberSentence(sentence: AnswerSentence): AnswerSentence {
    const citations = sentence.citations.map((citation) => {
      const label = labelMap.get(citation.label) ?? `S${labelMap.size + 1}`;
      labelMap.set(citation.label, label);
      return { ...citation, label };
    });
    return { ...sentence, citations };
  }

  return {
    blocks: blocks.map((block) =>
      block.sentences ? { ...block, sentences: block.sentences.map(renumberSentence) } : block,
    ),
    labelMap,
  };
}
