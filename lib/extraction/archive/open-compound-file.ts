import { createDataView, sliceBytes } from './data-view';

// Structure names and offsets are those of Microsoft's [MS-CFB] specification.
const HEADER_FAT_SECTOR_COUNT = 109;
const DIRECTORY_ENTRY_BYTE_COUNT = 128;
const MINI_SECTOR_BYTE_COUNT = 64;
const MINI_STREAM_CUTOFF_BYTE_COUNT = 4_096;

/** Returns a top-level stream by its case-insensitive name. Embedded documents are not searched. */
export type StreamFinder = (name: string) => DataView | undefined;

/** An array of sectors, and the table that links each sector to the next of its stream. */
interface SectorStore {
  bytes: Uint8Array;
  sectorByteCount: number;
  allocationTable: DataView;
}

function joinSectors(
  bytes: Uint8Array,
  sectorByteCount: number,
  sectorIndexes: number[],
): Uint8Array {
  const output = new Uint8Array(sectorIndexes.length * sectorByteCount);
  sectorIndexes.forEach((sectorIndex, index) => {
    const startByte = sectorIndex * sectorByteCount;
    if (startByte >= bytes.length) {
      throw new RangeError(`sectorIndex ${sectorIndex} is out of range`);
    }
    output.set(bytes.subarray(startByte, startByte + sectorByteCount), index * sectorByteCount);
  });
  return output;
}

function readChain(
  { bytes, sectorByteCount, allocationTable }: SectorStore,
  startIndex: number,
): Uint8Array {
  const sectorIndexes: number[] = [];
  for (let index = startIndex; index >= 0; index = allocationTable.getInt32(4 * index, true)) {
    if (sectorIndexes.length * sectorByteCount > bytes.length) {
      throw new RangeError(`The sector chain at startIndex ${startIndex} has a cycle`);
    }
    sectorIndexes.push(index);
  }
  return joinSectors(bytes, sectorByteCount, sectorIndexes);
}

/** The header lists the first sectors of the allocation table, and a chain of sectors the rest. */
function openMainStore(file: DataView): SectorStore {
  const sectorByteCount = file.getUint16(30, true) === 12 ? 4_096 : 512;
  const bytes = sliceBytes(file, sectorByteCount, file.byteLength - sectorByteCount);
  const tableSectorCount = Math.min(file.getUint32(44, true), bytes.length / sectorByteCount);
  const sectorIndexes: number[] = [];
  let offset = 76;
  let endOffset = offset + 4 * HEADER_FAT_SECTOR_COUNT;
  let nextListSectorIndex = file.getInt32(68, true);
  for (; sectorIndexes.length < tableSectorCount; offset += 4) {
    if (offset === endOffset) {
      offset = (nextListSectorIndex + 1) * sectorByteCount;
      endOffset = offset + sectorByteCount - 4;
      nextListSectorIndex = file.getInt32(endOffset, true);
    }
    sectorIndexes.push(file.getInt32(offset, true));
  }
  const usedIndexes = sectorIndexes.filter((index) => index >= 0);
  return {
    bytes,
    sectorByteCount,
    allocationTable: createDataView(joinSectors(bytes, sectorByteCount, usedIndexes)),
  };
}

/** Returns the offset of each top-level entry by lower-case name. Siblings form a binary tree. */
function listRootEntries(directory: DataView): Map<string, number> {
  const offsetsByName = new Map<string, number>();
  // A Set iterates over the values that are added meanwhile, and visits each only once.
  const entryIndexes = new Set([directory.getInt32(76, true)]);
  for (const entryIndex of entryIndexes) {
    if (entryIndex < 0) continue;
    const offset = entryIndex * DIRECTORY_ENTRY_BYTE_COUNT;
    const nameLength = directory.getUint8(offset + 64) / 2 - 1;
    const codes = Array.from({ length: nameLength }, (_, index) =>
      directory.getUint16(offset + 2 * index, true),
    );
    offsetsByName.set(String.fromCharCode(...codes).toLowerCase(), offset);
    entryIndexes
      .add(directory.getInt32(offset + 68, true))
      .add(directory.getInt32(offset + 72, true));
  }
  return offsetsByName;
}

/** SheetJS can also read this container, but a cycle in a damaged file exhausts its memory. */
export function openCompoundFile(bytes: Uint8Array): StreamFinder {
  const file = createDataView(bytes);
  const mainStore = openMainStore(file);
  const directory = createDataView(readChain(mainStore, file.getInt32(48, true)));
  const offsetsByName = listRootEntries(directory);

  function openMiniStore(): SectorStore {
    return {
      bytes: readChain(mainStore, directory.getInt32(116, true)),
      sectorByteCount: MINI_SECTOR_BYTE_COUNT,
      allocationTable: createDataView(readChain(mainStore, file.getInt32(60, true))),
    };
  }

  return (name) => {
    const offset = offsetsByName.get(name.toLowerCase());
    if (offset === undefined) return undefined;
    const byteCount = directory.getUint32(offset + 120, true);
    const store = byteCount < MINI_STREAM_CUTOFF_BYTE_COUNT ? openMiniStore() : mainStore;
    return createDataView(
      readChain(store, directory.getInt32(offset + 116, true)).subarray(0, byteCount),
    );
  };
}
