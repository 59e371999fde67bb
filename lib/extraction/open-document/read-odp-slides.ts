import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import { buildSlide } from '@/lib/extraction/build-slide';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { ExtractionStep } from '@/lib/extraction/extractor';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { readXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import { findChild } from '@/lib/extraction/xml/xml-element';

import { convertOdfContainer } from './convert-odf-block';
import { createOdfContext, registerStyle, STYLE_ELEMENTS } from './odf-context';

const CONTENT_ELEMENTS = [...STYLE_ELEMENTS, 'page'];

export async function* readOdpSlides(archive: ZipArchive): AsyncGenerator<ExtractionStep> {
  const context = createOdfContext();
  let pageNumber = 0;
  for await (const { elements, progress } of readXmlElements(
    archive,
    'content.xml',
    CONTENT_ELEMENTS,
  )) {
    for (const element of elements) {
      if (element.name !== 'page') {
        registerStyle(context, element);
        continue;
      }
      pageNumber += 1;
      if (pageNumber > INPUT_LIMITS.maxPageCount) throw new ExtractionError('tooManyPages');
      const lines = convertOdfContainer(context, element);
      const noteLines = convertOdfContainer(context, findChild(element, 'notes'));
      yield { page: buildSlide(pageNumber, lines, noteLines), progress };
    }
  }
}
