import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { GridController } from '@/components/grid/useGridController';
import { createStylesHook } from '@/components/themeContext';
import { SPACING } from '@/constants/tokens';

export function EmptySheetPrompt({
  grid,
  onAddColumn,
}: {
  grid: GridController;
  onAddColumn: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.area, { left: grid.layout.rulerWidth, bottom: grid.bottomInset }]}>
      <Card style={styles.card}>
        <AppText role="heading" variant="cardTitle" isCentred>
          A blank sheet
        </AppText>
        <AppText variant="secondary" isCentred>
          Give each character, effect, camera move or background its own column.
        </AppText>
        <Button label="Add a column" icon="plus" onPress={onAddColumn} style={styles.button} />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 248, gap: 6, paddingVertical: 18, boxShadow: shadows.floating },
  button: { marginTop: SPACING.sm },
}));
