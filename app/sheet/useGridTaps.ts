import { useMemo } from 'react';

import type { RowAction } from '@/components/grid/gridContext';
import type { GridTarget } from '@/components/grid/gridLayout';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { moveCursor } from '@/domain/keypad';
import { type Column, getRecordById } from '@/domain/records';
import type { Sheet } from '@/domain/sheet';
import { findMarkersStartingAtFrame } from '@/domain/sheetQueries';

import type { SheetOverlays } from './useSheetOverlays';
import type { SheetTools } from './useSheetTools';

/** Offered on every row after the columns' actions, which are named by column id. */
const COMMON_ROW_ACTIONS: readonly RowAction[] = [
  { name: 'addMarker', label: 'Add marker' },
  { name: 'editMarkers', label: 'Edit markers' },
  { name: 'editFrames', label: 'Insert or remove frames' },
];

interface GridTapProps {
  onTap: (target: GridTarget) => void;
  rowActions: readonly RowAction[];
  onRowAction: (frame: number, actionName: string) => void;
}

/** Decides what a tap on the grid does, and offers the same to screen readers as row actions. */
export function useGridTaps(
  { columns, markers }: Sheet,
  tools: SheetTools,
  overlays: SheetOverlays,
  toggleGutterWidth: () => void,
): GridTapProps {
  function activateCell(column: Column, frame: number): void {
    if (tools.activeTool === 'keypad')
      tools.keypadTool.updateKeypad((state, sheet) => moveCursor(state, sheet, column.id, frame));
    else if (tools.activeTool === 'selection')
      tools.selectionTool.extendSelection(column.id, frame);
    else overlays.openExposureForm(column, frame);
  }

  function activateGutter(frame: number, isOverflowChipArea: boolean): void {
    const [firstMarker, secondMarker] = findMarkersStartingAtFrame(markers, frame);
    if (secondMarker && isOverflowChipArea) overlays.openFrameMarkerList(frame);
    else if (firstMarker) overlays.openMarkerForm(firstMarker);
    else toggleGutterWidth();
  }

  function handleTap(target: GridTarget): void {
    const column = target.area === 'cell' && columns[target.columnIndex];
    if (column) activateCell(column, target.frame);
    if (target.area === 'gutter') activateGutter(target.frame, target.isOverflowChipArea);
    if (target.area === 'ruler') overlays.openFrameEditForm(target.frame);
  }

  const rowActions = useMemo(
    () => [
      ...columns.map(({ id, name }) => ({ name: id, label: `Edit ${name}` })),
      ...COMMON_ROW_ACTIONS,
    ],
    [columns],
  );

  const handleRowAction = useStableCallback((frame: number, actionName: string) => {
    if (actionName === 'addMarker') overlays.openNewMarkerForm(frame);
    else if (actionName === 'editMarkers') overlays.openFrameMarkerList(frame);
    else if (actionName === 'editFrames') overlays.openFrameEditForm(frame);
    else activateCell(getRecordById(columns, actionName), frame);
  });

  return { onTap: handleTap, rowActions, onRowAction: handleRowAction };
}
