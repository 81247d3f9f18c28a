import { useValue } from '@legendapp/state/react';
import { memo, type ReactElement, useReducer, useState } from 'react';

import type { SheetHighlight } from '@/app/navigation/routes';
import type { OpenSheet } from '@/app/navigation/SheetLoader';
import { DockLayout } from '@/components/DockedPanel';
import { useFloatingBarInset } from '@/components/FloatingBar';
import { Grid } from '@/components/grid/Grid';
import { ROWS_PER_BLOCK } from '@/components/grid/gridLayout';
import { useGridController } from '@/components/grid/useGridController';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { countDiagnostics } from '@/domain/diagnostics';
import type { Sheet } from '@/domain/sheet';
import { getLastUsedFrame } from '@/domain/sheetQueries';

import { useRevealNewColumn } from './columns/useRevealNewColumn';
import { EmptySheetPrompt } from './EmptySheetPrompt';
import { KeypadCursor } from './keypad/KeypadCursor';
import { KeypadPanel } from './keypad/KeypadPanel';
import { RangeHighlight } from './RangeHighlight';
import { SelectionHandles } from './selection/SelectionHandles';
import { SelectionOutline } from './selection/SelectionOutline';
import { SelectionPanel } from './selection/SelectionPanel';
import { useSelectionDrag } from './selection/useSelectionDrag';
import { SheetHint } from './SheetHint';
import { SheetOverview } from './SheetOverview';
import { SheetTitleBar } from './SheetTitleBar';
import { SheetToolbar } from './SheetToolbar';
import { useGridTaps } from './useGridTaps';
import { useLongPressGestures } from './useLongPressGestures';
import { useSheetOverlays } from './useSheetOverlays';
import { useSheetTools } from './useSheetTools';

/** The space between the last row and a docked panel, in which toasts appear. */
const PANEL_INSET = 60;
const SPARE_ROW_STEP = 2 * ROWS_PER_BLOCK;

/** A keypad cursor past the scene's end gets spare rows in steps, so that entries do not resize the grid. */
function countRows(sheet: Sheet, cursorFrame = 0): number {
  const lastFrame = Math.max(getLastUsedFrame(sheet), cursorFrame);
  return cursorFrame > sheet.scene.lengthFrames
    ? Math.ceil(lastFrame / SPARE_ROW_STEP) * SPARE_ROW_STEP
    : lastFrame;
}

export const SheetEditor = memo(function SheetEditor({
  sheet,
  project,
  highlight,
}: OpenSheet & { highlight?: SheetHighlight }): ReactElement {
  const { scene, columns } = sheet;
  const { isShort } = useScreenShape();
  const toolbarInset = useFloatingBarInset();
  const tools = useSheetTools();
  const { activeTool, keypadTool, selectionTool } = tools;
  const [isGutterWide, toggleGutterWidth] = useReducer((isWide: boolean) => !isWide, false);
  // Docking a panel resizes the grid, so it waits until the finger that is selecting has lifted.
  const [isPanelDeferred, setIsPanelDeferred] = useState(false);
  const hasPanel = activeTool !== null && !isPanelDeferred;

  const rowCount = useValue(() => countRows(sheet, keypadTool.keypad$.get()?.frame));
  const grid = useGridController({
    rowCount,
    columnCount: columns.length,
    isGutterWide,
    bottomInset: hasPanel ? PANEL_INSET : toolbarInset,
  });
  const overlays = useSheetOverlays({ sheet, project }, grid, tools);
  const drag = useSelectionDrag(selectionTool, grid);
  const tapProps = useGridTaps(sheet, tools, overlays, toggleGutterWidth);
  const longPressGestures = useLongPressGestures({
    columns,
    grid,
    tools,
    drag,
    onPressChange: (isPressed) => setIsPanelDeferred(isPressed && !hasPanel),
    onLongPressGutter: overlays.openNewMarkerForm,
  });
  useRevealNewColumn(columns, grid.revealColumn);

  const hasColumns = columns.length > 0;
  const columnOverlay = (
    <>
      {activeTool === 'keypad' && <KeypadCursor tool={keypadTool} grid={grid} />}
      {activeTool === 'selection' && <SelectionOutline tool={selectionTool} />}
    </>
  );
  const viewportOverlay = hasColumns ? (
    activeTool === 'selection' && <SelectionHandles tool={selectionTool} grid={grid} drag={drag} />
  ) : (
    <EmptySheetPrompt grid={grid} onAddColumn={overlays.openNewColumnForm} />
  );

  return (
    <>
      <SheetTitleBar
        name={scene.name}
        lengthFrames={scene.lengthFrames}
        fps={project.fps}
        onPressMore={overlays.openSheetMenu}
      />
      {hasColumns && !(isShort && hasPanel) && <SheetOverview sheet={sheet} grid={grid} />}
      <DockLayout>
        <Grid
          sheet={sheet}
          fps={project.fps}
          controller={grid}
          {...tapProps}
          extraGestures={longPressGestures}
          onAddColumn={overlays.openNewColumnForm}
          onPressColumn={overlays.openColumnMenu}
          onAddMarker={overlays.openNewMarkerForm}
          rowOverlay={highlight && <RangeHighlight highlight={highlight} grid={grid} />}
          columnOverlay={columnOverlay}
          viewportOverlay={viewportOverlay}
        />
        {activeTool === 'keypad' && <KeypadPanel columns={columns} tool={keypadTool} />}
        {activeTool === 'selection' && hasPanel && (
          <SelectionPanel sheet={sheet} fps={project.fps} tool={selectionTool} />
        )}
      </DockLayout>
      {!activeTool && hasColumns && <SheetHint />}
      {!activeTool && (
        <SheetToolbar
          projectId={project.id}
          sceneId={scene.id}
          diagnosticCount={countDiagnostics(sheet, project)}
          hasColumns={hasColumns}
          onOpenBeats={overlays.openBeatForm}
          onOpenKeypad={keypadTool.openKeypad}
        />
      )}
    </>
  );
});
