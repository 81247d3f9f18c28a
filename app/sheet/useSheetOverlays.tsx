import { useAppNavigation } from '@/app/navigation/routes';
import type { OpenSheet } from '@/app/navigation/SheetLoader';
import { SceneForm } from '@/app/scenes/SceneForms';
import type { GridController } from '@/components/grid/useGridController';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { ActionMenu, type MenuAction } from '@/components/overlays/ActionMenu';
import { updateScene } from '@/domain/edits/scenes';
import type { FrameRange } from '@/domain/frameRange';
import type { Column } from '@/domain/records';
import { useStores } from '@/state/contexts';

import { ColumnForm } from './columns/ColumnForm';
import { ColumnMenu } from './columns/ColumnMenu';
import { ExposureForm } from './exposures/ExposureForm';
import { GoToFrameForm } from './GoToFrameForm';

/** Opens the Sheet's forms and menus. Every function has a constant identity. */
export interface SheetOverlays {
  openSheetMenu: () => void;
  openNewColumnForm: () => void;
  openColumnMenu: (column: Column) => void;
  openExposureForm: (column: Column, frame: number) => void;
}

export function useSheetOverlays(
  { sheet, project: { fps } }: OpenSheet,
  grid: GridController,
): SheetOverlays {
  const navigation = useAppNavigation();
  const { sheetStore, overlayStore } = useStores();
  const { openOverlay } = overlayStore;

  function highlightRange(range: FrameRange): void {
    navigation.setParams({ highlight: { ...range, columnId: null } });
  }

  const menuActions: MenuAction[] = [
    {
      label: 'Edit scene',
      icon: 'pen',
      onSelect: () =>
        openOverlay(
          <SceneForm
            scene={sheet.scene}
            fps={fps}
            onSubmit={(input) => sheetStore.editSheet(({ scene }) => updateScene(scene, input))}
          />,
        ),
    },
    {
      label: 'Go to frame',
      icon: 'location-arrow',
      onSelect: () =>
        openOverlay(
          <GoToFrameForm
            currentFrame={grid.getTopFrame()}
            lastFrame={grid.layout.rowCount}
            onSelect={(frame) => highlightRange({ startFrame: frame, endFrame: frame })}
          />,
        ),
    },
  ];

  return {
    openSheetMenu: useStableCallback(() =>
      openOverlay(<ActionMenu title={sheet.scene.name} actions={menuActions} />),
    ),
    openNewColumnForm: useStableCallback(() => openOverlay(<ColumnForm columns={sheet.columns} />)),
    openColumnMenu: useStableCallback((column) =>
      openOverlay(<ColumnMenu sheet={sheet} column={column} />),
    ),
    openExposureForm: useStableCallback((column, frame) =>
      openOverlay(<ExposureForm sheet={sheet} fps={fps} column={column} frame={frame} />),
    ),
  };
}
