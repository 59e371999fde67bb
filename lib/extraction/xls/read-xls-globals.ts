import { normalizeEncoding } from '@exodus/bytes/encoding.js';

import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { SourceFile } from '@/lib/extraction/source-file';
import {
  createNumberFormatter,
  type NumberFormatter,
} from '@/lib/extraction/spreadsheet/create-number-formatter';

import { readBiffRecords, RECORD_TYPES, YIELD_INTERVAL } from './read-biff-records';
import { readBiffString, readBiffStrings } from './read-biff-strings';

const EXCEL_95_VERSION = 0x0500;
const VERY_HIDDEN_STATE = 2;
const WORKSHEET_TYPE = 0;

/** The workbook's first substream, which its sheets refer to. */
export interface XlsGlobals {
  sheets: { name: string; startOffset: number }[];
  sharedStrings: string[];
  /** By cell style index. */
  numberFormatters: NumberFormatter[];
  /** Null from Excel 97 on, which stores Unicode. */
  legacyEncoding: string | null;
}

export async function readXlsGlobals(file: SourceFile, stream: DataView): Promise<XlsGlobals> {
  const globals: XlsGlobals = {
    sheets: [],
    sharedStrings: [],
    numberFormatters: [],
    legacyEncoding: null,
  };
  const formatCodes = new Map<number, string>();
  let usesEpoch1904 = false;

  for (const record of readBiffRecords(stream, 0)) {
    await file.yieldIfDue();
    const { type, data } = record;
    if (type === RECORD_TYPES.filePassword) {
      throw new ExtractionError('passwordProtected');
    } else if (type === RECORD_TYPES.startOfSubstream) {
      if (data.getUint16(0, true) === EXCEL_95_VERSION) globals.legacyEncoding = 'windows-1252';
    } else if (type === RECORD_TYPES.codePage && globals.legacyEncoding) {
      globals.legacyEncoding =
        normalizeEncoding(`windows-${data.getUint16(0, true)}`) ?? globals.legacyEncoding;
    } else if (type === RECORD_TYPES.date1904) {
      usesEpoch1904 = data.getUint16(0, true) === 1;
    } else if (type === RECORD_TYPES.numberFormat) {
      const { legacyEncoding } = globals;
      formatCodes.set(
        data.getUint16(0, true),
        readBiffString(record, 2, legacyEncoding ? 1 : 2, legacyEncoding),
      );
    } else if (type === RECORD_TYPES.cellStyle) {
      const formatId = data.getUint16(2, true);
      globals.numberFormatters.push(
        createNumberFormatter(formatCodes.get(formatId) ?? formatId, usesEpoch1904),
      );
    } else if (type === RECORD_TYPES.sheet) {
      if (data.getUint8(4) === VERY_HIDDEN_STATE || data.getUint8(5) !== WORKSHEET_TYPE) continue;
      const name = readBiffString(record, 6, 1, globals.legacyEncoding);
      globals.sheets.push({ name, startOffset: data.getUint32(0, true) });
    } else if (type === RECORD_TYPES.sharedStrings) {
      for (const text of readBiffStrings(record, 8, 2)) {
        globals.sharedStrings.push(text);
        if (globals.sharedStrings.length % YIELD_INTERVAL === 0) await file.yieldIfDue();
      }
    }
  }
  return globals;
}
