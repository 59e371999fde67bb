import { TextDecoder } from '@exodus/bytes/encoding.js';

import { sliceBytes } from '@/lib/extraction/archive/data-view';
import { appendFormattedText } from '@/lib/extraction/text/append-formatted-text';

import { findFormatRun, PROPERTY_CODES, type Properties } from './find-format-run';
import { locateStructure, type WordBinary } from './word-binary';

const PROPERTY_BLOCK_TYPE = 1;
const SINGLE_BYTE_TEXT_FLAG = 0x40000000;
const MAX_RUN_LENGTH = 4_096;
const SUPERSCRIPT_ALIGNMENT = 1;

const CELL_MARK = '\x07';
const PARAGRAPH_MARKS = [CELL_MARK, '\r', '\f'];
const FIELD_START = '\x13';
const FIELD_SEPARATOR = '\x14';
const FIELD_END = '\x15';
const TOKEN = /[\0-\x1f]|[^\0-\x1f]+/g;
// Other control characters anchor pictures and notes, and have no text.
const CONTROL_CHARACTER_TEXTS = new Map(
  Object.entries({ '\t': ' ', '\v': '\n', '\x0e': '\n', '\x1e': '-' }),
);

const SINGLE_BYTE_DECODER = new TextDecoder('windows-1252');
const DOUBLE_BYTE_DECODER = new TextDecoder('utf-16le');

/** A contiguous range of the text in the document stream. */
interface Piece {
  startOffset: number;
  endOffset: number;
  characterByteCount: 1 | 2;
}

interface TextRun extends Omit<Piece, 'endOffset'> {
  text: string;
  properties: Properties;
}

export interface DocParagraph {
  text: string;
  endsCell: boolean;
  properties: Properties;
  progress: number;
}

function listPieces(binary: WordBinary): Piece[] {
  const { table } = binary;
  let { offset } = locateStructure(binary, 'pieceTable');
  while (table.getUint8(offset) === PROPERTY_BLOCK_TYPE) {
    offset += 3 + table.getUint16(offset + 1, true);
  }
  const pieceCount = (table.getUint32(offset + 1, true) - 4) / 12;
  const positionsOffset = offset + 5;
  const descriptorsOffset = positionsOffset + 4 * (pieceCount + 1);

  const pieces: Piece[] = [];
  for (let index = 0; index < pieceCount; index += 1) {
    const positionOffset = positionsOffset + 4 * index;
    const length =
      table.getUint32(positionOffset + 4, true) - table.getUint32(positionOffset, true);
    const location = table.getUint32(descriptorsOffset + 8 * index + 2, true);
    const characterByteCount = location & SINGLE_BYTE_TEXT_FLAG ? 1 : 2;
    const startOffset =
      characterByteCount === 1 ? (location - SINGLE_BYTE_TEXT_FLAG) / 2 : location;
    pieces.push({
      startOffset,
      endOffset: startOffset + length * characterByteCount,
      characterByteCount,
    });
  }
  return pieces;
}

function* readRuns(binary: WordBinary, pieces: Piece[]): Generator<TextRun> {
  for (const piece of pieces) {
    const { characterByteCount } = piece;
    const decoder = characterByteCount === 1 ? SINGLE_BYTE_DECODER : DOUBLE_BYTE_DECODER;
    for (let { startOffset } = piece; startOffset < piece.endOffset;) {
      const { endOffset, properties } = findFormatRun(binary, 'character', startOffset);
      const runLength = Math.ceil(
        (Math.min(endOffset, piece.endOffset) - startOffset) / characterByteCount,
      );
      const byteCount = Math.min(runLength, MAX_RUN_LENGTH) * characterByteCount;
      const text = decoder.decode(sliceBytes(binary.document, startOffset, byteCount));
      yield { text, properties, startOffset, characterByteCount };
      startOffset += byteCount;
    }
  }
}

/** The low bit is set both in "on" (1) and in "the opposite of the style" (0x81). */
function isToggleOn(properties: Properties, code: number): boolean {
  return (properties.get(code) ?? 0) % 2 === 1;
}

function appendToken(text: string, token: string, properties: Properties): string {
  if (isToggleOn(properties, PROPERTY_CODES.isDeleted)) return text;
  if (isToggleOn(properties, PROPERTY_CODES.isHidden)) return text;
  if (token < ' ') return text + (CONTROL_CHARACTER_TEXTS.get(token) ?? '');
  return appendFormattedText(text, token, {
    isSuperscript: properties.get(PROPERTY_CODES.verticalAlignment) === SUPERSCRIPT_ALIGNMENT,
    isStrikethrough:
      isToggleOn(properties, PROPERTY_CODES.isStrikethrough) ||
      isToggleOn(properties, PROPERTY_CODES.isDoubleStrikethrough),
  });
}

/** Yields the paragraphs of the body, followed by those of notes, headers and text boxes. */
export function* readDocParagraphs(binary: WordBinary): Generator<DocParagraph> {
  const pieces = listPieces(binary);
  const totalByteCount = pieces.reduce(
    (sum, piece) => sum + piece.endOffset - piece.startOffset,
    0,
  );
  if (totalByteCount > binary.document.byteLength) {
    throw new RangeError(`totalByteCount ${totalByteCount} exceeds the document stream`);
  }
  // A field stores an instruction, such as HYPERLINK "…", before the result that Word displays.
  const openFields: ('instruction' | 'result')[] = [];
  let consumedByteCount = 0;
  let text = '';

  for (const run of readRuns(binary, pieces)) {
    for (const { 0: token, index } of run.text.matchAll(TOKEN)) {
      if (token === FIELD_START) openFields.push('instruction');
      if (token === FIELD_SEPARATOR) openFields.splice(-1, 1, 'result');
      if (token === FIELD_END) openFields.pop();
      if (!openFields.includes('instruction')) text = appendToken(text, token, run.properties);
      if (!PARAGRAPH_MARKS.includes(token)) continue;

      const markOffset = run.startOffset + index * run.characterByteCount;
      const { properties } = findFormatRun(binary, 'paragraph', markOffset);
      yield {
        text,
        endsCell: token === CELL_MARK,
        properties,
        progress: consumedByteCount / totalByteCount,
      };
      text = '';
    }
    consumedByteCount += run.text.length * run.characterByteCount;
  }
}
