import { useAppNavigation } from '@/app/navigation/routes';
import { ActionMenu, type MenuAction } from '@/components/overlays/ActionMenu';
import { useConfirmation } from '@/components/overlays/ConfirmationDialog';
import { DURATIONS_MS } from '@/constants/tokens';
import type { ChangeSet } from '@/domain/changeSet';
import {
  deleteScene,
  duplicateScene,
  moveScene,
  type SceneInput,
  updateScene,
} from '@/domain/edits/scenes';
import { listProjectScenes } from '@/domain/library';
import { getRecordById, type Scene } from '@/domain/records';
import { countExposures, type Sheet } from '@/domain/sheet';
import { formatCount, formatList } from '@/domain/text';
import { useStores } from '@/state/contexts';

import { MoveSceneForm } from './MoveSceneForm';
import { SceneForm } from './SceneForms';

function describeContents(sheet: Sheet): string {
  const counts = [
    formatCount(sheet.columns.length, 'column'),
    formatCount(countExposures(sheet), 'exposure'),
    formatCount(sheet.markers.length, 'marker'),
  ];
  return formatList(counts, 'and');
}

/** Returns the function that opens a scene's menu. */
export function useSceneMenu(): (scene: Scene) => void {
  const navigation = useAppNavigation();
  const { libraryStore, overlayStore, toastStore } = useStores();
  const { editLibrary } = libraryStore;
  const requestConfirmation = useConfirmation();

  async function duplicateSceneWithToast(scene: Scene): Promise<void> {
    const changeSet = await editLibrary(async (library, context) =>
      duplicateScene(library, await context.getSheet(scene.id), context),
    );
    const copy = changeSet?.scenes?.inserted?.[0];
    if (copy) toastStore.showToast({ message: `Added ${copy.name}` });
  }

  async function confirmAndDeleteScene(scene: Scene): Promise<void> {
    const timeoutId = setTimeout(
      () => toastStore.showToast({ message: 'Counting what is in the scene…' }),
      DURATIONS_MS.progressDelay,
    );
    // A scene that cannot be read can still be deleted.
    const contents = await libraryStore
      .loadSheet(scene.id)
      .then(describeContents, () => 'contents');
    clearTimeout(timeoutId);
    toastStore.dismissToast();
    if (!navigation.isFocused()) return;
    const isConfirmed = await requestConfirmation({
      title: `Delete “${scene.name}”?`,
      message: `Its ${contents} will be deleted too. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await editLibrary((library) => deleteScene(library, scene.id));
  }

  return (scene) => {
    const currentLibrary = libraryStore.library$.peek();
    const { fps } = getRecordById(currentLibrary.projects, scene.projectId);
    const siblings = listProjectScenes(currentLibrary, scene.projectId);
    const sceneIndex = siblings.findIndex(({ id }) => id === scene.id);
    const saveScene = (input: SceneInput): Promise<ChangeSet | null> =>
      editLibrary((library) => updateScene(getRecordById(library.scenes, scene.id), input));
    const moveByOffset = (offset: number): Promise<ChangeSet | null> =>
      editLibrary((library) => moveScene(library, scene.id, offset));

    const actions: MenuAction[] = [
      {
        label: 'Rename or change length',
        icon: 'pen',
        onSelect: () =>
          overlayStore.openOverlay(<SceneForm scene={scene} fps={fps} onSubmit={saveScene} />),
      },
      { label: 'Duplicate', icon: 'copy', onSelect: () => duplicateSceneWithToast(scene) },
      {
        label: 'Move up',
        icon: 'arrow-up',
        isDisabled: sceneIndex === 0,
        onSelect: () => moveByOffset(-1),
      },
      {
        label: 'Move down',
        icon: 'arrow-down',
        isDisabled: sceneIndex === siblings.length - 1,
        onSelect: () => moveByOffset(1),
      },
      {
        label: 'Move to position',
        icon: 'list-ol',
        isDisabled: siblings.length === 1,
        onSelect: () =>
          overlayStore.openOverlay(
            <MoveSceneForm
              sceneIndex={sceneIndex}
              sceneCount={siblings.length}
              onMove={moveByOffset}
            />,
          ),
      },
      {
        label: 'Export',
        icon: 'arrow-up-from-bracket',
        onSelect: () =>
          navigation.navigate('Export', { projectId: scene.projectId, sceneId: scene.id }),
      },
      {
        label: 'Delete scene',
        icon: 'trash',
        isDestructive: true,
        onSelect: () => confirmAndDeleteScene(scene),
      },
    ];
    overlayStore.openOverlay(<ActionMenu title={scene.name} actions={actions} />);
  };
}
