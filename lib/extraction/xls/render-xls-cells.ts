import { RECORD_TYPES, type BiffRecord } from './read-biff-records';
import { readBiffString } from './read-biff-strings';
import type { XlsGlobals } from './read-xls-globals';

// A cell record starts with its row, its column and its style index.
const STYLE_OFFSET = 4;
const VALUE_OFFSET = 6;
const RK_ENTRY_BYTE_COUNT = 6;
const RK_HUNDREDTHS_FLAG = 1;
const RK_INTEGER_FLAG = 2;
const NON_NUMERIC_RESULT_MARKER = 0xffff;
const BOOLEAN_RESULT_TYPE = 1;
const ERROR_RESULT_TYPE = 2;
const ERROR_NAMES: Partial<Record<number, string>> = {
  0x00: '#NULL!',
  0x07: '#DIV/0!',
  0x0f: '#VALUE!',
  0x17: '#REF!',
  0x1d: '#NAME?',
  0x24: '#NUM!',
};

const floatView = new DataView(new ArrayBuffer(8));

/** An RK number is a 30-bit integer or the high 30 bits of a double. */
function decodeRkNumber(bits: number): number {
  floatView.setInt32(0, bits & ~(RK_HUNDREDTHS_FLAG | RK_INTEGER_FLAG));
  const value = bits & RK_INTEGER_FLAG ? bits >> 2 : floatView.getFloat64(0);
  return bits & RK_HUNDREDTHS_FLAG ? value / 100 : value;
}

function renderBooleanOrError(code: number, isError: boolean): string {
  if (isError) return ERROR_NAMES[code] ?? '#N/A';
  return code === 0 ? 'FALSE' : 'TRUE';
}

/** Returns the displayed values of the adjacent cells that `record` defines, if it defines any. */
export function renderXlsCells(globals: XlsGlobals, record: BiffRecord): string[] {
  const { type, data } = record;

  function renderNumber(value: number, styleOffset = STYLE_OFFSET): string {
    return globals.numberFormatters[data.getUint16(styleOffset, true)]?.(value) ?? String(value);
  }

  /** A text result is stored in the record that follows. */
  function renderFormulaResult(): string {
    if (data.getUint16(VALUE_OFFSET + 6, true) !== NON_NUMERIC_RESULT_MARKER) {
      return renderNumber(data.getFloat64(VALUE_OFFSET, true));
    }
    const resultType = data.getUint8(VALUE_OFFSET);
    if (resultType !== BOOLEAN_RESULT_TYPE && resultType !== ERROR_RESULT_TYPE) return '';
    return renderBooleanOrError(data.getUint8(VALUE_OFFSET + 2), resultType === ERROR_RESULT_TYPE);
  }

  switch (type) {
    case RECORD_TYPES.sharedLabel:
      return [globals.sharedStrings[data.getUint32(VALUE_OFFSET, true)] ?? ''];
    case RECORD_TYPES.label:
    case RECORD_TYPES.richLabel:
      return [readBiffString(record, VALUE_OFFSET, 2, globals.legacyEncoding)];
    case RECORD_TYPES.number:
      return [renderNumber(data.getFloat64(VALUE_OFFSET, true))];
    case RECORD_TYPES.rkNumber:
    case RECORD_TYPES.multipleRkNumbers:
      return Array.from(
        { length: Math.floor((data.byteLength - STYLE_OFFSET) / RK_ENTRY_BYTE_COUNT) },
        (_, index) => {
          const styleOffset = STYLE_OFFSET + index * RK_ENTRY_BYTE_COUNT;
          return renderNumber(decodeRkNumber(data.getInt32(styleOffset + 2, true)), styleOffset);
        },
      );
    case RECORD_TYPES.booleanOrError:
      return [
        renderBooleanOrError(data.getUint8(VALUE_OFFSET), data.getUint8(VALUE_OFFSET + 1) === 1),
      ];
    case RECORD_TYPES.formula:
      return [renderFormulaResult()];
    default:
      return [];
  }
}
