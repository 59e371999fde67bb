import { markAsRunningHeader } from '@/lib/extraction/build-slide';
import {
  advanceListCounter,
  createListCounter,
  type ListCounter,
} from '@/lib/extraction/lists/list-counter';
import { prefixFirstLine, type LineDraft } from '@/lib/extraction/page-builder';
import { convertBlocks, type Block } from '@/lib/extraction/tables/block-sequence';
import { createParagraphLines } from '@/lib/extraction/text/create-paragraph-lines';
import {
  findAncestor,
  getAttribute,
  getIntegerAttribute,
  isAttributeTrue,
  listChildren,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import { registerStyle, STYLE_ELEMENTS, type OdfContext } from './odf-context';
import { renderOdfText } from './render-odf-text';

// `tracked-changes` holds the deleted text. A slide's `notes` are converted separately.
const SKIPPED_ELEMENTS = ['tracked-changes', 'notes'];
const RUNNING_FRAME_CLASSES = ['page-number', 'date-time', 'header', 'footer'];
const ANCHOR_LABELS = new Map(Object.entries({ note: 'Footnote:', annotation: 'Comment:' }));

function convertParagraph(context: OdfContext, paragraph: XmlElement): LineDraft[] {
  const { text, anchors } = renderOdfText(context, paragraph);
  const frameClass = getAttribute(findAncestor(paragraph, 'frame'), 'class') ?? '';
  const lines = createParagraphLines(text, paragraph.name === 'h' || frameClass === 'title');
  if (RUNNING_FRAME_CLASSES.includes(frameClass)) return markAsRunningHeader(lines);
  const anchorLines = anchors.flatMap((anchor) =>
    prefixFirstLine(ANCHOR_LABELS.get(anchor.name) ?? '', convertOdfContainer(context, anchor)),
  );
  return lines.concat(anchorLines);
}

/** A heading inside a list takes its number from the list, and otherwise from the outline. */
function convertHeading(context: OdfContext, heading: XmlElement): LineDraft[] {
  const isInOutline = !findAncestor(heading, 'list') && !isAttributeTrue(heading, 'is-list-header');
  const levelIndex = (getIntegerAttribute(heading, 'outline-level') ?? 1) - 1;
  const marker = isInOutline ? advanceListCounter(context.outlineCounter, levelIndex) : '';
  return prefixFirstLine(marker, convertParagraph(context, heading));
}

function startListCounter(context: OdfContext, list: XmlElement): ListCounter {
  const styleName = getAttribute(list, 'style-name') ?? '';
  const continuesStyle = isAttributeTrue(list, 'continue-numbering');
  const continuedKey = getAttribute(list, 'continue-list') ?? (continuesStyle ? styleName : null);
  const values = (continuedKey === null ? null : context.listValuesByKey.get(continuedKey)) ?? [];
  context.listValuesByKey.set(styleName, values);
  context.listValuesByKey.set(getAttribute(list, 'id') ?? styleName, values);
  return createListCounter(context.listLevelsByStyleName.get(styleName) ?? [], values);
}

function convertList(
  context: OdfContext,
  list: XmlElement,
  counter: ListCounter,
  levelIndex: number,
): LineDraft[] {
  return listChildren(list).flatMap((item) => {
    const children = listChildren(item);
    const startValue = getIntegerAttribute(item, 'start-value');
    if (startValue !== undefined) counter.restartValues.set(levelIndex, startValue);
    const isCounted = item.name === 'list-item' && children[0]?.name !== 'list';
    const marker = isCounted ? advanceListCounter(counter, levelIndex) : '';
    const lines = children.flatMap((child) =>
      child.name === 'list'
        ? convertList(context, child, counter, levelIndex + 1)
        : convertBlocks(convertOdfBlock(context, child)),
    );
    return prefixFirstLine(marker, lines);
  });
}

function convertRow(context: OdfContext, row: XmlElement): Block {
  const cells = listChildren(row, 'table-cell').map((cell) => ({
    lines: convertOdfContainer(context, cell),
    columnSpan:
      getIntegerAttribute(cell, 'number-columns-repeated') ??
      getIntegerAttribute(cell, 'number-columns-spanned'),
    rowSpan: getIntegerAttribute(cell, 'number-rows-spanned'),
  }));
  const isMarkedHeader = row.parent?.name === 'table-header-rows';
  return { kind: 'row', tableKey: findAncestor(row, 'table'), cells, isMarkedHeader };
}

/** A style produces no block, and is registered in `context` for the blocks that follow. */
export function convertOdfBlock(context: OdfContext, element: XmlElement): Block[] {
  if (STYLE_ELEMENTS.includes(element.name)) registerStyle(context, element);
  if (SKIPPED_ELEMENTS.includes(element.name)) return [];
  switch (element.name) {
    case 'p':
      return [{ kind: 'text', lines: convertParagraph(context, element) }];
    case 'h':
      return [{ kind: 'text', lines: convertHeading(context, element) }];
    case 'list':
      return [
        {
          kind: 'text',
          lines: convertList(context, element, startListCounter(context, element), 0),
        },
      ];
    case 'table-row':
      return [convertRow(context, element)];
    default:
      return listChildren(element).flatMap((child) => convertOdfBlock(context, child));
  }
}

/** Converts the children of a cell, a frame, a note, a slide, a header or a footer. */
export function convertOdfContainer(
  context: OdfContext,
  container: XmlElement | undefined,
): LineDraft[] {
  return convertBlocks(listChildren(container).flatMap((child) => convertOdfBlock(context, child)));
}
