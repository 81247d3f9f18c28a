import type { ProjectContents } from '@/domain/sheet';

export const BACKUP_FORMAT_VERSION = 1;

/** The validated contents of a backup file, with the ids that the file holds. */
export interface Backup {
  exportedAt: string;
  projects: readonly ProjectContents[];
}

/** One reason to reject a backup, in the user's words. */
export interface BackupProblem {
  message: string;
  /** Where the fault is ("Clay kitchen › Kettle › Steam, frame 17"), or advice about the whole file. */
  detail: string;
}

export type BackupValidation =
  { isValid: true; backup: Backup } | { isValid: false; problems: readonly BackupProblem[] };

export function rejectBackup(message: string, detail: string): BackupValidation {
  return { isValid: false, problems: [{ message, detail }] };
}
