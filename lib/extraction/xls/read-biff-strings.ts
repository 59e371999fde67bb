import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';

import { sliceBytes } from '@/lib/extraction/archive/data-view';

import type { BiffRecord } from './read-biff-records';

const DOUBLE_BYTE_FLAG = 0x01;
const PHONETIC_DATA_FLAG = 0x04;
const FORMAT_RUNS_FLAG = 0x08;
const FORMAT_RUN_BYTE_COUNT = 4;

/**
 * Yields the consecutive Excel 97 strings from `startOffset` to the end of `record`. Each starts
 * with its length in `lengthByteCount` bytes, and can be split between two continuations.
 */
export function* readBiffStrings(
  record: BiffRecord,
  startOffset: number,
  lengthByteCount: 1 | 2,
): Generator<string> {
  const views = [record.data, ...record.continuations];
  let viewIndex = 0;
  let offset = startOffset;

  /** Moves to the continuation that holds `offset`. Returns false at the end of the record. */
  function seekData(): boolean {
    while (viewIndex < views.length && offset >= views[viewIndex].byteLength) {
      offset -= views[viewIndex].byteLength;
      viewIndex += 1;
    }
    return viewIndex < views.length;
  }

  function readInteger(byteCount: number): number {
    let value = 0;
    for (let index = 0; index < byteCount && seekData(); index += 1) {
      value += views[viewIndex].getUint8(offset) * 256 ** index;
      offset += 1;
    }
    return value;
  }

  function readCharacters(maxLength: number, flags: number): string {
    const view = views[viewIndex];
    const isDoubleByte = (flags & DOUBLE_BYTE_FLAG) !== 0;
    const byteCount = Math.min(maxLength * (isDoubleByte ? 2 : 1), view.byteLength - offset);
    const bytes = sliceBytes(view, offset, byteCount);
    offset += byteCount;
    return isDoubleByte ? legacyHookDecode(bytes, 'utf-16le') : isomorphicDecode(bytes);
  }

  while (seekData()) {
    const length = readInteger(lengthByteCount);
    const flags = readInteger(1);
    const formatRunCount = flags & FORMAT_RUNS_FLAG ? readInteger(2) : 0;
    const phoneticByteCount = flags & PHONETIC_DATA_FLAG ? readInteger(4) : 0;
    let text = length === 0 ? '' : readCharacters(length, flags);
    // Each continuation repeats the flags, because its character width can differ.
    while (text.length < length && seekData()) {
      text += readCharacters(length - text.length, readInteger(1));
    }
    offset += formatRunCount * FORMAT_RUN_BYTE_COUNT + phoneticByteCount;
    yield text;
  }
}

/** Reads one string. `legacyEncoding` is that of an Excel 95 file, whose strings have no flags. */
export function readBiffString(
  record: BiffRecord,
  offset: number,
  lengthByteCount: 1 | 2,
  legacyEncoding: string | null,
): string {
  if (legacyEncoding === null) {
    return readBiffStrings(record, offset, lengthByteCount).next().value ?? '';
  }
  const { data } = record;
  const byteCount = lengthByteCount === 1 ? data.getUint8(offset) : data.getUint16(offset, true);
  return legacyHookDecode(sliceBytes(data, offset + lengthByteCount, byteCount), legacyEncoding);
}
