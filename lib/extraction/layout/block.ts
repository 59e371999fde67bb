import type { Row } from './row';

/** A paragraph or a heading. */
export interface TextBlock {
  kind: 'text';
  rows: Row[];
}

interface TableBlock {
  kind: 'tableHeader' | 'tableRow';
  /** The printed lines of each column. */
  cells: Row[][];
}

/** The geometry behind one logical line. */
export type Block = TextBlock | TableBlock;

export function createTextBlock(rows: Row[]): TextBlock {
  return { kind: 'text', rows };
}
