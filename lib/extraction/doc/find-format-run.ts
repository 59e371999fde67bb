import { locateStructure, type WordBinary } from './word-binary';

const PAGE_BYTE_COUNT = 512;
const PARAGRAPH_ENTRY_BYTE_COUNT = 13;
// By the top three bits of a property code (Sprm). Zero means that the operand stores its size.
const OPERAND_BYTE_COUNTS = [1, 1, 2, 4, 2, 2, 0, 3];
// sprmTDefTable, the one property whose size takes two bytes.
const TABLE_DEFINITION_CODE = 0xd608;

export const PROPERTY_CODES = {
  isDeleted: 0x0800,
  isStrikethrough: 0x0837,
  isDoubleStrikethrough: 0x2a53,
  isHidden: 0x083c,
  verticalAlignment: 0x2a48,
  styleIndex: 0x4600,
  isInTable: 0x2416,
  isRowEnd: 0x2417,
  listLevelIndex: 0x260a,
  listNumber: 0x460b,
};

type FormatKind = 'character' | 'paragraph';
/** The one- and two-byte operands, by property code. */
export type Properties = Map<number, number>;

interface FormatRun {
  /** The offset in the document stream at which this formatting ends. */
  endOffset: number;
  properties: Properties;
}

/** Returns the index of the range that holds `value`, in an array of `rangeCount + 1` boundaries. */
function findRangeIndex(view: DataView, offset: number, rangeCount: number, value: number): number {
  let lowIndex = 0;
  let highIndex = rangeCount - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (view.getUint32(offset + 4 * middleIndex, true) <= value) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

function parseProperties(view: DataView, startOffset: number, byteCount: number): Properties {
  const properties: Properties = new Map();
  for (let offset = startOffset; offset + 2 < startOffset + byteCount;) {
    const code = view.getUint16(offset, true);
    const operandByteCount = OPERAND_BYTE_COUNTS[code >> 13];
    offset += 2;
    if (operandByteCount === 1) properties.set(code, view.getUint8(offset));
    if (operandByteCount === 2) properties.set(code, view.getUint16(offset, true));
    if (code === TABLE_DEFINITION_CODE) offset += view.getUint16(offset, true) + 1;
    else offset += operandByteCount || view.getUint8(offset) + 1;
  }
  return properties;
}

/** A PapxInFkp stores its size in words, then the style index, then the properties. */
function parseParagraphProperties(view: DataView, offset: number): Properties {
  const isPadded = view.getUint8(offset) === 0;
  const styleOffset = offset + (isPadded ? 2 : 1);
  const byteCount = 2 * view.getUint8(styleOffset - 1) - (isPadded ? 0 : 1);
  const properties = parseProperties(view, styleOffset + 2, byteCount - 2);
  return properties.set(PROPERTY_CODES.styleIndex, view.getUint16(styleOffset, true));
}

/** Looks up the direct formatting of the text at `textOffset` in the document stream. */
export function findFormatRun(binary: WordBinary, kind: FormatKind, textOffset: number): FormatRun {
  const { document, table } = binary;
  const index = locateStructure(binary, `${kind}FormatIndex`);
  const pageCount = Math.floor((index.byteCount - 4) / 8);
  if (pageCount < 1) return { endOffset: Infinity, properties: new Map() };

  const pageIndex = findRangeIndex(table, index.offset, pageCount, textOffset);
  const pageNumber = table.getUint32(index.offset + 4 * (pageCount + 1 + pageIndex), true);
  const pageOffset = pageNumber * PAGE_BYTE_COUNT;
  const runCount = document.getUint8(pageOffset + PAGE_BYTE_COUNT - 1);
  const runIndex = findRangeIndex(document, pageOffset, runCount, textOffset);
  const endOffset = document.getUint32(pageOffset + 4 * (runIndex + 1), true);
  if (endOffset <= textOffset) return { endOffset: Infinity, properties: new Map() };

  const entryByteCount = kind === 'paragraph' ? PARAGRAPH_ENTRY_BYTE_COUNT : 1;
  const wordOffset = document.getUint8(pageOffset + 4 * (runCount + 1) + entryByteCount * runIndex);
  if (wordOffset === 0) return { endOffset, properties: new Map() };
  const offset = pageOffset + 2 * wordOffset;
  const properties =
    kind === 'paragraph'
      ? parseParagraphProperties(document, offset)
      : parseProperties(document, offset + 1, document.getUint8(offset));
  return { endOffset, properties };
}
