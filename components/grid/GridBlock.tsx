import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countFrames } from '@/domain/frameRange';
import { getColumnExposures, type Sheet } from '@/domain/sheet';

import { ColumnCells } from './ColumnCells';
import { ColumnViewport } from './ColumnViewport';
import { describeRows } from './describeRows';
import { useGridContext, useGridSheet } from './gridContext';
import { getBlockRange } from './gridLayout';
import { GridRow } from './GridRow';
import { GutterCells } from './GutterCells';
import { hasSameRows } from './hasSameRows';
import { PastEndHatching } from './PastEndHatching';
import { RulerCells } from './RulerCells';

interface BlockRowsProps {
  sheet: Sheet;
  endFrame: number;
}

function areBlockPropsEqual(previous: BlockRowsProps, next: BlockRowsProps): boolean {
  return (
    previous.endFrame === next.endFrame &&
    hasSameRows(previous.sheet, next.sheet, getBlockRange(next.endFrame))
  );
}

const BlockRows = memo(function BlockRows({ sheet, endFrame }: BlockRowsProps): ReactElement {
  const { fps, layout, renderedColumns, rowActions, onRowAction } = useGridContext();
  const { rowHeight } = layout;
  const range = getBlockRange(endFrame);
  const rowCount = countFrames(range);
  const pastEndRowCount = Math.min(range.endFrame - sheet.scene.lengthFrames, rowCount);

  return (
    <View style={{ height: rowCount * rowHeight }}>
      {describeRows(sheet, fps, range).map((description, rowIndex) => (
        <GridRow
          key={rowIndex}
          frame={range.startFrame + rowIndex}
          fps={fps}
          description={description}
          rowActions={rowActions}
          onRowAction={onRowAction}
        />
      ))}
      <View aria-hidden style={styles.cells}>
        <RulerCells {...range} fps={fps} width={layout.rulerWidth} rowHeight={rowHeight} />
        {pastEndRowCount > 0 && (
          <PastEndHatching width={layout.width} height={pastEndRowCount * rowHeight} />
        )}
        <ColumnViewport>
          {renderedColumns.map(({ column, left }) => (
            <ColumnCells
              key={column.id}
              {...range}
              column={column}
              exposures={getColumnExposures(sheet, column.id)}
              left={left}
              width={layout.columnWidth}
              rowHeight={rowHeight}
            />
          ))}
        </ColumnViewport>
        <GutterCells
          {...range}
          markers={sheet.markers}
          width={layout.gutterWidth}
          rowHeight={rowHeight}
        />
      </View>
    </View>
  );
}, areBlockPropsEqual);

/** One item of the grid's list: the rows of the block that ends on `endFrame`. */
export function GridBlock({ endFrame }: { endFrame: number }): ReactElement {
  return <BlockRows sheet={useGridSheet()} endFrame={endFrame} />;
}

const styles = StyleSheet.create({
  cells: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
