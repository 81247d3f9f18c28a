import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { FrameRange } from '@/domain/frameRange';

import { useGridContext } from './gridContext';
import { getRangeBounds } from './gridLayout';

interface ColumnRangeViewProps extends ViewProps {
  columnId: string;
  range: FrameRange;
}

/** A view in the grid's column overlay that covers `range` of one column. */
export function ColumnRangeView({
  columnId,
  range,
  style,
  ...viewProps
}: ColumnRangeViewProps): ReactElement {
  const { columns, layout } = useGridContext();
  const left = columns.findIndex(({ id }) => id === columnId) * layout.columnWidth;
  return (
    <View
      style={[
        styles.range,
        { left, width: layout.columnWidth },
        getRangeBounds(range, layout.rowHeight),
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ range: { position: 'absolute' } });
