import type { ReactElement } from 'react';
import { object } from 'yup';

import { FrameRateField } from '@/app/projects/FrameRateField';
import { AppText } from '@/components/AppText';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { TitledCard } from '@/components/forms/TitledCard';
import { useConfirmation } from '@/components/overlays/ConfirmationDialog';
import type { ChangeSet } from '@/domain/changeSet';
import { regenerateBeats } from '@/domain/edits/beatGroups';
import { updateProject } from '@/domain/edits/projects';
import type { Project, Scene } from '@/domain/records';
import { fpsSchema } from '@/domain/schemas/fieldSchemas';
import { formatCount } from '@/domain/text';
import { formatDuration } from '@/domain/timecode';
import { useStores } from '@/state/contexts';

const frameRateSchema = object({ fps: fpsSchema });

function describeEffect(scene: Scene | undefined, currentFps: number, newFps: number): string {
  const rule = 'Every drawing and marker keeps its frame number';
  if (!scene || newFps === currentFps)
    return `${rule}, so scenes play faster or slower at another rate.`;
  const { name, lengthFrames } = scene;
  return `${rule}. ${name} will last ${formatDuration(lengthFrames, newFps)} instead of ${formatDuration(lengthFrames, currentFps)}.`;
}

export function FrameRateForm({
  project,
  scenes,
}: {
  project: Project;
  scenes: readonly Scene[];
}): ReactElement {
  const { libraryStore, toastStore } = useStores();
  const requestConfirmation = useConfirmation();

  async function offerBeatRegeneration(fps: number): Promise<void> {
    const sceneIds = await libraryStore.findScenesWithBeats(scenes);
    if (sceneIds.length === 0) return;
    const isConfirmed = await requestConfirmation({
      title: 'Regenerate beats?',
      message: `The beats in ${formatCount(sceneIds.length, 'scene')} were placed for another frame rate. Regenerate them to keep their tempo at ${fps} fps.`,
      cancelLabel: 'Keep frames',
      confirmLabel: 'Regenerate',
    });
    if (!isConfirmed) return;
    const changeSet = await libraryStore.editLibrary(async (_library, { getSheet, createId }) =>
      regenerateBeats(await Promise.all(sceneIds.map(getSheet)), fps, createId),
    );
    if (changeSet) toastStore.showToast({ message: `Beats regenerated for ${fps} fps` });
  }

  async function changeFrameRate({ fps }: Pick<Project, 'fps'>): Promise<ChangeSet | null> {
    const changeSet = await libraryStore.editLibrary((library) =>
      updateProject(library, project.id, { fps }),
    );
    if (changeSet && fps !== project.fps) {
      offerBeatRegeneration(fps).catch(() =>
        toastStore.showError('Beats couldn’t be checked. They keep their frames.'),
      );
    }
    return changeSet;
  }

  return (
    <FormBottomSheet
      title="Frame rate"
      initialValues={{ fps: project.fps }}
      schema={frameRateSchema}
      onSubmit={changeFrameRate}
    >
      {({ values }) => (
        <>
          <TitledCard title="Timecode values will change">
            <AppText variant="secondary">
              {describeEffect(scenes[0], project.fps, values.fps)}
            </AppText>
          </TitledCard>
          <FrameRateField />
        </>
      )}
    </FormBottomSheet>
  );
}
