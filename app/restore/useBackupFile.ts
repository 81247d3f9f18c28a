import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';

import { useStableCallback } from '@/components/hooks/useStableCallback';
import { DURATIONS_MS } from '@/constants/tokens';
import { type BackupValidation, rejectBackup } from '@/domain/backup/backupFormat';
import { readBackup } from '@/domain/backup/readBackup';
import { useServices } from '@/state/contexts';
import { createProgressReporter } from '@/state/progressReporter';

export type BackupFileState =
  | { status: 'unselected' }
  | { status: 'validating'; fileName: string; fraction: number }
  | { status: 'validated'; fileName?: string; validation: BackupValidation };

/** A smaller file is usually checked so soon that its progress would only flash. */
const SMALL_FILE_BYTE_COUNT = 200_000;

const UNREADABLE_FILE = rejectBackup(
  'This file couldn’t be read.',
  'If it is in cloud storage, download it to this device first.',
);

/** Opens the file picker on mount, and validates each file that the user picks. */
export function useBackupFile(): [BackupFileState, () => void] {
  const { filePicker, clock } = useServices();
  const [state, setState] = useState<BackupFileState>({ status: 'unselected' });
  // Non-null while a pick is in progress; the system picker rejects overlapping calls.
  const controllerRef = useRef<AbortController>(null);

  async function pickAndValidateFile(signal: AbortSignal): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    const fileName = file.name;
    const isSmall = file.byteCount !== null && file.byteCount < SMALL_FILE_BYTE_COUNT;
    const showProgress = throttle(
      (fraction: number) => setState({ status: 'validating', fileName, fraction }),
      DURATIONS_MS.progressDelay,
      { leading: !isSmall },
    );
    showProgress(0);
    try {
      const validation = await readBackup(
        file,
        createProgressReporter(clock, signal, showProgress),
      );
      setState({ status: 'validated', fileName, validation });
    } finally {
      showProgress.cancel();
      file.releaseCopy();
    }
  }

  const chooseFile = useStableCallback(() => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    pickAndValidateFile(controllerRef.current.signal)
      .catch(() => setState({ status: 'validated', validation: UNREADABLE_FILE }))
      .finally(() => {
        controllerRef.current = null;
      });
  });

  useEffect(() => {
    chooseFile();
    return () => controllerRef.current?.abort();
  }, [chooseFile]);

  return [state, chooseFile];
}
