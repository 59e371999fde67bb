import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import type { LineBatch } from '@/lib/extraction/build-segments';
import { readGraphics } from '@/lib/extraction/office-open-xml/read-graphics';
import {
  findPartPath,
  readRelationships,
  type Relationship,
} from '@/lib/extraction/office-open-xml/read-relationships';
import { prefixFirstLine, type LineDraft } from '@/lib/extraction/page-builder';
import { createBlockSequence } from '@/lib/extraction/tables/block-sequence';
import { deduplicateMarginLines } from '@/lib/extraction/text/create-paragraph-lines';
import {
  listXmlElements,
  mapXmlElements,
  readXmlElements,
} from '@/lib/extraction/xml/read-xml-elements';

import {
  convertDocxBlock,
  convertDocxContainer,
  getNoteKey,
  type DocxContext,
} from './convert-docx-block';
import { createListCounters, parseNumberingDefinition } from './create-list-counters';
import { resolveStyleFormats } from './paragraph-format';

const NOTE_LABELS = { footnote: 'Footnote:', endnote: 'Endnote:', comment: 'Comment:' };
// `sdt` and `Fallback` are read whole, because they decide whether their paragraphs are displayed.
const BODY_ELEMENTS = ['p', 'tr', 'sdt', 'Fallback'];

async function readContext(
  archive: ZipArchive,
  relationships: Relationship[],
): Promise<DocxContext> {
  const styles = await listXmlElements(archive, findPartPath(relationships, 'styles'), ['style']);
  const numberingDefinitions = await mapXmlElements(
    archive,
    findPartPath(relationships, 'numbering'),
    ['abstractNum', 'num'],
    parseNumberingDefinition,
  );
  const context: DocxContext = {
    styleFormats: resolveStyleFormats(styles),
    listCounters: createListCounters(numberingDefinitions),
    graphics: await readGraphics(archive, relationships),
    notes: new Map(),
  };
  for (const [name, label] of Object.entries(NOTE_LABELS)) {
    const notes = await mapXmlElements(
      archive,
      findPartPath(relationships, `${name}s`),
      [name],
      (note) => ({
        key: getNoteKey(note),
        lines: prefixFirstLine(label, convertDocxContainer(context, note)),
      }),
    );
    for (const { key, lines } of notes) context.notes.set(key, lines);
  }
  return context;
}

export async function* readDocxLines(
  archive: ZipArchive,
  documentPath: string,
): AsyncGenerator<LineBatch> {
  const relationships = await readRelationships(archive, documentPath);
  const context = await readContext(archive, relationships);

  async function readMarginLines(marginType: 'header' | 'footer'): Promise<LineDraft[]> {
    const parts: LineDraft[][] = [];
    for (const { partPath } of relationships.filter(({ type }) => type === marginType)) {
      const roots = await listXmlElements(archive, partPath, ['hdr', 'ftr']);
      parts.push(roots.flatMap((root) => convertDocxContainer(context, root)));
    }
    return deduplicateMarginLines(parts.flat());
  }

  yield { lines: await readMarginLines('header'), progress: 0 };
  const body = createBlockSequence();
  for await (const { elements, progress } of readXmlElements(
    archive,
    documentPath,
    BODY_ELEMENTS,
  )) {
    const blocks = elements.flatMap((element) => convertDocxBlock(context, element));
    yield { lines: blocks.flatMap(body.addBlock), progress };
  }
  yield { lines: body.finishSequence().concat(await readMarginLines('footer')), progress: 1 };
}
