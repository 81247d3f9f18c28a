import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { fitFontSize, LABEL_METRICS } from '@/components/grid/fitFontSize';
import { useMeasuredSize } from '@/components/hooks/useMeasuredSize';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { useTheme } from '@/components/themeContext';
import { FONT_FAMILIES, RADII, TYPOGRAPHY } from '@/constants/tokens';
import type { Column, Exposure } from '@/domain/records';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { findExposuresAtFrame } from '@/domain/sheetQueries';
import type { ReadonlyObservableValue } from '@/state/observableValue';

import { useFrameText } from './useFrameText';

const MIN_TILE_WIDTH = 60;
const TILE_GAP = 6;
const TILE_PADDING = 4;
const LARGE_TILE = { height: 56, maxFontSize: 20, lineHeight: 30 };
const SMALL_TILE = { height: 38, maxFontSize: 14, lineHeight: 21 };
/** More rows scroll; the half row shows that they are there. */
const MAX_VISIBLE_ROW_COUNTS = { tallScreen: 4.5, shortScreen: 1.5 };

interface DrawingTileProps {
  column: Column;
  exposures: readonly Exposure[];
  frame$: ReadonlyObservableValue<number>;
  width: number;
  size: typeof LARGE_TILE;
}

function getVerticalMargin({ height, lineHeight }: DrawingTileProps['size']): number {
  return (height - TYPOGRAPHY.caption.lineHeight - lineHeight) / 2;
}

/** A box of fixed size, so that a new label renders and lays out nothing else. */
function ActiveLabels({ column, exposures, frame$, width, size }: DrawingTileProps): ReactElement {
  const { lineHeight, maxFontSize } = size;
  const color = useTheme().getColumnTone(column.colour).text;
  const labels = useFrameText(frame$, (frame) =>
    findExposuresAtFrame(exposures, frame)
      .map(({ label }) => label)
      .join(' / '),
  );
  const fontSize = fitFontSize(labels, width - 2 * TILE_PADDING, { ...LABEL_METRICS, maxFontSize });
  const bottom = getVerticalMargin(size);
  return (
    <Text
      testID="active-labels"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.labels, { color, fontSize, lineHeight, bottom, width, height: lineHeight }]}
    >
      {labels || '–'}
    </Text>
  );
}

/** A tile that is scrolled out of view does not follow the playhead. */
function DrawingTile({
  isInView,
  ...props
}: DrawingTileProps & { isInView: boolean }): ReactElement {
  const { column, width, size } = props;
  const { tint: backgroundColor, text: color } = useTheme().getColumnTone(column.colour);
  const paddingTop = getVerticalMargin(size) + 1;
  return (
    <View
      accessible
      style={[styles.tile, { width, height: size.height, paddingTop, backgroundColor }]}
    >
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, { color }]}>
        {column.name}
      </Text>
      {isInView && <ActiveLabels {...props} />}
    </View>
  );
}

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
  tile: {
    paddingHorizontal: TILE_PADDING,
    borderRadius: RADII.control,
  },
  name: { ...TYPOGRAPHY.caption, textAlign: 'center' },
  labels: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: TILE_PADDING,
    fontFamily: FONT_FAMILIES.monoBold,
    textAlign: 'center',
  },
});
