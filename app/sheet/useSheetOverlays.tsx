import type { ReactElement } from 'react';

import { SheetGuide } from '@/app/guide/SheetGuide';
import { useAppNavigation } from '@/app/navigation/routes';
import type { OpenSheet } from '@/app/navigation/SheetLoader';
import { SceneForm } from '@/app/scenes/SceneForms';
import type { GridController } from '@/components/grid/useGridController';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { ActionMenu, type MenuAction } from '@/components/overlays/ActionMenu';
import { updateScene } from '@/domain/edits/scenes';
import { type FrameRange, getMarkerRange } from '@/domain/frameRange';
import type { Column, Marker } from '@/domain/records';
import { findMarkersStartingAtFrame } from '@/domain/sheetQueries';
import { useStores } from '@/state/contexts';

import { BeatForm } from './beats/BeatForm';
import { ColumnForm } from './columns/ColumnForm';
import { ColumnMenu } from './columns/ColumnMenu';
import { ExposureForm } from './exposures/ExposureForm';
import { FrameEditForm } from './FrameEditForm';
import { GoToFrameForm } from './GoToFrameForm';
import { MarkerForm } from './markers/MarkerForm';
import { MarkerList } from './markers/MarkerList';
import type { SheetTools } from './useSheetTools';

/** Opens the Sheet's forms and menus. Every function has a constant identity. */
export interface SheetOverlays {
  openSheetMenu: () => void;
  openNewColumnForm: () => void;
  openColumnMenu: (column: Column) => void;
  openExposureForm: (column: Column, frame: number) => void;
  openFrameEditForm: (frame: number) => void;
  /** `frame` defaults to the first visible row. */
  openNewMarkerForm: (frame?: number) => void;
  openMarkerForm: (marker: Marker) => void;
  openFrameMarkerList: (frame: number) => void;
  openBeatForm: () => void;
}

export function useSheetOverlays(
  { sheet, project: { fps } }: OpenSheet,
  grid: GridController,
  tools: SheetTools,
): SheetOverlays {
  const navigation = useAppNavigation();
  const { sheetStore, overlayStore, toastStore } = useStores();

  function openOverlay(element: ReactElement): void {
    // A form shows the sheet as it was on opening, which an undo would make stale.
    toastStore.dismissUndoToast();
    overlayStore.openOverlay(element);
  }

  function highlightRange(range: FrameRange): void {
    navigation.setParams({ highlight: { ...range, columnId: null } });
  }

  function selectWholeColumn({ id }: Column): void {
    tools.selectionTool.selectColumn(id);
    tools.keypadTool.closeKeypad();
  }

  // A pending edit can commit while a menu is open, so its actions read the sheet when they run.
  const openSceneForm = useStableCallback(() =>
    openOverlay(
      <SceneForm
        scene={sheet.scene}
        fps={fps}
        onSubmit={(input) => sheetStore.editSheet(({ scene }) => updateScene(scene, input))}
      />,
    ),
  );
  const openGoToFrameForm = useStableCallback(() =>
    openOverlay(
      <GoToFrameForm
        currentFrame={grid.getTopFrame()}
        lastFrame={grid.layout.rowCount}
        onSelect={(frame) => highlightRange({ startFrame: frame, endFrame: frame })}
      />,
    ),
  );
  const openMarkerList = useStableCallback(() =>
    openOverlay(
      <MarkerList
        title="Markers"
        emptyTitle="No markers yet"
        markers={sheet.markers}
        onSelect={(marker) => highlightRange(getMarkerRange(marker))}
      />,
    ),
  );

  const menuActions: MenuAction[] = [
    { label: 'Edit scene', icon: 'pen', onSelect: openSceneForm },
    { label: 'Go to frame', icon: 'location-arrow', onSelect: openGoToFrameForm },
    { label: 'Markers', icon: 'location-dot', onSelect: openMarkerList },
    {
      label: 'How to use the sheet',
      icon: 'book-open',
      onSelect: () => openOverlay(<SheetGuide />),
    },
  ];

  const openMarkerForm = useStableCallback((marker: Marker) =>
    openOverlay(<MarkerForm frame={marker.frame} fps={fps} marker={marker} />),
  );

  return {
    openSheetMenu: useStableCallback(() =>
      openOverlay(<ActionMenu title={sheet.scene.name} actions={menuActions} />),
    ),
    openNewColumnForm: useStableCallback(() => openOverlay(<ColumnForm columns={sheet.columns} />)),
    openColumnMenu: useStableCallback((column) =>
      openOverlay(
        <ColumnMenu sheet={sheet} column={column} onSelectAll={() => selectWholeColumn(column)} />,
      ),
    ),
    openExposureForm: useStableCallback((column, frame) =>
      openOverlay(<ExposureForm sheet={sheet} fps={fps} column={column} frame={frame} />),
    ),
    openFrameEditForm: useStableCallback((frame) => {
      // The edit moves the frames under a cursor or a selection.
      tools.keypadTool.closeKeypad();
      tools.selectionTool.clearSelection();
      openOverlay(<FrameEditForm sheet={sheet} fps={fps} frame={frame} />);
    }),
    openNewMarkerForm: useStableCallback((frame = grid.getTopFrame()) =>
      openOverlay(<MarkerForm frame={frame} fps={fps} />),
    ),
    openMarkerForm,
    openFrameMarkerList: useStableCallback((frame) =>
      openOverlay(
        <MarkerList
          title={`Markers on frame ${frame}`}
          emptyTitle="No marker starts here"
          markers={findMarkersStartingAtFrame(sheet.markers, frame)}
          onSelect={openMarkerForm}
        />,
      ),
    ),
    openBeatForm: useStableCallback(() => openOverlay(<BeatForm fps={fps} />)),
  };
}
