import { useValue } from '@legendapp/state/react';
import times from 'lodash/times';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countFrames, type FrameRange } from '@/domain/frameRange';
import { getLineWeight } from '@/domain/ruling';
import { getColumnExposures, type Sheet } from '@/domain/sheet';
import { createRequiredContext } from '@/state/requiredContext';

import { ColumnCells } from './ColumnCells';
import { ColumnViewport } from './ColumnViewport';
import { describeRows } from './describeRows';
import { useGridContext } from './gridContext';
import { getRangeBounds } from './gridLayout';
import { GridRow } from './GridRow';
import { Gutter, GutterCells } from './GutterCells';
import { hasSameRows } from './hasSameRows';
import { PastEndHatching } from './PastEndHatching';
import { Ruler, RulerCells } from './RulerCells';

interface GridBlockProps {
  sheet: Sheet;
  range: FrameRange;
}

const [BlockContext, useBlock] = createRequiredContext<GridBlockProps>('BlockContext');

function BlockRows(): ReactElement[] {
  const { sheet, range } = useBlock();
  const { fps, scrollTracker, rowActions, onRowAction } = useGridContext();
  // Without descriptions, a recycled row renders only if the weight of its line changes.
  const descriptions = useValue(scrollTracker.isFast$.get) ? null : describeRows(sheet, fps, range);
  return times(countFrames(range), (rowIndex) => {
    const frame = range.startFrame + rowIndex;
    return (
      <GridRow
        key={rowIndex}
        lineWeight={getLineWeight(frame, fps)}
        {...(descriptions && {
          frame,
          description: descriptions[rowIndex],
          rowActions,
          onRowAction,
        })}
      />
    );
  });
}

function BlockRuler(): ReactElement {
  const { fps, layout } = useGridContext();
  return <RulerCells {...useBlock().range} fps={fps} rowHeight={layout.rowHeight} />;
}

function BlockHatching(): ReactElement | null {
  const { range } = useBlock();
  const { lengthFrames, layout } = useGridContext();
  const rowCount = Math.min(range.endFrame - lengthFrames, countFrames(range));
  return rowCount > 0 ? (
    <PastEndHatching width={layout.width} height={rowCount * layout.rowHeight} />
  ) : null;
}

function BlockColumns(): ReactElement[] {
  const { sheet, range } = useBlock();
  const { layout, renderedColumns } = useGridContext();
  return renderedColumns.map(({ column, left }) => (
    <ColumnCells
      key={column.id}
      {...range}
      column={column}
      exposures={getColumnExposures(sheet, column.id)}
      left={left}
      width={layout.columnWidth}
      rowHeight={layout.rowHeight}
    />
  ));
}

function BlockMarkers(): ReactElement {
  const { sheet, range } = useBlock();
  const { gutterWidth, rowHeight } = useGridContext().layout;
  return (
    <GutterCells {...range} markers={sheet.markers} width={gutterWidth} rowHeight={rowHeight} />
  );
}

/** Its parts read the block from context, so that recycling renders none of these containers. */
const BlockLayers = memo(function BlockLayers(): ReactElement {
  const { rulerWidth, gutterWidth } = useGridContext().layout;
  return (
    <>
      <BlockRows />
      <View aria-hidden style={styles.cells}>
        <Ruler width={rulerWidth}>
          <BlockRuler />
        </Ruler>
        <BlockHatching />
        <ColumnViewport>
          <BlockColumns />
        </ColumnViewport>
        <Gutter width={gutterWidth}>
          <BlockMarkers />
        </Gutter>
      </View>
    </>
  );
});

function areBlockPropsEqual(previous: GridBlockProps, next: GridBlockProps): boolean {
  return (
    previous.range.startFrame === next.range.startFrame &&
    previous.range.endFrame === next.range.endFrame &&
    hasSameRows(previous.sheet, next.sheet, next.range)
  );
}

/** Consecutive rows of the grid, positioned in the scrolling content. */
export const GridBlock = memo(function GridBlock(props: GridBlockProps): ReactElement {
  const { rowHeight } = useGridContext().layout;
  return (
    <View
      testID="grid-block"
      collapsable={false}
      style={[styles.block, getRangeBounds(props.range, rowHeight)]}
    >
      <BlockContext value={props}>
        <BlockLayers />
      </BlockContext>
    </View>
  );
}, areBlockPropsEqual);

const styles = StyleSheet.create({
  block: { position: 'absolute', left: 0, right: 0 },
  cells: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
