import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCardItem } from '@/components/Card';
import { useBottomPadding } from '@/components/hooks/useBottomPadding';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useCurrentOverlay } from '@/components/overlays/overlayContext';
import { ScreenList } from '@/components/ScreenList';
import { SPACING } from '@/constants/tokens';

const ESTIMATED_ROW_HEIGHT = 62;
const MAX_VISIBLE_ROW_COUNT = 9.5;

interface ListBottomSheetProps<Item> {
  title: string;
  items: readonly Item[];
  describeItem: (item: Item) => Omit<ListRowProps, 'onPress'>;
  /** Makes the rows pressable. Runs as the bottom sheet closes. */
  onSelect?: (item: Item) => void;
}

/** A bottom sheet with a virtualised list of any length. */
export function ListBottomSheet<Item>({
  title,
  items,
  describeItem,
  onSelect,
}: ListBottomSheetProps<Item>): ReactElement {
  const { closeOverlay } = useCurrentOverlay();
  const bottomPadding = useBottomPadding();
  // A virtualised list has no height of its own. The extra row leaves room for wrapped text.
  const rowsHeight = Math.min(items.length + 1, MAX_VISIBLE_ROW_COUNT) * ESTIMATED_ROW_HEIGHT;

  function selectItem(item: Item): void {
    closeOverlay();
    onSelect?.(item);
  }

  return (
    <BottomSheet title={title}>
      <View style={[styles.list, { height: rowsHeight + bottomPadding }]}>
        <ScreenList
          items={items}
          getKey={(_item, index) => String(index)}
          estimatedItemHeight={ESTIMATED_ROW_HEIGHT}
          bottomInset={bottomPadding}
          renderItem={(item, index) => (
            <RowCardItem isFirst={index === 0} isLast={index === items.length - 1}>
              <ListRow {...describeItem(item)} onPress={onSelect && (() => selectItem(item))} />
            </RowCardItem>
          )}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Reduces the list's screen padding to that of a bottom sheet.
  list: { flexShrink: 1, marginHorizontal: SPACING.lg - SPACING.screen },
});
