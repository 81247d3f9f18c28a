import { type ReactElement, useMemo, useState } from 'react';

import type { SheetHighlight } from '@/app/navigation/routes';
import type { OpenSheet } from '@/app/navigation/SheetLoader';
import { useFloatingBarInset } from '@/components/FloatingBar';
import { Grid } from '@/components/grid/Grid';
import type { GridTarget } from '@/components/grid/gridLayout';
import { useGridController } from '@/components/grid/useGridController';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { getRecordById } from '@/domain/records';
import { getLastUsedFrame } from '@/domain/sheetQueries';

import { useRevealNewColumn } from './columns/useRevealNewColumn';
import { EmptySheetPrompt } from './EmptySheetPrompt';
import { RangeHighlight } from './RangeHighlight';
import { SheetOverview } from './SheetOverview';
import { SheetTitleBar } from './SheetTitleBar';
import { useSheetOverlays } from './useSheetOverlays';

export function SheetEditor({
  sheet,
  project,
  highlight,
}: OpenSheet & { highlight?: SheetHighlight }): ReactElement {
  const { scene, columns } = sheet;
  const [isGutterWide, setIsGutterWide] = useState(false);
  const grid = useGridController({
    rowCount: getLastUsedFrame(sheet),
    columnCount: columns.length,
    isGutterWide,
    bottomInset: useFloatingBarInset(),
  });
  const overlays = useSheetOverlays({ sheet, project }, grid);
  useRevealNewColumn(columns, grid.revealColumn);

  const rowActions = useMemo(
    () => columns.map(({ id, name }) => ({ name: id, label: `Edit ${name}` })),
    [columns],
  );
  const handleRowAction = useStableCallback((columnId: string, frame: number) =>
    overlays.openExposureForm(getRecordById(columns, columnId), frame),
  );

  function handleTap(target: GridTarget): void {
    const column = target.area === 'cell' && columns[target.columnIndex];
    if (column) overlays.openExposureForm(column, target.frame);
    else if (target.area === 'gutter') setIsGutterWide(!isGutterWide);
  }

  return (
    <>
      <SheetTitleBar
        name={scene.name}
        lengthFrames={scene.lengthFrames}
        fps={project.fps}
        onPressMore={overlays.openSheetMenu}
      />
      {columns.length > 0 && <SheetOverview sheet={sheet} grid={grid} />}
      <Grid
        sheet={sheet}
        fps={project.fps}
        controller={grid}
        onTap={handleTap}
        onAddColumn={overlays.openNewColumnForm}
        onPressColumn={overlays.openColumnMenu}
        rowActions={rowActions}
        onRowAction={handleRowAction}
        rowOverlay={highlight && <RangeHighlight highlight={highlight} grid={grid} />}
      >
        {columns.length === 0 && (
          <EmptySheetPrompt grid={grid} onAddColumn={overlays.openNewColumnForm} />
        )}
      </Grid>
    </>
  );
}
