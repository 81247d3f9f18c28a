import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { LimitError } from '@/domain/limits';
import { isStorageFullError } from '@/services/database/databaseErrors';

/** Returns what the user reads when an edit throws `error`. */
export function describeEditError(error: unknown): string {
  if (error instanceof LimitError) return LIMIT_MESSAGES[error.limitName];
  if (isStorageFullError(error)) return 'Storage is full. That change wasn’t saved.';
  return 'That change couldn’t be saved. Please try again.';
}
