import { useValue } from '@legendapp/state/react';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { MarkerChip, OverflowChip } from '@/components/MarkerChip';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { FONT_FAMILIES, RADII } from '@/constants/tokens';
import type { Exposure, Marker } from '@/domain/records';
import { getColumnExposures } from '@/domain/sheet';
import { findMarkersAtFrame, findTopExposure } from '@/domain/sheetQueries';
import type { ReadonlyObservableValue } from '@/state/observableValue';

import { ColumnViewport } from './ColumnViewport';
import { SPAN_INSET_X } from './ExposureSpan';
import { fitFontSize, LABEL_METRICS } from './fitFontSize';
import { useGridContext, useGridSheet } from './gridContext';
import { getFirstVisibleFrame } from './gridLayout';

/** Short enough not to cover the label of a row that is half a row below the top. */
const HEIGHT_RATIO = 0.72;
/** Leaves the gutter's first length bar visible. */
const MARKER_INSET = 11;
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

interface CarriedLabelsProps {
  scrollY$: ReadonlyObservableValue<number>;
}

function findCarriedLabel(exposures: readonly Exposure[], topFrame: number): string {
  const exposure = findTopExposure(exposures, topFrame);
  return exposure && exposure.startFrame < topFrame ? exposure.label : '';
}

function CarriedLabelRow({
  scrollY$,
  height,
}: CarriedLabelsProps & { height: number }): ReactElement[] {
  const sheet = useGridSheet();
  const { layout, renderedColumns } = useGridContext();
  // Subscribing to one string renders when a label changes, rather than on every row scrolled.
  const labels = useValue(() => {
    const topFrame = getFirstVisibleFrame(scrollY$.get(), layout.rowHeight);
    return renderedColumns
      .map(({ column }) => findCarriedLabel(getColumnExposures(sheet, column.id), topFrame))
      .join('\n');
  }).split('\n');
  return renderedColumns.map(({ column, left }, index) => (
    <CarriedLabel
      key={column.id}
      label={labels[index] || null}
      colour={column.colour}
      left={left + SPAN_INSET_X}
      width={layout.columnWidth - 2 * SPAN_INSET_X}
      height={height}
    />
  ));
}

function CarriedMarker({ scrollY$ }: CarriedLabelsProps): ReactElement | null {
  const styles = useStyles();
  const { markers } = useGridSheet();
  const { rowHeight, gutterWidth } = useGridContext().layout;

  function findCarriedMarkers(): Marker[] {
    const topFrame = getFirstVisibleFrame(scrollY$.get(), rowHeight);
    const coveringMarkers = findMarkersAtFrame(markers, topFrame);
    // A marker that starts on the top row has its own chip there.
    return coveringMarkers.at(-1)?.frame === topFrame ? [] : coveringMarkers;
  }

  const marker = useValue(() => findCarriedMarkers().at(-1));
  const otherCount = useValue(() => findCarriedMarkers().length - 1);
  if (!marker) return null;
  return (
    <View style={[styles.background, styles.marker, { maxWidth: gutterWidth - MARKER_INSET }]}>
      <MarkerChip marker={{ ...marker, text: `(${marker.text})` }} />
      {otherCount > 0 && <OverflowChip count={otherCount} />}
    </View>
  );
}

/** Labels, in parentheses at the top of the viewport, the holds and markers that began above it. */
export function CarriedLabels({ scrollY$ }: CarriedLabelsProps): ReactElement {
  const styles = useStyles();
  const height = Math.round(useGridContext().layout.rowHeight * HEIGHT_RATIO);
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      <ColumnViewport>
        <CarriedLabelRow scrollY$={scrollY$} height={height} />
      </ColumnViewport>
      <CarriedMarker scrollY$={scrollY$} />
    </View>
  );
}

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
