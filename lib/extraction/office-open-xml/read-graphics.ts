import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import { createLines, type LineDraft } from '@/lib/extraction/page-builder';
import { listXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import {
  getPrefixedAttribute,
  getTextContent,
  listDescendants,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import type { Relationship } from './read-relationships';

/** The text of each chart and SmartArt diagram of a part, by relationship id. */
export type Graphics = Map<string, LineDraft[]>;

export function convertDrawingText(element: XmlElement | undefined): LineDraft[] {
  return listDescendants(element, 'p').flatMap((paragraph) =>
    createLines('paragraph', listDescendants(paragraph, 't').map(getTextContent).join('')),
  );
}

export async function readGraphics(
  archive: ZipArchive,
  relationships: Relationship[],
): Promise<Graphics> {
  const graphics: Graphics = new Map();
  for (const { id, type, partPath } of relationships) {
    if (type === 'diagramData') {
      const [points] = await listXmlElements(archive, partPath, ['ptLst']);
      graphics.set(id, convertDrawingText(points));
    } else if (type === 'chart') {
      const [chart] = await listXmlElements(archive, partPath, ['chart']);
      // Formatting the values loads the spreadsheet library, which most documents do not need.
      const { convertChartData } = await import('./convert-chart-data');
      graphics.set(id, convertDrawingText(chart).concat(convertChartData(chart)));
    }
  }
  return graphics;
}

/** `reference` is a `chart` element, or the `relIds` element of a diagram. */
export function getGraphicLines(graphics: Graphics, reference: XmlElement): LineDraft[] {
  const id = getPrefixedAttribute(reference, reference.name === 'chart' ? 'id' : 'dm');
  return graphics.get(id ?? '') ?? [];
}
