import { strFromU8 } from 'fflate';

import type { SourceFile } from '@/lib/extraction/source-file';

import { createDataView, sliceBytes } from './data-view';

// Record layouts are those of the ZIP specification, APPNOTE.TXT sections 4.3 and 4.5.3.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const ENCRYPTED_FLAG = 1;
// About 100,000 entries. A presentation at the page limit has fewer than 30,000.
const MAX_DIRECTORY_BYTE_COUNT = 8_000_000;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  isEncrypted: boolean;
  inflatedByteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export async function readView(
  file: SourceFile,
  startByte: number,
  byteCount: number,
): Promise<DataView> {
  if (startByte + byteCount > file.byteCount || byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new RangeError(`ZIP record at startByte ${startByte} has invalid byteCount ${byteCount}`);
  }
  return createDataView(await file.readBytes({ startByte, endByte: startByte + byteCount }));
}

async function readDirectoryView(file: SourceFile): Promise<DataView> {
  const tailLength = Math.min(file.byteCount, END_RECORD_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await readView(file, file.byteCount - tailLength, tailLength);
  let offset = tailLength - END_RECORD_LENGTH;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset -= 1;
  if (offset < 0) throw new Error('ZIP archive has no end of central directory record');

  const locatorOffset = offset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return readView(file, tail.getUint32(offset + 16, true), tail.getUint32(offset + 12, true));
  }
  const record = await readView(file, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_LENGTH);
  return readView(file, readUint64(record, 48), readUint64(record, 40));
}

/** Replaces each placeholder in `values` with the next value of the ZIP64 extra field. */
function resolveZip64Values(view: DataView, extraFieldOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  let fieldOffset = extraFieldOffset;
  while (view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_PLACEHOLDER ? readUint64(view, fieldOffset + 4 + 8 * valueIndex++) : value,
  );
}

function parseEntry(view: DataView, offset: number): ZipEntry {
  if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
    throw new Error(`ZIP directory has no entry signature at offset ${offset}`);
  }
  const nameOffset = offset + ENTRY_HEADER_LENGTH;
  const nameLength = view.getUint16(offset + 28, true);
  const [inflatedByteCount, compressedByteCount, headerOffset] = resolveZip64Values(
    view,
    nameOffset + nameLength,
    [24, 20, 42].map((fieldOffset) => view.getUint32(offset + fieldOffset, true)),
  );
  return {
    name: strFromU8(sliceBytes(view, nameOffset, nameLength)),
    isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    isCompressed: view.getUint16(offset + 10, true) !== 0,
    inflatedByteCount,
    compressedByteCount,
    headerOffset,
  };
}

/** Lists the entries by range reads. fflate's own reader needs the whole archive in memory. */
export async function readZipDirectory(file: SourceFile): Promise<ZipEntry[]> {
  const view = await readDirectoryView(file);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < view.byteLength;) {
    await file.yieldIfDue();
    entries.push(parseEntry(view, offset));
    const [nameLength, extraLength, commentLength] = [28, 30, 32].map((fieldOffset) =>
      view.getUint16(offset + fieldOffset, true),
    );
    offset += ENTRY_HEADER_LENGTH + nameLength + extraLength + commentLength;
  }
  return entries;
}
