import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import { convertDrawingText } from '@/lib/extraction/office-open-xml/read-graphics';
import {
  findPartPath,
  readRelationships,
} from '@/lib/extraction/office-open-xml/read-relationships';
import { createLine, type LineDraft } from '@/lib/extraction/page-builder';
import { mapXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import { findChild, type XmlElement } from '@/lib/extraction/xml/xml-element';

import { renderRichText } from './render-xlsx-row';

function convertComment(comment: XmlElement): LineDraft {
  const text = renderRichText(findChild(comment, 'text'));
  return createLine('paragraph', `Comment on ${comment.attributes.ref}: ${text}`);
}

/** A `Fallback` element holds a notice for older versions of Excel. */
function convertShape(shape: XmlElement): LineDraft[] {
  return shape.name === 'Fallback' ? [] : convertDrawingText(shape);
}

/** Reads the text boxes and cell comments of the sheet at `sheetPath`. */
export async function readSheetAnnotations(
  archive: ZipArchive,
  sheetPath: string,
): Promise<LineDraft[]> {
  const relationships = await readRelationships(archive, sheetPath);
  const drawingPath = findPartPath(relationships, 'drawing');
  const commentsPath = findPartPath(relationships, 'comments');
  const shapes = await mapXmlElements(archive, drawingPath, ['sp', 'Fallback'], convertShape);
  const comments = await mapXmlElements(archive, commentsPath, ['comment'], convertComment);
  return shapes.flat().concat(comments);
}
