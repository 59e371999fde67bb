import type { StreamFinder } from '@/lib/extraction/archive/open-compound-file';
import { ExtractionError } from '@/lib/extraction/extraction-error';

// Structure names and offsets in this directory are those of Microsoft's [MS-DOC] specification.
const WORD_97_IDENTIFIER = 0xa5ec;
// Also that of Word 6.
const WORD_95_IDENTIFIER = 0xa5dc;
const FLAGS_OFFSET = 0x0a;
const ENCRYPTED_FLAG = 0x0100;
const SECOND_TABLE_STREAM_FLAG = 0x0200;

/** The offsets at which the file header (FIB) stores the position and size of a structure. */
const STRUCTURE_FIELD_OFFSETS = {
  characterFormatIndex: 0x0fa,
  paragraphFormatIndex: 0x102,
  pieceTable: 0x1a2,
  listDefinitions: 0x2e2,
  listOverrides: 0x2ea,
};

type StructureName = keyof typeof STRUCTURE_FIELD_OFFSETS;

/** The two streams of a Word 97-2003 file. */
export interface WordBinary {
  document: DataView;
  table: DataView;
}

export function openWordBinary(document: DataView, findStream: StreamFinder): WordBinary {
  const identifier = document.getUint16(0, true);
  if (identifier === WORD_95_IDENTIFIER) throw new ExtractionError('word95Format');
  if (identifier !== WORD_97_IDENTIFIER) throw new Error(`Unknown Word identifier ${identifier}`);

  const flags = document.getUint16(FLAGS_OFFSET, true);
  if (flags & ENCRYPTED_FLAG) throw new ExtractionError('passwordProtected');
  const table = findStream(flags & SECOND_TABLE_STREAM_FLAG ? '1Table' : '0Table');
  if (!table) throw new Error('The Word file has no table stream');
  return { document, table };
}

/** Returns the position of a structure in the table stream. */
export function locateStructure(
  { document }: WordBinary,
  name: StructureName,
): { offset: number; byteCount: number } {
  const fieldOffset = STRUCTURE_FIELD_OFFSETS[name];
  return {
    offset: document.getUint32(fieldOffset, true),
    byteCount: document.getUint32(fieldOffset + 4, true),
  };
}
