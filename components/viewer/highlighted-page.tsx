import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { BORDER_WIDTH } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useColors } from '@/hooks/use-colors';
import type { Box, StoredPage } from '@/lib/documents/page';
import { findHighlightBoxes } from '@/lib/viewing/find-highlight-boxes';
import type { OpenedSource } from '@/lib/viewing/open-source';

const PASSAGE_OPACITY = 0.13;
const SUPPORT_OPACITY = 0.3;

interface HighlightedPageProps {
  source: OpenedSource;
  fileUri: string;
  page: StoredPage;
  width: number;
  height: number;
}

export function HighlightedPage({
  source,
  fileUri,
  page,
  width,
  height,
}: HighlightedPageProps): ReactElement {
  const colors = useColors();
  const { PdfPageView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isPdf = source.document.format === 'pdf';

  // An image view shows only the first frame of a multi-page TIFF.
  if (hasFailed || (!isPdf && page.pageIndex > 0)) {
    return (
      <Notice
        tone="warning"
        icon="broken-image"
        message="This page can’t be drawn here. Its words are under Text."
      />
    );
  }
  return (
    <View
      style={[
        styles.page,
        { width, height, backgroundColor: colors.paper, outlineColor: colors.outline },
      ]}
    >
      {isPdf ? (
        <PdfPageView
          fileUri={fileUri}
          pageNumber={page.pageIndex + 1}
          width={width}
          height={height}
          onError={() => setHasFailed(true)}
        />
      ) : (
        // The default disk cache would keep a copy of the scan after the document is deleted.
        <Image
          source={fileUri}
          cachePolicy="none"
          contentFit="fill"
          style={{ width, height }}
          onError={() => setHasFailed(true)}
        />
      )}
      <HighlightBoxes
        testID="passage-highlight"
        boxes={findHighlightBoxes(page, source.passageSpan)}
        opacity={PASSAGE_OPACITY}
      />
      <HighlightBoxes
        testID="support-highlight"
        boxes={findHighlightBoxes(page, source.supportSpan)}
        opacity={SUPPORT_OPACITY}
      />
    </View>
  );
}

function HighlightBoxes({
  boxes,
  opacity,
  testID,
}: {
  boxes: Box[];
  opacity: number;
  testID: string;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, { opacity }]}>
      {boxes.map(({ x, y, width, height }, index) => (
        <View
          key={index}
          testID={testID}
          style={{
            position: 'absolute',
            left: `${x * 100}%`,
            top: `${y * 100}%`,
            width: `${width * 100}%`,
            height: `${height * 100}%`,
            backgroundColor: colors.citation,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    pointerEvents: 'none',
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH.regular,
  },
});
