import {
  createListCounter,
  type ListCounter,
  type ListLevel,
} from '@/lib/extraction/lists/list-counter';

import { locateStructure, type WordBinary } from './word-binary';

const LEVEL_COUNT = 9;
const DEFINITION_BYTE_COUNT = 28;
const LEVEL_HEADER_BYTE_COUNT = 28;
const OVERRIDE_BYTE_COUNT = 16;
const SINGLE_LEVEL_FLAG = 0x01;
const LEGAL_FLAG = 0x04;
const OVERRIDES_START_FLAG = 0x10;
const OVERRIDES_FORMAT_FLAG = 0x20;
const NUMBER_FORMATS: Partial<Record<number, string>> = {
  1: 'upperRoman',
  2: 'lowerRoman',
  3: 'upperLetter',
  4: 'lowerLetter',
  22: 'decimalZero',
  23: 'bullet',
  255: 'none',
};

export interface DocLists {
  /** Indexed by a paragraph's `listNumber` minus one. */
  counters: ListCounter[];
  /** The list level that numbers all paragraphs of a style, by style index. */
  styleLevels: Map<number, { counter: ListCounter; levelIndex: number }>;
}

/** Parses an LVL structure, whose template holds a level's index where that level's number goes. */
function parseLevel(table: DataView, offset: number): { level: ListLevel; endOffset: number } {
  const propertiesByteCount = table.getUint8(offset + 24) + table.getUint8(offset + 25);
  const templateOffset = offset + LEVEL_HEADER_BYTE_COUNT + propertiesByteCount;
  const templateParts = Array.from(
    { length: table.getUint16(templateOffset, true) },
    (_, index) => {
      const code = table.getUint16(templateOffset + 2 + 2 * index, true);
      return code < LEVEL_COUNT ? `%${code + 1}` : String.fromCharCode(code);
    },
  );
  const level = {
    startValue: table.getInt32(offset, true),
    numberFormat: NUMBER_FORMATS[table.getUint8(offset + 4)] ?? 'decimal',
    template: templateParts.join(''),
    isLegal: (table.getUint8(offset + 5) & LEGAL_FLAG) !== 0,
  };
  return { level, endOffset: templateOffset + 2 + 2 * templateParts.length };
}

/** Parses the PlfLst: all list headers, followed by the levels of each list in turn. */
function readDefinitions(
  binary: WordBinary,
  styleLevels: DocLists['styleLevels'],
): Map<number, ListCounter> {
  const { table } = binary;
  const { offset } = locateStructure(binary, 'listDefinitions');
  const definitionCount = table.getUint16(offset, true);
  const countersById = new Map<number, ListCounter>();
  let levelOffset = offset + 2 + definitionCount * DEFINITION_BYTE_COUNT;
  for (let index = 0; index < definitionCount; index += 1) {
    const headerOffset = offset + 2 + index * DEFINITION_BYTE_COUNT;
    const levelCount = table.getUint8(headerOffset + 26) & SINGLE_LEVEL_FLAG ? 1 : LEVEL_COUNT;
    const counter = createListCounter([]);
    countersById.set(table.getInt32(headerOffset, true), counter);
    for (let levelIndex = 0; levelIndex < levelCount; levelIndex += 1) {
      const { level, endOffset } = parseLevel(table, levelOffset);
      counter.levels.push(level);
      styleLevels.set(table.getUint16(headerOffset + 8 + 2 * levelIndex, true), {
        counter,
        levelIndex,
      });
      levelOffset = endOffset;
    }
  }
  return countersById;
}

/** Applies the LFOLVL structure at `offset` to `counter` and returns its end offset. */
function applyLevelOverride(counter: ListCounter, table: DataView, offset: number): number {
  const flags = table.getUint8(offset + 4);
  const levelIndex = flags & 0x0f;
  const format = flags & OVERRIDES_FORMAT_FLAG ? parseLevel(table, offset + 8) : null;
  if (format) counter.levels[levelIndex] = format.level;
  if (flags & OVERRIDES_START_FLAG) {
    counter.restartValues.set(levelIndex, format?.level.startValue ?? table.getInt32(offset, true));
  }
  return format?.endOffset ?? offset + 8;
}

/** Parses the PlfLfo: all override headers, followed by the level overrides of each in turn. */
export function readDocLists(binary: WordBinary): DocLists {
  const lists: DocLists = { counters: [], styleLevels: new Map() };
  const { offset, byteCount } = locateStructure(binary, 'listOverrides');
  if (byteCount === 0 || locateStructure(binary, 'listDefinitions').byteCount === 0) return lists;

  const { table } = binary;
  const countersById = readDefinitions(binary, lists.styleLevels);
  const overrideCount = table.getUint32(offset, true);
  let dataOffset = offset + 4 + overrideCount * OVERRIDE_BYTE_COUNT;
  for (let index = 0; index < overrideCount; index += 1) {
    const headerOffset = offset + 4 + index * OVERRIDE_BYTE_COUNT;
    const base = countersById.get(table.getInt32(headerOffset, true));
    const counter = createListCounter(base?.levels.slice() ?? [], base?.values);
    lists.counters.push(counter);
    dataOffset += 4;
    const levelOverrideCount = table.getUint8(headerOffset + 12);
    for (let overrideIndex = 0; overrideIndex < levelOverrideCount; overrideIndex += 1) {
      dataOffset = applyLevelOverride(counter, table, dataOffset);
    }
  }
  return lists;
}
