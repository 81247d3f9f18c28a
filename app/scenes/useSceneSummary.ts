import { useCallback } from 'react';

import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { countDiagnostics, type DiagnosticOptions } from '@/domain/diagnostics';
import { computeOverview, type Overview } from '@/domain/overview';
import type { Scene } from '@/domain/records';
import { useStores } from '@/state/contexts';

interface SceneSummary extends DiagnosticOptions {
  overview: Overview;
  diagnosticCount: number;
}

/** Every edit of a scene replaces its record, so an entry can only be stale in its options. */
const summaryCache = new WeakMap<Scene, SceneSummary>();

function getCachedSummary(scene: Scene, options: DiagnosticOptions): SceneSummary | null {
  const summary = summaryCache.get(scene);
  const isCurrent =
    summary?.longHoldThreshold === options.longHoldThreshold &&
    summary.skipStaticColumns === options.skipStaticColumns;
  return isCurrent ? summary : null;
}

/** Reads a scene when its card is rendered. Null until then, and if the scene cannot be read. */
export function useSceneSummary(
  scene: Scene,
  { longHoldThreshold, skipStaticColumns }: DiagnosticOptions,
): SceneSummary | null {
  const { libraryStore } = useStores();
  const loadSummary = useCallback(
    async (signal: AbortSignal) => {
      const options = { longHoldThreshold, skipStaticColumns };
      const cachedSummary = getCachedSummary(scene, options);
      if (cachedSummary) return cachedSummary;
      const sheet = await libraryStore.loadSheet(scene.id, signal);
      const summary = {
        ...options,
        overview: computeOverview(sheet, scene.lengthFrames),
        diagnosticCount: countDiagnostics(sheet, options),
      };
      summaryCache.set(scene, summary);
      return summary;
    },
    [libraryStore, longHoldThreshold, scene, skipStaticColumns],
  );
  const result = useAsyncResult(loadSummary);
  return result.status === 'fulfilled'
    ? result.value
    : getCachedSummary(scene, { longHoldThreshold, skipStaticColumns });
}
