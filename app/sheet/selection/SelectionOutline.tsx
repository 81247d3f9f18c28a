import { useValue } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColumnRangeView } from '@/components/grid/ColumnRangeView';
import { createStylesHook } from '@/components/themeContext';
import { RADII } from '@/constants/tokens';
import type { SelectionTool } from '@/state/selectionTool';

/** A column overlay that draws the selection and its handles. `SelectionHandles` takes their touches. */
export function SelectionOutline({ tool }: { tool: SelectionTool }): ReactElement | null {
  const styles = useStyles();
  const selection = useValue(tool.selection$.get);
  if (!selection) return null;
  return (
    <ColumnRangeView {...selection} style={styles.outline}>
      <View style={styles.handle} />
      <View style={styles.handle} />
    </ColumnRangeView>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colours.strongText,
  },
  handle: {
    width: 26,
    height: 12,
    marginVertical: -7,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colours.grid,
    backgroundColor: colours.strongText,
  },
}));
