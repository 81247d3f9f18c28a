import { useValue } from '@legendapp/state/react';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useArrayValue } from '@/components/hooks/useArrayValue';
import { MarkerChip, OverflowChip } from '@/components/MarkerChip';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { FONT_FAMILIES, RADII } from '@/constants/tokens';
import { getColumnExposures } from '@/domain/sheet';
import { findMarkersAtFrame, findTopExposure } from '@/domain/sheetQueries';

import { ColumnViewport } from './ColumnViewport';
import { SPAN_INSET_X } from './ExposureSpan';
import { fitFontSize, LABEL_METRICS } from './fitFontSize';
import { useGridContext, useGridSheet } from './gridContext';
import { getFirstVisibleFrame } from './gridLayout';
import type { ScrollTracker } from './scrollTracker';

/** Short enough not to cover the label of a row that is half a row below the top. */
const HEIGHT_RATIO = 0.72;
/** Leaves the gutter's first length bar visible. */
const MARKER_INSET = 11;
/** During a fast scroll, the label of a shorter hold or marker would only flicker. */
const MIN_LENGTH_DURING_FAST_SCROLL = 24;
const CARRIED_LABEL_METRICS = { ...LABEL_METRICS, maxFontSize: 12 };

interface CarriedLabelProps {
  /** Null keeps the views mounted but invisible. */
  label: string | null;
  colour: string;
  left: number;
  width: number;
  height: number;
}

const CarriedLabel = memo(function CarriedLabel({
  label,
  colour,
  left,
  width,
  height,
}: CarriedLabelProps): ReactElement {
  const styles = useStyles();
  const tone = useTheme().getColumnTone(colour);
  const text = label === null ? '' : `(${label})`;
  const fontSize = fitFontSize(text, width, CARRIED_LABEL_METRICS);
  return (
    <View style={[styles.background, { left, width, height }, label === null && styles.hidden]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.text,
          { fontSize, lineHeight: height, color: tone.text, backgroundColor: tone.tint },
        ]}
      >
        {text}
      </Text>
    </View>
  );
});

function getMinLength(scrollTracker: ScrollTracker): number {
  return scrollTracker.isFast$.get() ? MIN_LENGTH_DURING_FAST_SCROLL : 1;
}

function CarriedLabelRow({ height }: { height: number }): ReactElement[] {
  const sheet = useGridSheet();
  const { layout, renderedColumns, scrollTracker } = useGridContext();
  const labels = useArrayValue(() => {
    const topFrame = getFirstVisibleFrame(scrollTracker.offset$.get(), layout.rowHeight);
    const minLength = getMinLength(scrollTracker);
    return renderedColumns.map(({ column }) => {
      const exposure = findTopExposure(getColumnExposures(sheet, column.id), topFrame);
      const isCarried = exposure && exposure.startFrame < topFrame && exposure.length >= minLength;
      return isCarried ? exposure.label : null;
    });
  });
  return renderedColumns.map(({ column, left }, index) => (
    <CarriedLabel
      key={column.id}
      label={labels[index] ?? null}
      colour={column.colour}
      left={left + SPAN_INSET_X}
      width={layout.columnWidth - 2 * SPAN_INSET_X}
      height={height}
    />
  ));
}

function CarriedMarker(): ReactElement | null {
  const styles = useStyles();
  const { markers } = useGridSheet();
  const { layout, scrollTracker } = useGridContext();
  const { rowHeight, gutterWidth } = layout;

  const carriedMarkers = useArrayValue(() => {
    const topFrame = getFirstVisibleFrame(scrollTracker.offset$.get(), rowHeight);
    const coveringMarkers = findMarkersAtFrame(markers, topFrame);
    // A marker that starts on the top row has its own chip there.
    if (coveringMarkers.at(-1)?.frame === topFrame) return [];
    const minLength = getMinLength(scrollTracker);
    return coveringMarkers.filter(({ length }) => length >= minLength);
  });
  const marker = carriedMarkers.at(-1);
  const otherCount = carriedMarkers.length - 1;
  if (!marker) return null;
  return (
    <View style={[styles.background, styles.marker, { maxWidth: gutterWidth - MARKER_INSET }]}>
      <MarkerChip marker={{ ...marker, text: `(${marker.text})` }} />
      {otherCount > 0 && <OverflowChip count={otherCount} />}
    </View>
  );
}

/** Labels, in parentheses at the top of the viewport, the holds and markers that began above it. */
export const CarriedLabels = memo(function CarriedLabels(): ReactElement | null {
  const styles = useStyles();
  const { layout, scrollTracker } = useGridContext();
  const hasScrolled = useValue(() => scrollTracker.direction$.get() !== null);
  if (!hasScrolled) return null;
  const height = Math.round(layout.rowHeight * HEIGHT_RATIO);
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      <ColumnViewport>
        <CarriedLabelRow height={height} />
      </ColumnViewport>
      <CarriedMarker />
    </View>
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  row: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  background: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: colours.grid,
    pointerEvents: 'none',
  },
  marker: { top: 1, right: 3, flexDirection: 'row', gap: 3, borderRadius: RADII.exposure },
  hidden: { opacity: 0 },
  text: { fontFamily: FONT_FAMILIES.mono, textAlign: 'center' },
}));
