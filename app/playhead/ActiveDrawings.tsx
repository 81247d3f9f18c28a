import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useMeasuredSize } from '@/components/hooks/useMeasuredSize';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import type { ReadonlyObservableValue } from '@/state/observableValue';

import { DrawingTile, LARGE_TILE, SMALL_TILE } from './DrawingTile';

const MIN_TILE_WIDTH = 60;
const TILE_GAP = 6;
/** More rows scroll; the half row shows that they are there. */
const MAX_VISIBLE_ROW_COUNTS = { tallScreen: 4.5, shortScreen: 1.5 };

/** One tile per column. Sizes depend only on the column count, so nothing moves during playback. */
export function ActiveDrawings({
  sheet,
  frame$,
}: {
  sheet: Sheet;
  frame$: ReadonlyObservableValue<number>;
}): ReactElement {
  const { isShort } = useScreenShape();
  const [{ width }, handleLayout] = useMeasuredSize();
  const [firstRowIndex, setFirstRowIndex] = useState(0);
  const columnCount = sheet.columns.length;
  const maxTilesPerRow = Math.max(Math.floor((width + TILE_GAP) / (MIN_TILE_WIDTH + TILE_GAP)), 1);
  const rowCount = Math.ceil(columnCount / maxTilesPerRow);
  const tilesPerRow = Math.ceil(columnCount / rowCount);
  const tileWidth = Math.floor((width + TILE_GAP) / tilesPerRow) - TILE_GAP;
  const size = rowCount === 1 && !isShort ? LARGE_TILE : SMALL_TILE;
  const rowPitch = size.height + TILE_GAP;
  const visibleRowCount = MAX_VISIBLE_ROW_COUNTS[isShort ? 'shortScreen' : 'tallScreen'];
  const startIndex = firstRowIndex * tilesPerRow;
  const endIndex = startIndex + Math.ceil(visibleRowCount + 1) * tilesPerRow;
  return (
    <ScrollView
      tabIndex={0}
      onLayout={handleLayout}
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setFirstRowIndex(Math.floor(nativeEvent.contentOffset.y / rowPitch))
      }
      style={{ maxHeight: rowPitch * visibleRowCount }}
      contentContainerStyle={styles.tiles}
    >
      {width > 0 &&
        sheet.columns.map((column, columnIndex) => (
          <DrawingTile
            key={column.id}
            isInView={startIndex <= columnIndex && columnIndex < endIndex}
            column={column}
            exposures={getColumnExposures(sheet, column.id)}
            frame$={frame$}
            width={tileWidth}
            size={size}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
