import type { LineBatch } from '@/lib/extraction/build-segments';
import { createLine, createTableLine, type LineDraft } from '@/lib/extraction/page-builder';
import type { SourceFile } from '@/lib/extraction/source-file';
import { readText } from '@/lib/extraction/text/read-text';

import { createJsonScanner, type JsonValue } from './json-scanner';

// A table row is never split, so a record that exceeds two chunks is written field by field.
const MAX_RECORD_LENGTH = 1_600;
const JSON_LINES_START = /^\s*\{.*\}\s*[\r\n]\{/;

/** The consecutive values of one array element, or of the top-level object. */
interface JsonRecord {
  id: string;
  /** The keys that lead to the outermost array. Null when the record is not in an array. */
  arrayName: string | null;
  fields: { name: string; text: string }[];
  length: number;
}

function joinKeys(path: JsonValue['path']): string {
  return path.filter((key) => typeof key === 'string').join('.');
}

/** Returns the length of the path prefix that identifies the innermost enclosing array element. */
function getRecordDepth({ path }: JsonValue): number {
  return path.slice(0, -1).findLastIndex((key) => typeof key === 'number') + 1;
}

function convertRecord({ arrayName, fields, length }: JsonRecord): LineDraft[] {
  const texts = fields.map(({ name, text }) => (name === '' ? text : `${name}: ${text}`));
  if (arrayName !== null && length <= MAX_RECORD_LENGTH) {
    return [createTableLine('tableRow', texts)];
  }
  return texts.map((text) => createLine('paragraph', text));
}

/** The elements of an array of scalars share one field. */
function addField(record: JsonRecord, name: string, text: string): void {
  const lastField = record.fields.at(-1);
  if (name !== '' && lastField?.name === name) lastField.text += `, ${text}`;
  else record.fields.push({ name, text });
  record.length += name.length + text.length + 1;
}

/** Writes each array element as a row of "key: value" cells, and other values as "path: value". */
export async function* readJsonLines(file: SourceFile): AsyncGenerator<LineBatch> {
  const scanChunk = createJsonScanner();
  let record: JsonRecord = { id: '', arrayName: null, fields: [], length: 0 };
  let isJsonLines: boolean | undefined;

  function addValue(value: JsonValue): LineDraft[] {
    const lines: LineDraft[] = [];
    const recordPath = value.path.slice(0, getRecordDepth(value));
    const outerArrayDepth = Math.max(
      0,
      recordPath.findIndex((key) => typeof key === 'number'),
    );
    const namingDepth = isJsonLines ? 0 : outerArrayDepth;
    const id = [value.rootIndex, ...recordPath].join();
    if (id !== record.id || record.length > MAX_RECORD_LENGTH) {
      lines.push(...convertRecord(record));
      const arrayName =
        recordPath.length > 0 || isJsonLines ? joinKeys(recordPath.slice(0, namingDepth)) : null;
      if (arrayName && arrayName !== record.arrayName) lines.push(createLine('heading', arrayName));
      record = { id, arrayName, fields: [], length: 0 };
    }
    addField(record, joinKeys(value.path.slice(namingDepth)), value.text);
    return lines;
  }

  for await (const { text, progress } of readText(file)) {
    isJsonLines ??= JSON_LINES_START.test(text);
    yield { lines: scanChunk(text, progress === 1).flatMap(addValue), progress };
  }
  yield { lines: convertRecord(record), progress: 1 };
}
