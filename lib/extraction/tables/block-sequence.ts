import type { LineDraft } from '@/lib/extraction/page-builder';

import { createDocumentTableBuilder, type DocumentCell } from './document-table-builder';

export interface RowBlock {
  kind: 'row';
  /** Equal for the rows of one table. */
  tableKey: unknown;
  cells: DocumentCell[];
  isMarkedHeader: boolean;
}

/** A unit of a document's body. Tables arrive row by row, so that a long one is never held whole. */
export type Block = RowBlock | { kind: 'text'; lines: LineDraft[] };

interface BlockSequence {
  /** Returns the lines that became final. */
  addBlock(block: Block): LineDraft[];
  /** Returns the remaining lines. */
  finishSequence(): LineDraft[];
}

export function createBlockSequence(): BlockSequence {
  let tableKey: unknown;
  let table: ReturnType<typeof createDocumentTableBuilder> | null = null;

  function finishSequence(): LineDraft[] {
    const lines = table?.finishTable() ?? [];
    table = null;
    return lines;
  }

  function addBlock(block: Block): LineDraft[] {
    if (block.kind === 'text') return finishSequence().concat(block.lines);
    const precedingLines = block.tableKey === tableKey ? [] : finishSequence();
    tableKey = block.tableKey;
    table ??= createDocumentTableBuilder();
    return precedingLines.concat(table.addRow(block.cells, block.isMarkedHeader));
  }

  return { addBlock, finishSequence };
}

export function convertBlocks(blocks: Block[]): LineDraft[] {
  const sequence = createBlockSequence();
  return blocks.flatMap(sequence.addBlock).concat(sequence.finishSequence());
}
