import { useState } from 'react';

import type { RouteParams } from '@/app/navigation/routes';
import { ListBottomSheet } from '@/components/overlays/ListBottomSheet';
import type { ExportFormat, ExportScope } from '@/domain/export/exportFormats';
import { type Library, listProjectScenes } from '@/domain/library';
import type { Project, Scene } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useStores } from '@/state/contexts';

/** What the user is about to export, and the ways to change it. */
export interface ExportSelection {
  format: ExportFormat;
  /** Undefined for the backup of every project. */
  project?: Project;
  /** Undefined for a whole project. */
  scene?: Scene;
  /** The scenes of `project`. */
  scenes: readonly Scene[];
  setFormat: (format: ExportFormat) => void;
  setScope: (scope: ExportScope) => void;
  pickProject: () => void;
  pickScene: () => void;
}

export function useExportSelection(
  library: Library,
  params: RouteParams['Export'],
): ExportSelection {
  const { overlayStore } = useStores();
  const [format, setFormat] = useState<ExportFormat>(params ? 'pdf' : 'json');
  const [ids, setIds] = useState(params);
  const project = library.projects.find(({ id }) => id === ids?.projectId);
  const scenes = project ? listProjectScenes(library, project.id) : [];
  const scene = scenes.find(({ id }) => id === ids?.sceneId);

  function selectScene({ projectId, id }: Scene): void {
    setIds({ projectId, sceneId: id });
  }

  function pickProject(): void {
    overlayStore.openOverlay(
      <ListBottomSheet
        title="Choose a project"
        items={library.projects}
        describeItem={({ id, name }) => ({
          title: name,
          subtitle: formatCount(listProjectScenes(library, id).length, 'scene'),
        })}
        onSelect={({ id }) => setIds({ projectId: id })}
      />,
    );
  }

  function pickScene(): void {
    overlayStore.openOverlay(
      <ListBottomSheet
        title="Choose a scene"
        items={scenes}
        describeItem={({ name, lengthFrames }) => ({
          title: name,
          subtitle: formatCount(lengthFrames, 'frame'),
        })}
        onSelect={selectScene}
      />,
    );
  }

  function setScope(scope: ExportScope): void {
    const defaultScene =
      scene ?? (scenes.length === 1 ? scenes[0] : scenes.find(({ id }) => id === params?.sceneId));
    if (scope === 'project') setIds(project && { projectId: project.id });
    else if (defaultScene) selectScene(defaultScene);
    else pickScene();
  }

  return { format, project, scene, scenes, setFormat, setScope, pickProject, pickScene };
}
