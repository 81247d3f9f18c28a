import sumBy from 'lodash/sumBy';
import { type ReactElement, useMemo } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useValueWhileFocused } from '@/app/navigation/useValueWhileFocused';
import { useProjectMenu } from '@/app/projects/useProjectMenu';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FloatingBar, useFloatingBarInset } from '@/components/FloatingBar';
import { FloatingButton } from '@/components/FloatingButton';
import { useScreenShape } from '@/components/hooks/useScreenShape';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { StatusView } from '@/components/StatusMessage';
import { TitleBar } from '@/components/TitleBar';
import { listProjectScenes } from '@/domain/library';
import type { Scene } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { formatDuration } from '@/domain/timecode';
import { useStores } from '@/state/contexts';

import { FrameRateForm } from './FrameRateForm';
import { SceneCard } from './SceneCard';
import { NewSceneForm } from './SceneForms';
import { useSceneMenu } from './useSceneMenu';

export function ScenesScreen({ navigation, route }: ScreenProps<'Scenes'>): ReactElement {
  const { projectId } = route.params;
  const { libraryStore, overlayStore } = useStores();
  const library = useValueWhileFocused(libraryStore.library$);
  const scenes = useMemo(() => listProjectScenes(library, projectId), [library, projectId]);
  const { isNarrow } = useScreenShape();
  const bottomInset = useFloatingBarInset();
  const openProjectMenu = useProjectMenu();
  const openSceneMenu = useStableCallback(useSceneMenu());
  const openScene = useStableCallback((scene: Scene) =>
    navigation.navigate('Sheet', { sceneId: scene.id }),
  );

  const project = library.projects.find(({ id }) => id === projectId);
  // The screen is animating away from a project that was deleted.
  if (!project) return <Screen />;

  const openNewSceneForm = (): void =>
    overlayStore.openOverlay(<NewSceneForm project={project} onCreate={openScene} />);
  const sceneCountText = formatCount(scenes.length, 'scene');
  const subtitle = (
    <>
      {`${sceneCountText} · `}
      <AppText variant="monoSecondary">
        {formatDuration(sumBy(scenes, 'lengthFrames'), project.fps)}
      </AppText>
    </>
  );

  return (
    <Screen>
      <TitleBar title={project.name} subtitle={isNarrow ? sceneCountText : subtitle}>
        <PillButton
          label={`${project.fps} fps`}
          variant="tinted"
          trailingIcon="chevron-down"
          onPress={() =>
            overlayStore.openOverlay(<FrameRateForm project={project} scenes={scenes} />)
          }
        />
        <IconButton label="More" icon="ellipsis" onPress={() => openProjectMenu(project)} />
      </TitleBar>
      {scenes.length === 0 ? (
        <StatusView
          graphic="clapperboard"
          title="No scenes yet"
          message="Add a scene for each shot. Every scene gets its own exposure sheet."
        >
          <Button label="Create scene" icon="plus" onPress={openNewSceneForm} />
        </StatusView>
      ) : (
        <>
          <ScreenList
            items={scenes}
            getKey={(scene) => scene.id}
            renderItem={(scene) => (
              <SceneCard
                project={project}
                scene={scene}
                onPress={openScene}
                onPressMore={openSceneMenu}
              />
            )}
            estimatedItemHeight={126}
            itemGap={12}
            bottomInset={bottomInset}
          />
          <FloatingBar>
            <FloatingButton label="New scene" icon="plus" onPress={openNewSceneForm} />
          </FloatingBar>
        </>
      )}
    </Screen>
  );
}
