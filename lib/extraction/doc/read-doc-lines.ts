import type { LineBatch } from '@/lib/extraction/build-segments';
import { advanceListCounter } from '@/lib/extraction/lists/list-counter';
import { prefixFirstLine, type LineDraft } from '@/lib/extraction/page-builder';
import type { SourceFile } from '@/lib/extraction/source-file';
import { createBlockSequence } from '@/lib/extraction/tables/block-sequence';
import type { DocumentCell } from '@/lib/extraction/tables/document-table-builder';
import { createParagraphLines } from '@/lib/extraction/text/create-paragraph-lines';

import { PROPERTY_CODES, type Properties } from './find-format-run';
import { readDocLists, type DocLists } from './read-doc-lists';
import { readDocParagraphs, type DocParagraph } from './read-doc-paragraphs';
import type { WordBinary } from './word-binary';

// The styles at indexes 1 to 9 are always Heading 1 to Heading 9.
const LAST_HEADING_STYLE_INDEX = 9;

function createListMarker(lists: DocLists, properties: Properties): string {
  const styleLevel = lists.styleLevels.get(properties.get(PROPERTY_CODES.styleIndex) || -1);
  const listNumber = properties.get(PROPERTY_CODES.listNumber);
  const counter = listNumber === undefined ? styleLevel?.counter : lists.counters[listNumber - 1];
  const levelIndex = properties.get(PROPERTY_CODES.listLevelIndex) ?? styleLevel?.levelIndex ?? 0;
  return counter ? advanceListCounter(counter, levelIndex) : '';
}

function convertParagraph(lists: DocLists, { text, properties }: DocParagraph): LineDraft[] {
  const styleIndex = properties.get(PROPERTY_CODES.styleIndex) ?? 0;
  const lines = createParagraphLines(
    text,
    styleIndex > 0 && styleIndex <= LAST_HEADING_STYLE_INDEX,
  );
  return lines.length === 0 ? [] : prefixFirstLine(createListMarker(lists, properties), lines);
}

export async function* readDocLines(
  file: SourceFile,
  binary: WordBinary,
): AsyncGenerator<LineBatch> {
  const lists = readDocLists(binary);
  const body = createBlockSequence();
  const cells: DocumentCell[] = [];
  const cellLines: LineDraft[] = [];

  /** A table is a run of paragraphs, in which marked ones end a cell or a row. */
  function addParagraph(paragraph: DocParagraph): LineDraft[] {
    const { properties, endsCell } = paragraph;
    const isInTable = Boolean(properties.get(PROPERTY_CODES.isInTable));
    // A wide row's end mark keeps its properties in another stream, so it has neither flag here.
    const isBareMark = endsCell && !isInTable && paragraph.text === '';
    if (properties.get(PROPERTY_CODES.isRowEnd) || isBareMark) return addRow();

    const lines = convertParagraph(lists, paragraph);
    if (!endsCell && !isInTable) {
      return addRow().concat(
        body.addBlock({ kind: 'text', lines: cellLines.splice(0).concat(lines) }),
      );
    }
    cellLines.push(...lines);
    if (endsCell) cells.push({ lines: cellLines.splice(0) });
    return [];
  }

  function addRow(): LineDraft[] {
    if (cells.length === 0) return [];
    return body.addBlock({
      kind: 'row',
      tableKey: null,
      cells: cells.splice(0),
      isMarkedHeader: false,
    });
  }

  for (const paragraph of readDocParagraphs(binary)) {
    await file.yieldIfDue();
    yield { lines: addParagraph(paragraph), progress: paragraph.progress };
  }
  yield { lines: addRow().concat(body.finishSequence(), cellLines), progress: 1 };
}
