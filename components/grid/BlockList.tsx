import { memo, type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { useArrayValue } from '@/components/hooks/useArrayValue';

import { assignBlocksToViews } from './blockPool';
import { GridBlock } from './GridBlock';
import { useGridContext, useGridSheet } from './gridContext';
import { getBlockRange } from './gridLayout';
import { RowOverlay } from './RowOverlay';
import type { GridController } from './useGridController';

function RecycledBlocks({ viewportHeight }: { viewportHeight: number }): ReactElement[] {
  const sheet = useGridSheet();
  const { layout, scrollTracker } = useGridContext();
  const { rowCount, rowHeight } = layout;
  // A smaller pool would reassign every view, including the one that a screen reader has focused.
  const [maxViewportHeight, setMaxViewportHeight] = useState(viewportHeight);
  if (viewportHeight > maxViewportHeight) setMaxViewportHeight(viewportHeight);
  const blockIndexes = useArrayValue(() =>
    assignBlocksToViews({
      rowCount,
      rowHeight,
      viewportHeight: maxViewportHeight,
      scrollY: scrollTracker.offset$.get(),
      direction: scrollTracker.direction$.get(),
    }),
  );
  return blockIndexes.map((blockIndex, viewIndex) => (
    <GridBlock key={viewIndex} sheet={sheet} range={getBlockRange(blockIndex, rowCount)} />
  ));
}

interface BlockListProps {
  controller: GridController;
  onScroll: (offset: number) => void;
  onMomentumChange: (hasMomentum: boolean) => void;
}

/** The scrolling rows. Every block's position follows from its index, so nothing is measured. */
export const BlockList = memo(function BlockList({
  controller,
  onScroll,
  onMomentumChange,
}: BlockListProps): ReactElement {
  const { listRef, layout, viewportHeight, bottomInset } = controller;
  return (
    <ScrollView
      ref={listRef}
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onMomentumScrollBegin={() => onMomentumChange(true)}
      onMomentumScrollEnd={() => onMomentumChange(false)}
      contentContainerStyle={{ height: layout.rowCount * layout.rowHeight + bottomInset }}
    >
      <RecycledBlocks viewportHeight={viewportHeight} />
      <RowOverlay />
    </ScrollView>
  );
});
