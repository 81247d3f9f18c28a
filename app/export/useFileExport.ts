import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useExclusiveAction } from '@/components/hooks/useExclusiveAction';
import type { ExportPlan } from '@/domain/export/exportPlan';
import { describeExportFailure } from '@/helpers/exportMessages';
import { useServices, useStores } from '@/state/contexts';
import { createOutputFile } from '@/state/outputFile';

export type ExportAction = 'save' | 'share';

interface FileExport {
  startExport: (plan: ExportPlan, action: ExportAction) => void;
  cancelExport: () => void;
  /** True until the share sheet or the directory picker has closed. */
  isExporting: boolean;
  /** From 0 to 1 while the file is being written, and otherwise null. */
  writtenFraction: number | null;
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useFileExport(): FileExport {
  const services = useServices();
  const { toastStore } = useStores();
  const [writtenFraction, setWrittenFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const cancelExport = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  const [startExport, isExporting] = useExclusiveAction(
    async (plan: ExportPlan, action: ExportAction) => {
      const { fileExporter, acquireWakeLock } = services;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const file = createOutputFile(plan, services, signal, setWrittenFraction);
      const releaseWakeLock = acquireWakeLock();
      // The outcome of an earlier export must not be read as this one's.
      toastStore.dismissToast();
      try {
        if (action === 'share') await fileExporter.shareFile(file);
        else if (await fileExporter.saveFile(file))
          toastStore.showToast({ message: 'Saved to your files' });
      } catch (error) {
        if (!signal.aborted) toastStore.showError(describeExportFailure(error));
      } finally {
        releaseWakeLock();
      }
    },
  );

  return { startExport, cancelExport, isExporting, writtenFraction };
}
