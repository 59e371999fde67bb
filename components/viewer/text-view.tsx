import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { screenStyles } from '@/components/ui/screen';
import type { OpenedSource } from '@/lib/viewing/open-source';
import type { SourceLine } from '@/lib/viewing/source-lines';

import { SourceLineView } from './source-line-view';
import { useSourceLines, type SourceLinesQuery } from './use-source-lines';

// The preceding line is shown for context only if it cannot push the highlight off the screen.
const MAX_CONTEXT_LINE_LENGTH = 200;

interface TextViewProps {
  source: OpenedSource;
  onPageNumberChange?: (pageNumber: number | null) => void;
  /** Makes the timestamps of a transcript pressable. */
  onSeek?: (timeSec: number) => void;
}

/** The extracted text of any document, scrolled to the passage. */
export function TextView(props: TextViewProps): ReactElement {
  const linesQuery = useSourceLines(props.source);
  return (
    <QueryView query={linesQuery}>
      {(lines) => <LineList {...props} lines={lines} query={linesQuery} />}
    </QueryView>
  );
}

function LineList({
  source,
  lines,
  query,
  onPageNumberChange,
  onSeek,
}: TextViewProps & { lines: SourceLine[]; query: SourceLinesQuery }): ReactElement {
  const [initialScrollIndex] = useState(() => findInitialIndex(lines, source.focus.offset));
  return (
    <FlashList
      data={lines}
      initialScrollIndex={initialScrollIndex}
      contentContainerStyle={screenStyles.content}
      keyExtractor={(line) => String(line.startOffset)}
      getItemType={(line) => line.kind}
      onStartReached={query.loadEarlierLines}
      onEndReached={query.loadLaterLines}
      onViewableItemsChanged={({ viewableItems: [first] }) =>
        first && onPageNumberChange?.(first.item.pageNumber)
      }
      renderItem={({ item }) => <SourceLineView line={item} source={source} onSeek={onSeek} />}
    />
  );
}

function findInitialIndex(lines: SourceLine[], focusOffset: number): number {
  const focusIndex = Math.max(
    0,
    lines.findIndex((line) => line.endOffset > focusOffset),
  );
  const previousLine = lines[focusIndex - 1];
  const isContextVisible =
    previousLine &&
    previousLine.pageNumber === lines[focusIndex].pageNumber &&
    previousLine.text.length <= MAX_CONTEXT_LINE_LENGTH;
  return isContextVisible ? focusIndex - 1 : focusIndex;
}
