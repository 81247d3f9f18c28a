import { useEffect, useRef } from 'react';

import type { Column } from '@/domain/records';

/** Calls `revealColumn` when a column is added, which is often outside the viewport. */
export function useRevealNewColumn(
  columns: readonly Column[],
  revealColumn: (columnIndex: number) => void,
): void {
  const previousColumnsRef = useRef(columns);
  useEffect(() => {
    const previousIds = new Set(previousColumnsRef.current.map(({ id }) => id));
    const columnIndex = columns.findIndex(({ id }) => !previousIds.has(id));
    previousColumnsRef.current = columns;
    if (columnIndex >= 0) revealColumn(columnIndex);
  }, [columns, revealColumn]);
}
