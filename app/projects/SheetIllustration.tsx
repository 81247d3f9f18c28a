import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExposureSpan } from '@/components/grid/ExposureSpan';
import { createStylesHook, useTheme } from '@/components/themeContext';
import { RADII, SPACING } from '@/constants/tokens';

const COLUMN_WIDTH = 50;
const ROW_HEIGHT = 28;
const ROW_COUNT = 6;

const COLUMNS = [
  { colourName: 'peach', labels: ['1', '2', '3'], firstRowIndex: 0, length: 2 },
  { colourName: 'mauve', labels: ['A', 'B'], firstRowIndex: 0, length: 3 },
  { colourName: 'teal', labels: ['FX'], firstRowIndex: 1, length: 5 },
] as const;

/** A tilted miniature of an exposure sheet, for empty states. */
export function SheetIllustration(): ReactElement {
  const styles = useStyles();
  const { getPaletteTone } = useTheme();
  return (
    <View aria-hidden style={styles.card}>
      {COLUMNS.map(({ colourName, labels, firstRowIndex, length }) => (
        <View key={colourName} style={styles.column}>
          {labels.map((label, index) => (
            <ExposureSpan
              key={label}
              label={label}
              mark="inbetween"
              tone={getPaletteTone(colourName)}
              columnLeft={0}
              columnWidth={COLUMN_WIDTH}
              rowHeight={ROW_HEIGHT}
              top={(firstRowIndex + index * length) * ROW_HEIGHT}
              height={length * ROW_HEIGHT}
              hasStart
              hasEnd
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colours, shadows }) => ({
  card: {
    flexDirection: 'row',
    marginBottom: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.bottomSheet,
    backgroundColor: colours.card,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-4deg' }],
  },
  column: { width: COLUMN_WIDTH, height: ROW_COUNT * ROW_HEIGHT },
}));
