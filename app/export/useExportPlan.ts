import groupBy from 'lodash/groupBy';
import { useCallback, useState } from 'react';

import { type AsyncResult, useAsyncResult } from '@/components/hooks/useAsyncResult';
import type { ExportPlan } from '@/domain/export/exportPlan';
import { planExport, planLibraryBackup } from '@/domain/export/planExport';
import { type Library, listProjectScenes } from '@/domain/library';
import type { ProgressReporter } from '@/domain/progress';
import type { Project, Scene } from '@/domain/records';
import type { ProjectContents, Sheet } from '@/domain/sheet';
import { useServices, useSetting, useStores } from '@/state/contexts';
import type { LibraryStore } from '@/state/libraryStore';
import { createProgressReporter } from '@/state/progressReporter';

import type { ExportSelection } from './useExportSelection';

type SheetsLoader = (
  scenes: readonly Scene[],
  reportProgress: ProgressReporter,
) => Promise<Sheet[]>;

/** The loader caches each sheet, so that changing the format does not read the database again. */
function createSheetsLoader({ loadSheet }: LibraryStore): SheetsLoader {
  const sheetsByScene = new WeakMap<Scene, Sheet>();
  return async (scenes, reportProgress) => {
    const sheets: Sheet[] = [];
    for (const scene of scenes) {
      const sheet = sheetsByScene.get(scene) ?? (await loadSheet(scene.id));
      sheetsByScene.set(scene, sheet);
      sheets.push(sheet);
      await reportProgress(sheets.length, scenes.length);
    }
    return sheets;
  };
}

function listSelectedScenes(library: Library, project?: Project, scene?: Scene): readonly Scene[] {
  if (scene) return [scene];
  return project ? listProjectScenes(library, project.id) : library.scenes;
}

function groupSheets({ projects }: Library, sheets: readonly Sheet[]): ProjectContents[] {
  const sheetsByProjectId = groupBy(sheets, ({ scene }) => scene.projectId);
  return projects.map((project) => ({ project, sheets: sheetsByProjectId[project.id] ?? [] }));
}

/** Returns the selection's plan, and the fraction of it that is ready while it is pending. */
export function useExportPlan(
  library: Library,
  { format, project, scene }: ExportSelection,
): [AsyncResult<ExportPlan>, number] {
  const { clock } = useServices();
  const { libraryStore } = useStores();
  const paperSize = useSetting('paperSize');
  const [loadSheets] = useState(() => createSheetsLoader(libraryStore));
  const [fraction, setFraction] = useState(0);

  const loadPlan = useCallback(
    async (signal: AbortSignal) => {
      // Loading and planning each fill half of the progress bar.
      const createPhaseReporter = (phaseIndex: number): ProgressReporter =>
        createProgressReporter(clock, signal, (value) => setFraction((phaseIndex + value) / 2));
      setFraction(0);
      const scenes = listSelectedScenes(library, project, scene);
      const sheets = await loadSheets(scenes, createPhaseReporter(0));

      const reportProgress = createPhaseReporter(1);
      const exportedAt = clock.getDate().toISOString();
      const scope = scene ? 'scene' : 'project';
      return project
        ? planExport({ format, scope, project, sheets, paperSize, exportedAt }, reportProgress)
        : planLibraryBackup({ exportedAt, projects: groupSheets(library, sheets) }, reportProgress);
    },
    [clock, format, library, loadSheets, paperSize, project, scene],
  );
  return [useAsyncResult(loadPlan), fraction];
}
