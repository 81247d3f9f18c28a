import { useValue } from '@legendapp/state/react';
import { memo, type ReactElement } from 'react';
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

const MIN_TILE_WIDTH = 60;
const TILE_GAP = 6;
const TILE_PADDING = 4;
const LARGE_TILE = { height: 56, maxFontSize: 20 };
const SMALL_TILE = { height: 38, maxFontSize: 15 };
/** More rows scroll; the half row shows that they are there. */
const MAX_VISIBLE_ROW_COUNTS = { tallScreen: 4.5, shortScreen: 1.5 };

interface DrawingTileProps {
  column: Column;
  exposures: readonly Exposure[];
  frame$: ReadonlyObservableValue<number>;
  width: number;
  size: typeof LARGE_TILE;
}

const DrawingTile = memo(function DrawingTile({
  column,
  exposures,
  frame$,
  width,
  size: { height, maxFontSize },
}: DrawingTileProps): ReactElement {
  const { tint, text: color } = useTheme().getColumnTone(column.colour);
  const labels = useValue(() =>
    findExposuresAtFrame(exposures, frame$.get())
      .map(({ label }) => label)
      .join(' / '),
  );
  const fontSize = fitFontSize(labels, width - 2 * TILE_PADDING, { ...LABEL_METRICS, maxFontSize });
  const lineHeight = Math.round(maxFontSize * 1.5);
  const margin = (height - TYPOGRAPHY.caption.lineHeight - lineHeight) / 2;
  // A box of fixed size, so that a new label lays out nothing else.
  const labelBox = { bottom: margin, width, height: lineHeight, lineHeight };
  return (
    <View
      accessible
      role="group"
      aria-label={`${column.name} shows ${labels || 'nothing'}`}
      style={[styles.tile, { width, height, paddingTop: margin + 1, backgroundColor: tint }]}
    >
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, { color }]}>
        {column.name}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.labels, { color, fontSize }, labelBox]}
      >
        {labels || '–'}
      </Text>
    </View>
  );
});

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
  const columnCount = sheet.columns.length;
  const maxTilesPerRow = Math.max(Math.floor((width + TILE_GAP) / (MIN_TILE_WIDTH + TILE_GAP)), 1);
  const rowCount = Math.ceil(columnCount / maxTilesPerRow);
  const tileWidth = Math.floor((width + TILE_GAP) / Math.ceil(columnCount / rowCount)) - TILE_GAP;
  const size = rowCount === 1 && !isShort ? LARGE_TILE : SMALL_TILE;
  const maxHeight =
    (size.height + TILE_GAP) * MAX_VISIBLE_ROW_COUNTS[isShort ? 'shortScreen' : 'tallScreen'];
  return (
    <ScrollView
      tabIndex={0}
      onLayout={handleLayout}
      alwaysBounceVertical={false}
      style={{ maxHeight }}
      contentContainerStyle={styles.tiles}
    >
      {width > 0 &&
        sheet.columns.map((column) => (
          <DrawingTile
            key={column.id}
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
