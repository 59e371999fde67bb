import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { useColors } from '@/hooks/use-colors';
import { useLiveQuery } from '@/hooks/use-live-query';
import { listPages } from '@/lib/database/page-repository';
import type { StoredPage } from '@/lib/documents/page';
import { findHighlightBoxes } from '@/lib/viewing/find-highlight-boxes';
import type { OpenedSource } from '@/lib/viewing/open-source';

import { HighlightedPage } from './highlighted-page';
import { QuoteCard } from './quote-card';
import { clampZoom, MAX_ZOOM, MIN_ZOOM, ZoomView, type Point } from './zoom-view';

const ZOOM_STEP = 0.75;

interface PageViewProps {
  source: OpenedSource;
  fileUri: string;
  label: string | null;
  onPageNumberChange: (pageNumber: number) => void;
}

/** The original page of a PDF or an image, with the passage marked on it. */
export function PageView({
  source,
  fileUri,
  label,
  onPageNumberChange,
}: PageViewProps): ReactElement {
  const colors = useColors();
  const [pageIndex, setPageIndex] = useState(source.focus.pageIndex);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const pageQuery = useLiveQuery({
    key: ['page', source.revision, pageIndex],
    topics: [],
    load: ({ database }) =>
      listPages(database, source.revision, { startPageIndex: pageIndex, pageCount: 1 }),
    shouldKeepPreviousData: true,
  });

  function showPage(newPageIndex: number): void {
    setPageIndex(newPageIndex);
    onPageNumberChange(newPageIndex + 1);
  }

  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.surfaceVariant }]}>
      <QueryView query={pageQuery}>
        {([page]) =>
          page && (
            <ZoomView
              key={page.pageIndex}
              aspectRatio={page.aspectRatio ?? 1}
              focusPoint={findFocusPoint(page, source)}
              zoom={zoom}
              onZoomChange={setZoom}
            >
              {(size) => (
                <HighlightedPage source={source} fileUri={fileUri} page={page} {...size} />
              )}
            </ZoomView>
          )
        }
      </QueryView>
      <View style={[layoutStyles.row, styles.controls]}>
        {source.storedPageCount > 1 && (
          <>
            <IconButton
              icon="keyboard-arrow-up"
              label="Previous page"
              isDisabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <IconButton
              icon="keyboard-arrow-down"
              label="Next page"
              isDisabled={pageIndex === source.storedPageCount - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </>
        )}
        <View style={layoutStyles.fill} />
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          isDisabled={zoom === MIN_ZOOM}
          onPress={() => setZoom(clampZoom(zoom - ZOOM_STEP))}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          isDisabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(clampZoom(zoom + ZOOM_STEP))}
        />
      </View>
      <QuoteCard source={source} label={label} />
    </View>
  );
}

/** The start of the highlight, or the top of a page that has none. */
function findFocusPoint(page: StoredPage, source: OpenedSource): Point {
  const [box] = findHighlightBoxes(page, source.supportSpan ?? source.passageSpan);
  return box ? { x: box.x + box.width / 2, y: box.y + box.height } : { x: 0.5, y: 0 };
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 6 },
});
