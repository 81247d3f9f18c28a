import { useAppNavigation } from '@/app/navigation/routes';
import { ActionMenu, type MenuAction } from '@/components/overlays/ActionMenu';
import { useConfirmation } from '@/components/overlays/ConfirmationDialog';
import { deleteProject } from '@/domain/edits/projects';
import { listProjectScenes } from '@/domain/library';
import type { Project } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/contexts';

import { RenameProjectForm } from './ProjectForms';

/** Returns the function that opens a project's menu. */
export function useProjectMenu(): (project: Project) => void {
  const navigation = useAppNavigation();
  const { libraryStore, overlayStore } = useStores();
  const requestConfirmation = useConfirmation();

  async function confirmAndDeleteProject(project: Project): Promise<void> {
    const sceneCount = listProjectScenes(libraryStore.library$.peek(), project.id).length;
    const isConfirmed = await requestConfirmation({
      title: `Delete “${project.name}”?`,
      message:
        sceneCount === 0
          ? 'It has no scenes.'
          : `Its ${formatCount(sceneCount, 'scene')} will be deleted too. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const changeSet = await libraryStore.editLibrary((library) =>
      deleteProject(library, project.id),
    );
    if (changeSet && navigation.isFocused()) navigation.popTo('Projects');
  }

  return (project) => {
    const actions: MenuAction[] = [
      {
        label: 'Rename',
        icon: 'pen',
        onSelect: () => overlayStore.openOverlay(<RenameProjectForm project={project} />),
      },
      {
        label: 'Export',
        icon: 'arrow-up-from-bracket',
        onSelect: () => navigation.navigate('Export', { projectId: project.id }),
      },
      {
        label: 'Delete project',
        icon: 'trash',
        isDestructive: true,
        onSelect: () => confirmAndDeleteProject(project),
      },
    ];
    overlayStore.openOverlay(<ActionMenu title={project.name} actions={actions} />);
  };
}
