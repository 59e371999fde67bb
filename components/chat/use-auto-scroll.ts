import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 24;

type AutoScrollProps<Item> = Pick<
  FlashListProps<Item>,
  'initialScrollIndex' | 'onContentSizeChange' | 'onLayout' | 'onScroll'
> & {
  ref: RefObject<FlashListRef<Item> | null>;
};

/** Keeps a list at its end as it grows or the keyboard opens, unless the user has scrolled up. */
export function useAutoScroll<Item>(itemCount: number): AutoScrollProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isPinnedRef = useRef(true);
  const previousOffsetRef = useRef(0);
  const [initialScrollIndex] = useState(itemCount - 1);

  useEffect(() => {
    isPinnedRef.current = true;
  }, [itemCount]);

  function scrollToEndIfPinned(): void {
    if (isPinnedRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const distanceToEnd =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset;
    // Growing content also increases distanceToEnd, so only an upward scroll unpins the list.
    if (distanceToEnd <= END_TOLERANCE) isPinnedRef.current = true;
    else if (offset < previousOffsetRef.current) isPinnedRef.current = false;
    previousOffsetRef.current = offset;
  }

  return {
    ref: listRef,
    initialScrollIndex,
    onContentSizeChange: scrollToEndIfPinned,
    onLayout: scrollToEndIfPinned,
    onScroll: handleScroll,
  };
}
