import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { LIMITS } from '@/domain/limits';
import type { ProgressReporter } from '@/domain/progress';
import { formatMegabytes } from '@/domain/text';

import { type BackupValidation, rejectBackup } from './backupFormat';
import { validateBackup } from './validateBackup';

export interface ReadableFile {
  /** The size according to the file's metadata; null when the provider does not report it. */
  byteCount: number | null;
  readBytes: () => Promise<Uint8Array>;
}

function rejectOversizedFile(byteCount: number): BackupValidation {
  return rejectBackup(
    `This file is too large (${formatMegabytes(byteCount)}).`,
    LIMIT_MESSAGES.backupBytes,
  );
}

/** Reads, parses and validates a backup. A file known to be oversized is not read at all. */
export async function readBackup(
  file: ReadableFile,
  reportProgress: ProgressReporter,
): Promise<BackupValidation> {
  if (file.byteCount !== null && file.byteCount > LIMITS.backupBytes)
    return rejectOversizedFile(file.byteCount);
  const bytes = await file.readBytes();
  if (bytes.length > LIMITS.backupBytes) return rejectOversizedFile(bytes.length);
  if (bytes.length === 0)
    return rejectBackup('This file is empty.', 'It may not have finished saving or downloading.');

  const text = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (isError(text)) {
    return rejectBackup(
      'This file isn’t a Holdline backup.',
      'It isn’t UTF-8 text. If you edited a backup, save it again as UTF-8.',
    );
  }
  const json = attempt((): unknown => JSON.parse(text));
  if (isError(json)) {
    return rejectBackup(
      'This file isn’t a complete Holdline backup.',
      'It isn’t valid JSON. It may be another kind of file, or have been cut short.',
    );
  }
  return validateBackup(json, reportProgress);
}
