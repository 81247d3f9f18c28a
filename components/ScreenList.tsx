import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { CONTENT_COLUMN_STYLE } from './Screen';

interface ScreenListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  estimatedItemHeight: number;
  header?: ReactElement;
  itemGap?: number;
  bottomInset?: number;
}

/** A virtualised list in the screen's content column. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  estimatedItemHeight,
  header,
  itemGap = 0,
  bottomInset = SPACING.md,
}: ScreenListProps<Item>): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <LegendList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={[styles.column, { paddingBottom: itemGap }]}>{renderItem(item, index)}</View>
      )}
      extraData={renderItem}
      recycleItems
      estimatedItemSize={estimatedItemHeight + itemGap}
      estimatedListSize={{ width, height }}
      ListHeaderComponent={header && <View style={styles.column}>{header}</View>}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { ...CONTENT_COLUMN_STYLE, marginHorizontal: 'auto' },
});
