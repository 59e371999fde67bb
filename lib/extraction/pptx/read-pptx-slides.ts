import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import { buildSlide, markAsRunningHeader } from '@/lib/extraction/build-slide';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { ExtractionStep } from '@/lib/extraction/extractor';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import {
  getGraphicLines,
  readGraphics,
  type Graphics,
} from '@/lib/extraction/office-open-xml/read-graphics';
import {
  findPartPath,
  getPartPathById,
  readRelationships,
} from '@/lib/extraction/office-open-xml/read-relationships';
import type { LineDraft } from '@/lib/extraction/page-builder';
import { convertBlocks, type RowBlock } from '@/lib/extraction/tables/block-sequence';
import { listXmlElements, mapXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import {
  findChild,
  getPrefixedAttribute,
  isAttributeTrue,
  listChildren,
  listDescendants,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import { convertTextBody } from './convert-text-body';

// `Fallback` is selected to discard it: it holds a second copy of a shape, for older readers.
const SHAPE_ELEMENTS = ['sp', 'tbl', 'chart', 'relIds', 'Fallback'];
const TITLE_PLACEHOLDERS = ['title', 'ctrTitle'];
const RUNNING_PLACEHOLDERS = ['sldNum', 'dt', 'ftr', 'hdr'];

function convertTextShape(shape: XmlElement): LineDraft[] {
  const placeholderType = listDescendants(findChild(shape, 'nvSpPr'), 'ph')[0]?.attributes.type;
  const lines = convertTextBody(shape, TITLE_PLACEHOLDERS.includes(placeholderType));
  return RUNNING_PLACEHOLDERS.includes(placeholderType) ? markAsRunningHeader(lines) : lines;
}

function convertRow(row: XmlElement): RowBlock {
  const cells = listChildren(row, 'tc').map((cell) => ({
    lines: isAttributeTrue(cell, 'hMerge') ? [] : convertTextBody(cell),
    isMergedWithAbove: isAttributeTrue(cell, 'vMerge'),
  }));
  return { kind: 'row', tableKey: row.parent, cells, isMarkedHeader: false };
}

function convertShape(shape: XmlElement, graphics: Graphics): LineDraft[] {
  switch (shape.name) {
    case 'sp':
      return convertTextShape(shape);
    case 'tbl':
      return convertBlocks(listChildren(shape, 'tr').map(convertRow));
    case 'chart':
    case 'relIds':
      return getGraphicLines(graphics, shape);
    default:
      return [];
  }
}

async function readShapeLines(
  archive: ZipArchive,
  partPath: string | undefined,
  graphics: Graphics,
): Promise<LineDraft[]> {
  const shapes = await mapXmlElements(archive, partPath, SHAPE_ELEMENTS, (shape) =>
    convertShape(shape, graphics),
  );
  return shapes.flat();
}

export async function* readPptxSlides(
  archive: ZipArchive,
  presentationPath: string,
): AsyncGenerator<ExtractionStep> {
  const slideReferences = await listXmlElements(archive, presentationPath, ['sldId']);
  // Sections list the slides a second time, without a relationship id.
  const slideIds = slideReferences.flatMap((slide) => getPrefixedAttribute(slide, 'id') ?? []);
  if (slideIds.length > INPUT_LIMITS.maxPageCount) throw new ExtractionError('tooManyPages');

  const presentationRelationships = await readRelationships(archive, presentationPath);
  for (const [slideIndex, slideId] of slideIds.entries()) {
    const slidePath = getPartPathById(presentationRelationships, slideId);
    if (!archive.hasEntry(slidePath)) throw new Error(`slidePath ${slidePath} does not exist`);
    const relationships = await readRelationships(archive, slidePath);
    const graphics = await readGraphics(archive, relationships);
    const lines = await readShapeLines(archive, slidePath, graphics);
    const notesPath = findPartPath(relationships, 'notesSlide');
    const noteLines = await readShapeLines(archive, notesPath, new Map());
    const pageNumber = slideIndex + 1;
    yield {
      page: buildSlide(pageNumber, lines, noteLines),
      progress: pageNumber / slideIds.length,
    };
  }
}
