const LITTLE_ENDIAN_SIGNATURE = 0x49492a00;
const BIG_ENDIAN_SIGNATURE = 0x4d4d002a;
const FIRST_DIRECTORY_POINTER = 4;
const ENTRY_COUNT_BYTES = 2;
const ENTRY_BYTES = 12;

interface TiffFrame {
  bytes: Uint8Array<ArrayBuffer>;
  frameCount: number;
}

/**
 * Tesseract reads only the first frame of a TIFF, so this returns a copy whose header points to
 * `frameIndex`. Returns null for other formats.
 */
export function selectTiffFrame(fileBytes: Uint8Array, frameIndex: number): TiffFrame | null {
  const bytes = new Uint8Array(fileBytes);
  const view = new DataView(bytes.buffer);
  const isLittleEndian = view.getUint32(0) === LITTLE_ENDIAN_SIGNATURE;
  if (!isLittleEndian && view.getUint32(0) !== BIG_ENDIAN_SIGNATURE) return null;

  const frameOffsets: number[] = [];
  let offset = view.getUint32(FIRST_DIRECTORY_POINTER, isLittleEndian);
  while (offset !== 0 && !frameOffsets.includes(offset)) {
    frameOffsets.push(offset);
    const entryCount = view.getUint16(offset, isLittleEndian);
    offset = view.getUint32(offset + ENTRY_COUNT_BYTES + entryCount * ENTRY_BYTES, isLittleEndian);
  }
  view.setUint32(FIRST_DIRECTORY_POINTER, frameOffsets[frameIndex], isLittleEndian);
  return { bytes, frameCount: frameOffsets.length };
}
