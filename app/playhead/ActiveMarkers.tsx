import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { layOutMarkerBars } from '@/components/grid/markerBars';
import { useArrayValue } from '@/components/hooks/useArrayValue';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { MarkerChip, OverflowChip } from '@/components/MarkerChip';
import type { Marker } from '@/domain/records';
import { findMarkersAtFrame, sortManualMarkersFirst } from '@/domain/sheetQueries';
import type { ReadonlyObservableValue } from '@/state/observableValue';

const CHIPS_PER_ROW = 2;
const ROW_HEIGHT = 30;
const MAX_ROW_COUNT = 3;

/** Counts the rows for the most length bars that the scene shows at once, plus one other marker. */
function countReservedRows(markers: readonly Marker[]): number {
  const laneCount =
    (maxBy([...layOutMarkerBars(markers).values()], 'laneIndex')?.laneIndex ?? 0) + 1;
  return Math.min(Math.ceil((laneCount + 1) / CHIPS_PER_ROW), MAX_ROW_COUNT);
}

/** The markers that cover the current frame, in an area of constant height. */
export function ActiveMarkers({
  markers,
  frame$,
}: {
  markers: readonly Marker[];
  frame$: ReadonlyObservableValue<number>;
}): ReactElement {
  const { isShort } = useScreenShape();
  const rowCount = useMemo(() => (isShort ? 1 : countReservedRows(markers)), [isShort, markers]);
  const activeMarkers = sortManualMarkersFirst(
    useArrayValue(() => findMarkersAtFrame(markers, frame$.get())),
  );
  const shownMarkers = activeMarkers.slice(0, rowCount * CHIPS_PER_ROW);
  const hiddenCount = activeMarkers.length - shownMarkers.length;
  return (
    <View testID="active-markers" style={{ height: rowCount * ROW_HEIGHT }}>
      {chunk(shownMarkers, shownMarkers.length <= rowCount ? 1 : CHIPS_PER_ROW).map(
        (rowMarkers, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowMarkers.map((marker) => (
              <MarkerChip key={marker.id} marker={marker} isLarge />
            ))}
            {hiddenCount > 0 && rowIndex === rowCount - 1 && <OverflowChip count={hiddenCount} />}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
