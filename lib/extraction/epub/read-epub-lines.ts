import { resolveEntryPath } from '@/lib/extraction/archive/resolve-entry-path';
import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import type { LineBatch } from '@/lib/extraction/build-segments';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import { convertHtmlChunks } from '@/lib/extraction/html/read-html-lines';
import { createLine } from '@/lib/extraction/page-builder';
import { listXmlElements, mapXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import { getTextContent, listDescendants, type XmlElement } from '@/lib/extraction/xml/xml-element';

function resolveUri(sourcePath: string, uri: string): string {
  return resolveEntryPath(sourcePath, uri).replace(/(%[\dA-F]{2})+/gi, decodeURIComponent);
}

/** The spine gives the reading order. */
function listChapterPaths(packagePath: string, packageElement: XmlElement): string[] {
  const itemsById = new Map(
    listDescendants(packageElement, 'item').map(({ attributes }) => [attributes.id, attributes]),
  );
  return listDescendants(packageElement, 'itemref')
    .map(({ attributes }) => itemsById.get(attributes.idref))
    .filter((item) => item !== undefined)
    .filter((item) => !item['media-type']?.startsWith('image/'))
    .map((item) => resolveUri(packagePath, item.href));
}

/** A book without DRM can also list encrypted entries: its obfuscated fonts. */
function listEncryptedPaths(archive: ZipArchive): Promise<string[]> {
  return mapXmlElements(archive, 'META-INF/encryption.xml', ['CipherReference'], ({ attributes }) =>
    resolveUri('', attributes.URI),
  );
}

export async function* readEpubLines(
  archive: ZipArchive,
  packagePath: string,
): AsyncGenerator<LineBatch> {
  const [packageElement] = await listXmlElements(archive, packagePath, ['package']);
  if (!packageElement) throw new Error(`packagePath ${packagePath} has no package element`);
  const chapterPaths = listChapterPaths(packagePath, packageElement).filter(archive.hasEntry);
  const encryptedPaths = new Set(await listEncryptedPaths(archive));
  if (chapterPaths.some((chapterPath) => encryptedPaths.has(chapterPath))) {
    throw new ExtractionError('passwordProtected');
  }

  const [title = ''] = listDescendants(packageElement, 'title').map(getTextContent);
  const authors = listDescendants(packageElement, 'creator').map(getTextContent).join(', ');
  yield { lines: [createLine('heading', title), createLine('paragraph', authors)], progress: 0 };
  for (const [chapterIndex, chapterPath] of chapterPaths.entries()) {
    const batches = convertHtmlChunks(archive.readEntryText(chapterPath), { omitsTitle: true });
    for await (const { lines, progress } of batches) {
      yield { lines, progress: (chapterIndex + progress) / chapterPaths.length };
    }
  }
}
