import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/components/themeContext';
import type { LineWeight } from '@/domain/ruling';

import type { GridContextValue } from './gridContext';

interface GridRowProps extends Pick<GridContextValue, 'rowActions' | 'onRowAction'> {
  lineWeight: LineWeight;
  /** Omitted for a row that is only a line. */
  frame?: number;
  description?: string;
}

/** The line under a frame, and the one accessible element that stands for its whole row. */
export const GridRow = memo(function GridRow({
  lineWeight,
  frame,
  description,
  rowActions,
  onRowAction,
}: GridRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, styles[lineWeight]];
  if (frame === undefined) return <View style={style} />;
  return (
    <View
      accessible
      role="group"
      aria-label={description}
      accessibilityActions={rowActions}
      onAccessibilityAction={({ nativeEvent }) => onRowAction?.(frame, nativeEvent.actionName)}
      style={style}
    />
  );
});

const useStyles = createStylesHook(({ colours }) => ({
  // A basis above the border width makes rows share the block's height equally.
  row: { flexGrow: 1, flexBasis: 8, borderBottomWidth: 1 },
  light: { borderColor: colours.lightLine },
  medium: { borderColor: colours.mediumLine },
  heavy: { borderBottomWidth: 2, borderColor: colours.heavyLine },
}));
