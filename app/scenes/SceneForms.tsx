import type { ReactElement } from 'react';
import { object } from 'yup';

import { RowCard } from '@/components/Card';
import { castIfValid } from '@/components/forms/castIfValid';
import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { TitledCard } from '@/components/forms/TitledCard';
import { Notice } from '@/components/Notice';
import type { ChangeSet } from '@/domain/changeSet';
import { addScene, type SceneInput } from '@/domain/edits/scenes';
import { LIMITS, MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { Project, Scene } from '@/domain/records';
import { createSceneLengthSchema, sceneNameSchema } from '@/domain/schemas/fieldSchemas';
import { formatDuration } from '@/domain/timecode';
import { formatLength } from '@/helpers/formatLength';
import { useStores } from '@/state/contexts';

const DEFAULT_LENGTH_SECONDS = 4;

interface SceneFormProps {
  /** The scene to edit; omitted for a new one. */
  scene?: Scene;
  fps: number;
  onSubmit: (input: SceneInput) => Promise<ChangeSet | null>;
}

export function SceneForm({ scene, fps, onSubmit }: SceneFormProps): ReactElement {
  const lengthSchema = createSceneLengthSchema(fps);
  return (
    <FormBottomSheet
      title={scene ? 'Edit scene' : 'New scene'}
      initialValues={{
        name: scene?.name ?? '',
        lengthFrames: String(scene?.lengthFrames ?? DEFAULT_LENGTH_SECONDS * fps),
      }}
      schema={object({ name: sceneNameSchema, lengthFrames: lengthSchema })}
      onSubmit={onSubmit}
    >
      {({ values }) => {
        const lengthFrames = castIfValid(lengthSchema, values.lengthFrames);
        return (
          <>
            <TextField
              name="name"
              label="Name"
              maxLength={MAX_TEXT_LENGTHS.sceneName}
              placeholder="Opening shot"
              autoFocus={!scene}
            />
            <RowCard>
              <NumberField
                name="lengthFrames"
                label="Length in frames"
                hint="Or seconds, like 3+12"
                bounds={{ min: 1, max: LIMITS.sceneLengthFrames }}
                fps={fps}
              />
            </RowCard>
            <TitledCard
              title={lengthFrames ? `Lasts ${formatDuration(lengthFrames, fps)}` : 'Enter a length'}
              detail={lengthFrames ? formatLength(lengthFrames, fps) : undefined}
            />
            {scene && (
              <Notice message="Shortening a scene deletes nothing. Anything past the new end is kept and listed in Diagnostics." />
            )}
          </>
        );
      }}
    </FormBottomSheet>
  );
}

export function NewSceneForm({
  project,
  onCreate,
}: {
  project: Project;
  onCreate: (scene: Scene) => void;
}): ReactElement {
  const { libraryStore } = useStores();

  async function createScene(input: SceneInput): Promise<ChangeSet | null> {
    const changeSet = await libraryStore.editLibrary((library, context) =>
      addScene(library, project.id, input, context),
    );
    const scene = changeSet?.scenes?.inserted?.[0];
    if (scene) onCreate(scene);
    return changeSet;
  }

  return <SceneForm fps={project.fps} onSubmit={createScene} />;
}
