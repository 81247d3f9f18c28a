export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${storedVersion}`);
  }
}

/** expo-sqlite gives every failure the same code, so only the message identifies SQLITE_FULL. */
export function isStorageFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
