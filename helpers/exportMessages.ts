import { PrintError } from '@/domain/export/pdf/printPdf';
import { NoScenesError } from '@/domain/export/planExport';
import { XdtsCompatibilityError } from '@/domain/export/xdts/compatibility';
import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { LimitError } from '@/domain/limits';
import { formatInteger, formatMegabytes } from '@/domain/text';

/** Why a format cannot hold what the user selected. */
export interface ExportRefusal {
  title: string;
  message: string;
}

/** Returns undefined if `error` is a failure that retrying may resolve. */
export function describeExportRefusal(error: unknown): ExportRefusal | undefined {
  if (error instanceof NoScenesError)
    return { title: 'No scenes to export', message: 'Add a scene to this project first.' };
  if (error instanceof XdtsCompatibilityError) {
    const advice = 'XDTS needs at least one column, with at most one drawing on each frame.';
    return { title: 'Not ready for XDTS', message: [...error.problems, advice].join('\n') };
  }
  if (!(error instanceof LimitError)) return undefined;
  const limitMessage = LIMIT_MESSAGES[error.limitName];
  if (error.limitName === 'backupBytes') {
    const title = `This backup is too large (${formatMegabytes(error.receivedValue)})`;
    return { title, message: limitMessage };
  }
  return {
    title: 'Too many pages',
    message: `${limitMessage} This one needs at least ${formatInteger(error.receivedValue)}.`,
  };
}

export function describeExportFailure(error: unknown): string {
  return error instanceof PrintError
    ? 'The PDF couldn’t be made. Nothing was exported. Please try again.'
    : 'The file couldn’t be exported. Check that there is free storage, then try again.';
}

export function describeClippedEntries(entryCount: number): string {
  const subject = entryCount === 1 ? '1 entry runs' : `${formatInteger(entryCount)} entries run`;
  return `${subject} past the end of a scene, where this file stops. Text and JSON keep everything.`;
}
