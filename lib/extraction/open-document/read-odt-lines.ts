import type { ZipArchive } from '@/lib/extraction/archive/zip-archive';
import type { LineBatch } from '@/lib/extraction/build-segments';
import type { LineDraft } from '@/lib/extraction/page-builder';
import { createBlockSequence } from '@/lib/extraction/tables/block-sequence';
import { deduplicateMarginLines } from '@/lib/extraction/text/create-paragraph-lines';
import { listXmlElements, readXmlElements } from '@/lib/extraction/xml/read-xml-elements';
import { listChildren } from '@/lib/extraction/xml/xml-element';

import { convertOdfBlock, convertOdfContainer } from './convert-odf-block';
import { createOdfContext, registerStyle, STYLE_ELEMENTS } from './odf-context';

const CONTENT_ELEMENTS = [...STYLE_ELEMENTS, 'p', 'h', 'list', 'table-row', 'tracked-changes'];

export async function* readOdtLines(archive: ZipArchive): AsyncGenerator<LineBatch> {
  const context = createOdfContext();
  const styles = await listXmlElements(archive, 'styles.xml', [...STYLE_ELEMENTS, 'master-page']);
  for (const style of styles) registerStyle(context, style);

  function convertMargins(marginType: 'header' | 'footer'): LineDraft[] {
    const margins = styles
      .filter(({ name }) => name === 'master-page')
      .flatMap((masterPage) => listChildren(masterPage))
      .filter(({ name }) => name.startsWith(marginType));
    return deduplicateMarginLines(
      margins.flatMap((margin) => convertOdfContainer(context, margin)),
    );
  }

  yield { lines: convertMargins('header'), progress: 0 };
  const body = createBlockSequence();
  for await (const { elements, progress } of readXmlElements(
    archive,
    'content.xml',
    CONTENT_ELEMENTS,
  )) {
    const blocks = elements.flatMap((element) => convertOdfBlock(context, element));
    yield { lines: blocks.flatMap(body.addBlock), progress };
  }
  yield { lines: body.finishSequence().concat(convertMargins('footer')), progress: 1 };
}
