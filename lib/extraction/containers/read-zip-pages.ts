import { openZipArchive, type ZipArchive } from '@/lib/extraction/archive/zip-archive';
import { buildSegments } from '@/lib/extraction/build-segments';
import { readDocxLines } from '@/lib/extraction/docx/read-docx-lines';
import { readEpubLines } from '@/lib/extraction/epub/read-epub-lines';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { ExtractionStep } from '@/lib/extraction/extractor';
import {
  findPartPath,
  readRelationships,
} from '@/lib/extraction/office-open-xml/read-relationships';
import { readOdpSlides } from '@/lib/extraction/open-document/read-odp-slides';
import { readOdsLines } from '@/lib/extraction/open-document/read-ods-lines';
import { readOdtLines } from '@/lib/extraction/open-document/read-odt-lines';
import { readPptxSlides } from '@/lib/extraction/pptx/read-pptx-slides';
import type { SourceFile } from '@/lib/extraction/source-file';
import { listXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import { findChild, getAttribute, type XmlElement } from '@/lib/extraction/xml/xml-element';

const EPUB_PACKAGE_TYPE = 'application/oebps-package+xml';

type Steps = AsyncGenerator<ExtractionStep>;

/** The XLSX reader loads on demand, because it depends on a large library. */
async function* readOfficeOpenXml(archive: ZipArchive, mainPath: string): Steps {
  if (/presentation[^/]*$/i.test(mainPath)) {
    yield* readPptxSlides(archive, mainPath);
  } else if (/workbook[^/]*$/i.test(mainPath)) {
    const { readXlsxLines } = await import('@/lib/extraction/spreadsheet/read-xlsx-lines');
    yield* buildSegments(readXlsxLines(archive, mainPath));
  } else {
    yield* buildSegments(readDocxLines(archive, mainPath));
  }
}

function readOpenDocument(archive: ZipArchive, manifestEntries: XmlElement[]): Steps {
  if (manifestEntries.some((entry) => findChild(entry, 'encryption-data'))) {
    throw new ExtractionError('passwordProtected');
  }
  const rootEntry = manifestEntries.find((entry) => getAttribute(entry, 'full-path') === '/');
  const mediaType = getAttribute(rootEntry, 'media-type') ?? '';
  if (mediaType.includes('presentation')) return readOdpSlides(archive);
  return buildSegments(
    mediaType.includes('spreadsheet') ? readOdsLines(archive) : readOdtLines(archive),
  );
}

/** Reads an Office, EPUB or OpenDocument archive, which its index entry identifies. */
export async function* readZipPages(file: SourceFile): Steps {
  const archive = await openZipArchive(file);
  const mainPath = findPartPath(await readRelationships(archive, ''), 'officeDocument');
  const rootFiles = await listXmlElements(archive, 'META-INF/container.xml', ['rootfile']);
  const epubRoot = rootFiles.find(
    ({ attributes }) => attributes['media-type'] === EPUB_PACKAGE_TYPE,
  );
  if (mainPath) {
    yield* readOfficeOpenXml(archive, mainPath);
  } else if (epubRoot) {
    yield* buildSegments(readEpubLines(archive, epubRoot.attributes['full-path']));
  } else {
    const manifestEntries = await listXmlElements(archive, 'META-INF/manifest.xml', ['file-entry']);
    yield* readOpenDocument(archive, manifestEntries);
  }
}
