import { Parser } from 'htmlparser2';

import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import { ExtractionError } from '@/lib/extraction/extraction-error';

import type { XmlElement } from './xml-element';

// Bounds the recursion of the converters. Nested tables and text boxes reach about 60.
const MAX_DEPTH = 200;
// Bounds the memory of one paragraph, table row or slide, in characters of XML.
const MAX_ELEMENT_LENGTH = 20_000_000;

interface ElementBatch {
  elements: XmlElement[];
  progress: number;
}

/**
 * Streams the outermost elements whose local name is in `names`, each with its whole subtree.
 * Their ancestors keep attributes but no children, so memory does not grow with the entry.
 */
export async function* readXmlElements(
  archive: ZipArchive,
  entryPath: string,
  names: string[],
): AsyncGenerator<ElementBatch> {
  const elements: XmlElement[] = [];
  let openElement: XmlElement | null = null;
  let selectedElement: XmlElement | null = null;
  let depth = 0;
  let pendingLength = 0;

  function startElement(qualifiedName: string, attributes: Record<string, string>): void {
    depth += 1;
    if (depth > MAX_DEPTH) throw new RangeError(`XML depth exceeds MAX_DEPTH ${MAX_DEPTH}`);
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const element = { name, attributes, children: [], parent: openElement };
    if (selectedElement) openElement?.children.push(element);
    else if (names.includes(name)) selectedElement = element;
    openElement = element;
  }

  function appendText(text: string): void {
    if (selectedElement) openElement?.children.push(text);
  }

  function endElement(): void {
    depth -= 1;
    if (selectedElement && selectedElement === openElement) {
      elements.push(selectedElement);
      selectedElement = null;
    }
    if (!selectedElement) pendingLength = 0;
    openElement = openElement?.parent ?? null;
  }

  const parser = new Parser(
    { onopentag: startElement, ontext: appendText, onclosetag: endElement },
    { xmlMode: true },
  );
  for await (const { text, progress } of archive.readEntryText(entryPath)) {
    pendingLength += text.length;
    if (pendingLength > MAX_ELEMENT_LENGTH) throw new ExtractionError('archiveTooLarge');
    parser.write(text);
    yield { elements: elements.splice(0), progress };
  }
  if (depth > 0) throw new Error(`XML at entryPath ${entryPath} ends at depth ${depth}`);
}

/** Converts each selected element of an optional entry. Returns none if the entry is missing. */
export async function mapXmlElements<Value>(
  archive: ZipArchive,
  entryPath: string | undefined,
  names: string[],
  convertElement: (element: XmlElement) => Value,
): Promise<Value[]> {
  const values: Value[] = [];
  if (entryPath === undefined || !archive.hasEntry(entryPath)) return values;
  for await (const { elements } of readXmlElements(archive, entryPath, names)) {
    values.push(...elements.map((element) => convertElement(element)));
  }
  return values;
}

export function listXmlElements(
  archive: ZipArchive,
  entryPath: string | undefined,
  names: string[],
): Promise<XmlElement[]> {
  return mapXmlElements(archive, entryPath, names, (element) => element);
}
