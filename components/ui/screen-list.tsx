import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { screenStyles } from './screen';

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list with the screen's margins and row spacing. */
export function ScreenList<Item>(props: ScreenListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.content}
      ItemSeparatorComponent={RowSeparator}
      // By default FlashList scrolls past a row that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

export function RowSeparator(): ReactElement {
  return <View style={{ height: SPACING.md }} />;
}
