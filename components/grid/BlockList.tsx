import { LegendList } from '@legendapp/list/react-native';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { countFrames } from '@/domain/frameRange';

import { GridBlock } from './GridBlock';
import { getBlockRange, listBlockEndFrames, ROWS_PER_BLOCK } from './gridLayout';
import { RowOverlay } from './RowOverlay';
import type { GridController } from './useGridController';

/** Rows rendered beyond the viewport: few on opening, and a whole block once the list has scrolled. */
const INITIAL_OVERSCAN_ROW_COUNT = 3;

interface BlockListProps extends Pick<GridController, 'listRef' | 'bottomInset'> {
  rowCount: number;
  rowHeight: number;
  onScroll: (offset: number) => void;
  onMomentumChange: (hasMomentum: boolean) => void;
}

function renderBlock({ item: endFrame }: { item: number }): ReactElement {
  return <GridBlock endFrame={endFrame} />;
}

export const BlockList = memo(function BlockList({
  listRef,
  rowCount,
  rowHeight,
  bottomInset,
  onScroll,
  onMomentumChange,
}: BlockListProps): ReactElement {
  const [hasScrolled, setHasScrolled] = useState(false);
  const blockEndFrames = useMemo(() => listBlockEndFrames(rowCount), [rowCount]);
  return (
    <LegendList
      key={rowHeight}
      ref={listRef}
      data={blockEndFrames}
      renderItem={renderBlock}
      keyExtractor={String}
      getFixedItemSize={(endFrame) => countFrames(getBlockRange(endFrame)) * rowHeight}
      estimatedItemSize={ROWS_PER_BLOCK * rowHeight}
      drawDistance={(hasScrolled ? ROWS_PER_BLOCK : INITIAL_OVERSCAN_ROW_COUNT) * rowHeight}
      recycleItems
      maintainVisibleContentPosition={false}
      ListHeaderComponent={RowOverlay}
      ListHeaderComponentStyle={styles.rowOverlay}
      onScroll={({ nativeEvent }) => {
        setHasScrolled(true);
        onScroll(nativeEvent.contentOffset.y);
      }}
      onMomentumScrollBegin={() => onMomentumChange(true)}
      onMomentumScrollEnd={() => onMomentumChange(false)}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      style={styles.list}
    />
  );
});

const styles = StyleSheet.create({ list: { flex: 1 }, rowOverlay: { zIndex: 1 } });
