import { advanceListCounter, type ListCounter } from '@/lib/extraction/lists/list-counter';
import { getGraphicLines, type Graphics } from '@/lib/extraction/office-open-xml/read-graphics';
import { prefixFirstLine, type LineDraft } from '@/lib/extraction/page-builder';
import { convertBlocks, type Block } from '@/lib/extraction/tables/block-sequence';
import type { DocumentCell } from '@/lib/extraction/tables/document-table-builder';
import { createParagraphLines } from '@/lib/extraction/text/create-paragraph-lines';
import {
  findAncestor,
  findChild,
  getAttribute,
  listChildren,
  listDescendants,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import { applyParagraphProperties, type ParagraphFormat } from './paragraph-format';
import { isDisplayed, renderRuns } from './render-runs';
import { getIntegerProperty, getProperty, isPropertyOn } from './word-properties';

export interface DocxContext {
  styleFormats: Map<string, ParagraphFormat>;
  listCounters: Map<string, ListCounter>;
  graphics: Graphics;
  /** Footnotes, endnotes and comments, by `getNoteKey`. */
  notes: Map<string, LineDraft[]>;
}

/** Returns the same key for a note, such as `footnote`, and for its `footnoteReference`. */
export function getNoteKey(element: XmlElement): string {
  return `${element.name.replace('Reference', '')}:${getAttribute(element, 'id')}`;
}

function convertAnchor(context: DocxContext, anchor: XmlElement): LineDraft[] {
  if (anchor.name === 'txbxContent') return convertDocxContainer(context, anchor);
  if (anchor.name.endsWith('Reference')) return context.notes.get(getNoteKey(anchor)) ?? [];
  return getGraphicLines(context.graphics, anchor);
}

/** A note follows the paragraph that refers to it, so that both fall into the same passage. */
function convertParagraph(context: DocxContext, paragraph: XmlElement): LineDraft[] {
  const properties = findChild(paragraph, 'pPr');
  const { text, anchors } = renderRuns(paragraph);
  const hasDeletedMark = !listChildren(findChild(properties, 'rPr')).every(isDisplayed);
  if (hasDeletedMark && text === '') return [];

  const styleFormat = context.styleFormats.get(getProperty(properties, 'pStyle') ?? '');
  const format = applyParagraphProperties(styleFormat, properties);
  const counter = context.listCounters.get(format.listId ?? '');
  const marker = counter ? advanceListCounter(counter, format.listLevelIndex ?? 0) : '';
  const lines = prefixFirstLine(marker, createParagraphLines(text, format.isHeading ?? false));
  return lines.concat(anchors.flatMap((anchor) => convertAnchor(context, anchor)));
}

function convertCell(context: DocxContext, cell: XmlElement): DocumentCell {
  const properties = findChild(cell, 'tcPr');
  const verticalMerge = findChild(properties, 'vMerge');
  return {
    lines: convertDocxContainer(context, cell),
    columnSpan: getIntegerProperty(properties, 'gridSpan'),
    isMergedWithAbove: verticalMerge && getAttribute(verticalMerge, 'val') !== 'restart',
  };
}

function convertRow(context: DocxContext, row: XmlElement): Block[] {
  const properties = findChild(row, 'trPr');
  if (findChild(properties, 'del')) return [];
  const cells = listDescendants(row, 'tc').map((cell) => convertCell(context, cell));
  const skippedColumnCount = getIntegerProperty(properties, 'gridBefore');
  if (skippedColumnCount) cells.unshift({ lines: [], columnSpan: skippedColumnCount });
  const isMarkedHeader = isPropertyOn(properties, 'tblHeader');
  return [{ kind: 'row', tableKey: findAncestor(row, 'tbl'), cells, isMarkedHeader }];
}

export function convertDocxBlock(context: DocxContext, element: XmlElement): Block[] {
  if (!isDisplayed(element)) return [];
  if (element.name === 'p') return [{ kind: 'text', lines: convertParagraph(context, element) }];
  if (element.name === 'tr') return convertRow(context, element);
  return listChildren(element).flatMap((child) => convertDocxBlock(context, child));
}

/** Converts a cell, a text box, a note, a header or a footer. */
export function convertDocxContainer(context: DocxContext, container: XmlElement): LineDraft[] {
  return convertBlocks(convertDocxBlock(context, container));
}
