import { sliceView } from '@/lib/extraction/archive/data-view';

// Record names and layouts in this directory are those of Microsoft's [MS-XLS] specification.
export const RECORD_TYPES = {
  formula: 0x0006,
  endOfSubstream: 0x000a,
  date1904: 0x0022,
  filePassword: 0x002f,
  continuation: 0x003c,
  codePage: 0x0042,
  sheet: 0x0085,
  multipleRkNumbers: 0x00bd,
  richLabel: 0x00d6,
  cellStyle: 0x00e0,
  sharedStrings: 0x00fc,
  sharedLabel: 0x00fd,
  number: 0x0203,
  label: 0x0204,
  booleanOrError: 0x0205,
  formulaString: 0x0207,
  rkNumber: 0x027e,
  numberFormat: 0x041e,
  startOfSubstream: 0x0809,
} as const;

/** An `await` costs more on Hermes than parsing a cell or a string, so loops yield in batches. */
export const YIELD_INTERVAL = 32;

const HEADER_BYTE_COUNT = 4;

export interface BiffRecord {
  type: number;
  data: DataView;
  /** The rest of a record that exceeds 8 KB. */
  continuations: DataView[];
}

/** Yields the records of the substream at `startOffset`, without those of embedded charts. */
export function* readBiffRecords(stream: DataView, startOffset: number): Generator<BiffRecord> {
  let offset = startOffset;
  let depth = 0;

  function readData(): DataView {
    const data = sliceView(stream, offset + HEADER_BYTE_COUNT, stream.getUint16(offset + 2, true));
    offset += HEADER_BYTE_COUNT + data.byteLength;
    return data;
  }

  for (;;) {
    const type = stream.getUint16(offset, true);
    const record: BiffRecord = { type, data: readData(), continuations: [] };
    if (type === RECORD_TYPES.startOfSubstream) depth += 1;
    if (depth === 0) throw new Error(`No substream starts at startOffset ${startOffset}`);
    if (type === RECORD_TYPES.endOfSubstream) depth -= 1;
    if (depth === 0) return;

    while (stream.getUint16(offset, true) === RECORD_TYPES.continuation) {
      record.continuations.push(readData());
    }
    if (depth === 1) yield record;
  }
}
