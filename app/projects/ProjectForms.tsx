import type { ReactElement } from 'react';
import { object } from 'yup';

import { FormBottomSheet } from '@/components/forms/FormBottomSheet';
import { TextField } from '@/components/forms/TextField';
import { addProject, updateProject } from '@/domain/edits/projects';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import type { Project } from '@/domain/records';
import { fpsSchema, projectNameSchema } from '@/domain/schemas/fieldSchemas';
import { useStores } from '@/state/contexts';

import { FrameRateField } from './FrameRateField';

const renameSchema = object({ name: projectNameSchema });
const newProjectSchema = renameSchema.shape({ fps: fpsSchema });

function ProjectNameField(): ReactElement {
  return (
    <TextField
      name="name"
      label="Name"
      maxLength={MAX_TEXT_LENGTHS.projectName}
      placeholder="My short film"
      autoFocus
    />
  );
}

export function NewProjectForm({
  onCreate,
}: {
  onCreate: (projectId: string) => void;
}): ReactElement {
  const { libraryStore } = useStores();
  return (
    <FormBottomSheet
      title="New project"
      initialValues={{ name: '', fps: 24 }}
      schema={newProjectSchema}
      onSubmit={async (input) => {
        const changeSet = await libraryStore.editLibrary((_library, context) =>
          addProject(input, context),
        );
        const project = changeSet?.projects?.inserted?.[0];
        if (project) onCreate(project.id);
        return changeSet;
      }}
    >
      <ProjectNameField />
      <FrameRateField />
    </FormBottomSheet>
  );
}

export function RenameProjectForm({ project }: { project: Project }): ReactElement {
  const { libraryStore } = useStores();
  return (
    <FormBottomSheet
      title="Rename project"
      initialValues={{ name: project.name }}
      schema={renameSchema}
      onSubmit={(input) =>
        libraryStore.editLibrary((library) => updateProject(library, project.id, input))
      }
    >
      <ProjectNameField />
    </FormBottomSheet>
  );
}
