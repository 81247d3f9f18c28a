import type { AccentName } from '@catppuccin/palette';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColumnCells } from '@/components/grid/ColumnCells';
import { getStoredColour } from '@/domain/columnDefaults';
import type { DrawingMark } from '@/domain/labels';
import type { Column, Exposure } from '@/domain/records';

export const EXAMPLE_COLUMN_WIDTH = 48;
const EXAMPLE_ID = 'example';

export interface ColumnExample {
  colourName: AccentName;
  holds: readonly (Pick<Exposure, 'label' | 'startFrame' | 'length'> & { mark?: DrawingMark })[];
}

interface ExampleColumnProps {
  example: ColumnExample;
  frameCount: number;
  rowHeight: number;
}

function createExampleColumn({ colourName, holds }: ColumnExample): Column {
  const getMarkedLabels = (mark: DrawingMark): string[] =>
    holds.filter((hold) => hold.mark === mark).map((hold) => hold.label);
  return {
    id: EXAMPLE_ID,
    sceneId: EXAMPLE_ID,
    type: 'character',
    name: 'Example',
    colour: getStoredColour(colourName),
    order: 0,
    keyLabels: getMarkedLabels('key'),
    breakdownLabels: getMarkedLabels('breakdown'),
  };
}

function createExampleExposures({ holds }: ColumnExample): Exposure[] {
  return holds.map(({ label, startFrame, length }, index) => ({
    id: `${EXAMPLE_ID}-${index}`,
    columnId: EXAMPLE_ID,
    startFrame,
    length,
    label,
    source: 'hold',
    runId: null,
  }));
}

/** An illustration drawn by the grid's own cells, so that it always matches the Sheet. */
export function ExampleColumn({
  example,
  frameCount,
  rowHeight,
}: ExampleColumnProps): ReactElement {
  return (
    <View style={{ width: EXAMPLE_COLUMN_WIDTH, height: frameCount * rowHeight }}>
      <ColumnCells
        column={createExampleColumn(example)}
        exposures={createExampleExposures(example)}
        startFrame={1}
        endFrame={frameCount}
        left={0}
        width={EXAMPLE_COLUMN_WIDTH}
        rowHeight={rowHeight}
      />
    </View>
  );
}
