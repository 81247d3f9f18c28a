import { createContext, memo, type ReactElement, useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fitFontSize, LABEL_METRICS } from '@/components/grid/fitFontSize';
import { useTheme } from '@/components/themeContext';
import { FONT_FAMILIES, RADII, TYPOGRAPHY } from '@/constants/tokens';
import type { Column, Exposure } from '@/domain/records';
import { findExposuresAtFrame } from '@/domain/sheetQueries';
import type { ReadonlyObservableValue } from '@/state/observableValue';

import { useFrameText } from './useFrameText';

const TILE_PADDING = 4;
export const LARGE_TILE = { height: 56, maxFontSize: 20, lineHeight: 30 };
export const SMALL_TILE = { height: 38, maxFontSize: 14, lineHeight: 21 };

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

/** Passes a tile's labels through `LabelsBox`, which then renders only for a new font size. */
const LabelsContext = createContext('');

function LabelsText(): string {
  return useContext(LabelsContext);
}

/** A box of fixed size, so that a new label lays out nothing else. */
const LabelsBox = memo(function LabelsBox({
  column,
  width,
  size,
  fontSize,
}: Pick<DrawingTileProps, 'column' | 'width' | 'size'> & { fontSize: number }): ReactElement {
  const { lineHeight } = size;
  const color = useTheme().getColumnTone(column.colour).text;
  const bottom = getVerticalMargin(size);
  return (
    <Text
      testID="active-labels"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.labels, { color, fontSize, lineHeight, bottom, width, height: lineHeight }]}
    >
      <LabelsText />
    </Text>
  );
});

function ActiveLabels({ column, exposures, frame$, width, size }: DrawingTileProps): ReactElement {
  const { maxFontSize } = size;
  const labels = useFrameText(frame$, (frame) =>
    findExposuresAtFrame(exposures, frame)
      .map(({ label }) => label)
      .join(' / '),
  );
  const fontSize = fitFontSize(labels, width - 2 * TILE_PADDING, { ...LABEL_METRICS, maxFontSize });
  return (
    <LabelsContext value={labels || '–'}>
      <LabelsBox column={column} width={width} size={size} fontSize={fontSize} />
    </LabelsContext>
  );
}

/** A tile that is scrolled out of view does not follow the playhead. */
export function DrawingTile({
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

const styles = StyleSheet.create({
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
