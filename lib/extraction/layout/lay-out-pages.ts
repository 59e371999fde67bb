import { assertNotAborted } from '@/lib/async/abort';
import { createTimeSlicer, type TimeSlicer } from '@/lib/async/time-slicer';
import { ExtractionError } from '@/lib/extraction/extraction-error';
import type { ExtractionRequest, ExtractionStep } from '@/lib/extraction/extractor';
import { INPUT_LIMITS } from '@/lib/extraction/input-limits';
import { buildPage } from '@/lib/extraction/page-builder';

import { layOutPage } from './lay-out-page';
import { buildPageGeometry, type PageGeometry } from './page-geometry';
import type { NeighborPage } from './running-headers';
import type { PageContent } from './text-run';

// Books alternate their headers between odd and even pages.
const NEIGHBOR_DISTANCES = [-2, -1, 1, 2];

interface PageSource {
  pageCount: number;
  hasPageNumbers: boolean;
  readContent(pageIndex: number, slicer: TimeSlicer): Promise<PageContent>;
}

/**
 * Lays out the pages of a PDF or an image. A page depends only on its fixed neighbors, never on
 * accumulated state, so a resumed import yields the same pages as an uninterrupted one.
 */
export async function* layOutPages(
  { pageCount, hasPageNumbers, readContent }: PageSource,
  { startPageIndex, signal }: Pick<ExtractionRequest, 'startPageIndex' | 'signal'>,
): AsyncGenerator<ExtractionStep> {
  if (pageCount > INPUT_LIMITS.maxPageCount) throw new ExtractionError('tooManyPages');
  const slicer = createTimeSlicer();
  const geometryByIndex = new Map<number, PageGeometry>();

  async function getGeometry(pageIndex: number): Promise<PageGeometry> {
    assertNotAborted(signal);
    const cachedGeometry = geometryByIndex.get(pageIndex);
    if (cachedGeometry) return cachedGeometry;

    const content = await readContent(pageIndex, slicer);
    await slicer.yieldIfDue();
    const geometry = await buildPageGeometry(content, slicer);
    geometryByIndex.set(pageIndex, geometry);
    await slicer.yieldIfDue();
    return geometry;
  }

  async function listNeighbors(pageIndex: number): Promise<NeighborPage[]> {
    const neighbors: NeighborPage[] = [];
    for (const distance of NEIGHBOR_DISTANCES) {
      if (pageIndex + distance < 0 || pageIndex + distance >= pageCount) continue;
      neighbors.push({ distance, rows: (await getGeometry(pageIndex + distance)).layers[0] ?? [] });
    }
    return neighbors;
  }

  for (let pageIndex = startPageIndex; pageIndex < pageCount; pageIndex++) {
    const { layers, aspectRatio } = await getGeometry(pageIndex);
    const lines = await layOutPage(
      layers,
      { pageIndex, neighbors: await listNeighbors(pageIndex) },
      slicer,
    );
    geometryByIndex.delete(pageIndex + NEIGHBOR_DISTANCES[0]);
    await slicer.yieldIfDue();
    const page = buildPage(lines, {
      aspectRatio,
      pageNumber: hasPageNumbers ? pageIndex + 1 : null,
    });
    yield { page, progress: (pageIndex + 1) / pageCount };
  }
}
