import { LegendList } from '@legendapp/list/react-native';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { CONTENT_COLUMN_STYLE } from './Screen';

/** A shorter list is on screen all at once, and mounts faster without virtualisation. */
const MIN_VIRTUALISED_ITEM_COUNT = 6;

interface ScreenListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  estimatedItemHeight: number;
  header?: ReactElement;
  /** Virtualises a short list too, so that a new item count cannot remount the input. */
  hasHeaderInput?: boolean;
  itemGap?: number;
  bottomInset?: number;
}

/** A scrolling list in the screen's content column. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  estimatedItemHeight,
  header,
  hasHeaderInput = false,
  itemGap = 0,
  bottomInset = SPACING.md,
}: ScreenListProps<Item>): ReactElement {
  const { width, height } = useWindowDimensions();
  const headerView = header && <View style={styles.column}>{header}</View>;
  const scrollProps = { style: styles.list, contentContainerStyle: { paddingBottom: bottomInset } };
  const renderRow = (item: Item, index: number): ReactElement => (
    <View style={[styles.column, { paddingBottom: itemGap }]}>{renderItem(item, index)}</View>
  );

  if (items.length < MIN_VIRTUALISED_ITEM_COUNT && !hasHeaderInput) {
    return (
      <ScrollView {...scrollProps}>
        {headerView}
        {items.map((item, index) => (
          <Fragment key={getKey(item, index)}>{renderRow(item, index)}</Fragment>
        ))}
      </ScrollView>
    );
  }
  return (
    <LegendList
      {...scrollProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      extraData={renderItem}
      recycleItems
      estimatedItemSize={estimatedItemHeight + itemGap}
      estimatedListSize={{ width, height }}
      ListHeaderComponent={headerView}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { ...CONTENT_COLUMN_STYLE, marginHorizontal: 'auto' },
});
