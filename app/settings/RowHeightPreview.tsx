import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColumnExample, ExampleColumn } from '@/app/guide/ExampleColumn';
import { GridRow } from '@/components/grid/GridRow';
import { Ruler, RulerCells } from '@/components/grid/RulerCells';
import { createStylesHook } from '@/components/themeContext';
import { RADII } from '@/constants/tokens';
import { getLineWeight } from '@/domain/ruling';

const PREVIEW_HEIGHT = 190;
const RULER_WIDTH = 96;

const COLUMN_EXAMPLES: readonly ColumnExample[] = [
  {
    colourName: 'peach',
    holds: [
      { label: '1', startFrame: 1, length: 2, mark: 'key' },
      { label: '2', startFrame: 3, length: 2 },
      { label: '3', startFrame: 5, length: 2, mark: 'breakdown' },
      { label: '4', startFrame: 7, length: 3 },
    ],
  },
  {
    colourName: 'mauve',
    holds: [
      { label: 'T1', startFrame: 1, length: 3 },
      { label: 'T2', startFrame: 4, length: 3 },
      { label: 'T3', startFrame: 7, length: 3 },
    ],
  },
  { colourName: 'blue', holds: [{ label: 'BG1', startFrame: 1, length: 9 }] },
];

/** A fixed-height piece of a sheet, which shows how many frames fit at `rowHeight`. */
export function RowHeightPreview({ rowHeight }: { rowHeight: number }): ReactElement {
  const styles = useStyles();
  const frameCount = Math.ceil(PREVIEW_HEIGHT / rowHeight);
  return (
    <View aria-hidden style={styles.viewport}>
      <View style={styles.content}>
        <View style={StyleSheet.absoluteFill}>
          {range(1, frameCount + 1).map((frame) => (
            <GridRow key={frame} lineWeight={getLineWeight(frame, 24)} />
          ))}
        </View>
        <Ruler width={RULER_WIDTH}>
          <RulerCells startFrame={1} endFrame={frameCount} fps={24} rowHeight={rowHeight} />
        </Ruler>
        {COLUMN_EXAMPLES.map((example) => (
          <ExampleColumn
            key={example.colourName}
            example={example}
            frameCount={frameCount}
            rowHeight={rowHeight}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  viewport: {
    height: PREVIEW_HEIGHT,
    borderRadius: RADII.button,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  content: { flexDirection: 'row', justifyContent: 'space-evenly', paddingLeft: RULER_WIDTH },
}));
