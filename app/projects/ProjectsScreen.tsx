import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useValueWhileFocused } from '@/app/navigation/useValueWhileFocused';
import { Button } from '@/components/Button';
import { FloatingBar, useFloatingBarInset } from '@/components/FloatingBar';
import { FloatingButton } from '@/components/FloatingButton';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { StatusView } from '@/components/StatusMessage';
import { TitleBar } from '@/components/TitleBar';
import { addSampleProject } from '@/domain/sample/addSampleProject';
import { useStores } from '@/state/contexts';

import { ProjectCard } from './ProjectCard';
import { NewProjectForm } from './ProjectForms';
import { SheetIllustration } from './SheetIllustration';
import { useProjectMenu } from './useProjectMenu';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactElement {
  const { libraryStore, overlayStore } = useStores();
  const { projects, scenes } = useValueWhileFocused(libraryStore.library$);
  const { isNarrow } = useScreenShape();
  const bottomInset = useFloatingBarInset();
  const openProjectMenu = useProjectMenu();
  const sceneCounts = countBy(scenes, (scene) => scene.projectId);

  const openProject = (projectId: string): void => navigation.navigate('Scenes', { projectId });
  const openNewProjectForm = (): void =>
    overlayStore.openOverlay(<NewProjectForm onCreate={openProject} />);

  async function openSample(): Promise<void> {
    // A second tap finds the library no longer empty, and adds nothing.
    const changeSet = await libraryStore.editLibrary((library, context) =>
      library.projects.length === 0 ? addSampleProject(context) : {},
    );
    const project = changeSet?.projects?.inserted?.[0];
    if (project) openProject(project.id);
  }

  return (
    <Screen>
      <TitleBar title="Projects" isRoot>
        <PillButton
          label={isNarrow ? 'Restore' : 'Restore backup'}
          accessibleName="Restore backup"
          icon="clock-rotate-left"
          onPress={() => navigation.navigate('Restore')}
        />
        <IconButton label="Settings" icon="gear" onPress={() => navigation.navigate('Settings')} />
      </TitleBar>
      {projects.length === 0 ? (
        <StatusView
          graphic={<SheetIllustration />}
          title="No projects yet"
          message={'Plan your timing frame by frame.\nEverything stays on this device.'}
        >
          <Button label="Create project" icon="plus" onPress={openNewProjectForm} />
          <Button label="Open the sample" variant="secondary" onPress={() => void openSample()} />
        </StatusView>
      ) : (
        <>
          <ScreenList
            items={projects}
            getKey={(project) => project.id}
            renderItem={(project) => (
              <ProjectCard
                project={project}
                sceneCount={sceneCounts[project.id] ?? 0}
                onPress={() => openProject(project.id)}
                onPressMore={() => openProjectMenu(project)}
              />
            )}
            estimatedItemHeight={82}
            itemGap={12}
            bottomInset={bottomInset}
          />
          <FloatingBar>
            <FloatingButton label="New project" icon="plus" onPress={openNewProjectForm} />
          </FloatingBar>
        </>
      )}
    </Screen>
  );
}
